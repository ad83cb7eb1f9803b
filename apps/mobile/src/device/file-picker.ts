import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../services/file-services';

export const filePicker: FilePicker = {
  async pickFiles({ contentTypes, allowsMultiple = false }) {
    const { assets } = await getDocumentAsync({
      type: [...contentTypes],
      multiple: allowsMultiple,
    });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      contentType: mimeType ?? 'application/octet-stream',
      sizeBytes: size ?? new File(uri).size,
    }));
  },
};
