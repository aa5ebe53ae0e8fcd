// Lateral work, as shapes (see lines.js). A section's `posture` holds angles
// to the line of travel, positive towards its `bendSide`.
import times from 'lodash/times';

import {cornerBetween} from '../arena';
import {
  RAD_PER_DEG,
  advance,
  bearingDeg,
  between,
  distance,
  limit,
  turnSizeDeg,
  wrapDeg,
} from '../geometry';
import {POSTURES} from '../horse';
import {fieldOf} from '../movements';
import {clearanceM, insidePoint, straightBetween} from '../pieces';
import {polylineM, zigZagLegs} from '../timing';
import {isAlongWall, reinAtWall} from './rein';

const MIN_LENGTH_M = 4;
const MIN_SLANT_DEG = 4;
const MAX_SLANT_DEG = 72;
const HALF_PASS_BEND_DEG = 24;
const HALF_PASS_FLEXION_DEG = 14;
const LEG_YIELD_FLEXION_DEG = 10;
const LEG_YIELD_WALL_DEG = 35;

/** A position taken up on a line or figure that bends or turns to `side`. */
export const inPosition = (key, bendSide) => ({
  key,
  bendSide,
  ...POSTURES[key],
});

const legYield = (side, angleDeg, onLine) => ({
  key: 'leg-yield',
  bendSide: -side,
  shouldersDeg: angleDeg,
  hipsDeg: angleDeg,
  flexionDeg: LEG_YIELD_FLEXION_DEG,
  onLine,
});

const halfPass = (side, angleDeg) => ({
  key: 'half-pass',
  bendSide: side,
  shouldersDeg: HALF_PASS_BEND_DEG / 2 - angleDeg,
  hipsDeg: -HALF_PASS_BEND_DEG / 2 - angleDeg,
  flexionDeg: HALF_PASS_FLEXION_DEG,
  onLine: null,
});

const insideStraight = (from, to, arenaLengthM) =>
  straightBetween(
    insidePoint(from, arenaLengthM),
    insidePoint(to, arenaLengthM),
  );

/** The body stays almost along `axisDeg`, with the forehand leading. */
function sideways(postureFor, from, to, axisDeg, arenaLengthM) {
  const piece = insideStraight(from, to, arenaLengthM);
  const slantDeg = wrapDeg(piece.headingDeg - axisDeg);
  const side = Math.sign(slantDeg);
  const leadDeg = limit(0.3 * Math.abs(slantDeg), 2.5, 5);
  const angleDeg = Math.abs(slantDeg) - leadDeg;
  return {
    side,
    letter: to,
    slantDeg: turnSizeDeg(axisDeg, bearingDeg(from, to)),
    posture: postureFor(side, angleDeg, null),
    pieces: [{...piece, yawDeg: -side * angleDeg}],
  };
}

function heldOnLine({from, to, arenaLengthM}, side, posture) {
  const pieces = [insideStraight(from, to, arenaLengthM)];
  return {sections: [{side, posture, pieces}]};
}

function positionOnLine(setting, side) {
  const {movement, from, to, arena} = setting;
  if (cornerBetween(from, to, arena)) {
    return {reason: 'not-straight'};
  }
  const rein = reinAtWall(from, bearingDeg(from, to), arena);
  const bendAtWall = movement.key === 'renvers' ? -rein : rein;
  return isAlongWall(from, to, arena) && side !== bendAtWall
    ? {reason: 'wrong-side'}
    : heldOnLine(setting, side, inPosition(movement.key, side));
}

function slant(setting, side) {
  const {movement, from, to, arena, arenaLengthM} = setting;
  const isHalfPass = movement.key === 'half-pass';
  const alongWall = isAlongWall(from, to, arena);
  if (!isHalfPass && (alongWall || from.x === to.x)) {
    const headToWall = side === reinAtWall(from, bearingDeg(from, to), arena);
    const end = headToWall ? 'shoulders' : 'hips';
    return heldOnLine(setting, side, legYield(side, LEG_YIELD_WALL_DEG, end));
  }
  if (alongWall) {
    return {reason: 'along-wall'};
  }
  const section = sideways(
    isHalfPass ? halfPass : legYield,
    from,
    to,
    to.y > from.y ? 90 : -90,
    arenaLengthM,
  );
  if (section.slantDeg > MAX_SLANT_DEG) {
    return {reason: 'straight-across'};
  }
  if (section.slantDeg < MIN_SLANT_DEG) {
    return {reason: 'no-sideways'};
  }
  return section.side === side ? {sections: [section]} : {reason: 'wrong-side'};
}

export function lateralLine(setting, side) {
  const {movement, points, from, to} = setting;
  if (polylineM(points) - distance(from, to) > 0.02) {
    return {reason: 'not-straight'};
  }
  if (distance(from, to) < MIN_LENGTH_M) {
    return {reason: 'too-short'};
  }
  return movement.key in POSTURES
    ? positionOnLine(setting, side)
    : slant(setting, side);
}

export function zigZag({step, from, to, arenaLengthM}, side) {
  const reversals = zigZagLegs(step) - 1;
  const depthM = fieldOf(step, 'depthM');
  const axisDeg = bearingDeg(from, to);
  const firstLegM = distance(from, to) / reversals / 2;
  if (firstLegM < 3) {
    return {reason: 'too-short'};
  }
  if (Math.atan2(depthM, firstLegM) > MAX_SLANT_DEG * RAD_PER_DEG) {
    return {reason: 'too-tight'};
  }
  const turns = times(reversals, index =>
    advance(
      between(from, to, (index + 0.5) / reversals),
      axisDeg + (index % 2 ? -side : side) * 90,
      depthM,
    ),
  );
  if (turns.some(point => clearanceM(point, arenaLengthM) < -1e-6)) {
    return {reason: 'leaves-arena'};
  }
  const sections = [...turns, to].map((point, index) =>
    sideways(halfPass, turns[index - 1] ?? from, point, axisDeg, arenaLengthM),
  );
  return sections[0].slantDeg < MIN_SLANT_DEG
    ? {reason: 'no-sideways'}
    : {sections};
}
