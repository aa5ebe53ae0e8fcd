// Some lines can be drawn but not ridden, such as two right angles a metre
// apart in canter. They show only once the line has its speeds.
import minBy from 'lodash/minBy';

import {bearingDeg, wrapDeg} from '../geometry';
import {pieceClearanceM} from '../pieces';
import {bodyAt} from '../play/body';
import {indexAt} from '../play/lookup';
import {isOffPace} from '../problems';
import {secAtM} from './pace';

// Leaves a margin under the 200 that the body never exceeds.
const MAX_TURN_DEG_PER_SEC = 185;
// The most that taking up a lateral position adds to it.
const POSITION_DEG_PER_SEC = 125;
const MAX_ARC_DEG = 200;
const MIN_CLEARANCE_M = 0.3;
const MAX_YAW_DEG = 76;
const SAMPLE_SEC = 0.05;
const MAX_SAMPLES = 80;

function turnsTooFast(run, fromSec, toSec) {
  const facingDeg = sec => {
    const {hips, shoulders} = bodyAt(run, sec);
    return bearingDeg(hips, shoulders);
  };
  const sampleSec = Math.max(SAMPLE_SEC, (toSec - fromSec) / MAX_SAMPLES);
  let beforeDeg = facingDeg(fromSec - sampleSec);
  for (let sec = fromSec; sec < toSec + sampleSec; sec += sampleSec) {
    const deg = facingDeg(sec);
    if (Math.abs(wrapDeg(deg - beforeDeg)) > MAX_TURN_DEG_PER_SEC * sampleSec) {
      return true;
    }
    beforeDeg = deg;
  }
  return false;
}

const isMisshapen = (piece, arenaLengthM) =>
  Math.abs(piece.turnDegPerM * piece.lengthM) > MAX_ARC_DEG ||
  Math.abs(piece.yawDeg + piece.yawDegPerM * piece.lengthM) > MAX_YAW_DEG ||
  pieceClearanceM(piece, arenaLengthM) < MIN_CLEARANCE_M;

/** The times between passes at which a run has a join that no horse rides. */
export function unrideableSecs(run, passes, joins) {
  return joins.flatMap(({phase: {line, pace}, fromM, toM}) => {
    const [fromSec, toSec] = [secAtM(pace, fromM), secAtM(pace, toM)];
    const sec = (fromSec + toSec) / 2;
    const index = indexAt(passes, 'startSec', sec);
    const near = passes.slice(Math.max(0, index - 1), index + 2);
    const first = indexAt(line, 'startM', fromM);
    const arcs = line.slice(first, first + 2);
    // A bound that spares most joins the cost of being watched.
    const fastestMps = Math.max(
      ...pace
        .slice(
          indexAt(pace, 'startSec', fromSec),
          indexAt(pace, 'startSec', toSec) + 2,
        )
        .map(key => key.speedMps),
    );
    const mostDegPerSec =
      fastestMps *
        Math.max(
          ...arcs.map(arc => Math.abs(arc.turnDegPerM + arc.yawDegPerM)),
        ) +
      (near.some(pass => pass.holds.length) ? POSITION_DEG_PER_SEC : 0);
    const isUnrideable =
      arcs.some(arc => isMisshapen(arc, run.arenaLengthM)) ||
      (mostDegPerSec > MAX_TURN_DEG_PER_SEC &&
        !near.some(pass => isOffPace(pass.route.setting)) &&
        turnsTooFast(run, fromSec, toSec));
    const {startSec, endSec} = passes[index];
    return isUnrideable
      ? [minBy([startSec, endSec], at => Math.abs(at - sec))]
      : [];
  });
}
