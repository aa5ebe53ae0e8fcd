import {
  SETTINGS_ID,
  keepLinks,
  mergeRows,
  rowOf,
  searchTextOf,
} from '../../../core/library';
import {parseRecord} from '../records';

/** The five calls on a Map. Set `isFull` to make `put` reject. */
export const createMemoryStore = () => {
  const items = new Map();
  const find = id => items.get(id) ?? null;
  const listed = () => [...items.values()].filter(({id}) => id !== SETTINGS_ID);
  const dropDanglingLinks = () =>
    items.forEach((item, id) =>
      items.set(
        id,
        keepLinks(item, linkedId => items.has(linkedId)),
      ),
    );

  const store = {
    isFull: false,
    list: async part =>
      part === 'searchText'
        ? new Map(listed().map(item => [item.id, searchTextOf(item)]))
        : mergeRows([], listed().map(rowOf)),
    get: async idOrBatch =>
      Array.isArray(idOrBatch) ? idOrBatch.map(find) : find(idOrBatch),
    put: async itemOrBatch => {
      if (store.isFull) {
        throw new Error('Storage is full');
      }
      [itemOrBatch]
        .flat()
        .map(parseRecord)
        .forEach(item => items.set(item.id, item));
      dropDanglingLinks();
    },
    remove: async id => {
      items.delete(id);
      dropDanglingLinks();
    },
    clearAll: async () => items.clear(),
  };
  return store;
};
