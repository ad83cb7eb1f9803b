import type { StringSchema } from 'yup';

import { createTextSchema } from '../../validation/fields';

/** The characters of the CV's font. A server test checks them against the font files. */
const PRINTABLE_RANGES = [
  '\u0020-\u007e\u00a0-\u00ac\u00ae-\u0148\u014a-\u017e\u018f\u0192\u01a0\u01a1\u01af\u01b0',
  '\u01c4-\u01cc\u01e6\u01e7\u01ea\u01eb\u01fa-\u021b\u022a-\u022d\u0230-\u0233\u0237\u0259',
  '\u02c6\u02c7\u02d8-\u02dd\u0394\u03a9\u03c0\u0e3f\u1e08\u1e09\u1e0c-\u1e0f\u1e14-\u1e17',
  '\u1e1c\u1e1d\u1e20\u1e21\u1e24\u1e25\u1e2a\u1e2b\u1e2e\u1e2f\u1e36\u1e37\u1e3a\u1e3b',
  '\u1e42-\u1e49\u1e4c-\u1e53\u1e5a\u1e5b\u1e5e-\u1e69\u1e6c-\u1e6f\u1e78-\u1e7b\u1e80-\u1e85',
  '\u1e8e\u1e8f\u1e92\u1e93\u1e97\u1e9e\u1ea0-\u1ef9\u2002\u2003\u2007-\u200a\u2010',
  '\u2012-\u2015\u2018-\u201a\u201c-\u201e\u2020-\u2022\u2026\u2030\u2032\u2033\u2039\u203a',
  '\u2044\u2070\u2074-\u207e\u2080-\u208e\u20a1\u20a3\u20a4\u20a6-\u20ae\u20b1-\u20b5',
  '\u20b8-\u20ba\u20bc-\u20bf\u2113\u2116\u2122\u2126\u212e\u2153\u2154\u215b-\u215e',
  '\u2190-\u2199\u21a9\u21aa\u21b0-\u21b3\u2202\u2205\u2206\u220f\u2211\u2212\u2215',
  '\u2219\u221a\u221e\u222b\u2248\u2260\u2264\u2265',
];
const PRINTABLE_TEXT_PATTERN = new RegExp(`^[\n${PRINTABLE_RANGES.join('')}]*$`);

export function isPrintableText(text: string): boolean {
  return PRINTABLE_TEXT_PATTERN.test(text);
}

/** Composes accents, and replaces the invisible characters, hyphens and bullets of pasted text. */
function normalizeLines(text: string): string[] {
  return text
    .replace(/\p{Cf}/gu, '')
    .normalize('NFC')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/[\u25aa\u25cf\u25e6\uf0b7]/g, '•')
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Text that the CV's font can draw. Line breaks become `lineSeparator`. */
export function createPrintableTextSchema(
  maxLength: number,
  lineSeparator: ' ' | '\n' = ' ',
): StringSchema {
  return createTextSchema(maxLength)
    .transform((value: unknown) =>
      typeof value === 'string' ? normalizeLines(value).join(lineSeparator) || undefined : value,
    )
    .test('printable', 'unprintable_character', (text) => !text || isPrintableText(text));
}
