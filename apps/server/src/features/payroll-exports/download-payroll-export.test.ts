import { strFromU8 } from 'fflate';
import { beforeEach, expect, it } from 'vitest';

import {
  createAdvance,
  createAssignment,
  createOtherBranchStaff,
  createStaff,
  createTempWorker,
  createTimeEntry,
  getAuditActions,
  readXlsxResponse,
  readZipResponse,
} from '../../../test/fixtures';

const JANUARY = { period: '2027-01' };

let staff;
let worker;
beforeEach(async () => {
  [staff, worker] = [
    await createStaff(),
    await createTempWorker({ payrollNumber: '0412', hourlyRateCents: 1251 }),
  ];
});

const downloadExport = (kind, caller = staff) =>
  caller.client.downloadPayrollExport({ params: { kind }, query: JANUARY });

async function readColumn(kind, header, caller) {
  const [headers, ...rows] = await readXlsxResponse(await downloadExport(kind, caller));
  return rows.map((row) => row[headers.indexOf(header)]);
}

it('writes the payroll number as text, and dates and amounts as typed cells', async () => {
  await createTimeEntry(worker.assignment, { breakMinutes: 30 });

  const [, row] = await readXlsxResponse(await downloadExport('approved_hours'));

  expect(row).toEqual([
    '0412',
    'Diallo',
    'Malik',
    'Lyon Part-Dieu',
    'Logivane',
    'Cariste',
    new Date('2027-01-08'),
    '08:00',
    '16:00',
    30,
    7.5,
    12.51,
  ]);
});

it("exports only the period's approved hours", async () => {
  await createTimeEntry(worker.assignment, { workDate: '2026-12-31' });
  await createTimeEntry(worker.assignment, { workDate: '2027-01-04' });
  await createTimeEntry(worker.assignment, { workDate: '2027-01-05', status: 'submitted' });

  expect(await readColumn('approved_hours', 'Date')).toEqual([new Date('2027-01-04')]);
});

it.each(['=1+1', '+33 Transports', '-Logivane', '@SUM(A1)'])(
  'keeps %s as text',
  async (clientName) => {
    await createTimeEntry(await createAssignment(worker, { clientName }));

    const entries = await readZipResponse(await downloadExport('approved_hours'));

    expect(strFromU8(entries['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
    expect(await readColumn('approved_hours', 'Client')).toEqual([clientName]);
  },
);

it('lists every approved, unpaid advance as to pay, also from an earlier month', async () => {
  await createAdvance(worker, {
    amountCents: 5000,
    status: 'approved',
    weekStart: '2026-12-28',
    createdAt: '2026-12-30T10:00:00Z',
  });
  await createAdvance(worker, { status: 'requested' });
  await createAdvance(worker, { status: 'paid', paidAt: '2027-01-05T10:00:00Z' });

  expect(await readColumn('advances_to_pay', 'Montant (€)')).toEqual([50]);
});

it("deducts an advance in the month of its payment in the branch's time zone", async () => {
  await createAdvance(worker, {
    amountCents: 4000,
    status: 'paid',
    paidAt: '2026-12-31T22:59:59Z',
  });
  await createAdvance(worker, {
    amountCents: 6000,
    status: 'paid',
    paidAt: '2026-12-31T23:00:00Z',
  });

  expect(await readColumn('advances_to_deduct', 'Montant (€)')).toEqual([60]);
});

it.each(['approved_hours', 'advances_to_pay'])(
  "leaves another branch's rows out of %s",
  async (kind) => {
    await createTimeEntry(worker.assignment);
    await createAdvance(worker, { status: 'approved' });

    expect(await readColumn(kind, 'Matricule', await createOtherBranchStaff())).toEqual([]);
  },
);

it('audits each export', async () => {
  await downloadExport('advances_to_pay');

  expect(await getAuditActions(staff)).toEqual(['payroll.exported']);
});

it('sums each export and counts the hours left to approve', async () => {
  await createTimeEntry(worker.assignment);
  await createTimeEntry(worker.assignment, { workDate: '2027-01-05', status: 'submitted' });
  await createAdvance(worker, { status: 'approved' });

  expect(await staff.client.getPayrollExportSummary({ query: JANUARY })).toEqual({
    approvedHours: { rowCount: 1, workedMinutes: 420 },
    submittedEntryCount: 1,
    advancesToPay: { rowCount: 1, amountCents: 12_000 },
    advancesToDeduct: { rowCount: 0, amountCents: 0 },
  });
});
