import { PDFDocument } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';

import { defineCaptures } from '../support/captures';
import { fillField, getControl, pickFiles, pressButton, VIEWPORTS } from '../support/open-app';
import { overrideResponse } from '../support/override-response';

const MEDICAL_SCREEN = { account: 'candidate', path: '/documents/medical' };
const STAFF_SCREEN = { account: 'staff', path: '/staff/documents' };

async function takePhotos(page, photoCount) {
  await pressButton(page, 'Prendre en photo');
  for (let pageNumber = 1; pageNumber <= photoCount; pageNumber++) {
    await pressButton(page, 'Prendre la photo');
    await getControl(page, 'button', `Page ${pageNumber}`).waitFor();
  }
}

async function openPageReview(page) {
  await takePhotos(page, 2);
  await pressButton(page, 'Terminer');
}

function getReviewPath(firstName, pathPrefix) {
  return async ({ client }) => {
    const { items } = await client.listStaffDocuments({ query: {} });
    return pathPrefix + items.find(({ user }) => user.firstName === firstName).id;
  };
}

export const documentsCaptures = defineCaptures('documents', [
  { name: 'list', account: 'candidate', path: '/documents', hasQueryStates: true },
  { name: 'list-empty', account: 'emma', path: '/documents', isState: true },
  { name: 'list-complete', account: 'marie', path: '/documents', isState: true },
  { name: 'rejected', account: 'candidate', path: '/documents/address', hasQueryStates: true },
  { name: 'missing', account: 'emma', path: '/documents/identity', isState: true },
  { name: 'expiring', account: 'temp', path: '/documents/medical', isState: true },
  {
    name: 'viewer',
    account: 'candidate',
    path: '/documents/identity',
    interact: (page) => pressButton(page, /^Page 1/),
  },
  {
    ...MEDICAL_SCREEN,
    name: 'import-sheet',
    interact: (page) => pressButton(page, 'Importer un fichier'),
  },
  { ...MEDICAL_SCREEN, name: 'camera', interact: (page) => takePhotos(page, 1) },
  {
    ...MEDICAL_SCREEN,
    name: 'camera-denied',
    isState: true,
    async interact(page) {
      await page.evaluate(() => localStorage.setItem('preview-camera-permission', 'denied'));
      await pressButton(page, 'Prendre en photo');
    },
  },
  {
    ...MEDICAL_SCREEN,
    name: 'camera-landscape-card',
    isState: true,
    viewport: VIEWPORTS.tabletLandscape,
    async interact(page) {
      await takePhotos(page, 1);
      await pressButton(page, 'Cadrer une carte');
    },
  },
  { ...MEDICAL_SCREEN, name: 'crop', interact: openPageReview },
  {
    ...MEDICAL_SCREEN,
    name: 'crop-rotated-and-dragged',
    isState: true,
    async interact(page) {
      await openPageReview(page);
      await pressButton(page, 'Pivoter');
      const handle = getControl(page, 'slider', 'Recadrer, coin supérieur gauche');
      const { x, y } = await handle.boundingBox();
      await handle.hover();
      await page.mouse.down();
      await page.mouse.move(x + 104, y + 54, { steps: 20 });
      await page.mouse.up();
      await expect.poll(async () => (await handle.boundingBox()).x).toBeGreaterThan(x + 60);
    },
  },
  {
    ...MEDICAL_SCREEN,
    name: 'imported-pdf',
    isState: true,
    async interact(page) {
      const pdf = await PDFDocument.create();
      pdf.addPage().drawText('Attestation de suivi', { x: 50, y: 760, size: 32 });
      const buffer = Buffer.from(await pdf.save());
      await pressButton(page, 'Importer un fichier');
      await pickFiles(page, /^Mes fichiers/, {
        name: 'Attestation.pdf',
        mimeType: 'application/pdf',
        buffer,
      });
      await page.getByText('Vérifiez le fichier').waitFor();
    },
  },
  {
    ...MEDICAL_SCREEN,
    name: 'discard-sheet',
    isState: true,
    async interact(page) {
      await openPageReview(page);
      await pressButton(page, 'Retour');
    },
  },
  {
    name: 'waiting-to-send',
    account: 'candidate',
    path: '/documents/bank',
    isState: true,
    async interact(page) {
      await page.context().setOffline(true);
      await openPageReview(page);
      await pressButton(page, 'Envoyer les 2 pages');
      await page.getByText('En attente d’envoi').waitFor();
    },
  },
  {
    ...MEDICAL_SCREEN,
    name: 'delete-page-sheet',
    isState: true,
    async interact(page) {
      await openPageReview(page);
      await pressButton(page, 'Supprimer');
    },
  },
]);

export const documentReviewCaptures = defineCaptures('document-review', [
  { ...STAFF_SCREEN, name: 'queue', hasQueryStates: true },
  {
    ...STAFF_SCREEN,
    name: 'rejecting',
    isState: true,
    async interact(page) {
      await getControl(page, 'radio', 'Trop ancien').click();
      await fillField(page, 'Message pour Sofia', 'Il faut une facture de moins de 3 mois.');
    },
  },
  {
    ...STAFF_SCREEN,
    name: 'zoomed-without-reason',
    isState: true,
    async interact(page) {
      await pressButton(page, 'Refuser et prévenir Sofia');
      await page
        .getByLabel('page-1.jpg')
        .first()
        .dblclick({ position: { x: 170, y: 90 } });
      await expect(getControl(page, 'button', 'Réduire')).toBeEnabled();
    },
  },
  {
    ...STAFF_SCREEN,
    name: 'pdf',
    path: getReviewPath('Yanis', '/staff/documents?selectedId='),
    isState: true,
  },
  {
    ...STAFF_SCREEN,
    name: 'reviewed',
    isState: true,
    interact: (page) => getControl(page, 'tab', 'Traités').click(),
  },
  {
    ...STAFF_SCREEN,
    name: 'detail',
    route: '/staff/documents/[id]',
    hasQueryStates: true,
    path: getReviewPath('Thomas', '/staff/documents/'),
  },
  {
    ...STAFF_SCREEN,
    name: 'reject-sheet',
    path: getReviewPath('Thomas', '/staff/documents/'),
    isState: true,
    viewport: VIEWPORTS.phone,
    interact: (page) => pressButton(page, 'Refuser'),
  },
  {
    ...STAFF_SCREEN,
    name: 'queue-empty',
    isState: true,
    preparePage: overrideResponse('/staff/documents*', { items: [] }),
  },
]);
