import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  convertCropToPixels,
  CORNER_NAMES,
  FULL_CROP,
  mapGuideToPhoto,
  moveCorner,
  rotateCrop,
} from './crop-geometry';

describe('mapGuideToPhoto', () => {
  // The page guide measures 210 × 297 in this preview.
  const previewSize = { width: 250, height: 400 };
  const getGuidePixels = (photoSize) =>
    convertCropToPixels(mapGuideToPhoto('page', previewSize, photoSize), photoSize);

  it('scales the guide when the photo has the proportions of the preview', () => {
    expect(getGuidePixels({ width: 2500, height: 4000 })).toEqual({
      x: 200,
      y: 515,
      width: 2100,
      height: 2970,
    });
  });

  it('offsets the guide by the sides that the preview clips', () => {
    expect(getGuidePixels({ width: 3000, height: 4000 })).toEqual({
      x: 450,
      y: 515,
      width: 2100,
      height: 2970,
    });
  });

  it('rotates the guide for a landscape photo from a portrait preview', () => {
    expect(getGuidePixels({ width: 4000, height: 3000 })).toEqual({
      x: 515,
      y: 450,
      width: 2970,
      height: 2100,
    });
  });

  it('keeps the whole photo when the preview has no size', () => {
    expect(mapGuideToPhoto('card', { width: 0, height: 0 }, { width: 30, height: 40 })).toEqual(
      FULL_CROP,
    );
  });
});

describe('rotateCrop', () => {
  const topLeftRegion = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

  it('moves the top left region to the top right', () => {
    expect(rotateCrop(topLeftRegion, 90)).toEqual({ left: 0.75, top: 0, right: 1, bottom: 0.5 });
  });

  it('returns the same region after 360 degrees', () => {
    expect(rotateCrop(topLeftRegion, 360)).toEqual(topLeftRegion);
  });
});

describe('moveCorner', () => {
  it('moves only the two edges of the corner', () => {
    expect(moveCorner(FULL_CROP, 'topRight', -0.25, 0.5)).toEqual({
      left: 0,
      top: 0.5,
      right: 0.75,
      bottom: 1,
    });
  });

  it('keeps a non-empty crop inside the image after any moves', () => {
    const delta = fc.double({ min: -2, max: 2, noNaN: true });
    const moveList = fc.array(fc.tuple(fc.constantFrom(...CORNER_NAMES), delta, delta));

    fc.assert(
      fc.property(moveList, (moves) => {
        const crop = moves.reduce((result, move) => moveCorner(result, ...move), FULL_CROP);
        const { x, y, width, height } = convertCropToPixels(crop, { width: 999, height: 999 });

        expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
        expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(999);
      }),
      { seed: 1 },
    );
  });
});
