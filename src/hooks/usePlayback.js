import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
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
  resumeSec,
} from '../core/playback';
import {tick} from '../services/haptics';
import {useRideClock} from './useRideClock';
import {useSampled} from './useSampled';

export const SPEEDS = [0.5, 1, 2];

/** The simulation's controls. `mode` is 'ride', 'loop' (one movement) or 'rehearse'. */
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
  const stepIndex = useSampled(() => {
    'worklet';
    return stepIndexAt(ride, sec.value);
  });
  const atStepEnd = useSampled(() => {
    'worklet';
    return !playing && isAtStepEnd(ride, sec.value);
  });
  const ended = atStepEnd && stepIndex === ride.steps.length - 1;

  useEffect(() => {
    if (!reducedMotion) {
      play();
    }
    return navigation.addListener('blur', pause);
  }, [reducedMotion, navigation, play, pause]);

  const scrub = useRef({resumes: false, stepIndex});
  const stepTo = footfallSec => () => {
    pause();
    seek(footfallSec(ride, sec.get()));
  };

  return {
    sec,
    playing,
    stepIndex,
    speed,
    mode,
    ended,
    waiting: mode === 'rehearse' && atStepEnd && !ended,
    setSpeed,
    toggleMode: chosen => setMode(mode === chosen ? 'ride' : chosen),
    togglePlay: () => {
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
    startScrub: () => {
      scrub.current = {resumes: playing, stepIndex};
      pause();
    },
    scrubTo: toSec => {
      const index = stepIndexAt(ride, toSec);
      if (index !== scrub.current.stepIndex) {
        scrub.current.stepIndex = index;
        tick();
      }
      seek(toSec);
    },
    endScrub: toSec => {
      seek(toSec);
      if (scrub.current.resumes && toSec < ride.totalSec) {
        play();
      }
    },
  };
};
