import { rm } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { openApp, signInDemoAccount, VIEWPORTS } from './open-app';
import { checkAccessibility, checkLayout, collectPageErrors } from './page-checks';
import { scaleText } from './scale-text';

export const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
const INTERNAL_ERROR = {
  status: 500,
  code: 'internal_error',
  title: 'Internal Server Error',
  detail: 'Injected failure',
};

function waitForFrames(page) {
  return page.evaluate(async () => {
    await Promise.allSettled([...document.images].map((image) => image.decode()));
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

async function waitUntilLoaded(page) {
  await expect(page.locator('[dir="auto"]:visible').first()).toBeVisible();
  await waitForFrames(page);
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
}

/** Opens the capture's path in a new browser context, runs `takeScreenshots`, and closes it. */
async function visitScreen(
  { browser, capture, session, screenPath, outputDirectory },
  { locale, handleRequest },
  takeScreenshots,
) {
  const isStaff = session?.user.role === 'staff';
  const context = await browser.newContext({
    reducedMotion: 'reduce',
    viewport: isStaff ? VIEWPORTS.tabletLandscape : VIEWPORTS.phone,
    ...capture.contextOptions,
  });
  const page = await context.newPage();
  const pageErrors = collectPageErrors(page);
  const saveScreenshot = async (variant) => {
    await waitForFrames(page);
    await page.screenshot({
      path: path.join(outputDirectory, `${variant}.png`),
      animations: 'disabled',
    });
    await checkLayout(page, `${capture.name} ${variant}`);
  };

  try {
    if (handleRequest) await page.route('**/v1/**', handleRequest);
    // The stored locale would change the notifications of concurrent French captures.
    if (locale) await page.route('**/v1/me/locale', (route) => route.abort());
    await capture.preparePage?.(page);
    await openApp(page, { session, path: screenPath, locale });
    await takeScreenshots(page, saveScreenshot, isStaff);
  } catch (error) {
    await page.screenshot({ path: path.join(outputDirectory, 'failure.png') });
    throw error;
  } finally {
    expect.soft(pageErrors, `Console errors of ${capture.name}`).toEqual([]);
    await context.close();
  }
}

function captureContent(visit) {
  const { name, interact, hasQueryStates, isState } = visit.capture;
  return visitScreen(visit, {}, async (page, saveScreenshot, isStaff) => {
    await waitUntilLoaded(page);
    await interact?.(page, visit.session);
    await waitUntilLoaded(page);
    await saveScreenshot('content');
    await checkAccessibility(page, name);
    if (isState) return;

    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot('dark');
    await page.emulateMedia({ colorScheme: 'light' });
    if (hasQueryStates) {
      await page.context().setOffline(true);
      await saveScreenshot('offline');
      await page.context().setOffline(false);
    }
    for (const viewportName of isStaff
      ? ['tabletPortrait', 'phone', 'smallPhone']
      : ['smallPhone']) {
      await page.setViewportSize(VIEWPORTS[viewportName]);
      await waitUntilLoaded(page);
      await saveScreenshot(viewportName);
    }
    await page.setViewportSize(VIEWPORTS.phone);
    await waitUntilLoaded(page);
    await scaleText(page, 2);
    await saveScreenshot('largeText');
  });
}

async function captureQueryStates(visit) {
  await visitScreen(visit, { handleRequest: () => undefined }, async (page, saveScreenshot) => {
    await expect(page.locator('[aria-busy="true"]:visible').first()).toBeVisible();
    await saveScreenshot('loading');
    await page.context().setOffline(true);
    await saveScreenshot('offlineUncached');
  });
  const failRequest = (route) =>
    route.fulfill({
      status: 500,
      json: INTERNAL_ERROR,
      headers: { 'access-control-allow-origin': '*' },
    });
  await visitScreen(visit, { handleRequest: failRequest }, async (page, saveScreenshot) => {
    await waitUntilLoaded(page);
    await saveScreenshot('error');
  });
}

/**
 * Declares one test a capture, which writes `screenshots/GROUP/NAME/VARIANT.png`. A capture has:
 * - `name`, and `path`: a string, or `(session) => Promise<string>`
 * - `account`: the demo account to sign in, if any
 * - `hasQueryStates`: also capture loading, error and offline
 * - `interact(page, session)`: opens a sheet or reaches a state, in French
 * - `isState`: capture only that state, not its dark, English and other-size variants
 * - `preparePage(page)`, `contextOptions`: run before the app opens
 */
export function captureScreens(group, captures) {
  for (const capture of captures) {
    test(`${group} ${capture.name}`, async ({ browser }) => {
      const outputDirectory = path.join(SCREENSHOT_DIRECTORY, group, capture.name);
      await rm(outputDirectory, { recursive: true, force: true });
      const session = capture.account && (await signInDemoAccount(capture.account));
      const screenPath =
        typeof capture.path === 'function' ? await capture.path(session) : capture.path;
      const visit = { browser, capture, session, screenPath, outputDirectory };

      await captureContent(visit);
      if (capture.hasQueryStates) await captureQueryStates(visit);
      if (capture.isState || capture.interact) return;
      await visitScreen(visit, { locale: 'en' }, async (page, saveScreenshot) => {
        await waitUntilLoaded(page);
        await saveScreenshot('english');
      });
    });
  }
}
