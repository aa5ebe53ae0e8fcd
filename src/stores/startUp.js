import once from 'lodash/once';
import {SETTINGS_ID} from '../core/library';
import {forgetExports} from '../services/export';
import {onLeavingApp, readStashed} from '../services/leaving';
import {listenToOtherTabs} from '../services/otherTabs';
import {store} from '../services/storage';
import {followOtherTab} from './documentStore';
import {
  completeLibrary,
  dropDeleted,
  loadLibrary,
  showInLibrary,
  useLibraryStore,
} from './libraryStore';
import {
  flushSaves,
  forgetUnsaved,
  queueSave,
  saveBeforeLeaving,
  unsavedIds,
} from './saveQueue';
import {loadSettings} from './settingsStore';

const recoverStashed = async () => {
  for (const item of readStashed()) {
    const saved = await store.get(item.id).catch(() => null);
    if (saved?.updatedAt > item.updatedAt) {
      forgetUnsaved([item.id]);
    } else {
      queueSave(item);
    }
  }
  await flushSaves();
};

const loadEverything = () => Promise.all([loadSettings(), loadLibrary()]);

const followSave = async id => {
  if (id === SETTINGS_ID) {
    await loadSettings();
    return;
  }
  const item = await store.get(id);
  if (item) {
    showInLibrary([item]);
    followOtherTab(id, item);
  }
};

const followChange = ({savedIds = [], deletedId, cleared, imported}) => {
  savedIds.forEach(followSave);
  if (deletedId) {
    dropDeleted(deletedId);
    followOtherTab(deletedId, null);
  }
  if (cleared) {
    forgetUnsaved(unsavedIds());
  }
  if (cleared || imported) {
    loadEverything();
  }
};

// The rest of the index waits until the screen has drawn what there is.
const DRAW_MS = 100;
const completeInStages = ({status}, before) => {
  if (status !== before.status && ['recent', 'listed'].includes(status)) {
    setTimeout(completeLibrary, DRAW_MS);
  }
};

export const startUp = once(async () => {
  useLibraryStore.subscribe(completeInStages);
  onLeavingApp(saveBeforeLeaving);
  listenToOtherTabs(followChange);
  // The next export clears them too, so a failure here loses nothing.
  forgetExports().catch(() => {});
  await recoverStashed();
  await loadEverything();
});
