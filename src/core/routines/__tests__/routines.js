import fc from 'fast-check';
import {ARENAS} from '../../../constants/enumerations';
import {MOVEMENTS, planRide} from '../../dressage';
import {
  POINT_KINDS,
  fitted,
  offeredPoints,
  placeOf,
  stepAfter,
  withPoint,
} from '..';

/** `line('travers', 'K E')` is a step in trot, unless its key or `fields` say otherwise. */
export const line = (movementKey, way, fields) => {
  const names = way.split(' ');
  return {
    movementKey,
    gait: /walk|canter|halt/.exec(movementKey)?.[0] ?? 'trot',
    from: names[0],
    via: names.length > 2 ? names[1] : null,
    to: names[names.length - 1],
    ...fields,
  };
};

export const wayOf = ({from, via, to}) =>
  [from, via, to].filter(Boolean).join(' ');

export const routineOf = (steps, fields) => ({
  arena: '20x60',
  steps,
  ...fields,
});

export const codesOf = routine =>
  planRide(routine).problems.map(({code}) => code);

export const placeAfter = (steps, arena = '20x60') =>
  placeOf(planRide({arena, steps}), steps.length);

/** The routine of a user who picks movements, and only the ends that are lit. */
const entered = (arena, taps) => {
  const steps = [];
  for (const {key, choice} of taps) {
    const place = placeAfter(steps, arena);
    let step = fitted(stepAfter(steps, key), place);
    if (!step.to) {
      const draft = step;
      const lit = POINT_KINDS.flatMap(kind =>
        offeredPoints(draft, 'to', kind, place),
      ).filter(({advised}) => advised);
      step =
        lit.length &&
        withPoint(draft, 'to', lit[choice % lit.length].name, place);
    }
    const added = step && {...step, id: `step-${steps.length}`};
    if (
      added &&
      planRide({arena, steps: [...steps, added]}).steps.pop().sound
    ) {
      steps.push(added);
    }
  }
  return {arena, steps};
};

export const anyMovementKey = fc.constantFrom(...MOVEMENTS.map(({key}) => key));

export const anyEnteredRoutine = fc
  .tuple(
    fc.constantFrom(...ARENAS),
    fc.array(fc.record({key: anyMovementKey, choice: fc.nat(60)}), {
      minLength: 3,
      maxLength: 7,
    }),
  )
  .map(([arena, taps]) => entered(arena, taps))
  .filter(({steps}) => steps.length > 0);
