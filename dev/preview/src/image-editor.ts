import type { ImageEditor } from '../../../apps/mobile/src/services/capture-services';
import { rotateSize } from '../../../apps/mobile/src/features/capture/crop-geometry';

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

export const imageEditor: ImageEditor = {
  async getImageSize(uri) {
    const { naturalWidth, naturalHeight } = await loadImage(uri);
    return { width: naturalWidth, height: naturalHeight };
  },

  async saveImage(uri, { crop, outputSize, rotationDegrees, format, quality }) {
    const canvasSize = rotateSize(outputSize, rotationDegrees);
    const canvas = new OffscreenCanvas(canvasSize.width, canvasSize.height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.translate(canvas.width / 2, canvas.height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.scale(outputSize.width / crop.width, outputSize.height / crop.height);
    context.drawImage(await loadImage(uri), -crop.x - crop.width / 2, -crop.y - crop.height / 2);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
  },
};
