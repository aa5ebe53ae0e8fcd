// What is known of a ride from its routes alone, before the horse's line is planned.
import {LIMITS} from '../../constants/limits';
import {sideOfSign} from './geometry';
import {variantOf} from './movements';
import {problemsOf} from './problems';
import {routeRoutine} from './route/routeRoutine';

function outlinedStep(route, startSec) {
  const {step, movement, seconds, lengthM, gait} = route.setting;
  const lateralKey = movement.lateral ? movement.key : null;
  return {
    startSec,
    seconds,
    lengthM,
    gait,
    variant: variantOf(step),
    side: sideOfSign(route.side),
    rein: sideOfSign(route.rein),
    lead: sideOfSign(route.leads[0]),
    endLead: route.end.lead,
    lateral: lateralKey ?? route.sections?.[0].posture?.key ?? null,
    sound: !route.fault,
    end: route.end,
  };
}

function tooLong(steps, totalSec) {
  const limitSec = LIMITS.routineSec;
  const stepIndex = steps.findIndex(
    step => step.startSec + step.seconds > limitSec,
  );
  return stepIndex < 0
    ? []
    : [{stepIndex, code: 'too-long', blocking: true, totalSec, limitSec}];
}

export function outlineOf(routes, {arena, level}, isTooTightAt) {
  const steps = [];
  const problems = [];
  let totalSec = 0;
  routes.forEach((route, stepIndex) => {
    steps.push(outlinedStep(route, totalSec));
    totalSec += route.setting.seconds;
    const judged = isTooTightAt(stepIndex)
      ? {...route, isTooTight: true}
      : route;
    for (const problem of problemsOf(judged, level)) {
      problems.push({stepIndex, ...problem});
    }
  });
  problems.push(...tooLong(steps, totalSec));
  return {arena, totalSec, steps, problems};
}

/**
 * A ride's times, sides and problems, at a fraction of the cost of planning it. Only a
 * planned ride shows which joins are too tight: `tightIds` brings those from `tightIdsOf`.
 */
export const outlineRide = (routine, tightIds = []) =>
  outlineOf(routeRoutine(routine), routine, index =>
    tightIds.includes(routine.steps[index].id),
  );

export const tightIdsOf = ({steps}, {problems}) =>
  problems
    .filter(({code, reason}) => code === 'about-turn' && reason === 'too-tight')
    .map(({stepIndex}) => steps[stepIndex].id);
