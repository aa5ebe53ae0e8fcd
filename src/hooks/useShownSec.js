import {useSampled} from './useSampled';

/** The time for figures: whole seconds while the clock runs, exact while it stands. */
export const useShownSec = (sec, playing) =>
  useSampled(() => {
    'worklet';
    return playing ? Math.floor(sec.value) : sec.value;
  });
