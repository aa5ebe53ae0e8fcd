import {useDerivedValue} from 'react-native-reanimated';

/**
 * The clock in `perSec` steps a second, for drawings that change too little to redraw each
 * frame. Clocks of different `phase` (0 to 1) step on different frames.
 */
export const useCoarseSec = (sec, perSec, phase = 0) =>
  useDerivedValue(
    () => (Math.floor(sec.value * perSec + phase) - phase) / perSec,
  );
