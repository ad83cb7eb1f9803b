import { createStatementPdf } from '../../dev/server/src/demo/create-statement-pdf';
import { defineCaptures } from '../support/captures';
import { getControl, pickFiles, pressButton } from '../support/open-app';
import { overrideResponse } from '../support/override-response';

export const payDocumentsCaptures = defineCaptures('pay-documents', [
  { name: 'payslips', account: 'temp', path: '/pay', hasQueryStates: true },
  { name: 'payslips-empty', account: 'paul', path: '/pay', isState: true },
  { name: 'certificates', hasQueryStates: true, account: 'temp', path: '/pay?tab=certificates' },
  { name: 'certificates-empty', account: 'paul', path: '/pay?tab=certificates', isState: true },
  {
    name: 'certificates-requested',
    account: 'karim',
    path: '/pay?tab=certificates',
    isState: true,
  },
  {
    name: 'viewer',
    route: '/pay-documents/[id]',
    account: 'temp',
    path: async ({ client }) =>
      `/pay-documents/${(await client.listPayDocuments({ query: { kind: 'payslip' } })).items[0].id}`,
    hasQueryStates: true,
  },
]);

export const staffPayCaptures = defineCaptures('staff-pay', [
  { name: 'list', account: 'staff', path: '/staff/pay', hasQueryStates: true },
  { name: 'list-empty', account: 'otherBranchStaff', path: '/staff/pay', isState: true },
  {
    name: 'revoke-sheet',
    account: 'staff',
    path: '/staff/pay',
    isState: true,
    interact: (page) => page.getByLabel('Retirer le document').first().click(),
  },
  { name: 'publish', account: 'staff', path: '/staff/pay/new' },
  {
    name: 'publish-invalid',
    account: 'staff',
    path: '/staff/pay/new',
    isState: true,
    async interact(page) {
      const buffer = await createStatementPdf({
        issuer: 'Relais',
        title: 'Bulletin de paie',
        rows: [['Nom', 'Léa Garnier']],
        total: ['Net à payer', '1 402,10 €'],
      });
      await pickFiles(page, /^Fichier PDF/, {
        name: 'Garnier.pdf',
        mimeType: 'application/pdf',
        buffer,
      });
      await page.getByText('Garnier.pdf').waitFor();
      await pressButton(page, 'Publier et prévenir');
    },
  },
]);

const getBenefitPath = async ({ client }) =>
  `/staff/benefits/${(await client.listBenefits()).items[0].id}`;

export const benefitsCaptures = defineCaptures('benefits', [
  { name: 'benefits', account: 'temp', path: '/benefits', hasQueryStates: true },
  {
    name: 'benefits-threshold',
    account: 'paul',
    path: '/benefits',
    isState: true,
    interact: (page) => getControl(page, 'tab', 'Santé').click(),
  },
  {
    name: 'benefits-empty',
    account: 'paul',
    path: '/benefits',
    isState: true,
    preparePage: overrideResponse('/benefits', { items: [], approvedMinutes: 0 }),
  },
  { name: 'staff-list', hasQueryStates: true, account: 'staff', path: '/staff/benefits' },
  { name: 'staff-editor', route: '/staff/benefits/[id]', account: 'staff', path: getBenefitPath },
  {
    name: 'staff-delete-sheet',
    account: 'staff',
    path: getBenefitPath,
    isState: true,
    interact: (page) => pressButton(page, 'Supprimer l’avantage'),
  },
  {
    name: 'staff-new-invalid',
    account: 'staff',
    path: '/staff/benefits/new',
    isState: true,
    interact: (page) => pressButton(page, 'Enregistrer'),
  },
  { name: 'staff-new', account: 'staff', path: '/staff/benefits/new' },
]);
