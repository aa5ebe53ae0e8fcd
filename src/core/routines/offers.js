// The points, sizes and sides that the editor offers for a step in its place.
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {POSITIONS} from '../../constants/enumerations';
import {LIMITS} from '../../constants/limits';
import {fieldOf, movementOf, pointOf, tappablePoints} from '../dressage';
import {distance} from '../dressage/geometry';
import {fitAndCheck, movePoint} from './fitting';
import {travels} from './nextStep';
import {checkAt, isBlocked, isSamePoint} from './place';

/** Advice that another choice of letters would avoid. */
export const LINE_ADVICE = ['about-turn', 'too-steep', 'lateral-too-short'];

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
