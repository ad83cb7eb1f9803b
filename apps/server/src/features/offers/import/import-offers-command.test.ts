import { expect, it } from 'vitest';

import { createBranch, runCommand, testServer, writeInputFile } from '../../../../test/fixtures';

const SOURCE_OFFER = {
  id: 'A1',
  intitule: 'Cariste (H/F)',
  description: 'Vous chargez les camions.',
  dateCreation: '2027-01-04T08:00:00.000Z',
  lieuTravail: { libelle: '69 - Lyon', commune: '69123' },
  romeCode: 'N1101',
  typeContrat: 'MIS',
  dureeTravailLibelle: '35H/semaine\nTravail en journée',
};

async function runImport(fields = {}) {
  return runCommand(
    'import-offers',
    await writeInputFile(JSON.stringify({ resultats: [{ ...SOURCE_OFFER, ...fields }] })),
  );
}

async function importOffer(fields) {
  await runImport(fields);
  return testServer.database.selectFrom('offers').selectAll().executeTakeFirstOrThrow();
}

it.each([
  ['Mensuel de 2000,00 Euros', 1319, null],
  ['Annuel de 35000.0 Euros', 1923, null],
  ['Annuel de 30,00 Euros', null, null],
  ['Mensuel de 28000.0 Euros', null, null],
  ['Horaire de 12.8 Euros à 13.5 Euros sur 12 mois', 1280, 1350],
])('reads pay %j as %s to %s cents an hour', async (libelle, payMinCents, payMaxCents) => {
  expect(await importOffer({ salaire: { libelle } })).toMatchObject({ payMinCents, payMaxCents });
});

it('leaves monthly pay empty for a part-time job without hours', async () => {
  const offer = await importOffer({
    salaire: { libelle: 'Mensuel de 900 Euros' },
    dureeTravailLibelle: 'Temps partiel',
  });

  expect(offer).toMatchObject({ payMinCents: null, weeklyMinutes: null });
});

it.each([
  ['MIS', 'temp'],
  ['CDD', 'fixed'],
  ['SAI', 'fixed'],
  ['DDI', 'fixed'],
  ['CDI', 'permanent'],
])('maps contract %s to %s', async (typeContrat, expectedType) => {
  expect((await importOffer({ typeContrat })).contractType).toBe(expectedType);
});

it.each([
  ['M1805', 'information_technology'],
  ['M1607', 'office'],
  ['N1101', 'logistics'],
  ['N4105', 'transport'],
])('maps ROME code %s to %s', async (romeCode, expectedSector) => {
  expect((await importOffer({ romeCode })).sector).toBe(expectedSector);
});

it('locates an arrondissement by its code, whatever its coordinates', async () => {
  const offer = await importOffer({
    lieuTravail: { commune: '69383', latitude: 4.85, longitude: 45.76 },
  });

  expect(offer).toMatchObject({ city: 'Lyon', latitude: expect.closeTo(45.75, 1) });
});

it('gives an offer to the nearest branch', async () => {
  const parisBranch = await createBranch({ communeCode: '75056' });

  expect((await importOffer({ lieuTravail: { commune: '59350' } })).branchId).toBe(parisBranch.id);
});

it.each(['cariste H/F (H/F)', 'Cariste () (H/F)', '"Cariste F-H" (H/F)', 'Cariste - (H/F) -'])(
  'cleans the title %j',
  async (intitule) => {
    expect((await importOffer({ intitule })).title).toBe('Cariste');
  },
);

it('separates joined sentences', async () => {
  const offer = await importOffer({ description: 'Vos missions :Trier.Ranger.' });

  expect(offer.description).toBe('Vos missions :\nTrier.\nRanger.');
});

it.each([
  ['0 An(s)', 'Débutant accepté'],
  ['2 An(s)', 'Expérience de 2 ans'],
])('writes experience %j as %j', async (experienceLibelle, expectedText) => {
  expect((await importOffer({ experienceLibelle })).requirements).toEqual([expectedText]);
});

it('converts an HTML description to plain text', async () => {
  const offer = await importOffer({
    description: '<p>Vos t&acirc;ches&amp;nbsp;:</p><ul><li>trier</li></ul>R&D&lt;br /&gt;',
  });

  expect(offer.description).toBe('Vos tâches :\n\n• trier\nR&D');
});

it.each([
  [{ typeContrat: 'LIB' }, 'typeContrat LIB is not one of MIS, CDD, SAI, DDI, CDI'],
  [{ lieuTravail: { libelle: 'France' } }, 'lieuTravail "France" has no commune code'],
  [{ lieuTravail: { commune: '99999' } }, 'lieuTravail.commune 99999 matches no commune'],
  [{ intitule: null }, 'Invalid fields: intitule (required)'],
])('skips %j and names the cause', async (fields, expectedCause) => {
  expect(await runImport(fields)).toContain(`Skipped offer 1 (id "A1"): ${expectedCause}`);
});

it('creates nothing on a second run', async () => {
  await runImport();

  expect((await runImport()).at(-1)).toBe('Imported 0 offers; 1 already present; skipped 0');
});

it('fails without a branch', async () => {
  await testServer.database.deleteFrom('branches').execute();

  await expect(runImport()).rejects.toThrow('run create-branch first');
});

it('names the format of a file that is not JSON', async () => {
  await expect(runCommand('import-offers', await writeInputFile('id;intitule'))).rejects.toThrow(
    'not UTF-8 JSON',
  );
});
