import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { CommandDefinition } from '../../../commands/command';
import { readInputFile } from '../../../commands/read-input-file';
import { HttpError } from '../../../http/errors';
import { OperatorError } from '../../../operator-error';
import { insertOffers, type NewOffer } from '../save-offers';
import { createOfferLocator } from './create-offer-locator';
import { parseFranceTravailOffer } from './parse-france-travail-offer';

const BATCH_SIZE = 500;

type SourceEntry = { id?: unknown } | null;

function parseEntries(jsonText: string): SourceEntry[] {
  let content: { resultats?: unknown } | null;
  try {
    content = JSON.parse(jsonText) as typeof content;
  } catch (error) {
    throw new OperatorError(`The file is not UTF-8 JSON: ${(error as Error).message}`);
  }
  const entries = content?.resultats ?? content;
  if (!Array.isArray(entries))
    throw new OperatorError(
      'The file has no "resultats" array; expected a France Travail search response',
    );
  return entries as SourceEntry[];
}

export const importOffersCommand: CommandDefinition = {
  name: 'import-offers',
  description: 'import France Travail offers, each into its nearest branch',
  configureCommand: (command) =>
    command.argument('<file>', 'JSON of the "Offres d\'emploi v2" API'),
  async runCommand({ services: { database, clock }, args: [filePath = ''], printLine }) {
    const entries = parseEntries(await readInputFile(filePath));
    const locateOffer = await createOfferLocator(database);

    const offers = entries.flatMap((entry, index): NewOffer[] => {
      try {
        const offer = parseFranceTravailOffer(entry, clock.getCurrentTime());
        return [{ ...offer, ...locateOffer(offer.communeCode), id: randomUUID() }];
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        printLine(`Skipped offer ${index + 1} (id ${JSON.stringify(entry?.id)}): ${error.message}`);
        return [];
      }
    });

    let createdCount = 0;
    for (let startIndex = 0; startIndex < offers.length; startIndex += BATCH_SIZE) {
      const batch = offers.slice(startIndex, startIndex + BATCH_SIZE);
      createdCount += await database
        .transaction()
        .execute((transaction) => insertOffers(transaction, batch));
      printLine(`Processed ${startIndex + batch.length} of ${offers.length} offers`);
    }
    await sql`vacuum analyze offers, offer_words`.execute(database);
    printLine(
      `Imported ${createdCount} offers; ${offers.length - createdCount} already present; skipped ${entries.length - offers.length}`,
    );
  },
};
