// A `place` is where in a routine a step stands: {arena, before}, `before`
// being the horse's state as the step begins, or null for the first.
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {POSITIONS} from '../../constants/enumerations';
import {LIMITS} from '../../constants/limits';
import {
  arenaSize,
  checkStep,
  fieldOf,
  movementOf,
  pointOf,
  tappablePoints,
} from '../dressage';
import {RAD_PER_DEG, between, distance} from '../dressage/geometry';
import {travels} from './nextStep';

/** Advice that another choice of letters would avoid. */
export const LINE_ADVICE = ['about-turn', 'too-steep', 'lateral-too-short'];

const CORNER_LETTER_M = 6;
// Less than this along the arena, and the horse is heading for neither end.
const MIN_ALONG_SHARE = 0.3;

const USUAL_SIZES_M = {
  circleDiameterM: {
    circle: [10, 12, 15, 20],
    'stretch-circle': [15, 20],
    volte: [6, 8, 10],
    'figure-eight': [8, 10, 15, 20],
    'half-circle-return': [6, 8, 10, 15],
    'half-pirouette': [null, 3, 5],
    pirouette: [null, 3, 5],
  },
  depthM: {loop: [2.5, 5, 10], 'zig-zag': [2.5, 4, 5]},
};

export const placeOf = (ride, index) => ({
  arena: ride.arena,
  before: ride.steps[index - 1]?.end ?? null,
});

export const checkAt = (step, {before, arena}) =>
  checkStep(step, before, arena);

export const isBlocked = (step, place) =>
  checkAt(step, place).problems.some(({blocking}) => blocking);

export const isSamePoint = (first, second, arena) =>
  first === second ||
  (pointOf(first, arena) !== null &&
    isEqual(pointOf(first, arena), pointOf(second, arena)));

/** The points of a step that the user chooses, in riding order. */
export function slotsOf({movementKey}) {
  if (!travels(movementKey)) {
    return ['from'];
  }
  return 'via' in movementOf(movementKey).fields
    ? ['from', 'via', 'to']
    : ['from', 'to'];
}

/**
 * What a rider means by a line between the long sides: K to F on the way to A
 * goes round by A, and H to F passes X.
 */
function impliedVia(step, {before, arena}) {
  const [from, to] = [step.from, step.to].map(name => pointOf(name, arena));
  const {widthM, lengthM} = arenaSize(arena);
  const {fields, shape} = movementOf(step.movementKey);
  if (!('via' in fields) || !from || !to || Math.abs(from.x - to.x) < widthM) {
    return null;
  }
  const along = before ? Math.sin(before.headingDeg * RAD_PER_DEG) : 0;
  if (shape === 'line' && Math.abs(along) > MIN_ALONG_SHARE) {
    const aheadM = (to.y - from.y) * Math.sign(along);
    const toShortSideM = along > 0 ? lengthM - from.y : from.y;
    if (aheadM < 0 || (aheadM === 0 && toShortSideM <= CORNER_LETTER_M)) {
      return along > 0 ? 'C' : 'A';
    }
  }
  const crossesX = distance(between(from, to, 0.5), pointOf('X', arena)) === 0;
  return crossesX ? 'X' : null;
}

/** The smaller size that a problem says would fit, as fields of the step. */
export function sizeThatFits(step, {maxDiameterM, maxDepthM}) {
  const {fields} = movementOf(step.movementKey);
  if (maxDiameterM && 'circleDiameterM' in fields) {
    return {circleDiameterM: maxDiameterM};
  }
  return maxDepthM && 'depthM' in fields ? {depthM: maxDepthM} : null;
}

function fitAndCheck(step, place) {
  const free = {...step, side: null};
  const sided =
    step.side && !checkAt(free, place).sides.includes(step.side) ? free : step;
  const {problems} = checkAt(sided, place);
  const size = problems
    .map(problem => sizeThatFits(sided, problem))
    .find(Boolean);
  const resized = size && {...sided, ...size};
  return resized
    ? {step: resized, problems: checkAt(resized, place).problems}
    : {step: sided, problems};
}

/** The step without a side that its line rules out, and no larger than fits. */
export const fitted = (step, place) =>
  step.to ? fitAndCheck(step, place).step : step;

function movePoint(step, slot, name, place) {
  const moved = {...step, [slot]: name};
  const staysOnSpot = slot === 'from' && step.to === step.from;
  if (!travels(step.movementKey) || staysOnSpot) {
    return {...moved, to: name};
  }
  const viaIsOwn =
    slot === 'via' ||
    (step.via !== impliedVia(step, place) &&
      !isSamePoint(step.via, name, place.arena));
  return viaIsOwn ? moved : {...moved, via: impliedVia(moved, place)};
}

/** The step with one of its points moved. A via that the user chose stays. */
export const withPoint = (step, slot, name, place) =>
  fitted(movePoint(step, slot, name, place), place);

/**
 * Whether the line is the kind that the movement is ridden on. The ride allows
 * more, but shoulder-in on a diagonal, or a diagonal down the wall, is a mis-tap.
 */
export function suitsLine({movementKey, from, to}, arena) {
  const [start, end] = [from, to].map(name => pointOf(name, arena));
  const {group, shape} = movementOf(movementKey);
  const slants = start.x !== end.x && start.y !== end.y;
  if (movementKey === 'diagonal') {
    return slants;
  }
  const keepsSquare =
    POSITIONS.includes(movementKey) ||
    shape === 'zig-zag' ||
    (group === 'figures' && shape !== 'half-circle-return');
  return !(keepsSquare && slants);
}

function offerOf(step, slot, name, place) {
  const {arena, before} = place;
  const isAt = other => isSamePoint(name, step[other], arena);
  if (slot === 'via' && (isAt('from') || isAt('to'))) {
    return null;
  }
  const moved = movePoint(step, slot, name, place);
  // Any start may suit some end, and the end is asked for next.
  if (!moved.to || (slot === 'from' && travels(step.movementKey))) {
    const joins = !before || distance(before, pointOf(name, arena)) < 1;
    return {advised: slot === 'via' || joins};
  }
  if (!suitsLine(moved, arena)) {
    return null;
  }
  const {problems} = fitAndCheck(moved, place);
  const aboutTheLine = ({code}) =>
    LINE_ADVICE.includes(code) || (code === 'gap' && slot === 'from');
  return problems.some(({blocking}) => blocking)
    ? null
    : {advised: !problems.some(aboutTheLine)};
}

/**
 * The points of one kind that can be ridden as the step's `slot`. Those that
 * would draw a trainer's advice are not `advised`.
 */
export const offeredPoints = (step, slot, kind, place) =>
  tappablePoints(place.arena)
    .filter(point => point.kind === kind)
    .flatMap(point => {
      const offer = offerOf(step, slot, point.name, place);
      return offer ? [{...point, ...offer}] : [];
    });

/** The usual values of a size field that fit here, with the present one. */
export function offeredSizes(step, field, place) {
  const usual = USUAL_SIZES_M[field][step.movementKey] ?? [];
  const fits = size => !step.to || !isBlocked({...step, [field]: size}, place);
  return usual.length
    ? sortBy(uniq([...usual.filter(fits), fieldOf(step, field)]), Number)
    : [];
}

/** One loop is no serpentine, one half-pass no zig-zag and one change no series. */
export const countRange = movementKey => ({
  ...LIMITS.count,
  ...(['serpentine', 'zig-zag', 'tempi-changes'].includes(movementKey) && {
    min: 2,
  }),
});

/** Both sides where the line leaves the choice to the rider, else none. */
export function offeredSides(step, place) {
  const sides = step.to ? checkAt({...step, side: null}, place).sides : [];
  return sides.length > 1 ? sides : [];
}
