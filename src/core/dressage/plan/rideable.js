// Some lines can be drawn but not ridden, such as two right angles a metre
// apart in canter. They show only once the line has its speeds.
import minBy from 'lodash/minBy';

import {bearingDeg, turnSizeDeg} from '../geometry';
import {pieceClearanceM} from '../pieces';
import {bodyAt} from '../play/body';
import {indexAt} from '../play/lookup';
import {isOffPace} from '../problems';
import {secAtM} from './pace';

// Leaves a margin under the 200 that the body never exceeds.
const MAX_TURN_DEG_PER_SEC = 185;
// An eased change is half as fast again in its middle.
const EASE_PEAK = 1.5;
const MAX_ARC_DEG = 200;
const MIN_CLEARANCE_M = 0.3;
const MAX_YAW_DEG = 76;
// A fade further from the join than this would not ease it.
const NEAR_SEC = 2;
const SAMPLE_SEC = 0.05;
const MAX_SAMPLES = 80;

const keysOver = (keys, fromSec, toSec) =>
  keys.slice(
    indexAt(keys, 'startSec', fromSec),
    indexAt(keys, 'startSec', toSec) + 2,
  );

/** A bound on turning that spares most joins the cost of being watched. */
function mostDegPerSec(run, pace, arcs, fromSec, toSec) {
  const speedsMps = keysOver(pace, fromSec, toSec).map(key => key.speedMps);
  const degsPerM = arcs.map(arc => Math.abs(arc.turnDegPerM + arc.yawDegPerM));
  const takeUps = keysOver(run.angles, fromSec, toSec).map((key, at, keys) => {
    const {values, startSec} = keys[at - 1] ?? key;
    const changeDeg = Math.abs(key.values[0] - values[0]);
    return changeDeg && (EASE_PEAK * changeDeg) / (key.startSec - startSec);
  });
  return Math.max(...speedsMps) * Math.max(...degsPerM) + Math.max(...takeUps);
}

function turnsTooFast(run, fromSec, toSec) {
  const facingDeg = sec => {
    const {hips, shoulders} = bodyAt(run, sec);
    return bearingDeg(hips, shoulders);
  };
  const sampleSec = Math.max(SAMPLE_SEC, (toSec - fromSec) / MAX_SAMPLES);
  let beforeDeg = facingDeg(fromSec - sampleSec);
  for (let sec = fromSec; sec < toSec + sampleSec; sec += sampleSec) {
    const deg = facingDeg(sec);
    if (turnSizeDeg(beforeDeg, deg) > MAX_TURN_DEG_PER_SEC * sampleSec) {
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
  return joins.flatMap(({phase: {pace}, fromM, toM, arcs}) => {
    const [fromSec, toSec] = [secAtM(pace, fromM), secAtM(pace, toM)];
    const sec = (fromSec + toSec) / 2;
    const index = indexAt(passes, 'startSec', sec);
    const near = passes.slice(Math.max(0, index - 1), index + 2);
    const isUnrideable =
      arcs.some(arc => isMisshapen(arc, run.arenaLengthM)) ||
      (mostDegPerSec(run, pace, arcs, fromSec, toSec) > MAX_TURN_DEG_PER_SEC &&
        !near.some(pass => isOffPace(pass.route.setting)) &&
        turnsTooFast(run, fromSec, toSec));
    const {startSec, endSec} = passes[index];
    const edgeSecs = [startSec, endSec].filter(
      at =>
        at > run.startSec && at > fromSec - NEAR_SEC && at < toSec + NEAR_SEC,
    );
    return isUnrideable && edgeSecs.length
      ? [minBy(edgeSecs, at => Math.abs(at - sec))]
      : [];
  });
}
