import { randomUUID } from 'node:crypto';

import { BRANCH_TIME_ZONES, branchFieldsSchema } from '@relais/contracts';

import type { CommandDefinition } from '../../commands/command';
import type { Database } from '../../database/create-database';
import { validateInput } from '../../http/validate-input';
import { OperatorError } from '../../operator-error';
import { normalizeCommuneName, searchCommunes } from '../communes/search-communes';
import { saveBranch } from './save-branch';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

async function resolveCommuneCode(database: Database, city: unknown): Promise<string> {
  if (typeof city !== 'string') throw new OperatorError('--city or --commune-code is required');
  const communes = await searchCommunes(database, city);
  const exactMatches = communes.filter(
    ({ name }) => normalizeCommuneName(name) === normalizeCommuneName(city),
  );
  const matches = exactMatches.length > 0 ? exactMatches : communes;
  if (!matches[0])
    throw new OperatorError(
      `--city "${city}" matches no commune; check that import-communes has run`,
    );
  if (matches.length > 1) {
    const choices = matches.map(({ code, name }) => `${code} (${name})`).join(', ');
    throw new OperatorError(
      `--city "${city}" is ambiguous; pass --commune-code with one of: ${choices}`,
    );
  }
  return matches[0].code;
}

export const createBranchCommand: CommandDefinition = {
  name: 'create-branch',
  description: 'create a branch',
  configureCommand: (command) =>
    command
      .requiredOption('--name <name>')
      .requiredOption('--address <street address>')
      .requiredOption('--phone <number>')
      .option('--city <name or postcode>')
      .option('--commune-code <INSEE code>', 'instead of --city')
      .option('--time-zone <zone>', BRANCH_TIME_ZONES.join(', '), 'Europe/Paris')
      .option(
        '--hours <periods>',
        'opening periods from Monday to Friday',
        '08:30-12:00,14:00-18:00',
      ),
  async runCommand({ services: { database }, options, printLine }) {
    const communeCode = options.communeCode ?? (await resolveCommuneCode(database, options.city));
    const periods = String(options.hours)
      .split(',')
      .map((period) => period.split('-'));
    const openingHours = MONDAY_TO_FRIDAY.flatMap((isoWeekday) =>
      periods.map(([startTime, endTime]) => ({ isoWeekday, startTime, endTime })),
    );
    const fields = validateInput(branchFieldsSchema, { ...options, communeCode, openingHours });
    const branchId = randomUUID();
    await saveBranch(database, branchId, fields);
    printLine(`Created branch "${fields.name}" with id ${branchId}`);
  },
};
