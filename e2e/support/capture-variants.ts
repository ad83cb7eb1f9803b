import path from 'node:path';

import { expect } from '@playwright/test';

import { VIEWPORTS } from './open-app';
import { checkAccessibility, checkLayout } from './page-checks';
import { scaleText } from './scale-text';
import { resetPage } from './shared-page';

export const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
const SERVER_FAILURE = {
  status: 500,
  json: { status: 500, code: 'internal_error', title: 'Internal Server Error', detail: 'Injected' },
  headers: { 'access-control-allow-origin': '*' },
};

const isStaff = (session) => session?.user.role === 'staff';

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

async function openScreen({ page, capture, session, screenPath }, { locale, handleRequest } = {}) {
  await resetPage(page, { session, locale });
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(
    capture.viewport ?? (isStaff(session) ? VIEWPORTS.tabletLandscape : VIEWPORTS.phone),
  );
  if (handleRequest) await page.route('**/v1/**', handleRequest);
  // The stored locale would change the notifications of concurrent French captures.
  if (locale) await page.route('**/v1/me/locale', (route) => route.abort());
  await capture.preparePage?.(page);
  await page.goto(process.env.PREVIEW_URL + screenPath);
}

async function saveScreenshot({ page, capture, outputDirectory }, variant) {
  await waitForFrames(page);
  const outputPath = path.join(outputDirectory, `${variant}.png`);
  await page.screenshot({ path: outputPath, animations: 'disabled' });
  await checkLayout(page, `${capture.name} ${variant}`);
}

export async function captureContent(visit) {
  const { page, capture, session } = visit;
  await openScreen(visit);
  await waitUntilLoaded(page);
  await capture.interact?.(page, session);
  await waitUntilLoaded(page);
  await saveScreenshot(visit, 'content');
  await checkAccessibility(page, capture.name);
  if (capture.isState) return;

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(visit, 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
  if (capture.hasQueryStates) {
    await page.context().setOffline(true);
    await saveScreenshot(visit, 'offline');
    await page.context().setOffline(false);
  }
  const staffViewportNames = isStaff(session) ? ['tabletPortrait', 'phone'] : [];
  for (const viewportName of [...staffViewportNames, 'smallPhone']) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await waitUntilLoaded(page);
    await saveScreenshot(visit, viewportName);
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await waitUntilLoaded(page);
  await scaleText(page, 2);
  await saveScreenshot(visit, 'largeText');
}

/** Holds every API request for the loading and offline states, then fails them all. */
export async function captureQueryStates(visit) {
  const { page } = visit;
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await openScreen(visit, {
    handleRequest: (route) => failure.then(() => route.fulfill(SERVER_FAILURE)),
  });
  await expect(page.locator('[aria-busy="true"]:visible').first()).toBeVisible();
  await saveScreenshot(visit, 'loading');

  await page.context().setOffline(true);
  await saveScreenshot(visit, 'offlineUncached');
  await page.context().setOffline(false);

  failRequests();
  await waitUntilLoaded(page);
  await saveScreenshot(visit, 'error');
}

export async function captureEnglish(visit) {
  await openScreen(visit, { locale: 'en' });
  await waitUntilLoaded(visit.page);
  await saveScreenshot(visit, 'english');
}
