import { expect, it } from 'vitest';

import { runCommand, testServer, writeInputFile } from '../../../test/fixtures';
import { getCommune } from './get-commune';

async function importCommunes(csvText) {
  return runCommand('import-communes', await writeInputFile(csvText));
}

it('gives Lyon the mean position of its arrondissements', async () => {
  await importCommunes('code_commune_insee,_geopoint\n69381,"45.0,4.0"\n69382,"46.0,5.0"\n');

  expect(await getCommune(testServer.database, '69123')).toMatchObject({
    latitude: 45.5,
    longitude: 4.5,
  });
});

it('reads a file saved by a spreadsheet', async () => {
  await importCommunes(
    '\ufeffCodes postaux;\r\n\r\nCode_commune_INSEE;_geopoint\r\n6088;43.5, 7.25\r\n',
  );

  expect(await getCommune(testServer.database, '06088')).toMatchObject({
    latitude: 43.5,
    longitude: 7.25,
  });
});

it('ends with a summary', async () => {
  const lines = await importCommunes('code_commune_insee,_geopoint\n06088,"43.5,7.25"\n');

  expect(lines.at(-1)).toMatch(/^Imported 1 communes; skipped \d+ without a position$/);
});

it('names a missing column', async () => {
  await expect(importCommunes('code_commune_insee,code_postal\n06088,06000\n')).rejects.toThrow(
    'no _geopoint column',
  );
});
