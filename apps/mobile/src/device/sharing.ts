import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../services/file-services';

export const sharing: Sharing = {
  shareFile: ({ uri, fileName, contentType }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: fileName }),

  async saveFile({ uri, fileName, contentType }) {
    // The picker rejects when the user cancels.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (!directory) return false;
    directory.createFile(fileName, contentType).write(await new File(uri).bytes());
    return true;
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
