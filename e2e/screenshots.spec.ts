import { rm } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { findRoute } from './support/app-routes';
import {
  captureContent,
  captureEnglish,
  captureQueryStates,
  SCREENSHOT_DIRECTORY,
} from './support/capture-variants';
import { loadCaptures } from './support/captures';
import { signInDemoAccount } from './support/open-app';
import { collectPageErrors } from './support/page-checks';
import { test } from './support/shared-page';

for (const capture of await loadCaptures()) {
  test(`${capture.group} ${capture.name}`, async ({ sharedPage: page }) => {
    const outputDirectory = path.join(SCREENSHOT_DIRECTORY, capture.group, capture.name);
    await rm(outputDirectory, { recursive: true, force: true });
    const session = capture.account && (await signInDemoAccount(capture.account));
    const screenPath =
      typeof capture.path === 'function' ? await capture.path(session) : capture.path;
    if (capture.route) expect(findRoute(screenPath)).toBe(capture.route);

    const visit = { page, capture, session, screenPath, outputDirectory };
    const pageErrors = collectPageErrors(page);
    try {
      await captureContent(visit);
      if (capture.hasQueryStates) await captureQueryStates(visit);
      if (!capture.isState && !capture.interact) await captureEnglish(visit);
    } catch (error) {
      await page.screenshot({ path: path.join(outputDirectory, 'failure.png') });
      throw error;
    } finally {
      page.removeAllListeners('console').removeAllListeners('pageerror');
      if (!capture.allowsConsoleErrors)
        expect.soft(pageErrors, `Console errors of ${capture.name}`).toEqual([]);
    }
  });
}
