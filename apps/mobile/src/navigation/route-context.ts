/** Metro replaces this call with the modules of the route files. */
export const routeContext = require.context('../app');
