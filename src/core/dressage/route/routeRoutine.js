import isEqual from 'lodash/isEqual';

import {inwardDeg, pointOf} from '../arena';
import {bearingDeg, distance} from '../geometry';
import {movementOf} from '../movements';
import {pointNamesOf} from '../timing';
import {followsLine} from './course';
import {routeStep} from './routeStep';

/** Halts and circles go on the way they came, so what follows them decides. */
function keepsHeading(step, from, arena) {
  const {ends, turnDeg} = movementOf(step.movementKey);
  if (ends === 'closed') {
    return !step.side || inwardDeg(from, arena) === null;
  }
  return ends === 'spot' ? turnDeg !== 180 : step.gait === 'halt';
}

/** The heading that a step sets off on, if that needs nothing before it. */
function ownHeadingDeg(step, routine) {
  const {sections, sides, startDeg, setting} = routeStep(step, null, routine);
  if (!sections) {
    return null;
  }
  if (step.side || sides.length < 2) {
    return startDeg;
  }
  const {movement, from, to} = setting;
  return followsLine(movement) ? bearingDeg(from, to) : null;
}

function headingAfter(routine, index) {
  const {steps, arena} = routine;
  const here = pointOf(pointNamesOf(steps[index]).pop(), arena);
  for (let next = index + 1; here && next < steps.length; next += 1) {
    const from = pointOf(steps[next].from, arena);
    if (!from || distance(here, from)) {
      return null;
    }
    if (!keepsHeading(steps[next], from, arena)) {
      return ownHeadingDeg(steps[next], routine);
    }
  }
  return null;
}

// An edit leaves most steps, and the way that the horse comes to them, as they were.
const lastRoutes = new WeakMap();

function routeAt(routine, index, before) {
  const step = routine.steps[index];
  const causes = [before, routine.arena, routine.pacePercent];
  const last = lastRoutes.get(step);
  if (last?.causes.every((cause, at) => isEqual(cause, causes[at]))) {
    return last.route;
  }
  let looksAhead = false;
  const route = routeStep(step, before, routine, () => {
    looksAhead = true;
    return headingAfter(routine, index);
  });
  route.before = before;
  // A kept route would otherwise hold this routine, and its routes every earlier one.
  route.setting.aheadDeg = null;
  if (!looksAhead) {
    lastRoutes.set(step, {causes, route});
  }
  return route;
}

export function routeRoutine(routine) {
  let before = null;
  return routine.steps.map((step, index) => {
    const route = routeAt(routine, index, before);
    before = route.end;
    return route;
  });
}
