import { test as baseTest } from '@playwright/test';

import { buildStorageItems, synchronizeClock } from './open-app';

/**
 * `sharedPage` serves every capture of a worker process. It keeps the compiled bundle, which makes
 * a visit several times faster than one in a new browser context.
 */
export const test = baseTest.extend({
  sharedPage: [
    async ({ browser }, provideFixture, { project }) => {
      const { locale, timezoneId, actionTimeout } = project.use;
      const context = await browser.newContext({ locale, timezoneId, reducedMotion: 'reduce' });
      context.setDefaultTimeout(actionTimeout);
      const page = await context.newPage();
      await synchronizeClock(page);
      await provideFixture(page);
      await context.close();
    },
    { scope: 'worker' },
  ],
});

/** Closes the app and replaces everything that it stored with `session` and `locale`. */
export async function resetPage(page, { session, locale }) {
  // The app closes before the network is restored, so it never sends what a capture queued.
  const blankUrl = `${process.env.PREVIEW_URL}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blankUrl);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.context().clearPermissions();
  await page.evaluate(async (items) => {
    localStorage.clear();
    Object.assign(localStorage, items);
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
  }, buildStorageItems({ session, locale }));
}
