import { getDocumentAsync } from 'expo-document-picker';

import { runWhileBusy } from '../stores/busyStore';

export const documentPicker = {
  /** Resolves to `{name, size, uploadPart}`, or to null when the user cancels. */
  async pickFile() {
    // Providers report CSV under many MIME types, so a type filter would hide valid files.
    const result = await runWhileBusy(() => getDocumentAsync({ copyToCacheDirectory: true }));
    if (result.canceled) {
      return null;
    }
    const { uri, name, size, mimeType } = result.assets[0];
    // Android fails a multipart request whose file part has no type.
    return { name, size, uploadPart: { uri, name, type: mimeType ?? 'application/octet-stream' } };
  },
};
