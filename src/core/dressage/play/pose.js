import {limit, sideOfSign} from '../geometry';
import {bodyAt} from './body';
import {hoofAt} from './hooves';
import {indexAt, itemAt, valuesAt} from './lookup';

export function withinRide(ride, sec) {
  'worklet';
  return limit(sec || 0, 0, ride.totalSec);
}

export function stepIndexAt(ride, sec) {
  'worklet';
  return indexAt(ride.steps, 'startSec', sec);
}

/** A run keeps its last instant, so that every step ends at its own letter. */
export function runAt(ride, sec) {
  'worklet';
  return itemAt(ride.runs, sec - 1e-9);
}

function opacityAt(run, sec) {
  'worklet';
  const fadingIn = run.fadeInSec ? (sec - run.startSec) / run.fadeInSec : 1;
  const fadingOut = run.fadeOutSec ? (run.endSec - sec) / run.fadeOutSec : 1;
  return limit(Math.min(fadingIn, fadingOut), 0, 1);
}

/** The whole horse at a time of the ride. It depends on nothing else. */
export function poseAt(ride, askedSec) {
  'worklet';
  const sec = withinRide(ride, askedSec);
  const run = runAt(ride, sec);
  const body = bodyAt(run, sec);
  const span = itemAt(run.gaits, sec);
  const strides =
    span.stridesBefore +
    span.strides *
      limit((sec - span.startSec) / (span.endSec - span.startSec || 1), 0, 1);
  return {
    stepIndex: stepIndexAt(ride, sec),
    x: body.x,
    y: body.y,
    hips: body.hips,
    shoulders: body.shoulders,
    hooves: {
      LF: hoofAt(run, body, 'LF', sec),
      RF: hoofAt(run, body, 'RF', sec),
      LH: hoofAt(run, body, 'LH', sec),
      RH: hoofAt(run, body, 'RH', sec),
    },
    opacity: opacityAt(run, sec),
    gait: span.gait,
    lead: sideOfSign(span.lead),
    speedMps: body.speedMps,
    travelDeg: body.travelDeg,
    stridePhase: strides % 1,
    neck: {
      stretch: valuesAt(run.stretches, sec)[0],
      flexionDeg: body.flexionDeg,
    },
  };
}
