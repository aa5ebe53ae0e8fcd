import isEqual from 'lodash/isEqual';
import once from 'lodash/once';
import {temporal} from 'zundo';
import {createStore} from 'zustand';
import {LIMITS} from '../constants/limits';
import {firstFreeTitle, newItem, parseItem} from '../core/library';
import i18n from '../i18n';
import {describeRefusal} from '../i18n/describeRefusal';
import {
  allRows,
  loadItem,
  mendStaleRow,
  showInLibrary,
  useLibraryStore,
} from './libraryStore';
import {flushSaves, queueSave, unsavedItem} from './saveQueue';
import {useSettingsStore} from './settingsStore';
import {showToast} from './toastStore';

// Several can be open: a plan stays under the course that it links to.
const openDocuments = new Set();

const untitledName = (kind, rows) =>
  firstFreeTitle(rows, number => i18n.t(`document.untitled.${kind}`, {number}));

const createDocument = (initial, untitled) => {
  const state = createStore(
    temporal(() => ({item: initial}), {limit: LIMITS.historySteps}),
  );
  const history = state.temporal.getState();
  let lastMergeKey;
  let lastSaved;

  const named = item =>
    item.title.trim() ? item : {...item, title: untitled()};

  const save = () => {
    lastSaved = {
      ...named(state.getState().item),
      updatedAt: new Date().toISOString(),
    };
    queueSave(lastSaved);
  };

  const setWithoutHistory = item => {
    history.pause();
    state.setState({item});
    history.resume();
  };

  const travel = move => () => {
    const before = state.getState().item;
    lastMergeKey = undefined;
    move();
    if (state.getState().item !== before) {
      save();
    }
  };

  const document = {
    id: initial.id,
    state,
    untitled,
    undo: travel(history.undo),
    redo: travel(history.redo),

    /** The item as it would be saved now. */
    snapshot: () => parseItem(named(state.getState().item)),

    /**
     * One call is one undo step; calls in a row with the same `mergeKey` share one.
     * An edit that could not be saved is refused with its cause, and gives false.
     */
    edit: (recipe, {mergeKey} = {}) => {
      const before = state.getState().item;
      const item = recipe(before);
      if (isEqual(item, before)) {
        return true;
      }
      try {
        parseItem(named(item));
      } catch (error) {
        showToast(describeRefusal(error, 'document.editFailed'));
        return false;
      }
      if (mergeKey && mergeKey === lastMergeKey) {
        setWithoutHistory(item);
      } else {
        state.setState({item});
      }
      lastMergeKey = mergeKey;
      save();
      return true;
    },

    /** Takes over what another tab saved (null: deleted), unless this one has newer changes. */
    follow: item => {
      if (unsavedItem(initial.id)) {
        return;
      }
      lastSaved = lastMergeKey = undefined;
      if (item) {
        setWithoutHistory(item);
        history.clear();
      }
    },

    /** For leaving the editor: the Library is told only now, as it lies hidden until then. */
    flush: () => {
      if (lastSaved) {
        showInLibrary([parseItem(lastSaved)]);
        lastSaved = undefined;
      }
      flushSaves();
    },

    close: () => {
      document.flush();
      openDocuments.delete(document);
    },
  };
  openDocuments.add(document);
  return document;
};

/** An id that is not in the library opens as `draft` or a blank item, saved on its first edit. */
export const openDocument = async (kind, id, draft) => {
  const saved = (await loadItem(id)) ?? (draft && parseItem(draft));
  if (saved) {
    mendStaleRow(saved);
    return createDocument(
      saved,
      once(() => untitledName(kind, useLibraryStore.getState().rows)),
    );
  }
  const title = untitledName(kind, await allRows());
  const blank = newItem({
    kind,
    id,
    title,
    now: new Date().toISOString(),
    settings: useSettingsStore.getState(),
  });
  return createDocument({...blank, title: ''}, () => title);
};

export const followOtherTab = (id, item) =>
  openDocuments.forEach(
    document => document.id === id && document.follow(item),
  );
