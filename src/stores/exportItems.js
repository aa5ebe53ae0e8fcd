import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import {entryOf} from '../core/backup';
import {Refusal, SETTINGS_ID} from '../core/library';
import {store} from '../services/storage';
import {loadItems} from './libraryStore';
import {unsavedIds} from './saveQueue';

const ITEMS_PER_TURN = 100;

/**
 * The newest version of each item, saved or not, passed through `keep`. A damaged one is
 * counted and left out; any other failure rejects, or a file would lack sound items.
 */
export const readItems = async (ids, keep, onProgress) => {
  const kept = [];
  let [done, damaged] = [0, 0];
  for (const some of chunk(ids, ITEMS_PER_TURN)) {
    const [refusals, items] = partition(
      await loadItems(some),
      item => item instanceof Refusal,
    );
    damaged += refusals.length;
    kept.push(...items.filter(Boolean).map(keep));
    done += some.length;
    onProgress?.(done / ids.length);
  }
  return {kept, damaged};
};

/** The whole library as entries of a design file. */
export const readLibrary = async onProgress => {
  const ids = new Set(unsavedIds());
  (await store.list()).forEach(({id}) => ids.add(id));
  ids.delete(SETTINGS_ID);
  const {kept, damaged} = await readItems([...ids], entryOf, onProgress);
  return {entries: kept, damaged};
};
