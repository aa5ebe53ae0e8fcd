import {useCallback, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {useFrameCallback, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {advanceClock, readerOf, stepSpan} from '../core/playback';

/**
 * A clock that runs on the UI thread from `startSec` to `endSec`, or only through the current
 * step of the ride given as `withinStepOf`. At the end it loops or stops.
 */
export const useRideClock = ({
  startSec = 0,
  endSec,
  initialSec = startSec,
  speed = 1,
  loop = false,
  withinStepOf = null,
}) => {
  const sec = useSharedValue(initialSec);
  const [playing, setPlaying] = useState(false);
  const readRide = withinStepOf && readerOf(withinStepOf);

  // A new callback is registered afresh and misses a frame, so it must outlive renders.
  const onFrame = useCallback(
    ({timeSincePreviousFrame}) => {
      'worklet';
      const span = readRide
        ? stepSpan(readRide(), sec.value)
        : {startSec, endSec};
      const elapsedSec = ((timeSincePreviousFrame ?? 0) / 1000) * speed;
      const next = advanceClock(sec.value, elapsedSec, span, loop);
      sec.value = next.sec;
      if (next.stopped) {
        scheduleOnRN(setPlaying, false);
      }
    },
    [sec, startSec, endSec, speed, loop, readRide],
  );
  const frames = useFrameCallback(onFrame, false);
  useEffect(() => frames.setActive(playing), [frames, playing]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        setPlaying(false);
      }
    });
    return () => subscription.remove();
  }, []);

  const actions = useMemo(
    () => ({
      play: () => setPlaying(true),
      pause: () => setPlaying(false),
      seek: toSec => sec.set(toSec),
    }),
    [sec],
  );
  return {sec, playing, ...actions};
};
