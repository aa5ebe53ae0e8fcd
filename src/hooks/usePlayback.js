import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {
  nextFootfallSec,
  previousFootfallSec,
  stepIndexAt,
} from '../core/dressage';
import {
  isAtStepEnd,
  nextStepSec,
  previousStepSec,
  readerOf,
  resumeSec,
} from '../core/playback';
import {tick} from '../services/haptics';
import {useLatest} from './useLatest';
import {useRideClock} from './useRideClock';
import {useSampled} from './useSampled';

export const SPEEDS = [0.5, 1, 2];

const createControls = ({ride, sec, play, pause, seek, setMode, latest}) => {
  let scrub = null;
  const stepTo = footfallSec => () => {
    pause();
    seek(footfallSec(ride, sec.get()));
  };
  // iOS may report one drag's start twice, or after its first move, and an end half way through.
  const startScrub = () => {
    scrub ??= {
      resumes: latest.current.playing,
      stepIndex: stepIndexAt(ride, sec.get()),
    };
    pause();
  };
  return {
    toggleMode: chosen => setMode(mode => (mode === chosen ? 'ride' : chosen)),
    togglePlay: () => {
      const {playing, mode} = latest.current;
      scrub = null;
      if (playing) {
        pause();
      } else {
        seek(resumeSec(ride, sec.get(), mode === 'loop'));
        play();
      }
    },
    jumpTo: index => seek(ride.steps[index].visibleSec),
    previousStep: () => seek(previousStepSec(ride, sec.get())),
    nextStep: () => seek(nextStepSec(ride, sec.get())),
    previousFootfall: stepTo(previousFootfallSec),
    nextFootfall: stepTo(nextFootfallSec),
    startScrub,
    scrubTo: toSec => {
      startScrub();
      const index = stepIndexAt(ride, toSec);
      if (index !== scrub.stepIndex) {
        scrub.stepIndex = index;
        tick();
      }
      seek(toSec);
    },
    endScrub: toSec => {
      seek(toSec);
      if (scrub?.resumes && toSec < ride.totalSec) {
        // The next move may arrive before the render that would say so.
        latest.current.playing = true;
        play();
      }
      scrub = null;
    },
  };
};

/**
 * The simulation's state, and its `controls`, which stay the same from render to render.
 * `mode` is 'ride', 'loop' (one movement) or 'rehearse'.
 */
export const usePlayback = (ride, startStepIndex) => {
  const navigation = useNavigation();
  const reducedMotion = useReducedMotion();
  const [speed, setSpeed] = useState(1);
  const [mode, setMode] = useState('ride');
  const {sec, playing, play, pause, seek} = useRideClock({
    endSec: ride.totalSec,
    initialSec: ride.steps[startStepIndex]?.visibleSec ?? 0,
    speed,
    loop: mode === 'loop',
    withinStepOf: mode === 'ride' ? null : ride,
  });
  const readRide = readerOf(ride);
  const stepIndex = useSampled(() => {
    'worklet';
    return stepIndexAt(readRide(), sec.value);
  });
  const atStepEnd = useSampled(() => {
    'worklet';
    return !playing && isAtStepEnd(readRide(), sec.value);
  });
  const ended = atStepEnd && stepIndex === ride.steps.length - 1;

  useEffect(() => {
    if (!reducedMotion) {
      play();
    }
    return navigation.addListener('blur', pause);
  }, [reducedMotion, navigation, play, pause]);

  const latest = useLatest({playing, mode});
  const controls = useMemo(
    () => ({
      setSpeed,
      ...createControls({ride, sec, play, pause, seek, setMode, latest}),
    }),
    [ride, sec, play, pause, seek, latest],
  );

  return {
    sec,
    playing,
    stepIndex,
    speed,
    mode,
    ended,
    waiting: mode === 'rehearse' && atStepEnd && !ended,
    controls,
  };
};
