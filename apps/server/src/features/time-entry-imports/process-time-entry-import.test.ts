import iconv from 'iconv-lite';
import { beforeEach, describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import {
  createAssignment,
  createBranch,
  createHoursCsv,
  createStaff,
  createTempWorker,
  importTimeEntries,
  readXlsxResponse,
} from '../../../test/fixtures';

const HEADER = ['Matricule', 'Date', 'Début', 'Fin', 'Pause'];
const ROW = ['0412', '08/01/2027', '8:30', '16:20', '45'];
const CSV = `${HEADER.join(';')}\n${ROW.join(';')}\n`;

const createXlsx = (rows) => writeXlsxFile(rows).toBuffer();
const createTimeCell = (minutes) => ({ value: minutes / 1440, format: 'hh:mm' });
const TYPED_ROW = [
  412,
  { value: new Date('2027-01-08'), format: 'dd/mm/yyyy' },
  ...[510, 980, 45].map(createTimeCell),
];

let staff;
let worker;
beforeEach(async () => {
  [staff, worker] = [await createStaff(), await createTempWorker({ payrollNumber: '0412' })];
});

describe('forms of one table', () => {
  it.each([
    ['semicolons', CSV],
    ['commas', CSV.replaceAll(';', ',')],
    ['tabs', CSV.replaceAll(';', '\t')],
    ['a byte order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
    [
      'Windows-1252 and a title',
      iconv.encode(`Relevé main-d’œuvre (€)\n${CSV.toUpperCase()}`, 'windows-1252'),
    ],
    ['UTF-16', iconv.encode(CSV.replaceAll(';', '\t'), 'utf16')],
    ['uppercase headers without accents', CSV.toUpperCase().replace('É', 'E')],
    ['English headers', `Payroll number,Date,Start time,End time,Break (minutes)\n${ROW.join()}`],
    [
      'longer French headers',
      `N° matricule;Jour;Heure de début;Heure de fin;Pause en min\n${ROW.join(';')}`,
    ],
    [
      'other columns in another order',
      'Nom;Jour;Pause;Fin;Début;Date;Matricule\nDiallo;ven.;45;16:20;8:30;08/01/2027;0412',
    ],
    ['a title above the header', `Logivane, Saint-Priest, semaine 1\n\n${CSV}`],
    ['empty rows', CSV.replaceAll('\n', '\n\n;;;;\n')],
    ['a total row', `${CSV}Total;;;;45`],
    ['an Excel serial date', CSV.replace('08/01/2027', '46395')],
    ['full-width digits', CSV.replace('45', '４５')],
    ['an ISO date', CSV.replace('08/01/2027', '2027-01-08')],
    ['a two-digit year', CSV.replace('08/01/2027', '8/1/27')],
    ['a month name', CSV.replace('08/01/2027', 'vendredi 8 janvier 2027')],
    ['8h30', CSV.replace('8:30', '8h30')],
    ['a 12-hour time', CSV.replace('16:20', '4:20:00 PM')],
    ['a break as a duration', CSV.replace(';45', ';0h45')],
    ['a payroll number without its zero', CSV.replace('0412', '412')],
    ['XLSX text cells', createXlsx([HEADER, ROW])],
    ['XLSX number, date and time cells', createXlsx([['Relevé'], [], HEADER, TYPED_ROW])],
    [
      'XLSX with a cover sheet',
      createXlsx([
        { sheet: 'Notice', data: [['Relevé']] },
        { sheet: 'Heures', data: [HEADER, ROW] },
      ]),
    ],
  ])('reads %s', async (_form, content) => {
    const { items } = await importTimeEntries(staff, await content);

    expect(items).toMatchObject([
      {
        outcome: 'creation',
        userId: worker.id,
        workDate: '2027-01-08',
        startTime: '08:30',
        endTime: '16:20',
        breakMinutes: 45,
      },
    ]);
  });

  it('reads the filled template', async () => {
    const templateRows = await readXlsxResponse(await staff.client.downloadTimeEntryTemplate());

    const preview = await importTimeEntries(staff, await createXlsx([...templateRows, ROW]));

    expect(preview).toMatchObject({ creationCount: 1, refusalCount: 0 });
  });
});

describe('warnings', () => {
  it.each([
    ['16:00', []],
    ['16:01', ['weekly']],
  ])('after 40 stored hours, flags 08:00 to %s with %j', async (endTime, exceededLimits) => {
    await createTempWorker({ payrollNumber: '0388', workedMinutes: 40 * 60 });

    const { items } = await importTimeEntries(
      staff,
      createHoursCsv(`388;08/01/2027;8h;${endTime};0`),
    );

    expect(items).toMatchObject([{ outcome: 'creation', exceededLimits }]);
  });

  it('flags only the rows of a day whose shifts total over 10 hours', async () => {
    const { items } = await importTimeEntries(
      staff,
      createHoursCsv('412;07/01/2027;6h;12h;0', '412;07/01/2027;14h;19h;0', ROW.join(';')),
    );

    expect(items.map(({ exceededLimits }) => exceededLimits)).toEqual([['daily'], ['daily'], []]);
  });
});

describe('refused rows', () => {
  it.each([
    ['Matricule', '0999', 'unknown_payroll_number'],
    ['Date', '', 'missing_value'],
    ['Date', '31/02/2027', 'invalid_date'],
    ['Date', '01/13/2027', 'invalid_date'],
    ['Date', '11/01/2027', 'time_entry_in_future'],
    ['Date', '03/01/2027', 'time_entry_outside_assignment'],
    ['Début', '8,5', 'invalid_time'],
    ['Fin', '25:00', 'invalid_time'],
    ['Fin', '8h30', 'empty_shift'],
    ['Pause', '0,5', 'invalid_break'],
    ['Pause', '600', 'break_too_long'],
  ])('names line, column %s and value %j for %s', async (column, value, errorCode) => {
    const { items } = await importTimeEntries(
      staff,
      createHoursCsv('', ROW.with(HEADER.indexOf(column), value).join(';')),
    );

    expect(items).toMatchObject([{ line: 3, column, value, errorCode }]);
  });

  it('counts the empty rows of a sheet in the line number', async () => {
    const { items } = await importTimeEntries(
      staff,
      await createXlsx([[], [], HEADER, [], ROW.with(0, '9')]),
    );

    expect(items).toMatchObject([{ line: 5 }]);
  });

  it('lists first a row that overlaps the night shift of an earlier row', async () => {
    const { items } = await importTimeEntries(
      staff,
      createHoursCsv('412;06/01/2027;22h;6h;0', '412;07/01/2027;5h;12h;0'),
    );

    expect(items).toMatchObject([
      { line: 3, errorCode: 'time_entry_overlap' },
      { line: 2, workedMinutes: 480 },
    ]);
  });

  it('does not choose between two assignments', async () => {
    await createAssignment(worker, { clientName: 'Valdor' });

    expect((await importTimeEntries(staff, CSV)).items).toMatchObject([
      { errorCode: 'ambiguous_assignment' },
    ]);
  });

  it("treats another branch's number as unknown", async () => {
    await createTempWorker({ payrollNumber: '0388', branchId: (await createBranch()).id });

    const { items } = await importTimeEntries(staff, CSV.replace('0412', '0388'));

    expect(items).toMatchObject([{ user: null, errorCode: 'unknown_payroll_number' }]);
  });
});

describe('refused files', () => {
  it.each([
    ['missing_columns', 'Pause (minutes)', CSV.replace('Pause', 'Pause (h)')],
    ['repeated_column', 'Début, Fin', CSV.replace('Pause', 'Pause;Début;Fin')],
    [
      'month_first_dates',
      '3 (12/18/2026)',
      `${CSV}412;12/18/2026;8h;16h;0\n412;12/19/2026;8h;16h;0`,
    ],
    ['unclosed_quote', '2', CSV.replace('0412', '"0412')],
    [
      'multiple_sheets',
      'S1, S2',
      createXlsx(['S1', 'S2'].map((sheet) => ({ sheet, data: [HEADER, ROW] }))),
    ],
  ])('fails with %s at %s', async (errorCode, errorLocation, content) => {
    expect(await importTimeEntries(staff, await content)).toMatchObject({
      status: 'failed',
      errorCode,
      errorLocation,
    });
  });

  it.each([
    [0, { errorCode: 'no_rows' }],
    [50_000, { status: 'ready', refusalCount: 50_000 }],
    [50_001, { errorCode: 'too_many_rows' }],
  ])('answers %i rows with %j', async (rowCount, expected) => {
    expect(
      await importTimeEntries(staff, createHoursCsv('9;;;;\n'.repeat(rowCount))),
    ).toMatchObject(expected);
  });
});
