import { expect, test } from '@playwright/test';

import { createPdf } from '../../apps/server/test/fixtures/files';
import {
  getControl,
  openApp,
  pickFiles,
  pressButton,
  signInDemoAccount,
  VIEWPORTS,
} from '../support/open-app';
import { signUp } from '../support/sign-up';

const CANDIDATE = { firstName: 'Nora', lastName: 'Vidal', email: 'nora.vidal@example.com' };

test('a new candidate applies to an offer and sees the answer of the branch', async ({
  page,
  browser,
}) => {
  await signUp(page, CANDIDATE);

  await test.step('the candidate finds an offer despite a typo', async () => {
    await getControl(page, 'tab', 'Offres').click();
    await page.getByRole('searchbox').fill('carriste');
    await expect(page.getByText(/Orthographe corrigée/)).toBeVisible();
    await pressButton(page, /^Cariste CACES 3.*\d\d\sh/);
  });

  await test.step('the candidate adds a CV and applies', async () => {
    const buffer = await createPdf();
    await pressButton(page, 'Postuler');
    await pickFiles(page, 'Importer mon CV', [
      { name: 'CV_Nora.pdf', mimeType: 'application/pdf', buffer },
    ]);
    await pressButton(page, 'Postuler');
    await pressButton(page, 'Suivre ma candidature');
    await expect(getControl(page, 'heading', 'Candidature bien reçue')).toBeVisible();
  });

  await test.step('staff accept the application', async () => {
    const staffPage = await browser.newPage({ viewport: VIEWPORTS.tabletLandscape });
    const session = await signInDemoAccount('staff');
    const { items } = await session.client.listStaffApplications({ query: {} });
    const { offer } = items.find(({ applicant }) => applicant.lastName === CANDIDATE.lastName);
    await openApp(staffPage, { session, path: `/staff/applications?offerId=${offer.id}` });
    await pressButton(staffPage, /^Nora Vidal/);
    await expect(getControl(staffPage, 'heading', 'Nora Vidal')).toBeVisible();
    await pressButton(staffPage, 'Accepter');
    await pressButton(staffPage, 'Accepter et prévenir Nora');
    await expect(getControl(staffPage, 'button', 'Créer la mission')).toBeVisible();
    await staffPage.close();
  });

  await expect(getControl(page, 'heading', /^Félicitations/)).toBeVisible();
});
