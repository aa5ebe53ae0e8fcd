import {useDeferredValue, useMemo} from 'react';
import {searchRows} from '../core/library';

const SCREENFUL = 8;

const startSearch = (rows, query, texts) => {
  const first = searchRows(rows, query, texts, SCREENFUL);
  const isWhole = first.length < SCREENFUL;
  return {
    first,
    isWhole,
    finish: () => (isWhole ? first : searchRows(rows, query, texts)),
  };
};

/**
 * The rows that match `query`. A keystroke finds and redraws only a screenful;
 * the rows below it, out of view, follow a moment later.
 */
export const useFoundRows = (rows, query, texts) => {
  const search = useMemo(
    () => startSearch(rows, query, texts),
    [rows, query, texts],
  );
  const settledSearch = useDeferredValue(search);
  const settled = useMemo(() => settledSearch.finish(), [settledSearch]);
  if (search === settledSearch) {
    return settled;
  }
  return search.isWhole
    ? search.first
    : search.first.concat(settled.slice(SCREENFUL));
};
