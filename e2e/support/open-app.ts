import { createApiClient, sendApiRequest } from '@relais/contracts';

import { DEMO_EMAILS, DEMO_PASSWORD } from '../../dev/demo-accounts';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  tabletLandscape: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
};

function createClient(accessToken) {
  return createApiClient((route, input) =>
    sendApiRequest({ apiUrl: process.env.API_URL, fetch, accessToken }, route, input),
  );
}

/** `account` is a key of DEMO_EMAILS or of DEMO_PEOPLE. Returns the tokens and a typed client. */
export async function signInDemoAccount(account) {
  const email = DEMO_EMAILS[account] ?? `${account}@example.com`;
  const authResult = await createClient().signIn({
    body: { email, password: DEMO_PASSWORD, deviceName: 'Chromium' },
  });
  return { ...authResult, client: createClient(authResult.accessToken) };
}

/** The preview's localStorage items, signed in when `session` is given. */
export function buildStorageItems({ session, locale }) {
  const items = { 'preview-api-url': process.env.API_URL };
  if (locale) items.preferences = JSON.stringify({ version: 1, state: { locale } });
  if (session) {
    items['auth-tokens'] = JSON.stringify({
      accessToken: session.accessToken,
      refreshToken: session.refreshToken,
    });
    items['auth-user'] = JSON.stringify(session.user);
  }
  return items;
}

/** Sets the page's clock to the server's. */
export function synchronizeClock(page) {
  return page.clock.setSystemTime(Date.now() + Number(process.env.CLOCK_OFFSET_MS));
}

export async function openApp(page, { session, path = '/' } = {}) {
  await page.addInitScript((initialItems) => {
    if (location.protocol === 'http:' && localStorage.length === 0)
      Object.assign(localStorage, initialItems);
  }, buildStorageItems({ session }));
  await page.goto(process.env.PREVIEW_URL + path);
}

/** The last match, which is an open sheet's. A string must equal the whole name. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function fillField(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}

/** Presses a button that opens the file picker, and chooses `{name, mimeType, buffer}` files. */
export async function pickFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/** Unlike a refused prompt, which the browser remembers, this ends when the page is reset. */
export function denyPermissions(page) {
  return page.context().grantPermissions([]);
}
