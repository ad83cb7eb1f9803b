import { CONTENT_TYPES } from '@relais/contracts';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../services/capture-services';

/** The system picker runs outside the app, so it needs no permission. */
export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      fileName: fileName ?? 'photo.jpg',
      contentType: mimeType ?? CONTENT_TYPES.jpeg,
      sizeBytes: new File(uri).size,
    }));
  },
};
