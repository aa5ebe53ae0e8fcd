import identity from 'lodash/identity';
import {useDeferredValue} from 'react';
import {useShallow} from 'zustand/react/shallow';

/**
 * `[now, settled]`: these `values`, and the ones before them until the screen has shown the change.
 * Each stays the same object while its values do.
 */
export const useSettling = values => {
  const now = useShallow(identity)(values);
  return [now, useDeferredValue(now)];
};
