import {useDerivedValue} from 'react-native-reanimated';

/** The time in a demonstration's ride at the stride's shared `phase`. */
export const useLoopSec = ({startSec, strideSec}, phase) =>
  useDerivedValue(() => startSec + phase.value * strideSec);
