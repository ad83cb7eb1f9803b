import type { PhotoPicker } from '../../../apps/mobile/src/services/capture-services';
import { filePicker } from './file-picker';

export const photoPicker: PhotoPicker = {
  pickPhotos: (maxCount) =>
    filePicker.pickFiles({ contentTypes: ['image/*'], allowsMultiple: maxCount > 1 }),
};
