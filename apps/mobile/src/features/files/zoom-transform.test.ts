import { expect, it } from 'vitest';

import { applyPan, applyZoom, IDENTITY_TRANSFORM, MAX_SCALE } from './zoom-transform';

const VIEWPORT = { width: 400, height: 600 };

it('keeps the focal point in position while zooming', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 2, { x: 100, y: 450 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 100,
    y: -150,
  });
});

it('limits the scale to MAX_SCALE', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 50, { x: 0, y: 0 }, VIEWPORT).scale).toBe(MAX_SCALE);
});

it('stops a pan at the edges of the content', () => {
  expect(applyPan({ scale: 2, x: 0, y: 0 }, 999, -999, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
