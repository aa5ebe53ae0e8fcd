// Serpentines and shallow loops, as shapes (see lines.js).
import times from 'lodash/times';

import {CENTRE_X} from '../arena';
import {
  RAD_PER_DEG,
  advance,
  bearingDeg,
  between,
  distance,
  leftOfM,
} from '../geometry';
import {fieldOf} from '../movements';
import {
  TRACK_INSET_M,
  arc,
  chain,
  clearanceM,
  insidePoint,
  straight,
} from '../pieces';
import {arcRadiusM} from '../timing';

const REACH_M = CENTRE_X - TRACK_INSET_M;
const LEAVE_TRACK_RADIUS_M = 5;

export function serpentine({step, from, to, arenaLengthM, minRadiusM}, side) {
  if (from.x !== CENTRE_X || to.x !== CENTRE_X) {
    return {reason: 'needs-centre-line'};
  }
  const loops = fieldOf(step, 'count');
  const axisDeg = bearingDeg(from, to);
  const crossings = times(loops + 1, index =>
    insidePoint(between(from, to, index / loops), arenaLengthM),
  );
  const narrowestM = Math.min(
    distance(crossings[0], crossings[1]),
    distance(crossings[loops - 1], crossings[loops]),
  );
  if (narrowestM / 2 < minRadiusM) {
    return {reason: 'too-tight'};
  }
  const sections = times(loops, index => {
    const turn = index % 2 ? -side : side;
    const widthM = distance(crossings[index], crossings[index + 1]);
    const radiusM = Math.min(widthM / 2, REACH_M);
    const across = straight(REACH_M - radiusM);
    const quarter = arc(radiusM, turn * 90);
    return {
      side: turn,
      pieces: chain({...crossings[index], headingDeg: axisDeg - turn * 90}, [
        across,
        quarter,
        straight(widthM - 2 * radiusM),
        quarter,
        across,
      ]),
    };
  });
  return {sections};
}

/** Three arcs, which together are as long as the one arc that is timed. */
export function loop({step, from, to, arenaLengthM, minRadiusM}, side) {
  const loops = fieldOf(step, 'count');
  const [start, end] = [from, to].map(at => insidePoint(at, arenaLengthM));
  const axisDeg = bearingDeg(start, end);
  const tops = [0.5, loops - 0.5].map(at =>
    advance(
      between(from, to, at / loops),
      bearingDeg(from, to) + side * 90,
      fieldOf(step, 'depthM'),
    ),
  );
  if (tops.some(top => clearanceM(top, arenaLengthM) < -1e-6)) {
    return {reason: 'leaves-arena'};
  }
  const depthM = Math.max(
    0.1,
    Math.min(
      ...tops.map(
        top => side * leftOfM(insidePoint(top, arenaLengthM), start, axisDeg),
      ),
    ),
  );
  const chordM = distance(start, end) / loops;
  const slantDeg = (2 * Math.atan2(2 * depthM, chordM)) / RAD_PER_DEG;
  const radiusM = arcRadiusM(chordM, depthM);
  const endRadiusM = Math.min(LEAVE_TRACK_RADIUS_M, radiusM / 2);
  if (slantDeg > 90 || endRadiusM < minRadiusM) {
    return {reason: 'too-tight'};
  }
  const turnIn = arc(endRadiusM, side * slantDeg);
  const top = arc(radiusM - endRadiusM, -2 * side * slantDeg);
  const sections = times(loops, index => ({
    side,
    pieces: chain(
      {...between(start, end, index / loops), headingDeg: axisDeg},
      [turnIn, top, turnIn],
    ),
  }));
  return {sections};
}
