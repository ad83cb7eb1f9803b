import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { brand } from '@relais/contracts';
import sharp, { type Sharp } from 'sharp';

import { PROJECT_DIRECTORY } from '../server/src/dev-environment';

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'apps/mobile/assets');

/** The white logo mark, centred on a transparent square of `sizePixels`. */
function drawLogo(sizePixels: number, markPercent: number, accentColor = '#FFD449'): Sharp {
  const { viewBox, mainPath, accentPath } = brand.logo;
  const margin = (100 - markPercent) / 2;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">
      <svg x="${margin}" y="${margin}" width="${markPercent}" height="${markPercent}" viewBox="${viewBox}">
        <path d="${mainPath}" fill="#FFFFFF"/><path d="${accentPath}" fill="${accentColor}"/>
      </svg>
    </svg>`),
  );
}

await mkdir(ASSET_DIRECTORY, { recursive: true });
// The App Store refuses an icon with an alpha channel.
await drawLogo(1024, 72)
  .flatten({ background: brand.color })
  .toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
// Android masks an adaptive icon down to its central 61 %.
await drawLogo(1024, 50).toFile(path.join(ASSET_DIRECTORY, 'foreground.png'));
await drawLogo(96, 100, '#FFFFFF').toFile(path.join(ASSET_DIRECTORY, 'notification-icon.png'));
