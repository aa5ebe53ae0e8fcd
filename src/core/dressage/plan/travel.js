// Plans the passes between two stops as one phase of a run.
import {RAD_PER_DEG, limit, wrapDeg} from '../geometry';
import {
  HOOVES_APART_M,
  RHYTHMS,
  SADDLE_TO_HIPS_M,
  SADDLE_TO_SHOULDERS_M,
} from '../horse';
import {variantOf} from '../movements';
import {gaitsOf, paceSpansOf} from './changes';
import {planLine} from './line';
import {planPace, secAtM} from './pace';

const HURRY = 1.1;
const LETTER_LEEWAY_M = 0.4;
const TAKE_UP_M = 2.8;
const BEND_FIRST_M = 1;
// Lateral work is established by the end of its first third.
const TAKE_UP_SHARE = 0.32;
const QUICKEST_TAKE_UP_SEC = 0.45;
const PIVOTS_M = {hips: -SADDLE_TO_HIPS_M, shoulders: SADDLE_TO_SHOULDERS_M};
const COUNTED_SECTIONS = {
  serpentine: 'loop',
  loop: 'loop',
  'zig-zag': 'half-pass',
};

function cornerRadiusOf({step, gait}) {
  if (gait === 'walk') {
    return 3;
  }
  return variantOf(step) === 'collected' ? 3.7 : 4.4;
}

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
function holdOf(pass, index, {pace, lengthM}) {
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
        Math.max(sec(0), inSec - earlySec),
        Math.max((inSec + heldFromSec) / 2, heldFromSec - earlySec),
        Math.min((heldToSec + outSec) / 2, heldToSec + earlySec),
        Math.min(sec(lengthM), outSec + earlySec / 2),
      ],
      values: [1, bendSide * (shouldersDeg - hipsDeg), bendSide * flexionDeg],
    },
  };
}

/** Loops and half-passes are counted, and else the repeats. */
function countsOf({route, marks, repeat, startSec, endSec}, pace) {
  const {movement, step} = route.setting;
  const {sections} = route;
  const repeats = step.repeats ?? 1;
  const kind = sections.length > 1 && COUNTED_SECTIONS[movement.shape];
  if (!kind && (movement.ends !== 'closed' || repeats === 1)) {
    const count = {kind: 'repeat', startSec, endSec, index: repeat + 1};
    return repeats > 1 ? [{...count, total: repeats, everySec: 0}] : [];
  }
  const total = kind ? sections.length : repeats;
  return Array.from({length: total}, (_, index) => ({
    kind: kind || 'repeat',
    startSec: index
      ? secAtM(pace, marks[(index * sections.length) / total].atM)
      : startSec,
    endSec,
    index: index + 1,
    total,
    everySec: 0,
  }));
}

/** Whole seconds hurry a short step, so its neighbours take a little of it. */
function easeHurry({route, marks, moveFromSec, moveToSec}, isFirst, isLast) {
  const [from, to] = [marks[0], marks[marks.length - 1]];
  const unhurriedM = HURRY * route.setting.speedMps * (moveToSec - moveFromSec);
  const giveM = limit(
    (to.atM - from.atM - unhurriedM) / 2,
    0,
    Math.min(
      LETTER_LEEWAY_M,
      (marks[1].atM - from.atM) / 3,
      (to.atM - marks[marks.length - 2].atM) / 3,
    ),
  );
  from.atM += isFirst ? 0 : giveM;
  to.atM -= isLast ? 0 : giveM;
}

/** Gives each pass its `marks`, `gaits`, `holds` and `counts`. */
export function planTravel(passes, fromStop, toStop, arenaLengthM) {
  const sections = passes.flatMap(({route}) => {
    const cornerRadiusM = cornerRadiusOf(route.setting);
    return route.sections.map(section => ({section, cornerRadiusM}));
  });
  const {line, joins, marks, lengthM} = planLine(
    sections,
    fromStop,
    toStop,
    arenaLengthM,
  );
  let first = 0;
  passes.forEach((pass, index) => {
    const {length} = pass.route.sections;
    pass.marks = marks.slice(first, first + length + 1);
    first += length;
    easeHurry(pass, index === 0, index === passes.length - 1);
  });
  const paceSpans = passes.map(paceSpansOf);
  const phase = {
    startSec: passes[0].moveFromSec,
    line,
    lengthM,
    pace: planPace(paceSpans.flat(), fromStop, toStop),
    fromStop: Boolean(fromStop),
    toStop: Boolean(toStop),
  };
  passes.forEach((pass, index) => {
    const {gaits, count} = gaitsOf(pass, paceSpans[index], phase.pace);
    pass.gaits = gaits;
    pass.counts = count ? [count] : countsOf(pass, phase.pace);
    pass.holds = pass.route.sections.flatMap((section, at) =>
      section.posture ? [holdOf(pass, at, phase)] : [],
    );
  });
  return {phase, bridges: joins.filter(join => join.toM > join.fromM)};
}
