import {create} from 'zustand';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

export const useToastStore = create(() => ({toast: null, openSheets: 0}));

let timer;

export const hideToast = () => useToastStore.setState({toast: null});

/** `action` is an optional `{label, onPress}`. */
export const showToast = (message, action) => {
  clearTimeout(timer);
  timer = setTimeout(hideToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  useToastStore.setState({toast: {message, action}});
};

// A sheet is a window of its own that covers the app, so it shows the toast itself.
export const countOpenSheet = change =>
  useToastStore.setState(({openSheets}) => ({openSheets: openSheets + change}));
