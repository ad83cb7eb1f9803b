import { normalizeSearchText } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../../database/create-database';
import type { Job } from '../../../jobs/job';

const MAX_WORD_LENGTH = 40;
const STOP_WORDS = new Set(
  'a au aux d de des du en et f h l la le les ou par pour sur un une'.split(' '),
);

/** What remains of "ingénieur(e)" or "conducteur·trice" after the word itself. */
const FEMININE_SUFFIXES = new Set(['e', 'ere', 'euse', 'ne', 'rice', 'se', 'trice']);

/** The distinct normalized words of `text`, without French stop words or feminine suffixes. */
export function extractSearchWords(text: string): string[] {
  const words = normalizeSearchText(text)
    .split(' ')
    .filter((word) => word !== '' && !STOP_WORDS.has(word) && !FEMININE_SUFFIXES.has(word));
  return [...new Set(words.map((word) => word.slice(0, MAX_WORD_LENGTH)))];
}

/** The accented words of `titles`, by their normalized form. */
function collectSpellings(titles: string[]): Map<string, string> {
  const spellings =
    titles
      .join(' ')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  return new Map(
    spellings
      .map((spelling) => [normalizeSearchText(spelling), spelling] as const)
      .filter(([word, spelling]) => word !== spelling),
  );
}

export async function addVocabulary(
  database: Database,
  offers: { title: string; words: string[] }[],
): Promise<void> {
  const titles = offers.map(({ title }) => title);
  const spellings = collectSpellings(titles);
  const titleCounts = new Map<string, number>();
  for (const word of titles.flatMap(extractSearchWords))
    titleCounts.set(word, (titleCounts.get(word) ?? 0) + 1);
  const words = [...new Set(offers.flatMap((offer) => offer.words))];
  // Concurrent transactions lock the words in the same order, so they cannot deadlock.
  await sql`
    insert into offer_words (word, title_count, title_spelling)
    select * from unnest(
      ${words}::text[],
      ${words.map((word) => titleCounts.get(word) ?? 0)}::integer[],
      ${words.map((word) => spellings.get(word) ?? null)}::text[]
    )
    order by 1
    on conflict (word) do update set
      title_count = offer_words.title_count + excluded.title_count,
      title_spelling = coalesce(offer_words.title_spelling, excluded.title_spelling)
    where excluded.title_count > 0
  `.execute(database);
}

/** A misspelled word of a closed offer would otherwise prevent its correction forever. */
export const pruneVocabularyJob: Job = {
  name: 'prune_offer_vocabulary',
  schedule: '40 2 * * *',
  async runJob({ database }) {
    await sql`
      delete from offer_words where word in (
        select word from offer_words
        except
        select word from ts_stat($$select search_vector from offers where status = 'open'$$)
      )
    `.execute(database);
  },
};
