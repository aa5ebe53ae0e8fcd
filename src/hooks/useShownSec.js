import {useSampled} from './useSampled';

/** The time for figures: in steps of `everySec` while the clock runs, exact while it stands. */
export const useShownSec = (sec, playing, everySec = 1) =>
  useSampled(() => {
    'worklet';
    return playing ? Math.floor(sec.value / everySec) * everySec : sec.value;
  });
