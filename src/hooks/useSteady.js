import {useCallback} from 'react';
import {useLatest} from './useLatest';

/** A function that never changes, and calls the newest `handler`. */
export const useSteady = handler => {
  const latest = useLatest(handler);
  return useCallback((...values) => latest.current?.(...values), [latest]);
};
