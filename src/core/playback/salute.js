import {limit} from '../dressage/geometry';

// The horse settles first, and the reins are taken up again before it moves off.
const AFTER_SEC = 0.9;
const DROP_SEC = 0.4;
// Each stage of the drop is a render, so there are few.
const STAGES = 6;

/** The steps of the ride in which the rider salutes. */
export const salutesOf = (routine, ride) =>
  ride.steps
    .filter((_, index) => routine.steps[index].movementKey === 'halt-salute')
    .map(({startSec, seconds}) => ({startSec, endSec: startSec + seconds}));

/** How far the rider's arm has dropped, from 0 to 1. */
export function saluteAt(salutes, sec) {
  'worklet';
  for (let index = 0; index < salutes.length; index++) {
    const {startSec, endSec} = salutes[index];
    const insideSec = Math.min(sec - startSec, endSec - sec);
    if (insideSec > 0) {
      const waitSec = Math.min(AFTER_SEC, (endSec - startSec) / 4);
      const share = limit((insideSec - waitSec) / DROP_SEC, 0, 1);
      return Math.round(share * STAGES) / STAGES;
    }
  }
  return 0;
}
