import type { Size } from '../../services/capture-services';

export const MAX_SCALE = 4;
/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };
type ZoomTransform = typeof IDENTITY_TRANSFORM;

/** Moves the content, which never uncovers an edge of the viewport. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  deltaX: number,
  deltaY: number,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.min(Math.max(x + deltaX, -maxX), maxX),
    y: Math.min(Math.max(y + deltaY, -maxY), maxY),
  };
}

/** Multiplies the scale, keeping the content under `focalPoint` (viewport coordinates) in position. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const deltaX = (transform.x + viewport.width / 2 - focalPoint.x) * growth;
  const deltaY = (transform.y + viewport.height / 2 - focalPoint.y) * growth;
  return applyPan({ ...transform, scale }, deltaX, deltaY, viewport);
}
