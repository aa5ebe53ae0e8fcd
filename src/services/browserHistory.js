// A phone has its own back button and the app takes no links.
export const browserHistory = undefined;
