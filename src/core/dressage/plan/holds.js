// Lateral positions in time. `secs` are when a change starts, is complete,
// starts to be undone and is over; `values` are as in carriage.js.
import {RAD_PER_DEG, limit, wrapDeg} from '../geometry';
import {
  HOOVES_APART_M,
  RHYTHMS,
  SADDLE_TO_HIPS_M,
  SADDLE_TO_SHOULDERS_M,
} from '../horse';
import {axisDegAt} from '../play/lookup';
import {secAtM} from './pace';

const TAKE_UP_M = 2.8;
// Lateral work is established by the end of its first third.
const TAKE_UP_SHARE = 0.32;
const QUICKEST_TAKE_UP_SEC = 0.45;
const BEND_FIRST_M = 1;
const KEEP_BEND_M = 3.2;
const KEEP_BEND_DEG = 10;
const PIVOTS_M = {hips: -SADDLE_TO_HIPS_M, shoulders: SADDLE_TO_SHOULDERS_M};

/** On a shallow slant the legs step closer together, or they could not cross. */
function narrowingM({key, shouldersDeg, hipsDeg}, {gait, speedMps}) {
  if (gait === 'canter' || (key !== 'half-pass' && key !== 'leg-yield')) {
    return 0;
  }
  const angleDeg = Math.max(Math.abs(shouldersDeg), Math.abs(hipsDeg));
  const stepM = (speedMps * RHYTHMS[gait].strideSec) / 2;
  const apartM = 0.65 * stepM * Math.sin(angleDeg * RAD_PER_DEG);
  return HOOVES_APART_M - limit(apartM, 0.01, HOOVES_APART_M);
}

/** When and how a section's position is taken up, held and given up. */
export function holdOf(pass, index, {line, pace, lengthM}) {
  const section = pass.route.sections[index];
  const posture = {...section.posture, ...pass.posture};
  const {bendSide, shouldersDeg, hipsDeg, flexionDeg, onLine} = posture;
  const [from, to] = [pass.marks[index], pass.marks[index + 1]];
  const sec = atM => secAtM(pace, limit(atM, 0, lengthM));
  const [startSec, endSec] = [sec(from.atM), sec(to.atM)];
  const seconds = endSec - startSec;
  const latestSec = Math.max(
    TAKE_UP_SHARE * seconds,
    Math.min(QUICKEST_TAKE_UP_SEC, seconds / 2),
  );
  // A corner is ridden straight, but a figure's own turns are ridden in position.
  const onFigure = !pass.route.setting.movement.lateral;
  const inM = onFigure ? from.atM : from.afterM;
  const outM = onFigure ? to.atM : to.beforeM;
  const heldFromSec = Math.min(sec(inM + TAKE_UP_M), startSec + latestSec);
  const heldToSec = Math.max(sec(outM - TAKE_UP_M), endSec - latestSec);
  const secPerM = seconds / (to.atM - from.atM);
  const inSec = Math.max(startSec, heldFromSec - 1.5 * TAKE_UP_M * secPerM);
  const outSec = Math.min(endSec, heldToSec + 1.5 * TAKE_UP_M * secPerM);
  const earlySec = BEND_FIRST_M * secPerM;
  // The bend of a corner or volte just ridden is kept, not lost and found again.
  const turnedDeg =
    axisDegAt(line, from.atM) - axisDegAt(line, from.atM - KEEP_BEND_M);
  const bendFirstSec =
    bendSide * turnedDeg > KEEP_BEND_DEG ? KEEP_BEND_M * secPerM : earlySec;
  const yawDeg = wrapDeg(
    (bendSide * (shouldersDeg + hipsDeg)) / 2 - section.pieces[0].yawDeg,
  );
  return {
    key: posture.key,
    bendSide,
    startSec,
    endSec,
    angle: {
      secs: [inSec, heldFromSec, heldToSec, outSec],
      values: [
        yawDeg,
        -(PIVOTS_M[onLine] ?? 0) * Math.sin(yawDeg * RAD_PER_DEG),
        narrowingM(posture, pass.route.setting),
      ],
    },
    bend: {
      secs: [
        Math.max(sec(0), inSec - bendFirstSec),
        Math.max((inSec + heldFromSec) / 2, heldFromSec - earlySec),
        Math.min((heldToSec + outSec) / 2, heldToSec + earlySec),
        Math.min(sec(lengthM), outSec + earlySec / 2),
      ],
      values: [1, bendSide * (shouldersDeg - hipsDeg), bendSide * flexionDeg],
    },
  };
}
