import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { ImageEditor } from '../services/capture-services';

/** Releases the native bitmap at once: a 12-megapixel photo holds 48 MB until then. */
async function readRenderedImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

export const imageEditor: ImageEditor = {
  // Some Android cameras and pickers report the size before EXIF rotation, so the image is decoded.
  getImageSize: (uri) =>
    readRenderedImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({ width, height })),

  async saveImage(sourceUri, { crop, outputSize, rotationDegrees, format, quality }) {
    const context = ImageManipulator.manipulate(sourceUri)
      .crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height })
      .resize(outputSize)
      .rotate(rotationDegrees);
    const { uri } = await readRenderedImage(context, (image) =>
      image.saveAsync({
        format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality,
      }),
    );
    return { uri, sizeBytes: new File(uri).size };
  },
};
