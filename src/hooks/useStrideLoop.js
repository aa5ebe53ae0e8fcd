import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useRideClock} from './useRideClock';

const SLOW_MOTION = 0.25;

/**
 * A `phase` that runs from 0 to 1 once a stride. Horses that share it keep in step, whatever
 * their own tempo. `motion` is the user's wish, `{moving, slow}`, which outlives the loop.
 */
export const useStrideLoop = (strideSec, motion, onMotion) => {
  const {moving, slow} = motion;
  const isFocused = useIsFocused();
  const {sec, playing, play, pause} = useRideClock({
    endSec: 1,
    speed: (slow ? SLOW_MOTION : 1) / strideSec,
    loop: true,
  });
  // A new wish counts even if it equals the last: the clock also stops in the background.
  useEffect(
    () => (motion.moving && isFocused ? play() : pause()),
    [motion, isFocused, play, pause],
  );
  return {
    phase: sec,
    playing,
    slow,
    togglePlaying: () => onMotion({slow, moving: !playing}),
    toggleSlow: () => onMotion({moving, slow: !slow}),
  };
};
