import { capitalizeText, removeGenderMarkers } from '@relais/contracts';
import { decode } from 'html-entities';

/** Partner job boards send HTML, sometimes escaped several times, and Markdown emphasis. */
export function convertToPlainText(text: string): string {
  return (
    decode(text.replace(/&(amp;)+/g, '&'), { scope: 'strict' })
      .normalize()
      .replace(/\s*<li\b[^>]*>(\s*<p\b[^>]*>)?/gi, '\n- ')
      .replace(/<\/?(br|p|div|ul|ol|h\d)\b[^>]*>|\r\n?/gi, '\n')
      .replace(/<\/?(a|b|em|font|i|li|span|strong|u)\b[^>]*>|\*{2,}/gi, '')
      .replace(/[^\S\n]+/g, ' ')
      // Some boards drop line breaks, which joins sentences: `suivantes :Mettre en rayon`.
      .replace(/(?<=\p{Ll}{2} ?[.:!?])(?=\p{Lu}\p{Ll})/gu, '\n')
      .replace(/ ?\n ?/g, '\n')
      .replace(/^[-*·] /gm, '• ')
      .replace(/\n{3,}/g, '\n\n')
      .trim()
  );
}

export function convertToLine(text: string | null | undefined): string {
  return convertToPlainText(text ?? '').replace(/\n+/g, ' ');
}

/** The app adds one gender marker itself; sources repeat it in several forms. */
export function cleanTitle(title: string): string {
  return capitalizeText(
    removeGenderMarkers(convertToLine(title))
      .replace(/^"(.*)"$/, '$1')
      .replace(/ ?\(\)/g, '')
      .replace(/^[\s,–-]+|[\s,–-]+$/g, ''),
  );
}
