// Lateral positions in time. `secs` are when a change starts, is complete,
// starts to be undone and is over; `values` are as in carriage.js.
import {RAD_PER_DEG, limit, wrapDeg} from '../geometry';
import {
  HOOVES_APART_M,
  RHYTHMS,
  SADDLE_TO_HIPS_M,
  SADDLE_TO_SHOULDERS_M,
  goesSideways,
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
// From one bend to the other takes about three strides, one of them straight.
const REVERSE_M = 3.4;
const HALF_STRAIGHT_SEC = 0.33;
// How far the line must turn to take up the angle without the horse turning back.
const FLOW_DEG = 50;
const MAX_FLOW_SHARE = 0.3;
const PIVOTS_M = {hips: -SADDLE_TO_HIPS_M, shoulders: SADDLE_TO_SHOULDERS_M};

/** On a shallow slant the legs step closer together, or they could not cross. */
function narrowingM({key, shouldersDeg, hipsDeg}, {gait, speedMps}) {
  if (gait === 'canter' || !goesSideways(key)) {
    return 0;
  }
  const angleDeg = Math.max(Math.abs(shouldersDeg), Math.abs(hipsDeg));
  const stepM = (speedMps * RHYTHMS[gait].strideSec) / 2;
  const apartM = 0.65 * stepM * Math.sin(angleDeg * RAD_PER_DEG);
  return HOOVES_APART_M - limit(apartM, 0.01, HOOVES_APART_M);
}

/**
 * How a position meets the section beside it. `way` is +1 where it is taken up
 * and -1 where it is given up. Gives, for angle and bend, the times at which
 * each is [not there, fully there].
 */
function edgeOf({line, pace, lengthM}, edge) {
  const {way, mark, beside, bendSide, yawDeg, seconds, secPerM, onFigure} =
    edge;
  const sec = atM => secAtM(pace, limit(atM, 0, lengthM));
  const markSec = sec(mark.atM);
  const inward = offSec => markSec + way * offSec;
  const outward = offM => sec(mark.atM - way * offM);
  const inCorner = mark.afterM > mark.beforeM;

  // Shoulder-in rides off onto a circle, and travers is kept from a circle's last stride.
  const piece = beside?.pieces[way > 0 ? beside.pieces.length - 1 : 0];
  const turnDegPerM = bendSide * (piece?.turnDegPerM ?? 0);
  if (
    turnDegPerM > 0 &&
    !beside.posture &&
    !inCorner &&
    way * bendSide * yawDeg < 0
  ) {
    const flowM = Math.min(
      FLOW_DEG / turnDegPerM,
      MAX_FLOW_SHARE * piece.lengthM,
    );
    const secs = [outward(flowM), markSec];
    return {angle: secs, bend: secs};
  }

  // A corner is ridden straight, but a figure's own turns are ridden in position.
  const cornerM = onFigure
    ? 0
    : Math.abs((way > 0 ? mark.afterM : mark.beforeM) - mark.atM);
  const reverses = beside?.posture?.bendSide === -bendSide;
  const takeUpM = reverses ? REVERSE_M : TAKE_UP_M;
  const fullSec = Math.min(
    Math.abs(outward(-cornerM - takeUpM) - markSec),
    Math.max(
      TAKE_UP_SHARE * seconds,
      Math.min(QUICKEST_TAKE_UP_SEC, seconds / 2),
    ),
  );
  const firstSec = Math.max(0, fullSec - 1.5 * takeUpM * secPerM);
  const angle = [inward(firstSec), inward(fullSec)];
  if (reverses) {
    const straightSec = Math.min(HALF_STRAIGHT_SEC, fullSec / 3);
    return {angle, bend: [inward(straightSec), inward(fullSec)]};
  }
  // The bend of a corner or volte just ridden is kept, not lost and found again.
  const turnedDeg =
    axisDegAt(line, mark.atM) - axisDegAt(line, mark.atM - KEEP_BEND_M);
  const keepsBend = way > 0 && bendSide * turnedDeg > KEEP_BEND_DEG;
  const earlyM = keepsBend ? KEEP_BEND_M : BEND_FIRST_M;
  return {
    angle,
    bend: [
      limit(inward(firstSec - earlyM * secPerM), sec(0), sec(lengthM)),
      inward(
        Math.max((firstSec + fullSec) / 2, fullSec - BEND_FIRST_M * secPerM),
      ),
    ],
  };
}

/** When and how a section's position is taken up, held and given up. */
export function holdOf(pass, index, [before, after], phase) {
  const section = pass.route.sections[index];
  const posture = {...section.posture, ...pass.posture};
  const {key, bendSide, shouldersDeg, hipsDeg, flexionDeg, onLine} = posture;
  const [from, to] = [pass.marks[index], pass.marks[index + 1]];
  const [startSec, endSec] = [from, to].map(({atM}) => secAtM(phase.pace, atM));
  const yawDeg = wrapDeg(
    (bendSide * (shouldersDeg + hipsDeg)) / 2 - section.pieces[0].yawDeg,
  );
  const held = {
    bendSide,
    // Sideways work has its angle from its line.
    yawDeg: onLine ? yawDeg : 0,
    seconds: endSec - startSec,
    secPerM: (endSec - startSec) / (to.atM - from.atM),
    onFigure: !pass.route.setting.movement.lateral,
  };
  const start = edgeOf(phase, {...held, way: 1, mark: from, beside: before});
  const end = edgeOf(phase, {...held, way: -1, mark: to, beside: after});
  const secsOf = part => [...start[part], end[part][1], end[part][0]];
  return {
    key,
    bendSide,
    startSec,
    endSec,
    angle: {
      secs: secsOf('angle'),
      values: [
        yawDeg,
        -(PIVOTS_M[onLine] ?? 0) * Math.sin(yawDeg * RAD_PER_DEG),
        narrowingM(posture, pass.route.setting),
      ],
    },
    bend: {
      secs: secsOf('bend'),
      values: [1, bendSide * (shouldersDeg - hipsDeg), bendSide * flexionDeg],
    },
  };
}
