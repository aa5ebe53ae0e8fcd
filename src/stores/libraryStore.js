import isEqual from 'lodash/isEqual';
import {v4 as uuid} from 'uuid';
import {create} from 'zustand';
import {
  SETTINGS_ID,
  copyTitle,
  keepLinks,
  mergeRows,
  parseItem,
  rowOf,
  searchTextOf,
} from '../core/library';
import i18n from '../i18n';
import {forgetExports} from '../services/export';
import {tellOtherTabs} from '../services/otherTabs';
import {store} from '../services/storage';
import {
  flushSaves,
  forgetUnsaved,
  queueSave,
  unsavedIds,
  unsavedItem,
  unsavedItems,
} from './saveQueue';
import {loadSettings} from './settingsStore';

/**
 * `status` goes from "loading" by "recent" and "listed" to "searchable", or to "failed".
 * `rows` are newest first. `texts` is changed in place, since copying it would
 * make a save dearer in a large library: a change always comes with new `rows`.
 */
export const useLibraryStore = create(() => ({
  status: 'loading',
  rows: [],
  texts: new Map(),
}));

const {getState, setState} = useLibraryStore;

export const showInLibrary = items => {
  const {rows, texts} = getState();
  items.forEach(item => texts.set(item.id, searchTextOf(item)));
  setState({rows: mergeRows(rows, items.map(rowOf))});
};

const showRows = (rows, status) => {
  setState({status, rows: mergeRows([], rows)});
  showInLibrary(unsavedItems().filter(({id}) => id !== SETTINGS_ID));
};

const orFail = load => () => load().catch(() => setState({status: 'failed'}));

const loadAllRows = async () => showRows(await store.list(), 'listed');

/** Reads just enough for a first screen; `completeLibrary` reads the rest. */
export const loadLibrary = orFail(async () => {
  const recent = await store.list('recent');
  setState({texts: new Map()});
  await (recent.length ? showRows(recent, 'recent') : loadAllRows());
});

/** Moves the status on by one stage. */
export const completeLibrary = orFail(async () => {
  if (getState().status === 'recent') {
    await loadAllRows();
    return;
  }
  const stored = await store.list('searchText');
  setState(({texts, status}) =>
    status === 'listed'
      ? {texts: new Map([...stored, ...texts]), status: 'searchable'}
      : {},
  );
});

/** Every row, also in the moment after start-up when only the recent ones are in memory. */
export const allRows = async () =>
  getState().status === 'recent'
    ? [...getState().rows, ...(await store.list())]
    : getState().rows;

const unsavedVersion = id => unsavedItem(id) && parseItem(unsavedItem(id));

/** The latest version of an item, saved or not; null if there is none. */
export const loadItem = async id => unsavedVersion(id) ?? store.get(id);

/** As `loadItem` for many, with a Refusal in a damaged item's place. */
export const loadItems = async ids =>
  (await store.get(ids)).map(
    (saved, index) => unsavedVersion(ids[index]) ?? saved,
  );

/** Items are the truth: writing one again mends a row that disagrees with it. */
export const mendStaleRow = item => {
  const row = getState().rows.find(({id}) => id === item.id);
  const summary = rowOf(item);
  // Deleting an item changes the links of plans in storage only.
  if (
    row &&
    !isEqual({...row, linkedIds: null}, {...summary, linkedIds: null})
  ) {
    addItem(item);
  }
};

/** Lists a whole new item at once, and saves it. */
export const addItem = value => {
  const item = parseItem(value);
  showInLibrary([item]);
  queueSave(item);
  flushSaves();
};

/** `fields` as an item of its own, with a new id and today's dates. */
export const copyOf = fields => {
  const now = new Date().toISOString();
  return {...fields, id: uuid(), createdAt: now, updatedAt: now};
};

export const duplicateItem = async id => {
  const item = await loadItem(id);
  addItem(
    copyOf({
      ...item,
      title: copyTitle(item.title, title =>
        i18n.t('library.copyTitle', {title}),
      ),
    }),
  );
};

// Unsaved changes are set aside first, or a retry could bring the items back.
const discarding = async (ids, erase) => {
  const setAside = ids.map(unsavedItem).filter(Boolean);
  forgetUnsaved(ids);
  try {
    await erase();
  } catch (error) {
    setAside.forEach(queueSave);
    throw error;
  }
};

export const dropDeleted = id => {
  forgetUnsaved([id]);
  unsavedItems().forEach(item =>
    queueSave(keepLinks(item, linkedId => linkedId !== id)),
  );
  getState().texts.delete(id);
  setState({rows: getState().rows.filter(row => row.id !== id)});
};

export const deleteItem = async id => {
  await discarding([id], () => store.remove(id));
  dropDeleted(id);
  tellOtherTabs({deletedId: id});
};

export const deleteAllData = async () => {
  await discarding(unsavedIds(), store.clearAll);
  tellOtherTabs({cleared: true});
  await Promise.all([loadSettings(), loadLibrary(), forgetExports()]);
};
