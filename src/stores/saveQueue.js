import debounce from 'lodash/debounce';
import {create} from 'zustand';
import {dropStashed, stashUnsaved} from '../services/leaving';
import {tellOtherTabs} from '../services/otherTabs';
import {store} from '../services/storage';

const SAVE_DELAY_MS = 1000;
// Steady typing would otherwise put the save off for ever.
const LONGEST_DELAY_MS = 5000;
const RETRY_MS = 3000;

export const useSaveStore = create(() => ({failed: false}));

// Outlives the editors, so a change that could not be written is still here.
const unsaved = new Map();
let retryTimer;

export const unsavedItem = id => unsaved.get(id);

export const unsavedItems = () => [...unsaved.values()];

export const unsavedIds = () => [...unsaved.keys()];

const report = failed => {
  clearTimeout(retryTimer);
  if (failed) {
    retryTimer = setTimeout(flushSaves, RETRY_MS);
  }
  useSaveStore.setState({failed});
};

export const forgetUnsaved = ids => {
  ids.forEach(id => unsaved.delete(id));
  dropStashed(ids);
  if (!unsaved.size) {
    report(false);
  }
};

export const flushSaves = async () => {
  flushSoon.cancel();
  const items = unsavedItems();
  if (!items.length) {
    return;
  }
  try {
    await store.put(items);
  } catch {
    report(unsaved.size > 0);
    return;
  }
  const unchangedSince = items.filter(item => unsaved.get(item.id) === item);
  forgetUnsaved(unchangedSince.map(({id}) => id));
  report(false);
  tellOtherTabs({savedIds: items.map(({id}) => id)});
};

const flushSoon = debounce(flushSaves, SAVE_DELAY_MS, {
  maxWait: LONGEST_DELAY_MS,
});

export const queueSave = item => {
  unsaved.set(item.id, item);
  flushSoon();
};

export const saveBeforeLeaving = () => {
  flushSaves();
  stashUnsaved(unsavedItems());
};
