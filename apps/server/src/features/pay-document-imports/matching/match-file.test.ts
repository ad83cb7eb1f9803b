import { normalizePayrollNumber } from '@relais/contracts';
import { describe, expect, it } from 'vitest';

import { createLayoutPdf, createPdf } from '../../../../test/fixtures';
import { matchFile } from './match-file';
import { WorkerIndex } from './worker-index';

const WORKERS = [
  { id: 'malik', payrollNumber: '0412', firstName: 'Malik', lastName: 'Diallo' },
  { id: 'lea', payrollNumber: '0388', firstName: 'Léa', lastName: 'Garnier' },
  { id: 'fatou', payrollNumber: 'LY-0077', firstName: 'Fatou', lastName: 'N’Diaye' },
  // Numbers that also occur in dates, amounts, postcodes and file counters.
  ...['1', '12', '0047', '0101', '205', '1226', '2026', '69003', '202612'].map((payrollNumber) => ({
    id: payrollNumber,
    payrollNumber,
    firstName: 'Malik',
    lastName: 'Diallo',
  })),
];
const workers = new WorkerIndex(
  new Map(WORKERS.map((worker) => [normalizePayrollNumber(worker.payrollNumber), worker])),
);
const OPTIONS = { period: '2026-12', workers, fileNameNumbers: new Set() };
const NAME_TEXT = ['M. DIALLO Malik', 350, 500];

async function matchPages(pageTexts, fileName = 'paie.pdf') {
  return matchFile(
    { fileName, content: await createPdf({ pageTexts }), pageCount: pageTexts.length },
    OPTIONS,
  );
}

async function matchLayout(texts) {
  return matchFile(
    { fileName: 'paie.pdf', content: await createLayoutPdf(texts), pageCount: 1 },
    OPTIONS,
  );
}

describe('page text', () => {
  it.each([
    'Matricule : 0412',
    'MATRICULE:412',
    'N° matricule 0412',
    'Mat. 0412',
    'Matricule n° 0412',
    'Matricule du salarié ..... 000412',
    'N° salarié : 0412',
    'Matricule : 0412 Heures : 151,67',
    'Matricule 0412 - Net 388,00 - 69003 Lyon',
    'Matricule : 0412\nMat. 412',
  ])('matches %j', async (text) => {
    expect(await matchPages([text])).toMatchObject([{ userId: 'malik', matchSource: 'page_text' }]);
  });

  it('matches a number with letters', async () => {
    expect(await matchPages(['Matricule : LY-0077'])).toMatchObject([{ userId: 'fatou' }]);
  });

  it.each([
    'Malik Diallo',
    'Net à payer 412,00 €',
    '69003 Lyon',
    'Matricule : 412,00',
    'Matricule : 412 €',
    'Matricule : 1 327,87',
    'Matricule : 12/12/2026',
    'Matricule : 2026-12-31',
    'Matricule : 1 85 12 69 123 456 78',
    'Matricule : 12 décembre 2026',
    'Matricule : 12 rue Garibaldi',
    'Matricule employeur : 0412',
    'Véhicule immatriculé 0412',
    'Format. 0412',
  ])('finds no number in %j', async (text) => {
    expect(await matchPages([text])).toMatchObject([
      { userId: null, errorCode: 'no_payroll_number' },
    ]);
  });

  it.each([
    ['Matricule : 0999', 'unknown_payroll_number'],
    ['Matricule : 0412\nMatricule : 0388', 'multiple_payroll_numbers'],
    ['Matricule : 0412\nMatricule : 0999', 'multiple_payroll_numbers'],
    ['Matricules 0412 et 0388', 'multiple_payroll_numbers'],
    ['Matricule : 0412 Diallo Malik\n0388 Garnier Léa', 'multiple_payroll_numbers'],
    ['Matricule : 0412\nMme Léa GARNIER', 'name_mismatch'],
    ['Matricule : 0388\nMalik Diallo, rue Garnier', 'name_mismatch'],
  ])('leaves %j to staff as %s', async (text, errorCode) => {
    expect(await matchPages([text])).toMatchObject([{ userId: null, errorCode }]);
  });
});

describe('page layout', () => {
  it.each([
    ['a value drawn before its label', [['0412', 200, 700], NAME_TEXT, ['Matricule :', 50, 700]]],
    ['a separate colon', [['Matricule', 50, 700], NAME_TEXT, [':', 120, 700], ['0412', 140, 700]]],
    [
      'a header table',
      [
        ['388', 50, 686],
        ['12', 250, 686],
        ['0412', 155, 686],
        NAME_TEXT,
        ['Coefficient', 50, 700],
        ['Matricule', 150, 700],
        ['Mois', 250, 700],
      ],
    ],
    [
      'tight column headers',
      [
        ['Coefficient', 50, 700],
        ['Matricule', 101, 700],
        ['388', 50, 686],
        ['0412', 101, 686],
        NAME_TEXT,
      ],
    ],
    [
      'digits drawn apart',
      [['12', 161.12, 700], NAME_TEXT, ['04', 150, 700], ['Matricule', 50, 700]],
    ],
    ['a rotated page', [['0412', 114, 300, 90], ['Matricule', 100, 300, 90], NAME_TEXT]],
  ])('matches %s', async (_layout, texts) => {
    expect(await matchLayout(texts)).toMatchObject([{ userId: 'malik' }]);
  });

  it.each([
    [
      'an address beside an empty label',
      [['Matricule :', 50, 700], ['69003 Lyon', 350, 700], NAME_TEXT],
    ],
    [
      'a postcode cell beside an empty label',
      [['Matricule :', 50, 700], ['69003', 350, 700], ['LYON', 400, 700], NAME_TEXT],
    ],
    [
      "another label's value under an empty label",
      [['Matricule', 120, 700], ['Coefficient :', 50, 686], ['412', 125, 686], NAME_TEXT],
    ],
    [
      'one value beside and one under the label',
      [['Matricule', 50, 700], ['12', 150, 700], ['0412', 50, 686], NAME_TEXT],
    ],
    [
      'a column of numbers',
      [['Matricule', 50, 700], ['0412', 50, 686], ['0388', 50, 672], NAME_TEXT],
    ],
    ['a number far under the label', [['Matricule', 50, 700], ['0412', 50, 600], NAME_TEXT]],
    [
      "a detached number without its worker's name",
      [
        ['Matricule', 50, 700],
        ['0412', 150, 700],
      ],
    ],
  ])('matches nobody with %s', async (_layout, texts) => {
    expect(await matchLayout(texts)).toMatchObject([{ userId: null }]);
  });
});

describe('file name', () => {
  it.each([
    '0412.pdf',
    '2026-12_0412.pdf',
    'bulletin-0412-202612 (1).pdf',
    'DIALLO_412_dec2026.pdf',
    'export mat412.pdf',
  ])('matches a scan named %s', async (fileName) => {
    expect(await matchPages(['', ''], fileName)).toMatchObject([
      { userId: 'malik', matchSource: 'file_name', pageCount: 2 },
    ]);
  });

  it.each([
    'bulletin-2026-12.pdf',
    'paie_202612.pdf',
    'paie 1226.pdf',
    '2026-12_DIALLO.pdf',
    'DIALLO_1.pdf',
    'scan_0047.pdf',
    'bulletin_101.pdf',
    'bulletin_205.pdf',
    '0001.pdf',
    'agence 69003.pdf',
    '0412_0388.pdf',
  ])('matches nobody with a scan named %s', async (fileName) => {
    expect(await matchPages([''], fileName)).toMatchObject([{ userId: null }]);
  });

  it.each(['0388.pdf', 'bulletin_0999.pdf', '2026-12_GARNIER_Lea.pdf'])(
    'leaves a page that %s contradicts to staff',
    async (fileName) => {
      expect(await matchPages(['Matricule : 0412'], fileName)).toMatchObject([
        { userId: null, errorCode: 'file_name_conflict' },
      ]);
    },
  );

  it("matches a possible file counter when the page has its worker's name", async () => {
    expect(await matchPages(['M. DIALLO'], 'bulletin_205.pdf')).toMatchObject([{ userId: '205' }]);
  });

  it('ignores the file name for a blank page when another page contradicts it', async () => {
    const groups = await matchPages(['Matricule : 0388', ''], '0412.pdf');

    expect(groups.map(({ userId }) => userId)).toEqual([null, null]);
  });
});

describe('grouping', () => {
  it('keeps consecutive pages with one number together', async () => {
    expect(await matchPages(['Mat. 0412', 'Mat. 412', 'Mat. 0388'])).toMatchObject([
      { userId: 'malik', firstPageNumber: 1, pageCount: 2 },
      { userId: 'lea', firstPageNumber: 3, pageCount: 1 },
    ]);
  });

  it('does not attach a page without a number to the previous slip', async () => {
    expect(await matchPages(['Mat. 0412', 'Page 2/2'])).toMatchObject([
      { pageCount: 1 },
      { userId: null },
    ]);
  });
});
