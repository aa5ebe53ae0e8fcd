import sumBy from 'lodash/sumBy';

import {ARENA_WIDTH_M, cornerBetween, inwardDeg, pointOf} from './arena';
import {advance, distance} from './geometry';
import {fieldOf, gaitOf, movementOf, stepSpeedMps} from './movements';

const REIN_BACK_STEP_M = 0.5;
const CUSTOM_SPOT_SEC = 4;

/** The names of the points that the step is ridden through, in order. */
export function pointNamesOf(step) {
  const {ends} = movementOf(step.movementKey);
  if (ends === 'spot' || ends === 'closed') {
    return [step.from];
  }
  return step.via
    ? [step.from, step.via, step.to]
    : [step.from, step.to ?? step.from];
}

/** The points with the corners that the track takes between them. */
export const alongTrack = (points, arena) =>
  points.flatMap((point, index) => {
    const corner = index > 0 && cornerBetween(points[index - 1], point, arena);
    return corner ? [corner, point] : [point];
  });

export const polylineM = points =>
  points.reduce(
    (sum, point, index) =>
      index ? sum + distance(points[index - 1], point) : sum,
    0,
  );

/** A zig-zag needs two half-passes to come back to its line. */
export const zigZagLegs = step => Math.max(2, fieldOf(step, 'count'));

/** The radius of the arc that rises `depthM` over a chord. */
export const arcRadiusM = (chordM, depthM) =>
  (chordM ** 2 / 4 + depthM ** 2) / (2 * depthM);

const arcM = (chordM, depthM) =>
  4 * arcRadiusM(chordM, depthM) * Math.atan2(2 * depthM, chordM);

/** A step takes whole seconds, and at least one. */
export const wholeSec = sec => Math.max(1, Math.round(sec));

const chordOf = points => distance(points[0], points[points.length - 1]);

const LENGTH_M = {
  line: (step, points, arena) => polylineM(alongTrack(points, arena)),
  straight: (step, points) => polylineM(points),
  circle: step => Math.PI * fieldOf(step, 'circleDiameterM'),
  'figure-eight': step => 2 * Math.PI * fieldOf(step, 'circleDiameterM'),
  'half-circle': (step, points) => (Math.PI * chordOf(points)) / 2,
  'half-circle-return'(step, points, arena) {
    const diameterM = fieldOf(step, 'circleDiameterM');
    const inward = inwardDeg(points[0], arena);
    const backM =
      inward === null
        ? Math.hypot(chordOf(points), diameterM)
        : chordOf([advance(points[0], inward, diameterM), ...points]);
    return (Math.PI * diameterM) / 2 + backM;
  },
  serpentine(step, points) {
    const loops = fieldOf(step, 'count');
    const loopM = chordOf(points) / loops;
    const curveM = (Math.PI * Math.min(loopM, ARENA_WIDTH_M)) / 2;
    return loops * (curveM + Math.abs(ARENA_WIDTH_M - loopM));
  },
  loop(step, points) {
    const loops = fieldOf(step, 'count');
    return loops * arcM(chordOf(points) / loops, fieldOf(step, 'depthM'));
  },
  'zig-zag': (step, points) =>
    Math.hypot(
      chordOf(points),
      2 * fieldOf(step, 'depthM') * (zigZagLegs(step) - 1),
    ),
  spot: step =>
    step.movementKey === 'rein-back'
      ? REIN_BACK_STEP_M * fieldOf(step, 'count')
      : 0,
};

/** Whether the step stays at its letter. The rider's own movement may or may not. */
export function staysOnSpot(step, lengthM) {
  const {ends} = movementOf(step.movementKey);
  return (
    ends === 'spot' ||
    (ends === 'either' && (gaitOf(step) === 'halt' || !lengthM))
  );
}

/** The seconds of a step on the spot, or null for one that travels. */
function spotSec(step, movement, lengthM) {
  if (movement.ends === 'either') {
    return staysOnSpot(step, lengthM) ? CUSTOM_SPOT_SEC : null;
  }
  if (movement.secPerCount) {
    return movement.secPerCount * fieldOf(step, 'count');
  }
  return (step.gait === 'canter' && movement.canterSec) || movement.fixedSec;
}

/**
 * One step's `lengthM` (of one repeat), its `seconds`, and `paceSec`, the
 * unrounded time it takes without custom seconds. A step with a letter that
 * the arena lacks has no length.
 */
export function timeStep(step, {arena, pacePercent}) {
  const movement = movementOf(step.movementKey);
  const points = pointNamesOf(step).map(name => pointOf(name, arena));
  const lengthM = points.includes(null)
    ? 0
    : LENGTH_M[movement.shape](step, points, arena);
  const paceSec =
    spotSec(step, movement, lengthM) ??
    (lengthM / stepSpeedMps(step, pacePercent)) * (step.repeats ?? 1);
  const seconds = wholeSec(step.customSec ?? paceSec);
  return {lengthM, seconds, paceSec};
}

/** Lengths and times alone, without the cost of planning the ride. */
export function timeRoutine(routine) {
  const steps = routine.steps.map(step => timeStep(step, routine));
  return {totalSec: sumBy(steps, 'seconds'), steps};
}
