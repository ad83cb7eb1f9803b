import { normalizeSearchText } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../../database/create-database';
import type { Job } from '../../../jobs/job';

const MAX_WORD_LENGTH = 40;
const STOP_WORDS = new Set(
  'a au aux d de des du en et f h l la le les ou par pour sur un une'.split(' '),
);

/** The distinct normalized words of `text`, without French stop words. */
export function extractSearchWords(text: string): string[] {
  const words = normalizeSearchText(text)
    .split(' ')
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
  return [...new Set(words.map((word) => word.slice(0, MAX_WORD_LENGTH)))];
}

export async function addVocabulary(
  database: Database,
  offers: { title: string; words: string[] }[],
): Promise<void> {
  const titleCounts = new Map(offers.flatMap(({ words }) => words.map((word) => [word, 0])));
  for (const word of offers.flatMap(({ title }) => extractSearchWords(title))) {
    titleCounts.set(word, (titleCounts.get(word) ?? 0) + 1);
  }
  // Concurrent transactions lock the words in the same order, so they cannot deadlock.
  await sql`
    insert into offer_words (word, title_count)
    select * from unnest(${[...titleCounts.keys()]}::text[], ${[...titleCounts.values()]}::integer[])
    order by 1
    on conflict (word) do update set title_count = offer_words.title_count + excluded.title_count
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
