const PREFIX = 'unsaved:';

export const onLeavingApp = listener => {
  window.addEventListener('pagehide', listener);
  document.addEventListener(
    'visibilitychange',
    () => document.hidden && listener(),
  );
};

// A closing tab abandons IndexedDB writes; only localStorage is written in time.
export const stashUnsaved = items =>
  items.forEach(item =>
    localStorage.setItem(PREFIX + item.id, JSON.stringify(item)),
  );

export const dropStashed = ids =>
  ids.forEach(id => localStorage.removeItem(PREFIX + id));

export const readStashed = () =>
  Object.entries(localStorage)
    .filter(([key]) => key.startsWith(PREFIX))
    .map(([, json]) => JSON.parse(json));
