import times from 'lodash/times';

import {LIMITS} from '../../constants/limits';
import {CENTRE_X, arenaSize} from './arena';
import {sideOfSign} from './geometry';
import {variantOf} from './movements';
import {insidePoint} from './pieces';
import {planRuns, splitBefore} from './plan/runs';
import {problemsOf} from './problems';
import {routeRoutine} from './route/routeRoutine';
import {standingAt} from './spot';

const FADE_SEC = 0.35;
const WAITING = {
  arena: '20x40',
  steps: [{movementKey: 'halt', gait: 'halt', from: 'D', to: 'D'}],
};

/** Through a step that cannot be ridden, the horse waits at its letter. */
function waitingRoute(route, arenaLengthM) {
  const at = route.setting.from ?? {x: CENTRE_X, y: arenaLengthM / 2};
  const spot = standingAt({...insidePoint(at, arenaLengthM), headingDeg: 90});
  return {...route, spot};
}

function passesOf(routes, arenaLengthM, postures) {
  let startSec = 0;
  return routes.flatMap((route, stepIndex) => {
    const {step, movement, seconds, gapM} = route.setting;
    const isOpenLine = route.sections && movement.ends !== 'closed';
    const repeats = isOpenLine ? (step.repeats ?? 1) : 1;
    const isCutOff =
      gapM > 0 ||
      route.aboutTurn ||
      route.fault ||
      routes[stepIndex - 1]?.fault;
    const passes = times(repeats, repeat => ({
      stepIndex,
      repeat,
      route: route.fault ? waitingRoute(route, arenaLengthM) : route,
      posture: postures?.[stepIndex],
      startSec: startSec + (seconds * repeat) / repeats,
      endSec: startSec + (seconds * (repeat + 1)) / repeats,
      fadesIn: Boolean(repeat || isCutOff),
    }));
    startSec += seconds;
    return passes;
  });
}

/** The angles that the step holds, and between which times. */
function heldOf({route, posture, holds}) {
  const own = route.sections?.[0].posture;
  if (!own) {
    return null;
  }
  const {shouldersDeg, hipsDeg, flexionDeg} = {...own, ...posture};
  const [, fromSec, toSec] = holds[0].angle.secs;
  return {shouldersDeg, hipsDeg, flexionDeg, fromSec, toSec};
}

function plannedStep(pass, run, runIndex) {
  const {route, marks, startSec, phaseIndex} = pass;
  const {step, movement, seconds, lengthM, gait} = route.setting;
  const lateralKey = movement.lateral ? movement.key : null;
  return {
    startSec,
    seconds,
    lengthM,
    visibleSec: Math.max(startSec, run.startSec + run.fadeInSec),
    gait,
    variant: variantOf(step),
    side: sideOfSign(route.side),
    rein: sideOfSign(route.rein),
    lead: sideOfSign(route.leads[0]),
    endLead: route.end.lead,
    lateral: lateralKey ?? route.sections?.[0].posture?.key ?? null,
    held: heldOf(pass),
    sound: !route.fault,
    end: route.end,
    runIndex,
    phaseIndex,
    fromM: marks?.[0].atM ?? 0,
    toM: marks?.[marks.length - 1].atM ?? 0,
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

/**
 * Turns a routine into a ride: plain data that poseAt reads. `postures` may
 * replace, by step index, any of the angles that a lateral step holds.
 */
export function planRide(routine, {postures} = {}) {
  const {arena, level} = routine;
  if (!routine.steps.length) {
    return {...planRide(WAITING), arena, totalSec: 0, steps: []};
  }
  const arenaLengthM = arenaSize(arena).lengthM;
  const passes = passesOf(routeRoutine(routine), arenaLengthM, postures);
  const planned = splitBefore(passes, pass => pass.fadesIn).flatMap(group =>
    planRuns(group, arenaLengthM),
  );
  const steps = [];
  const problems = [];
  planned.forEach(({run, passes: ridden}, runIndex) => {
    const fadeSec = Math.min(FADE_SEC, (run.endSec - run.startSec) / 3);
    run.fadeInSec = runIndex ? fadeSec : 0;
    run.fadeOutSec = runIndex < planned.length - 1 ? fadeSec : 0;
    for (const pass of ridden.filter(({repeat}) => !repeat)) {
      const {route, stepIndex, isTooTight} = pass;
      steps.push(plannedStep(pass, run, runIndex));
      for (const problem of problemsOf({...route, isTooTight}, level)) {
        problems.push({stepIndex, ...problem});
      }
    }
  });
  const last = steps[steps.length - 1];
  const totalSec = last.startSec + last.seconds;
  return {
    arena,
    totalSec,
    steps,
    problems: [...problems, ...tooLong(steps, totalSec)],
    runs: planned.map(({run}) => run),
    counts: passes.flatMap(pass => pass.counts),
  };
}
