/** The modules in app/. `require.context` exists only in Metro. */
export const routeContext = require.context("../app");
