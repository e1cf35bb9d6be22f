/**
 * Makes the browser's Back button go back a screen. Every screen has the same address, so no
 * member's id or draft lands in the browser's history.
 */
export const browserHistory = {
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};
