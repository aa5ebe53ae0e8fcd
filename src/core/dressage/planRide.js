import times from 'lodash/times';

import {splitBefore} from '../lists';
import {CENTRE_X, arenaSize} from './arena';
import {outlineOf} from './outline';
import {insidePoint} from './pieces';
import {planRuns} from './plan/runs';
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

function placeInRun(pass, run, runIndex) {
  const {marks, startSec, phaseIndex} = pass;
  return {
    visibleSec: Math.max(startSec, run.startSec + run.fadeInSec),
    held: heldOf(pass),
    runIndex,
    phaseIndex,
    fromM: marks?.[0].atM ?? 0,
    toM: marks?.[marks.length - 1].atM ?? 0,
  };
}

/**
 * Turns a routine into a ride: plain data that poseAt reads. `postures` may
 * replace, by step index, any of the angles that a lateral step holds. With
 * `fromIndex` and `toIndex` the ride is just that slice of the routine.
 */
export function planRide(routine, {postures, fromIndex, toIndex} = {}) {
  const {arena} = routine;
  const routes = routeRoutine(routine).slice(fromIndex, toIndex);
  if (!routes.length) {
    return {...planRide(WAITING), arena, totalSec: 0, steps: []};
  }
  const arenaLengthM = arenaSize(arena).lengthM;
  const passes = passesOf(routes, arenaLengthM, postures);
  const planned = splitBefore(passes, pass => pass.fadesIn).flatMap(group =>
    planRuns(group, arenaLengthM),
  );
  const firstPasses = passes.filter(({repeat}) => !repeat);
  const outline = outlineOf(
    routes,
    routine,
    index => firstPasses[index].isTooTight,
  );
  planned.forEach(({run, passes: ridden}, runIndex) => {
    const fadeSec = Math.min(FADE_SEC, (run.endSec - run.startSec) / 3);
    run.fadeInSec = runIndex ? fadeSec : 0;
    run.fadeOutSec = runIndex < planned.length - 1 ? fadeSec : 0;
    for (const pass of ridden.filter(({repeat}) => !repeat)) {
      Object.assign(
        outline.steps[pass.stepIndex],
        placeInRun(pass, run, runIndex),
      );
    }
  });
  return {
    ...outline,
    runs: planned.map(({run}) => run),
    counts: passes.flatMap(pass => pass.counts),
  };
}
