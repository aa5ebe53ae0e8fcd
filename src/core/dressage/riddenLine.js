import times from 'lodash/times';

import {indexAt, pointAt} from './play/lookup';
import {alongSpot} from './spot';

const SAMPLE_DEG = 5;

const place = ({x, y}) => ({x, y});
const samplesFor = turnDeg =>
  Math.max(1, Math.ceil(Math.abs(turnDeg) / SAMPLE_DEG));

/**
 * The line of one step, as points close enough to join with straights: one
 * point for a halt, and none for a step that cannot be ridden.
 */
export function riddenLine(ride, stepIndex) {
  const step = ride.steps[stepIndex];
  if (!step?.sound) {
    return [];
  }
  const {line, spot} = ride.runs[step.runIndex].phases[step.phaseIndex];
  if (spot) {
    const samples = samplesFor(spot.turnDeg);
    return spot.turnDeg || spot.backM
      ? times(samples + 1, index => place(alongSpot(spot, index / samples)))
      : [place(spot)];
  }
  const pieces = line.slice(
    indexAt(line, 'startM', step.fromM),
    indexAt(line, 'startM', step.toM) + 1,
  );
  const distancesM = pieces.flatMap(({startM, lengthM, turnDegPerM}) => {
    const fromM = Math.max(step.fromM, startM);
    const spanM = Math.min(step.toM, startM + lengthM) - fromM;
    const samples = spanM > 0.01 ? samplesFor(spanM * turnDegPerM) : 0;
    return times(samples, index => fromM + (spanM * index) / samples);
  });
  return [...distancesM, step.toM].map(atM => place(pointAt(line, atM)));
}
