import {stepIndexAt} from '../dressage';

// A step's last instant: its end itself already belongs to the next step.
const HOLD_SEC = 0.001;
// As in a music player, "previous" first goes back to the start of what is playing.
const RESTART_AFTER_SEC = 1.5;

/** The stretch of the ride that the step at `sec` takes up, short of any fade into the next. */
export function stepSpan(ride, sec) {
  'worklet';
  const index = stepIndexAt(ride, sec);
  const {startSec} = ride.steps[index];
  const next = ride.steps[index + 1];
  if (!next) {
    return {startSec, endSec: ride.totalSec};
  }
  const fadeSec = Math.min(
    next.visibleSec - next.startSec,
    (next.startSec - startSec) / 2,
  );
  return {startSec, endSec: next.startSec - Math.max(fadeSec, HOLD_SEC)};
}

/** Moves the clock on by the time that really passed, so dropped frames cost no time. */
export function advanceClock(sec, elapsedSec, span, loop) {
  'worklet';
  const {startSec, endSec} = span;
  const nextSec = Math.max(sec, startSec) + elapsedSec;
  if (nextSec < endSec) {
    return {sec: nextSec, stopped: false};
  }
  return loop
    ? {
        sec: startSec + ((nextSec - endSec) % (endSec - startSec)),
        stopped: false,
      }
    : {sec: endSec, stopped: true};
}

export function isAtStepEnd(ride, sec) {
  'worklet';
  return sec >= stepSpan(ride, sec).endSec;
}

export function previousStepSec(ride, sec) {
  const index = stepIndexAt(ride, sec);
  const restarts =
    index === 0 || sec - ride.steps[index].startSec > RESTART_AFTER_SEC;
  return ride.steps[restarts ? index : index - 1].visibleSec;
}

export const nextStepSec = (ride, sec) =>
  ride.steps[stepIndexAt(ride, sec) + 1]?.visibleSec ?? ride.totalSec;

/** Where Play carries on from: the start after the end, the next step after a wait. */
export function resumeSec(ride, sec, loop) {
  if (loop || !isAtStepEnd(ride, sec)) {
    return sec;
  }
  return sec >= ride.totalSec ? 0 : nextStepSec(ride, sec);
}
