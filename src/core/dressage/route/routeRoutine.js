import {inwardDeg, pointOf} from '../arena';
import {distance} from '../geometry';
import {movementOf} from '../movements';
import {routeStep} from './routeStep';

/** Halts and circles go on the way they came, so what follows them decides. */
function keepsHeading(step, from, arena) {
  const {ends, turnDeg} = movementOf(step.movementKey);
  if (ends === 'closed') {
    return !step.side || inwardDeg(from, arena) === null;
  }
  return ends === 'spot' ? turnDeg !== 180 : step.gait === 'halt';
}

function headingAfter(routine, index) {
  const {steps, arena} = routine;
  const {ends} = movementOf(steps[index].movementKey);
  const endName = ends === 'open' ? steps[index].to : steps[index].from;
  const here = pointOf(ends === 'either' ? steps[index].to : endName, arena);
  for (let next = index + 1; here && next < steps.length; next += 1) {
    const step = steps[next];
    const from = pointOf(step.from, arena);
    if (!from || distance(here, from)) {
      return null;
    }
    if (!keepsHeading(step, from, arena)) {
      const {sections, sides, startDeg, setting} = routeStep(
        step,
        null,
        routine,
      );
      const isOpenChoice =
        !step.side && sides.length > 1 && !setting.movement.lateral;
      return sections && !isOpenChoice ? startDeg : null;
    }
  }
  return null;
}

export function routeRoutine(routine) {
  let before = null;
  return routine.steps.map((step, index) => {
    const route = routeStep(step, before, routine, () =>
      headingAfter(routine, index),
    );
    route.before = before;
    before = route.end;
    return route;
  });
}
