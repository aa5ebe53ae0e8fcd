import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import isString from 'lodash/isString';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import {
  SETTINGS_ID,
  damagedRow,
  keepLinks,
  linkedIdsOf,
  rowOf,
  searchTextOf,
  targetsFirst,
} from '../../core/library';
import {ROWS_PREFIX, TEXTS_PREFIX, editIndex, visitEntries} from './indexPages';
import {isRow, readRecentRows} from './recentRows';
import {
  ITEM_PREFIX,
  TOMBSTONE,
  decodeItem,
  encodeItem,
  isAbsent,
  itemKey,
  pageOf,
  parseRecord,
  readMany,
} from './records';

const ITEMS_PER_WRITE = 200;
// Small reads leave the screen responsive while the index loads.
const PAGES_PER_READ = 8;

const decodeOrNull = (id, raw) => {
  try {
    return decodeItem(id, raw);
  } catch {
    return null;
  }
};

/**
 * The five-call store over a key-value `storage`. `exclusively(job)` must run
 * one job at a time, since a write reads the index pages that it changes.
 */
export const createStore = (storage, exclusively) => {
  const readKeys = async () => {
    const keys = await storage.getAllKeys();
    const prefixes = {
      items: ITEM_PREFIX,
      rows: ROWS_PREFIX,
      texts: TEXTS_PREFIX,
    };
    const found = mapValues(prefixes, prefix =>
      keys.filter(key => key.startsWith(prefix)),
    );
    const ids = new Set(found.items.map(key => key.slice(ITEM_PREFIX.length)));
    ids.delete(SETTINGS_ID);
    return {...found, ids};
  };

  const readItems = async ids => {
    const stored = await readMany(storage, ids.map(itemKey));
    return ids.map(id => ({id, raw: stored[itemKey(id)]}));
  };

  // Items are the truth. A full disk only puts the repair off to the next start.
  const reindex = async ids => {
    const found = new Map();
    for (const some of chunk(ids, ITEMS_PER_WRITE)) {
      await exclusively(async () => {
        const index = editIndex(storage);
        const deletedKeys = [];
        for (const {id, raw} of await readItems(some)) {
          if (isAbsent(raw)) {
            deletedKeys.push(itemKey(id));
            continue;
          }
          const item = decodeOrNull(id, raw);
          found.set(id, item);
          if (item) {
            await index.set(item, pageOf(raw));
          }
        }
        await Promise.allSettled([
          storage.setMany(await index.changes()),
          storage.removeMany(deletedKeys),
        ]);
      });
    }
    return found;
  };

  // The sound entries of one half of the index, and the items that lack one.
  const readIndex = async (half, isSound) => {
    const {ids, [half]: pageKeys} = await readKeys();
    const entries = new Map();
    for (const some of chunk(pageKeys, PAGES_PER_READ)) {
      visitEntries(await storage.getMany(some), (id, entry) => {
        if (isSound(entry, id) && ids.delete(id)) {
          entries.set(id, entry);
        }
      });
    }
    return {entries, unindexedIds: [...ids]};
  };

  const listRows = async () => {
    // Under the lock, or an item deleted meanwhile would be listed again.
    const {entries, unindexedIds} = await exclusively(() =>
      readIndex('rows', (row, id) => isRow(row) && row.id === id),
    );
    (await reindex(unindexedIds)).forEach((item, id) =>
      entries.set(id, item ? rowOf(item) : damagedRow(id)),
    );
    return [...entries.values()];
  };

  const listSearchTexts = async () => {
    const {entries, unindexedIds} = await readIndex('texts', isString);
    (await reindex(unindexedIds)).forEach(
      (item, id) => item && entries.set(id, searchTextOf(item)),
    );
    return entries;
  };

  const listings = {
    rows: listRows,
    recent: () => readRecentRows(storage),
    searchText: listSearchTexts,
  };

  const write = async items => {
    const wanted = new Set(
      items.flatMap(item => [item.id, ...linkedIdsOf(item)]),
    );
    const stored = await readMany(storage, [...wanted].map(itemKey));
    const written = new Set(items.map(({id}) => id));
    const exists = id => written.has(id) || !isAbsent(stored[itemKey(id)]);

    const index = editIndex(storage);
    const values = {};
    for (const item of items.map(each => keepLinks(each, exists))) {
      const key = itemKey(item.id);
      const page =
        item.id === SETTINGS_ID
          ? undefined
          : await index.set(item, pageOf(stored[key]));
      values[key] = encodeItem(item, page);
    }
    await storage.setMany({...values, ...(await index.changes())});
  };

  const remove = async id => {
    const pages = await readMany(storage, (await readKeys()).rows);
    const index = editIndex(storage);
    const [ownPages, planIds] = [[], []];
    visitEntries(
      pickBy(pages, raw => raw.includes(id)),
      (rowId, row, page) => {
        if (rowId === id) {
          ownPages.push(page);
        } else if (row?.linkedIds?.includes(id)) {
          planIds.push(rowId);
        }
      },
    );

    const values = {[itemKey(id)]: TOMBSTONE};
    for (const page of ownPages) {
      await index.drop(id, page);
    }
    for (const {id: planId, raw} of await readItems(planIds)) {
      const plan = decodeOrNull(planId, raw);
      if (plan) {
        const unlinked = keepLinks(plan, linkedId => linkedId !== id);
        values[itemKey(planId)] = encodeItem(
          unlinked,
          await index.set(unlinked, pageOf(raw)),
        );
      }
    }
    await storage.setMany({...values, ...(await index.changes())});
    // The item is gone already; `list` sweeps a tombstone that stays.
    await Promise.allSettled([storage.removeItem(itemKey(id))]);
  };

  return {
    /** Every item's row; or the few "recent" rows, or a Map from id to "searchText". */
    list: (part = 'rows') => listings[part](),

    /**
     * The item, or null. Rejects with a Refusal if it is damaged, and keeps it.
     * A batch of ids gives an array instead, with a Refusal in a damaged item's place.
     */
    get: async idOrBatch => {
      const stored = await readItems([idOrBatch].flat());
      return Array.isArray(idOrBatch)
        ? stored.map(({id, raw}) => attempt(decodeItem, id, raw))
        : decodeItem(idOrBatch, stored[0].raw);
    },

    /** Takes an item or a batch. Links to items that do not exist are emptied. */
    put: async itemOrBatch => {
      const items = targetsFirst([itemOrBatch].flat().map(parseRecord));
      await exclusively(async () => {
        for (const some of chunk(items, ITEMS_PER_WRITE)) {
          await write(some);
        }
      });
    },

    /** Also empties the links that plans have to the item. */
    remove: id => exclusively(() => remove(id)),

    clearAll: () => exclusively(() => storage.clear()),
  };
};
