import {LEVELS} from '../../constants/enumerations';
import {sideOfSign} from './geometry';
import {fieldOf, movementOf, variantOf} from './movements';
import {routeStep} from './route/routeStep';
import {wholeSec} from './timing';

const MAX_SLANT_DEG = 45;
const MIN_POSITION_M = 12;
const JUDGED_BY_LENGTH = ['shoulder-in', 'travers', 'renvers'];
const COUNTER_CHANGES = ['half-pass', 'zig-zag'];
const LEVEL_OF_CHANGE = {
  trot: 'Novice',
  simple: 'Intermediate',
  flying: 'Advanced',
};

/** Whether custom seconds are so far from the pace that no horse could. */
export const isOffPace = ({step, seconds, paceSec}) =>
  (step.customSec ?? null) !== null &&
  seconds !== wholeSec(paceSec) &&
  (seconds < 0.7 * paceSec || seconds > 1.3 * paceSec);

function levelOf({step, movement, gait}) {
  const position = fieldOf(step, 'position');
  const takesAnyPace = movement.group === 'figures' && !position;
  const levels = [
    movement.level,
    movementOf(position)?.level,
    takesAnyPace && movementOf(`${variantOf(step)}-${gait}`)?.level,
    gait === 'canter' && LEVEL_OF_CHANGE[fieldOf(step, 'change')],
  ];
  return LEVELS[Math.max(...levels.map(level => LEVELS.indexOf(level)))];
}

// Each gives the details of its advice, or nothing.
const ADVICE = {
  gap: ({setting: {gapM}}) => gapM > 0 && {gapM},
  'about-turn': ({aboutTurn, isTooTight}) =>
    isTooTight ? {reason: 'too-tight'} : aboutTurn && {},
  'too-steep'({sections}) {
    const angleDeg = Math.round(sections?.[0].slantDeg ?? 0);
    return angleDeg > MAX_SLANT_DEG && {angleDeg, maxDeg: MAX_SLANT_DEG};
  },
  'lateral-too-short': ({fault, setting: {movement, lengthM}}) =>
    !fault &&
    JUDGED_BY_LENGTH.includes(movement.key) &&
    lengthM < MIN_POSITION_M && {lengthM, minM: MIN_POSITION_M},
  'lateral-lengthened'({sections, setting: {step, gait}}) {
    // Medium is the ordinary walk.
    const lengthened = gait === 'walk' ? ['extended'] : ['medium', 'extended'];
    return sections?.[0].posture && lengthened.includes(variantOf(step)) && {};
  },
  'lead-change'({before, leads, setting: {step, lead, gapM}}) {
    const isMeant =
      step.lead ||
      [before?.movementKey, step.movementKey].every(key =>
        COUNTER_CHANGES.includes(key),
      );
    return (
      lead * leads[0] < 0 &&
      !gapM &&
      !isMeant && {from: sideOfSign(lead), to: sideOfSign(leads[0])}
    );
  },
  'above-level'({setting}, routineLevel) {
    const level = levelOf(setting);
    return (
      routineLevel &&
      LEVELS.indexOf(level) > LEVELS.indexOf(routineLevel) && {level}
    );
  },
  // A halt or a custom spot has no pace to be far from.
  'custom-seconds': ({fault, setting}) =>
    !fault &&
    setting.gait !== 'halt' &&
    isOffPace(setting) && {paceSec: wholeSec(setting.paceSec)},
};
const CODES = Object.keys(ADVICE);

export function problemsOf(route, routineLevel) {
  const problems = route.fault ? [{...route.fault, blocking: true}] : [];
  for (const code of CODES) {
    const details = ADVICE[code](route, routineLevel);
    if (details) {
      problems.push({code, blocking: false, ...details});
    }
  }
  return problems;
}

/**
 * Tries one step after `before` (a planned step's `end`, or null) without
 * planning a ride. The third argument is the routine, or just its arena.
 */
export function checkStep(step, before, routineOrArena) {
  const routine = routineOrArena.arena
    ? routineOrArena
    : {arena: routineOrArena};
  const route = {...routeStep(step, before, routine), before};
  return {
    problems: problemsOf(route, routine.level),
    side: sideOfSign(route.side),
    sides: route.sides.map(sideOfSign),
    rein: sideOfSign(route.rein),
    end: route.end,
  };
}
