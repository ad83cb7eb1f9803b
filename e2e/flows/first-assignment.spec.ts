import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createStatementPdf } from '../../dev/server/src/demo/create-statement-pdf';
import {
  fillField,
  getControl,
  openApp,
  pickFiles,
  pressButton,
  VIEWPORTS,
} from '../support/open-app';
import { signUp } from '../support/sign-up';

const PERSON = { firstName: 'Samir', lastName: 'Aubry', email: 'samir.aubry@example.com' };
const DOCUMENT_NAMES = [
  /^Pièce d’identité/,
  /^Justificatif de domicile/,
  /^RIB/,
  /^Carte Vitale/,
  /^Visite médicale/,
];

async function findEmailedCode() {
  const outbox = await readFile(process.env.MAIL_OUTBOX_PATH, { encoding: 'utf8', flag: 'a+' });
  const mails = outbox
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return mails.find(({ to }) => to === PERSON.email)?.text.match(/^\d{6}$/m)[0];
}

async function verifyEmail(page) {
  await pressButton(page, /^Confirmez votre e-mail/);
  await expect.poll(findEmailedCode).toBeDefined();
  await fillField(page, 'Code à 6 chiffres', await findEmailedCode());
  await pressButton(page, 'Confirmer mon adresse');
  await pressButton(page, 'Continuer');
}

async function photographDocuments(page) {
  await getControl(page, 'tab', 'Dossier').click();
  for (const name of DOCUMENT_NAMES) {
    await pressButton(page, name);
    await pressButton(page, 'Prendre en photo');
    await pressButton(page, 'Prendre la photo');
    await pressButton(page, 'Terminer');
    await pressButton(page, 'Envoyer la page');
    await page.getByText(/a bien reçu cette pièce/).waitFor();
    await pressButton(page, 'Retour');
  }
}

async function openPerson(staffPage, tabName) {
  await getControl(staffPage, 'tab', 'Personnes').click();
  await staffPage.getByRole('searchbox').fill(PERSON.lastName);
  await getControl(staffPage, 'heading', 'Samir Aubry').waitFor();
  await getControl(staffPage, 'tab', tabName).click();
}

async function approveDocuments(staffPage) {
  for (const name of DOCUMENT_NAMES) {
    await openPerson(staffPage, 'Dossier');
    await pressButton(staffPage, name);
    await Promise.all([
      staffPage.waitForResponse(/\/approve$/),
      pressButton(staffPage, 'Valider le document'),
    ]);
  }
}

async function pickDateTime(page, label, value) {
  await pressButton(page, `${label}, Choisir`);
  await page.locator('input[type="date"], input[type="time"]').fill(value);
  await pressButton(page, 'Valider');
}

async function createAssignment(staffPage) {
  await openPerson(staffPage, 'Profil');
  await pressButton(staffPage, 'Créer une mission');
  await pickDateTime(staffPage, 'Premier jour', '2027-01-07');
  await pickDateTime(staffPage, 'Dernier jour', '2027-01-29');
  await fillField(staffPage, 'Entreprise cliente', 'Logivane');
  await fillField(staffPage, 'Poste', 'Cariste');
  await fillField(staffPage, /Taux horaire/, '13,20');
  await getControl(staffPage, 'switch', /Horaires habituels/).click();
  await pickDateTime(staffPage, 'Début', '08:00');
  await pickDateTime(staffPage, 'Fin', '15:00');
  await pressButton(staffPage, 'Créer la mission');
}

async function requestAdvance(page) {
  await getControl(page, 'tab', 'Accueil').click();
  await pressButton(page, /^Cette semaine/);
  await pressButton(page, /^Confirmer .*jeudi/);
  await page.getByText('Envoyé', { exact: true }).waitFor();
  await pressButton(page, 'Retour');
  await pressButton(page, /^Acompte.*disponibles/);
  await pressButton(page, /^Demander \d+/);
  await pressButton(page, 'Suivre ma demande');
}

async function payAdvance(staffPage) {
  await getControl(staffPage, 'tab', 'Aujourd’hui').click();
  await pressButton(staffPage, /^Samir Aubry.*Max/);
  await pressButton(staffPage, 'Valider les heures et accorder');
  await pressButton(staffPage, 'Marquer comme versé');
  await pressButton(staffPage, 'Confirmer le versement');
}

async function publishPayslip(staffPage) {
  const buffer = await createStatementPdf({
    issuer: 'Relais',
    title: 'Bulletin de paie',
    rows: [],
    total: ['Net à payer', '86,00 €'],
  });
  await openPerson(staffPage, 'Paie');
  await pressButton(staffPage, 'Publier un document');
  await pickFiles(staffPage, /^Fichier PDF/, {
    name: 'Aubry.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await staffPage.getByText('Aubry.pdf').waitFor();
  await pressButton(staffPage, 'Publier et prévenir');
}

test('a new person goes from sign-up to a paid advance and an opened pay slip', async ({
  page,
  browser,
}) => {
  const staffPage = await browser.newPage({ viewport: VIEWPORTS.tabletLandscape });
  await openApp(staffPage);
  await pressButton(staffPage, 'Agence');

  await signUp(page, PERSON);
  await verifyEmail(page);
  await photographDocuments(page);
  await approveDocuments(staffPage);
  await createAssignment(staffPage);
  await expect(getControl(page, 'tab', 'Missions')).toBeVisible();

  await requestAdvance(page);
  await payAdvance(staffPage);
  await expect(page.getByText(/^Le virement est parti/)).toBeVisible();

  await publishPayslip(staffPage);
  await pressButton(page, 'Retour');
  await getControl(page, 'tab', 'Paie').click();
  await pressButton(page, /^Décembre/);
  await expect(page.getByAltText('PDF, page 1')).toBeVisible();
});
