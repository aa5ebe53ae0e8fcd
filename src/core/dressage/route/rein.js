import {CENTRE_X, inwardDeg} from '../arena';
import {RAD_PER_DEG, wrapDeg} from '../geometry';

/** Turning further than this at one point is turning back. */
export const ABOUT_TURN_DEG = 120;

const signBeyond = (value, least) =>
  Math.abs(value) > least ? Math.sign(value) : 0;

/** The rein at a point on the boards; 0 elsewhere, or square to them. */
export function reinAtWall(point, headingDeg, arena) {
  const inward = inwardDeg(point, arena);
  return inward === null
    ? 0
    : signBeyond(Math.sin((inward - headingDeg) * RAD_PER_DEG), 0.01);
}

/** The rein of a line beside the centre line, as on a quarter line. */
export const reinOfLine = (from, to) =>
  signBeyond((from.x - CENTRE_X) * (to.y - from.y), 0);

/** The way a real turn goes; 0 for a slant, or if a heading is unknown. */
export function sideOfTurn(fromDeg, toDeg) {
  if (fromDeg === null || toDeg === null) {
    return 0;
  }
  const turnDeg = wrapDeg(toDeg - fromDeg);
  return Math.abs(turnDeg) > 179 ? 0 : signBeyond(turnDeg, 30);
}

export function isAlongWall(from, to, arena) {
  const inward = inwardDeg(from, arena);
  return inward !== null && inward === inwardDeg(to, arena);
}
