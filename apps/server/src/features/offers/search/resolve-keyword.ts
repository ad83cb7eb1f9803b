import { normalizeSearchText } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../../database/create-database';
import { extractSearchWords } from './vocabulary';

const MAX_WORD_COUNT = 8;
const MAX_COMPLETION_COUNT = 20;
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 6;
/** In edits: a title word two edits away is preferred to a description word one edit away. */
const NON_TITLE_PENALTY = 1.5;

export interface ResolvedKeyword {
  /** A PostgreSQL tsquery; undefined when the keyword has no searchable word. */
  textQuery: string | undefined;
  correctedKeyword: string | null;
}

/** `serveuses` gives `serveur`: job titles are mostly written in the masculine singular. */
function getBaseForm(word: string): string {
  return word
    .replace(/(?<=.{4})s$/, '')
    .replace(/trice$/, 'teur')
    .replace(/euse$/, 'eur')
    .replace(/ienne$/, 'ien')
    .replace(/(?<=er|[ae]nt|e)e$/, '');
}

/** Every word must match, as a prefix or in its base form. */
export function buildTextQuery(words: string[]): string {
  return words.map((word) => `('${word}':* | '${getBaseForm(word)}')`).join(' & ');
}

/** The spellings that Levenshtein distance overrates, with their distance from `word`. */
function listSpellings(word: string): { spelling: string; distance: number }[] {
  const transpositions = Array.from(
    { length: word.length - 1 },
    (_value, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
  return [
    { spelling: word, distance: 0 },
    // `ç` is normalized to `c` and pronounced `ss`: "masson" means "maçon", not "maison".
    { spelling: word.replace('ss', 'c'), distance: 0 },
    ...transpositions.map((spelling) => ({ spelling, distance: 1 })),
  ];
}

/** Returns the nearest vocabulary word with the same initial, or `word` when none is near. */
async function correctWord(database: Database, word: string): Promise<string> {
  if (word.length < MIN_ONE_EDIT_LENGTH || /\d/.test(word)) return word;

  const maxDistance = word.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  const spellings = listSpellings(word).map(
    ({ spelling, distance }) => sql`(${spelling}, ${distance}::integer)`,
  );
  const { rows } = await sql<{ correction: string }>`
    select coalesce(title_spelling, word) as correction
    from offer_words,
      (values ${sql.join(spellings)}) as spellings (spelling, distance),
      lateral (select distance + levenshtein_less_equal(spelling, word, 2) as total) as edits
    where word like ${`${word.charAt(0)}%`}
      and abs(length(word) - ${word.length}) <= ${maxDistance}
      -- Each spelling is within two edits of the typed word, so this discards no correction.
      and levenshtein_less_equal(${word}, word, 4) <= ${maxDistance + 2}
      and edits.total <= ${maxDistance}
    order by edits.total + (title_count = 0)::integer * ${NON_TITLE_PENALTY}::real, title_count desc, word
    limit 1
  `.execute(database);
  return rows[0]?.correction ?? word;
}

/**
 * The same matches as buildTextQuery among open offers, or undefined when there is none. The text
 * index skips through the entries of listed words, but reads all those of a prefix.
 */
async function expandWord(database: Database, word: string): Promise<string | undefined> {
  const completions = await database
    .selectFrom('offerWords')
    .select('word')
    .where((builder) => builder('word', 'like', `${word}%`).or('word', '=', getBaseForm(word)))
    .limit(MAX_COMPLETION_COUNT + 1)
    .execute();
  if (completions.length === 0) return undefined;
  if (completions.length > MAX_COMPLETION_COUNT) return buildTextQuery([word]);
  return `(${completions.map((completion) => `'${completion.word}'`).join(' | ')})`;
}

async function resolveWord(
  database: Database,
  typedWord: string,
): Promise<{ word: string; textQuery: string }> {
  const textQuery = await expandWord(database, typedWord);
  if (textQuery) return { word: typedWord, textQuery };
  const word = await correctWord(database, typedWord);
  return { word, textQuery: buildTextQuery([normalizeSearchText(word)]) };
}

export function extractKeywordWords(keyword = ''): string[] {
  return extractSearchWords(keyword).slice(0, MAX_WORD_COUNT);
}

/** For open offers only: the vocabulary lacks the words of closed ones. */
export async function resolveKeyword(
  database: Database,
  keyword?: string,
): Promise<ResolvedKeyword> {
  const typedWords = extractKeywordWords(keyword);
  const resolutions = await Promise.all(typedWords.map((word) => resolveWord(database, word)));
  const words = resolutions.map(({ word }) => word);
  const isCorrected = words.some((word, index) => word !== typedWords[index]);
  return {
    textQuery: resolutions.map(({ textQuery }) => textQuery).join(' & ') || undefined,
    correctedKeyword: isCorrected ? words.join(' ') : null,
  };
}
