import { getDocumentAsync } from 'expo-document-picker';

/** A browser's FormData takes the File itself, where a phone's takes `{uri, name, type}`. */
export async function pickFile() {
  const result = await getDocumentAsync({ base64: false });
  if (result.canceled) {
    return null;
  }
  const { name, size, file } = result.assets[0];
  return { name, size, uploadPart: file };
}

export async function downloadFile({ name, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}
