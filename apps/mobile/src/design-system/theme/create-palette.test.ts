import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { describe, expect, it } from 'vitest';

import { createPalette } from './create-palette';

extend([a11yPlugin]);

const TEXT_PAIRS = [
  ['brandText', 'background'],
  ['brandText', 'brandSubtle'],
  ['onBrand', 'brandElevated'],
  ['onBrandSecondary', 'brandElevated'],
  ['onPrimary', 'primary'],
  ['accent', 'brand'],
];

describe.each(['light', 'dark'])('%s palette', (colorScheme) => {
  it.each(['#0F3D33', '#E2001A', '#FFEE00', '#0033FF', '#777777'])(
    'keeps a text contrast of 4.5 for brand colour %s',
    (brandColor) => {
      const palette = createPalette(colorScheme, brandColor);

      expect(
        TEXT_PAIRS.filter(([text, fill]) => colord(palette[text]).contrast(palette[fill]) < 4.5),
      ).toEqual([]);
    },
  );
});
