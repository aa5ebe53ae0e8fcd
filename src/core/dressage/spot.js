// Work on the spot: {x, y, headingDeg} where it starts, `backM` for a
// rein-back, and `turnDeg` for a turn round a pivot that lies `pivotM` ahead of
// the saddle, creeps `creepM` forward and itself circles with `radiusM`.
import times from 'lodash/times';

import {ARENA_WIDTH_M} from './arena';
import {advance} from './geometry';
import {SADDLE_TO_NOSE_M, SADDLE_TO_TAIL_M} from './horse';

// Halted square to the boards, the horse must still be at its letter.
const HALT_ROOM_M = 1.1;
const TURN_SAMPLES = 16;

/** The saddle and the body's heading when `share` of the work is done. */
export function alongSpot(spot, share) {
  'worklet';
  const headingDeg = spot.headingDeg + spot.turnDeg * share;
  const creptM = spot.creepM * (1 - (1 - share) ** 3);
  const sideM = Math.sign(spot.turnDeg) * spot.radiusM;
  const centre = advance(
    advance(spot, spot.headingDeg, spot.pivotM + creptM - spot.backM * share),
    spot.headingDeg + 90,
    sideM,
  );
  const pivot = advance(centre, headingDeg + 90, -sideM);
  const {x, y} = advance(pivot, headingDeg, -spot.pivotM);
  return {x, y, headingDeg};
}

/** How far the spots must move together to keep the horse clear of the boards. */
export function shiftForRoom(spots, arenaLengthM) {
  const points = spots.flatMap(spot => {
    const samples = spot.turnDeg ? TURN_SAMPLES : 1;
    return times(samples + 1, index =>
      alongSpot(spot, index / samples),
    ).flatMap(at => [
      advance(at, at.headingDeg, spot.turnDeg ? SADDLE_TO_NOSE_M : HALT_ROOM_M),
      advance(at, at.headingDeg, -SADDLE_TO_TAIL_M),
    ]);
  });
  const inwardM = (axis, sizeM) => {
    const values = points.map(point => point[axis]);
    return (
      Math.max(0, -Math.min(...values)) -
      Math.max(0, Math.max(...values) - sizeM)
    );
  };
  return {x: inwardM('x', ARENA_WIDTH_M), y: inwardM('y', arenaLengthM)};
}

export const standingAt = ({x, y, headingDeg}) => ({
  x,
  y,
  headingDeg,
  backM: 0,
  turnDeg: 0,
  pivotM: 0,
  creepM: 0,
  radiusM: 0,
});
