import type { CommandDefinition } from '../../commands/command';
import { readInputFile } from '../../commands/read-input-file';
import { loadOfficialCommunes } from './official-communes';
import { parseLaPostePositions } from './parse-la-poste-positions';
import { getMeanPosition, saveCommunes, type LocatedCommune } from './save-communes';

const MAX_LISTED_SKIP_COUNT = 30;

export const importCommunesCommand: CommandDefinition = {
  name: 'import-communes',
  description: "import the communes, with positions from La Poste's postcode file",
  configureCommand: (command) =>
    command.argument('<file>', 'CSV with code_commune_insee and _geopoint'),
  async runCommand({ services, args: [filePath = ''], printLine }) {
    const positionsByCode = parseLaPostePositions(await readInputFile(filePath));
    const communes: LocatedCommune[] = [];
    const skippedNames: string[] = [];
    for (const commune of loadOfficialCommunes()) {
      // Paris, Lyon and Marseille appear in the file only as arrondissements.
      const position =
        positionsByCode.get(commune.code) ??
        getMeanPosition(commune.aliasCodes.flatMap((code) => positionsByCode.get(code) ?? []));
      if (position) communes.push({ ...commune, ...position });
      else skippedNames.push(`${commune.code} ${commune.name}`);
    }

    await saveCommunes(services.database, communes, (savedCount) =>
      printLine(`Saved ${savedCount} of ${communes.length} communes`),
    );
    for (const name of skippedNames.slice(0, MAX_LISTED_SKIP_COUNT))
      printLine(`Skipped ${name}: no position in the file`);
    printLine(
      `Imported ${communes.length} communes; skipped ${skippedNames.length} without a position`,
    );
  },
};
