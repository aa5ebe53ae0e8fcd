// Plans the passes between two stops as one phase of a run.
import times from 'lodash/times';

import {limit} from '../geometry';
import {variantOf} from '../movements';
import {gaitsOf, paceSpansOf} from './changes';
import {holdOf} from './holds';
import {planLine} from './line';
import {planPace, secAtM} from './pace';
import {sharpTurnsOf} from './steady';

const HURRY = 1.1;
const LETTER_LEEWAY_M = 0.4;
const IN_TURN_SHARE = 0.4;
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
  return times(total, index => ({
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
  // Inside a turn, each metre of line passes more than a metre of the letter.
  const shareAt = mark => (mark.afterM > mark.beforeM ? IN_TURN_SHARE : 1);
  from.atM += isFirst ? 0 : giveM * shareAt(from);
  to.atM -= isLast ? 0 : giveM * shareAt(to);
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
    pace: planPace(paceSpans.flat(), fromStop, toStop, {
      turns: sharpTurnsOf(joins.flatMap(join => join.arcs)),
    }),
    fromStop: Boolean(fromStop),
    toStop: Boolean(toStop),
  };
  passes.forEach((pass, index) => {
    const {gaits, count} = gaitsOf(pass, paceSpans[index], phase.pace);
    pass.gaits = gaits;
    pass.counts = count ? [count] : countsOf(pass, phase.pace);
    const {sections: own} = pass.route;
    const all = [
      passes[index - 1]?.route.sections.slice(-1)[0],
      ...own,
      passes[index + 1]?.route.sections[0],
    ];
    pass.holds = own.flatMap((section, at) =>
      section.posture ? [holdOf(pass, at, [all[at], all[at + 2]], phase)] : [],
    );
  });
  return {phase, bridges: joins.filter(join => join.toM > join.fromM)};
}
