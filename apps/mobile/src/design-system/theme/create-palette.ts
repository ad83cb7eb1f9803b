import { colord, extend } from 'colord';
import lchPlugin from 'colord/plugins/lch';

import { BRAND_COLORS, FIXED_COLORS, type ColorName, type ColorScheme } from './colors';

extend([lchPlugin]);

export type Palette = Record<ColorName, string>;

/** Gives a default token the hue of `brandColor`. Its LCH lightness, and so its contrast, stays. */
function deriveBrandToken(defaultToken: string, brandColor: string): string {
  if (colord(brandColor).isEqual(BRAND_COLORS.brand[0])) return defaultToken;
  const token = colord(defaultToken).toLch();
  const { c: brandChroma, h: brandHue } = colord(brandColor).toLch();
  const chromaRatio = Math.min(brandChroma / colord(BRAND_COLORS.brand[0]).toLch().c, 1.5);
  return colord({ l: token.l, c: token.c * chromaRatio, h: brandHue }).toHex();
}

export function createPalette(colorScheme: ColorScheme, brandColor: string): Palette {
  const index = colorScheme === 'light' ? 0 : 1;
  const palette = Object.fromEntries([
    ...Object.entries(FIXED_COLORS).map(([name, pair]) => [name, pair[index]]),
    ...Object.entries(BRAND_COLORS).map(([name, pair]) => [
      name,
      deriveBrandToken(pair[index], brandColor),
    ]),
  ]) as Omit<Palette, 'primary'>;
  return { ...palette, primary: colorScheme === 'light' ? palette.brand : palette.accent };
}
