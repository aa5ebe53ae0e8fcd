// Some lines can be drawn but not ridden, such as two right angles a metre
// apart in canter. They show only once the line has its speeds.
import minBy from 'lodash/minBy';

import {SADDLE_TO_HIPS_M, SADDLE_TO_SHOULDERS_M} from '../horse';
import {pieceClearanceM} from '../pieces';
import {axisDegAt, indexAt, progressAt} from '../play/lookup';
import {isOffPace} from '../problems';
import {secAtM} from './pace';

// Leaves a margin under the 200 that the body never exceeds.
const MAX_TURN_DEG_PER_SEC = 175;
// Slower than this for each metre, no pace could turn too fast.
const GENTLE_DEG_PER_M = 21;
const MIN_CLEARANCE_M = 0.3;
const MAX_YAW_DEG = 76;
const SAMPLE_M = 0.25;

function turnsTooFast({line, pace}, piece) {
  const facingDeg = atM =>
    (axisDegAt(line, atM - SADDLE_TO_HIPS_M) +
      axisDegAt(line, atM + SADDLE_TO_SHOULDERS_M)) /
    2;
  const endM = piece.startM + piece.lengthM;
  for (let atM = piece.startM - SAMPLE_M; atM < endM; atM += SAMPLE_M) {
    const middleSec = secAtM(pace, Math.max(0, atM + SAMPLE_M / 2));
    const {speedMps} = progressAt(pace, middleSec);
    const turnDeg = Math.abs(facingDeg(atM + SAMPLE_M) - facingDeg(atM));
    if ((turnDeg / SAMPLE_M) * speedMps > MAX_TURN_DEG_PER_SEC) {
      return true;
    }
  }
  return false;
}

function isRideable(phase, piece, isHurried, arenaLengthM) {
  const {lengthM, turnDegPerM, yawDeg, yawDegPerM} = piece;
  const isGentle = Math.abs(turnDegPerM + yawDegPerM) < GENTLE_DEG_PER_M;
  return (
    Math.abs(turnDegPerM * lengthM) < 200 &&
    Math.abs(yawDeg + yawDegPerM * lengthM) < MAX_YAW_DEG &&
    pieceClearanceM(piece, arenaLengthM) > MIN_CLEARANCE_M &&
    (isGentle || isHurried || !turnsTooFast(phase, piece))
  );
}

/** The times between passes at which the line has a join that no horse rides. */
export function unrideableSecs(passes, phase, joins, arenaLengthM) {
  const {line, pace} = phase;
  const secs = [];
  for (const {fromM, toM} of joins.filter(join => join.toM > join.fromM)) {
    const sec = secAtM(pace, (fromM + toM) / 2);
    const index = indexAt(passes, 'startSec', sec);
    const isHurried = passes
      .slice(Math.max(0, index - 1), index + 2)
      .some(({route: {setting}}) => isOffPace(setting));
    const first = indexAt(line, 'startM', fromM);
    const holds = piece => isRideable(phase, piece, isHurried, arenaLengthM);
    if (!line.slice(first, first + 2).every(holds)) {
      const {startSec, endSec} = passes[index];
      secs.push(minBy([startSec, endSec], at => Math.abs(at - sec)));
    }
  }
  return secs;
}
