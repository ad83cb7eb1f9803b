import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { convertToPathSegment } from '../offline/user-paths';
import type { Sharing } from '../services/file-services';
import { getUnusedFileName } from './file-paths';

export const sharing: Sharing = {
  shareFile: ({ uri, fileName, contentType }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: fileName }),

  async saveFile({ uri, fileName, contentType }) {
    // The picker rejects when the user cancels.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (!directory) return false;
    // On iOS, createFile throws when the name exists.
    const existingNames = directory.list().map(({ name }) => name);
    const unusedName = getUnusedFileName(convertToPathSegment(fileName), existingNames);
    directory.createFile(unusedName, contentType).write(await new File(uri).bytes());
    return true;
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
