import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { colorString, type Color, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import * as fontkit from 'fontkit';

export const FONT_WEIGHTS = ['400Regular', '700Bold'] as const;
type FontWeight = (typeof FONT_WEIGHTS)[number];

export const COLORS = {
  header: colorString('#0F3D33').rgb,
  onHeader: colorString('#FFFFFF').rgb,
  accent: colorString('#FFD449').rgb,
  heading: colorString('#125443').rgb,
  text: colorString('#11231E').rgb,
  textSecondary: colorString('#52615B').rgb,
  rule: colorString('#D5E0DA').rgb,
};

export interface TextStyle {
  font: PDFFont;
  size: number;
  lineHeight: number;
  color: Color;
}

export type TextStyleName =
  'name' | 'headline' | 'contact' | 'heading' | 'title' | 'body' | 'secondary';
export type TextStyles = Record<TextStyleName, TextStyle>;

export function readFontFile(weight: FontWeight): Promise<Buffer> {
  const moduleName = `@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`;
  return readFile(createRequire(import.meta.url).resolve(moduleName));
}

async function embedFont(pdf: PDFDocument, weight: FontWeight): Promise<PDFFont> {
  // One glyph a character, so that recruiters' software extracts the text as it was typed.
  const features = { liga: false, calt: false };
  return pdf.embedFont(await readFontFile(weight), { subset: true, features });
}

export async function createTextStyles(pdf: PDFDocument): Promise<TextStyles> {
  pdf.registerFontkit(fontkit);
  const regular = await embedFont(pdf, '400Regular');
  const bold = await embedFont(pdf, '700Bold');
  return {
    name: { font: bold, size: 30, lineHeight: 40, color: COLORS.onHeader },
    headline: { font: bold, size: 15, lineHeight: 27, color: COLORS.accent },
    contact: { font: regular, size: 11, lineHeight: 24, color: COLORS.onHeader },
    heading: { font: bold, size: 14, lineHeight: 22, color: COLORS.heading },
    title: { font: bold, size: 12, lineHeight: 17, color: COLORS.text },
    body: { font: regular, size: 11, lineHeight: 17, color: COLORS.text },
    secondary: { font: regular, size: 10.5, lineHeight: 17, color: COLORS.textSecondary },
  };
}
