export const RADII = {
  statusChip: 8,
  iconTileSmall: 12,
  input: 14,
  card: 20,
  heroCard: 24,
  sheet: 28,
  full: 999,
};

export const SCREEN_MARGIN = 20;
export const MIN_TARGET_SIZE = 48;
/** The width of a single column of content on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

export const SHADOWS = { segment: '0 1px 3px #11231E21', page: '0 2px 10px #11231E21' };

export const DURATIONS_MS = {
  press: 100,
  reducedMotionFade: 100,
  selection: 150,
  photoCapture: 250,
  sheetOpen: 280,
  fill: 400,
};

export type Spacing = 0 | 2 | 4 | 6 | 8 | 12 | 16 | 20 | 24;
