import type { Rectangle, Size } from '../../services/capture-services';

/** The edges of a region, as fractions of an image's width and height. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const CORNERS = {
  topLeft: { horizontalEdge: 'left', verticalEdge: 'top' },
  topRight: { horizontalEdge: 'right', verticalEdge: 'top' },
  bottomRight: { horizontalEdge: 'right', verticalEdge: 'bottom' },
  bottomLeft: { horizontalEdge: 'left', verticalEdge: 'bottom' },
} as const;
export type Corner = keyof typeof CORNERS;
/** Clockwise. */
export const CORNER_NAMES = Object.keys(CORNERS) as Corner[];

/** ID-1 and A4, in millimetres. */
const GUIDE_FORMATS = { card: { width: 85.6, height: 54 }, page: { width: 210, height: 297 } };
export type GuideFormat = keyof typeof GUIDE_FORMATS;

export const FULL_CROP: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_CROP_FRACTION = 0.15;
const GUIDE_MARGIN = 20;

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** The largest size with the proportions of `size` that fits `bounds` less `margin` on each side. */
export function fitSize(size: Size, bounds: Size, margin: number): Size {
  const scale = Math.min(
    (bounds.width - 2 * margin) / size.width,
    (bounds.height - 2 * margin) / size.height,
  );
  return scaleSize(size, Math.max(scale, 0));
}

export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The same region once its image has turned clockwise by a non-negative multiple of 90 degrees. */
export function rotateCrop(crop: Crop, rotationDegrees: number): Crop {
  if (rotationDegrees === 0) return crop;
  const { left, top, right, bottom } = crop;
  return rotateCrop(
    { left: 1 - bottom, top: left, right: 1 - top, bottom: right },
    rotationDegrees - 90,
  );
}

/** The guide is centred in the preview. */
export function getGuideSize(format: GuideFormat, previewSize: Size): Size {
  return fitSize(GUIDE_FORMATS[format], previewSize, GUIDE_MARGIN);
}

/** The region of the photo that the guide framed in a cover-scaled preview. */
export function mapGuideToPhoto(format: GuideFormat, previewSize: Size, photoSize: Size): Crop {
  // Android orients the photo by the accelerometer, even when the screen is locked in portrait.
  const isSideways = photoSize.width > photoSize.height && previewSize.width < previewSize.height;
  const rotationDegrees = isSideways ? 90 : 0;
  const { width, height } = rotateSize(photoSize, rotationDegrees);
  const coverScale = Math.max(previewSize.width / width, previewSize.height / height);
  const guideSize = getGuideSize(format, previewSize);
  if (guideSize.width === 0) return FULL_CROP;
  const left = (1 - guideSize.width / (width * coverScale)) / 2;
  const top = (1 - guideSize.height / (height * coverScale)) / 2;
  return rotateCrop({ left, top, right: 1 - left, bottom: 1 - top }, rotationDegrees);
}

/** Moves a corner by fractions of the image. The crop stays inside it and keeps a minimum size. */
export function moveCorner(crop: Crop, corner: Corner, deltaX: number, deltaY: number): Crop {
  const { horizontalEdge, verticalEdge } = CORNERS[corner];
  const movedEdges = {
    left: Math.min(crop.left + deltaX, crop.right - MIN_CROP_FRACTION),
    right: Math.max(crop.right + deltaX, crop.left + MIN_CROP_FRACTION),
    top: Math.min(crop.top + deltaY, crop.bottom - MIN_CROP_FRACTION),
    bottom: Math.max(crop.bottom + deltaY, crop.top + MIN_CROP_FRACTION),
  };
  return {
    ...crop,
    [horizontalEdge]: clampNumber(movedEdges[horizontalEdge], 0, 1),
    [verticalEdge]: clampNumber(movedEdges[verticalEdge], 0, 1),
  };
}

/** Rounds the edges, not the size, so the result never exceeds the image: native croppers throw. */
export function convertCropToPixels(crop: Crop, { width, height }: Size): Rectangle {
  const x = Math.round(crop.left * width);
  const y = Math.round(crop.top * height);
  return {
    x,
    y,
    width: Math.round(crop.right * width) - x,
    height: Math.round(crop.bottom * height) - y,
  };
}
