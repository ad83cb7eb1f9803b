import { APP_ROUTES, findRoute } from './app-routes';
import { loadCaptures } from './captures';

/** Runs before the preview is built. A capture with `isState` has no variants, so it does not count. */
export default async function checkRouteCoverage() {
  const capturedRoutes = (await loadCaptures())
    .filter(({ isState }) => !isState)
    .map(({ path, route }) => (typeof path === 'string' ? findRoute(path) : route));
  const missingRoutes = APP_ROUTES.filter((route) => !capturedRoutes.includes(route));
  if (missingRoutes.length > 0)
    throw new Error(`Routes without a capture in e2e/captures: ${missingRoutes.join(', ')}`);
}
