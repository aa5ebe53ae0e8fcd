// Routines for tests: written in a short form, or generated.
import fc from 'fast-check';

import {
  ARENAS,
  CHANGES,
  GAITS,
  LEVELS,
  POSITIONS,
  SIDES,
  VARIANTS,
} from '../../../constants/enumerations';
import {LIMITS} from '../../../constants/limits';
import {
  MOVEMENTS,
  checkStep,
  mirrorPointName,
  movementOf,
  planRide,
  tappablePoints,
} from '..';

/** 'half-pass D B', or 'working-trot K A F' with a via. */
export function step(text, fields) {
  const [movementKey, ...points] = text.split(' ');
  const {gait, variant} = movementOf(movementKey);
  return {
    movementKey,
    gait,
    variant,
    from: points[0],
    via: points.length > 2 ? points[1] : null,
    to: points[points.length - 1],
    repeats: 1,
    ...fields,
  };
}

/** Each line is a step's text, or [text, fields]. */
export const routineOf = (lines, fields) => ({
  arena: '20x60',
  steps: lines.map(line => step(...[line].flat())),
  ...fields,
});

const OTHER = {left: 'right', right: 'left'};
export const otherSide = side => OTHER[side] ?? null;

export const mirrored = routine => ({
  ...routine,
  steps: routine.steps.map(each => ({
    ...each,
    from: mirrorPointName(each.from),
    via: each.via && mirrorPointName(each.via),
    to: mirrorPointName(each.to),
    side: otherSide(each.side),
    lead: otherSide(each.lead),
  })),
});

const anyOf = values => fc.noBias(fc.constantFrom(...values));
const sometimes = (arbitrary, oneIn) =>
  fc.oneof(
    {weight: oneIn - 1, arbitrary: fc.constant(null)},
    {weight: 1, arbitrary},
  );
const whole = ({min, max}) => fc.noBias(fc.integer({min, max}));
const pick = fc.noBias(fc.nat(9999));

const wish = fc.record({
  movement: anyOf(MOVEMENTS),
  pace: pick,
  to: pick,
  via: sometimes(pick, 4),
  onLetters: anyOf([true, true, false]),
  repeats: sometimes(whole({min: 2, max: 3}), 12),
  fields: fc.record({
    side: sometimes(anyOf(SIDES), 3),
    position: sometimes(anyOf(POSITIONS), 3),
    change: sometimes(anyOf(CHANGES), 4),
    count: sometimes(whole({min: 1, max: 6}), 2),
    everyStrides: sometimes(whole({min: 1, max: 4}), 2),
    depthM: sometimes(whole({min: 2, max: 10}), 2),
    circleDiameterM: sometimes(anyOf([2, 3, 6, 8, 10, 15, 20]), 2),
  }),
});

/** The wished-for movement to the first end letter where it can be ridden. */
function grant({movement, pace, ...wanted}, from, before, arena) {
  const names = tappablePoints(arena)
    .filter(point => !wanted.onLetters || point.kind === 'letter')
    .map(point => point.name);
  const paces = Object.entries(movement.paces).flatMap(([gait, variants]) =>
    (variants.length ? variants : [null]).map(variant => ({gait, variant})),
  );
  const fields = Object.entries(wanted.fields).filter(
    ([name]) => name in movement.fields,
  );
  const base = {
    movementKey: movement.key,
    ...paces[pace % paces.length],
    ...Object.fromEntries(fields),
    repeats: wanted.repeats ?? 1,
    from,
  };
  const travels = movement.ends === 'open' || base.variant;
  const isOpen = travels && movement.ends !== 'closed';
  const hasVia = isOpen && wanted.via !== null && 'via' in movement.fields;
  const via = hasVia ? names[wanted.via % names.length] : null;
  for (let tries = 0; tries < (isOpen ? names.length : 1); tries += 1) {
    const to = isOpen ? names[(wanted.to + tries) % names.length] : from;
    const {problems, end} = checkStep({...base, via, to}, before, arena);
    const isBad = ({blocking, code}) => blocking || code === 'about-turn';
    if (!problems.some(isBad) && (!isOpen || to !== from)) {
      return {granted: {...base, via, to}, end};
    }
  }
  return {};
}

/** Routines that flow from step to step and have no blocking problem. */
export const flowingRoutine = (length = 14) =>
  fc
    .tuple(
      anyOf(ARENAS),
      fc.array(wish, {minLength: length, maxLength: length}),
    )
    .map(([arena, wishes]) => {
      // An entry and a turn, so that every later side has a reason.
      const steps = ['working-trot A C', 'working-trot C M'].map(text =>
        step(text),
      );
      let before = checkStep(steps[1], null, arena).end;
      for (const wanted of wishes) {
        const from = steps[steps.length - 1].to;
        const {granted, end} = grant(wanted, from, before, arena);
        if (granted) {
          steps.push(granted);
          before = end;
        }
      }
      // Knowing what follows can turn a halt so that a rein-back meets the wall.
      const blocked = planRide({arena, steps}).problems.find(
        each => each.blocking,
      );
      return {arena, steps: steps.slice(0, blocked?.stepIndex)};
    });

const anyPoint = anyOf([
  ...tappablePoints('20x60').map(point => point.name),
  ...['A-V', 'C-F', 'K-M', 'A-C', 'D-C', 'V-B', 'A-X'],
]);
const inRange = ({min, max}) =>
  fc.oneof(whole({min, max}), fc.double({min, max, noNaN: true}));

const oddStep = fc.record({
  movementKey: anyOf(MOVEMENTS.map(movement => movement.key)),
  gait: sometimes(anyOf(GAITS), 4),
  variant: sometimes(anyOf(VARIANTS), 2),
  from: sometimes(anyPoint, 4),
  via: sometimes(anyPoint, 4),
  to: anyPoint,
  side: sometimes(anyOf(SIDES), 3),
  lead: sometimes(anyOf(SIDES), 4),
  position: sometimes(anyOf(POSITIONS), 4),
  change: sometimes(anyOf(CHANGES), 3),
  count: sometimes(whole(LIMITS.count), 3),
  everyStrides: sometimes(whole(LIMITS.everyStrides), 3),
  depthM: sometimes(inRange(LIMITS.depthM), 3),
  circleDiameterM: sometimes(inRange(LIMITS.circleDiameterM), 2),
  repeats: sometimes(whole(LIMITS.repeats), 5),
  customSec: sometimes(anyOf([1, 1, 2, 5, 40, LIMITS.routineSec]), 4),
});

/** Anything that a design file can hold, however little sense it makes. */
export const oddRoutine = fc
  .record({
    arena: anyOf(ARENAS),
    level: anyOf(LEVELS),
    pacePercent: sometimes(
      fc.record({
        walk: whole(LIMITS.pacePercent),
        trot: whole(LIMITS.pacePercent),
        canter: whole(LIMITS.pacePercent),
      }),
      2,
    ),
    steps: fc.array(oddStep, {maxLength: 12, size: 'max'}),
  })
  .map(routine => {
    let at = 'A';
    const steps = routine.steps.map(each => {
      const {gait, ends} = movementOf(each.movementKey);
      const from = each.from ?? at;
      at = ends === 'spot' || ends === 'closed' ? from : each.to;
      return {...each, gait: each.gait ?? gait, from};
    });
    return {...routine, steps};
  });
