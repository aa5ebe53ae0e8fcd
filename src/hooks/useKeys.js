import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {onKey} from '../services/keyboard';
import {useLatest} from './useLatest';

/** Runs `actions[key]` while this screen is the one shown. */
export const useKeys = actions => {
  const latest = useLatest(actions);
  useFocusEffect(
    useCallback(
      () =>
        onKey(key => {
          latest.current[key]?.();
          return key in latest.current;
        }),
      [latest],
    ),
  );
};
