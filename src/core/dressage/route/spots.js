// Halts, rein-back, piaffe and turns, as shapes (see lines.js) that give a
// `spot` in place of sections.
import {inwardDeg} from '../arena';
import {advance, distance, squareDeg, turnSizeDeg, wrapDeg} from '../geometry';
import {
  SADDLE_TO_HIPS_M,
  SADDLE_TO_SHOULDERS_M,
  SADDLE_TO_TAIL_M,
} from '../horse';
import {fieldOf} from '../movements';
import {clearanceM, insidePoint} from '../pieces';
import {alongSpot, shiftForRoom, standingAt} from '../spot';
import {ABOUT_TURN_DEG, reinAtWall} from './rein';

const TURN_LEEWAY_DEG = 45;
const PART_TURN_DEG = 30;
const MAX_PIROUETTE_DIAMETER_M = 5;
// The hind legs carry on a little into a half turn, so it ends near its letter.
const HALF_TURN_CREEP_M = 0.35;
// A wider working half-pirouette starts off the line, so as not to end far off.
const MAX_END_OFFSET_M = 2.4;
// A working pirouette that had to move further in would miss its letter.
const MAX_OFF_LETTER_M = 3;

/** A horse that comes to a wall at an angle turns onto the track to stop. */
function facingDeg({movement, from, arena, headingDeg, aheadDeg}) {
  const inward = inwardDeg(from, arena);
  if (headingDeg === null) {
    const unaided = inward === null || from.y === 0 ? 90 : inward - 90;
    const ahead = aheadDeg();
    return ahead === null ? unaided : ahead - (movement.turnDeg ?? 0);
  }
  if (inward !== null && turnSizeDeg(headingDeg, inward) > 90.01) {
    const ahead = aheadDeg();
    const isSlanting = turnSizeDeg(headingDeg, inward) < 150;
    const rein = reinAtWall(from, headingDeg, arena);
    const reinAhead = reinAtWall(from, ahead ?? inward, arena);
    const trackDeg = inward - 90 * (isSlanting ? rein : reinAhead || rein);
    const goesOn =
      ahead === null
        ? isSlanting
        : (isSlanting || reinAhead) &&
          turnSizeDeg(trackDeg, ahead) <= ABOUT_TURN_DEG;
    if (goesOn && movement.turnDeg !== 180) {
      return trackDeg;
    }
  }
  const square = squareDeg(headingDeg);
  return turnSizeDeg(headingDeg, square) < 6 ? square : headingDeg;
}

function turn(setting, start, side) {
  const {step, movement, from, standing, arenaLengthM, aheadDeg} = setting;
  const diameterM = fieldOf(step, 'circleDiameterM') ?? 0;
  if (diameterM > MAX_PIROUETTE_DIAMETER_M) {
    return {reason: 'too-wide', maxDiameterM: MAX_PIROUETTE_DIAMETER_M};
  }
  const usualDeg = side * movement.turnDeg;
  const endDeg = start.headingDeg + usualDeg;
  const offDeg = wrapDeg((aheadDeg() ?? endDeg) - endDeg);
  // When the line is out of reach, the horse finishes the turn as it moves off.
  const beyondDeg =
    Math.abs(offDeg) > 179 ? 0 : Math.sign(offDeg) * PART_TURN_DEG;
  const extraDeg = Math.abs(offDeg) <= TURN_LEEWAY_DEG ? offDeg : beyondDeg;
  const onForehand = movement.key === 'turn-on-forehand';
  const isHalf = movement.turnDeg === 180;
  const outM = isHalf && !standing ? diameterM - MAX_END_OFFSET_M : 0;
  const spot = {
    ...start,
    ...advance(start, start.headingDeg - side * 90, Math.max(0, outM)),
    turnDeg: usualDeg + extraDeg,
    pivotM: onForehand ? SADDLE_TO_SHOULDERS_M : -SADDLE_TO_HIPS_M,
    creepM: isHalf && !onForehand ? HALF_TURN_CREEP_M : 0,
    radiusM: diameterM / 2,
  };
  const shift = diameterM && shiftForRoom([spot], arenaLengthM);
  return shift &&
    distance(from, {x: spot.x + shift.x, y: spot.y + shift.y}) >
      MAX_OFF_LETTER_M
    ? {reason: 'leaves-arena'}
    : {spot};
}

export function onTheSpot(setting, side) {
  const {movement, from, standing, arenaLengthM, lengthM} = setting;
  const start = standingAt(
    standing ?? {
      ...insidePoint(from, arenaLengthM),
      headingDeg: facingDeg(setting),
    },
  );
  if (movement.turnDeg) {
    return turn(setting, start, side);
  }
  if (movement.key !== 'rein-back') {
    return {spot: start};
  }
  const spot = {...start, backM: lengthM};
  const tail = advance(alongSpot(spot, 1), spot.headingDeg, -SADDLE_TO_TAIL_M);
  return clearanceM(tail, arenaLengthM) < 0 ? {reason: 'against-wall'} : {spot};
}
