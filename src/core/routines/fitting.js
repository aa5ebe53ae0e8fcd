// Moves a step's points, and fits its via, side and size to the new line.
import {arenaSize, movementOf, pointOf} from '../dressage';
import {RAD_PER_DEG, between, distance} from '../dressage/geometry';
import {travels} from './nextStep';
import {checkAt, isSamePoint} from './place';

const CORNER_LETTER_M = 6;
// B to H in 20x40. A steeper line into a corner is not ridden as a diagonal.
const SHORTEST_DIAGONAL_M = 14;
// Less than this along the arena, and the horse is heading for neither end.
const MIN_ALONG_SHARE = 0.3;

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
 * What a rider means by a line between the long sides: K or V to F on the way
 * to A goes round by A, and H to F passes X.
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
    const endsInCorner = (along > 0 ? lengthM - to.y : to.y) <= CORNER_LETTER_M;
    if (aheadM < (endsInCorner ? SHORTEST_DIAGONAL_M : 0)) {
      return along > 0 ? 'C' : 'A';
    }
  }
  const crossesX = distance(between(from, to, 0.5), pointOf('X', arena)) === 0;
  return crossesX ? 'X' : null;
}

/** The smaller size that a problem says would fit, as fields of the step. */
export const sizeThatFits = (step, {maxDiameterM}) =>
  maxDiameterM && 'circleDiameterM' in movementOf(step.movementKey).fields
    ? {circleDiameterM: maxDiameterM}
    : null;

export function fitAndCheck(step, place) {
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

export function movePoint(step, slot, name, place) {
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
