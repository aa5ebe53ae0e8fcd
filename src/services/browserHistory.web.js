// Lets the browser's back button leave a screen. Every screen has the same
// address, since a design on one device cannot be linked to from another.
export const browserHistory = {
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};
