export const LOCALES = ['fr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];
export type Localized<Value> = Record<Locale, Value>;

/** Makes the spaces around French double punctuation and before units non-breaking. */
export function applyNonBreakingSpaces(text: string): string {
  return text
    .replace(/ ([?!:;»€%]|(?:km|h|min|Mo|Ko)(?=$|[\s.,)/]))/g, '\u00a0$1')
    .replace(/« /g, '«\u00a0');
}
