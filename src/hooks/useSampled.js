import {useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Brings a number, text or flag from a worklet into React, rendering only when it changes. */
export const useSampled = read => {
  const [value, setValue] = useState(read);
  useAnimatedReaction(read, (next, previous) => {
    if (next !== previous) {
      scheduleOnRN(setValue, next);
    }
  });
  return value;
};
