// A `place` is where in a routine a step stands: {arena, before}, `before`
// being the horse's state as the step begins, or null for the first.
import isEqual from 'lodash/isEqual';
import {checkStep, pointOf} from '../dressage';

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
