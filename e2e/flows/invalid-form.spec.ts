import { expect, test } from '@playwright/test';

import {
  getControl,
  openApp,
  pressButton,
  signInDemoAccount,
  VIEWPORTS,
} from '../support/open-app';

test.use({ viewport: VIEWPORTS.smallPhone });

test('scrolls back to the first invalid field after a submission', async ({ page }) => {
  await openApp(page, { path: '/sign-up' });
  await getControl(page, 'checkbox', /J’accepte/).click();
  await expect(getControl(page, 'textbox', 'Prénom')).not.toBeInViewport();

  await pressButton(page, 'Continuer');

  await expect(getControl(page, 'textbox', 'Prénom')).toBeInViewport();
});

test('scrolls to an invalid picker', async ({ page }) => {
  await openApp(page, {
    session: await signInDemoAccount('staff'),
    path: '/staff/assignments/new',
  });
  const personPicker = page.getByRole('button', { name: /, Choisir/ }).first();
  await page.getByRole('textbox').last().scrollIntoViewIfNeeded();
  await expect(personPicker).not.toBeInViewport();

  await page.getByRole('button', { name: /^Créer/ }).click();

  await expect(personPicker).toBeInViewport();
});
