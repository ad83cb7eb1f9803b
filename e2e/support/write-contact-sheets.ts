import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { SCREENSHOT_DIRECTORY } from './capture-variants';

const SHEET_WIDTH = 3250;
const MAX_SHEET_HEIGHT = 2660;
const MAX_IMAGE_SIZE = { width: 794, height: 844 };
const GAP = 14;
const LABEL_HEIGHT = 26;

/** Places the images in rows from left to right, and starts a new sheet when one is full. */
function arrangeSheets(images) {
  const sheets = [[]];
  let left = GAP;
  let top = 0;
  let rowBottom = 0;
  for (const image of images) {
    if (left + image.width > SHEET_WIDTH) [left, top] = [GAP, rowBottom];
    if (top + LABEL_HEIGHT + image.height > MAX_SHEET_HEIGHT) {
      sheets.push([]);
      [left, top, rowBottom] = [GAP, 0, 0];
    }
    sheets.at(-1).push({ ...image, left, top });
    left += image.width + GAP;
    rowBottom = Math.max(rowBottom, top + LABEL_HEIGHT + image.height + GAP);
  }
  return sheets;
}

function writeSheet(images, outputPath) {
  const sheetHeight =
    Math.max(...images.map((image) => image.top + LABEL_HEIGHT + image.height)) + GAP;
  const layers = images.flatMap(({ pixels, channels, label, width, height, left, top }) => [
    {
      input: Buffer.from(
        `<svg width="${width}" height="${LABEL_HEIGHT}"><text y="20" font-size="18" font-family="sans-serif">${label}</text></svg>`,
      ),
      left,
      top,
    },
    { input: pixels, raw: { width, height, channels }, left, top: top + LABEL_HEIGHT },
  ]);
  return sharp({
    create: { width: SHEET_WIDTH, height: sheetHeight, channels: 3, background: '#CFCABB' },
  })
    .composite(layers)
    .toFile(outputPath);
}

async function readImages(groupDirectory) {
  const fileNames = (await readdir(groupDirectory, { recursive: true }))
    .filter((fileName) => fileName.endsWith('.png'))
    .sort();
  const images = await Promise.all(
    fileNames.map(async (fileName) => {
      const { data, info } = await sharp(path.join(groupDirectory, fileName))
        .resize({ ...MAX_IMAGE_SIZE, fit: 'inside', withoutEnlargement: true })
        .raw()
        .toBuffer({ resolveWithObject: true });
      return { ...info, pixels: data, label: fileName.replace('.png', '') };
    }),
  );
  // Images of one size share their rows, which leaves few gaps.
  return images.sort((first, second) => second.height - first.height || first.width - second.width);
}

test('writes the contact sheets of each group', async () => {
  const entries = await readdir(SCREENSHOT_DIRECTORY, { withFileTypes: true });
  await Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map(({ name }) => rm(path.join(SCREENSHOT_DIRECTORY, name))),
  );

  for (const { name: group } of entries.filter((entry) => entry.isDirectory())) {
    const images = await readImages(path.join(SCREENSHOT_DIRECTORY, group));
    expect(images, `Screenshots of ${group}`).not.toEqual([]);
    await Promise.all(
      arrangeSheets(images).map((sheet, index) =>
        writeSheet(sheet, path.join(SCREENSHOT_DIRECTORY, `${group}-${index + 1}.png`)),
      ),
    );
  }
});
