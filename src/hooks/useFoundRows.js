import {useDeferredValue, useMemo} from 'react';
import {createSearch} from '../core/library';

const SCREENFUL = 8;

/**
 * The rows that match `query`. A keystroke finds and redraws only a screenful;
 * the rows below it, out of view, follow a moment later.
 */
export const useFoundRows = (rows, query, texts) => {
  const search = useMemo(() => createSearch(rows, texts), [rows, texts]);
  const asked = useMemo(
    () => ({first: search(query, SCREENFUL), findAll: () => search(query)}),
    [search, query],
  );
  const settled = useDeferredValue(asked);
  const all = useMemo(() => settled.findAll(), [settled]);
  if (asked === settled) {
    return all;
  }
  return asked.first.length < SCREENFUL
    ? asked.first
    : asked.first.concat(all.slice(SCREENFUL));
};
