import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/src/app');

/** `(worker)/offers/[id].tsx` gives `/offers/[id]`. */
function getFileRoute(filePath) {
  const segments = filePath.replace(/\.tsx$/, '').split(path.sep);
  return `/${segments.filter((name) => !name.startsWith('(') && name !== 'index').join('/')}`;
}

export const APP_ROUTES = readdirSync(ROUTE_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map(getFileRoute);

/** Like the router, prefers a static route to a dynamic one. */
export function findRoute(screenPath) {
  const [pathname] = screenPath.split('?');
  if (APP_ROUTES.includes(pathname)) return pathname;
  const matchesPathname = (route) =>
    route.includes('[') && new RegExp(`^${route.replace(/\[\w+]/g, '[^/]+')}$`).test(pathname);
  return APP_ROUTES.find(matchesPathname) ?? '/+not-found';
}
