// Work on the spot: {x, y, headingDeg} where it starts, `backM` for a
// rein-back, and `turnDeg` for a turn round a pivot that lies `pivotM` ahead of
// the saddle, creeps `creepM` forward and itself circles with `radiusM`.
import {advance} from './geometry';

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
