import {mergeRows} from '../../core/library';
import {parseStored} from './records';

// A copy of the newest rows, enough for a first screen before the index is read.
export const RECENT_KEY = 'recent-rows';
const RECENT_ROWS = 20;

export const isRow = row =>
  typeof row?.id === 'string' && typeof row.title === 'string';

export const readRecentRows = async storage =>
  Object.values(parseStored(await storage.getItem(RECENT_KEY))).filter(isRow);

/** `changes` maps ids to their new row, or to null for a deleted item. */
export const recentRowsAfter = async (storage, changes) => {
  const kept = (await readRecentRows(storage)).filter(
    ({id}) => !changes.has(id),
  );
  const rows = mergeRows(kept, [...changes.values()].filter(Boolean));
  return JSON.stringify(rows.slice(0, RECENT_ROWS));
};
