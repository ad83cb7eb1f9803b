import { readdir } from 'node:fs/promises';

const CAPTURE_DIRECTORY_URL = new URL('../captures/', import.meta.url);

/**
 * Each capture writes `screenshots/GROUP/NAME/VARIANT.png`. It has:
 * - `name`, and `path`: a string, or `(session) => Promise<string>`
 * - `route`: the route that a `path` function opens, such as `/offers/[id]`, for the coverage check
 * - `account`: the demo account to sign in, if any
 * - `hasQueryStates`: also capture loading, error and offline
 * - `interact(page, session)`: opens a sheet or reaches a state, in French
 * - `isState`: capture only that state, not its dark, English and other-size variants
 * - `viewport`: by default a landscape tablet for staff, and a phone for everyone else
 * - `preparePage(page)`: runs before the app opens
 * - `allowsConsoleErrors`: for a capture that makes the app throw
 */
export function defineCaptures(group, captures) {
  return captures.map((capture) => ({ ...capture, group }));
}

/** Every export of a file in `captures/` is a result of defineCaptures. */
export async function loadCaptures() {
  const fileNames = await readdir(CAPTURE_DIRECTORY_URL);
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, CAPTURE_DIRECTORY_URL).href)),
  );
  return modules.flatMap((module) => Object.values(module).flat());
}
