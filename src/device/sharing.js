import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { runWhileBusy } from '../stores/busyStore';

export const sharing = {
  async shareText(text) {
    await runWhileBusy(() => Share.share({ message: text }));
  },

  /** Shares `text` as a file. `name` can hold users' text, such as a store's name. */
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
    file.write(text);
    await runWhileBusy(() => shareAsync(file.uri, { mimeType }));
  },
};
