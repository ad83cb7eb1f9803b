import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';

import { writeWorkbook } from './write-workbook';

const COLUMNS = [
  ['Matricule', 12, 'text', (row) => row.payrollNumber],
  ['Pause', 12, 'integer', (row) => row.breakMinutes],
];

it('writes null as an empty cell and 0 as a number', async () => {
  const content = await writeWorkbook(
    'Heures',
    [{ payrollNumber: null, breakMinutes: 0 }],
    COLUMNS,
  );

  expect((await readSheet(content))[1]).toEqual([null, 0]);
});

it('rejects with the error of its worker thread', async () => {
  await expect(writeWorkbook('Heures/2027', [], COLUMNS)).rejects.toThrow('Heures/2027');
});
