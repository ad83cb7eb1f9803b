import { addCalendarDays } from '@relais/contracts';

import { createPayrollPdf } from '../../dev/server/src/demo/create-payroll-pdf';
import { defineCaptures } from '../support/captures';
import { pickFiles, pressButton } from '../support/open-app';
import { overrideResponse } from '../support/override-response';

const getDemoImport = async ({ client }) =>
  client.getPayImport({ params: (await client.listPayImports()).items[0] });
const getImportPath = async (session) => `/staff/pay/imports/${(await getDemoImport(session)).id}`;

const overrideImport = (fields) => overrideResponse('/staff/*-imports/*', fields);

const IMPORT_STATE = { account: 'staff', path: getImportPath, isState: true };

export const payImportCaptures = defineCaptures('pay-import', [
  { name: 'new', account: 'staff', path: '/staff/pay/imports/new' },
  {
    name: 'review',
    route: '/staff/pay/imports/[id]',
    account: 'staff',
    path: getImportPath,
    hasQueryStates: true,
  },
  {
    name: 'item',
    route: '/staff/pay/imports/[id]/[itemId]',
    account: 'staff',
    async path(session) {
      const { id, items } = await getDemoImport(session);
      return `/staff/pay/imports/${id}/${items.find(({ status }) => status === 'unmatched').id}`;
    },
  },
  {
    ...IMPORT_STATE,
    name: 'refused-file',
    path: '/staff/pay/imports/new',
    async interact(page) {
      const buffer = await createPayrollPdf([
        { payrollNumber: '0977', firstName: 'Bruno', lastName: 'Martin' },
      ]);
      await pickFiles(page, 'Choisir les PDF', [
        { name: '0977.pdf', mimeType: 'application/pdf', buffer },
        {
          name: '2026-12_GARNIER.pdf',
          mimeType: 'application/pdf',
          buffer: buffer.subarray(0, 200),
        },
      ]);
      await page.getByText('Continuer avec 1 fichier').waitFor();
    },
  },
  {
    ...IMPORT_STATE,
    name: 'attach-sheet',
    interact: (page) => pressButton(page, /^Joindre au précédent,/),
  },
  { ...IMPORT_STATE, name: 'publish-sheet', interact: (page) => pressButton(page, /^Publier \d/) },
  {
    ...IMPORT_STATE,
    name: 'cancel-sheet',
    interact: (page) => pressButton(page, 'Annuler l’import'),
  },
  {
    ...IMPORT_STATE,
    name: 'processing',
    preparePage: overrideImport({ status: 'processing', progressFraction: 0.62, items: [] }),
  },
  {
    ...IMPORT_STATE,
    name: 'failed',
    preparePage: overrideImport({ status: 'failed', errorCode: 'too_many_pages', items: [] }),
  },
  {
    ...IMPORT_STATE,
    name: 'partly-published',
    preparePage: overrideImport({ publishedCount: 45 }),
  },
  {
    ...IMPORT_STATE,
    name: 'published',
    preparePage: overrideImport({ status: 'published', publishedCount: 45, items: [] }),
  },
  {
    ...IMPORT_STATE,
    name: 'worker-sheet',
    interact: (page) => pressButton(page, 'Choisir un intérimaire'),
  },
  {
    ...IMPORT_STATE,
    name: 'matched-rows',
    async interact(page) {
      await page.getByText(/^À corriger/).hover();
      await page.mouse.wheel(0, 400);
    },
  },
]);

async function createHoursImportPath({ client }) {
  const { items: workers } = await client.listPeople({ query: { role: 'temp' } });
  const { items: entries } = await client.listStaffTimeEntries({ query: {} });
  const rows = entries
    .slice(0, 6)
    .map(({ user, workDate, startTime, endTime, breakMinutes }) => [
      workers.find(({ id }) => id === user.id)?.payrollNumber,
      workDate,
      startTime,
      endTime,
      breakMinutes,
    ]);
  const [payrollNumber, workDate] = rows[0];
  const lines = [
    ['Matricule', 'Date', 'Début', 'Fin', 'Pause'],
    [payrollNumber, addCalendarDays(workDate, -1), '18h', '20h30', 0],
    ...rows,
    ['0977', workDate, '8h', '16h', 60],
    [payrollNumber, workDate, '8,5', '16h', 60],
  ];
  const formData = new FormData();
  formData.append('file', new Blob([lines.map((line) => line.join(';')).join('\n')]), 'heures.csv');
  const file = await client.uploadFile({
    params: { id: crypto.randomUUID() },
    query: { purpose: 'time_entry_import' },
    formData,
  });
  const { id } = await client.createTimeEntryImport({
    body: { id: crypto.randomUUID(), fileId: file.id },
  });
  return `/staff/time-entries/imports/${id}`;
}

const HOURS_STATE = { account: 'staff', path: createHoursImportPath, isState: true };

export const hoursImportCaptures = defineCaptures('hours-import', [
  { name: 'new', account: 'staff', path: '/staff/time-entries/imports/new' },
  {
    name: 'review',
    route: '/staff/time-entries/imports/[id]',
    hasQueryStates: true,
    account: 'staff',
    path: createHoursImportPath,
    interact: (page) => page.getByText(/^À corriger dans le fichier/).waitFor(),
  },
  {
    ...HOURS_STATE,
    name: 'failed',
    preparePage: overrideImport({
      status: 'failed',
      errorCode: 'missing_columns',
      errorLocation: 'Début, Fin',
    }),
  },
  { ...HOURS_STATE, name: 'published', preparePage: overrideImport({ status: 'published' }) },
]);

export const payrollToolsCaptures = defineCaptures('payroll-tools', [
  { name: 'exports', account: 'staff', path: '/staff/pay/exports', hasQueryStates: true },
  {
    name: 'extension',
    hasQueryStates: true,
    account: 'staff',
    path: '/staff/assignments/extend',
    interact: (page) => pressButton(page, /^Fin sous/),
  },
  {
    name: 'extension-review',
    account: 'staff',
    path: '/staff/assignments/extend',
    isState: true,
    async interact(page, { client }) {
      const { items } = await client.listStaffAssignments({ query: { scope: 'current' } });
      await pressButton(page, 'Tout choisir');
      await pressButton(page, /^Nouvelle date de fin/);
      await page.locator('input[type="date"]').fill(items.at(-1).endDate);
      await pressButton(page, 'Valider');
      await pressButton(page, 'Vérifier les dossiers');
      await page.getByText(/^Jusqu’au/).waitFor();
    },
  },
]);
