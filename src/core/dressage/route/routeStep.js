// Works out how one step is ridden after the one before: its course, side,
// rein and leads, and the state it leaves the horse in.
import once from 'lodash/once';
import times from 'lodash/times';

import {arenaSize, pointOf} from '../arena';
import {RAD_PER_DEG, distance, sideOfSign, signOfSide} from '../geometry';
import {
  fieldOf,
  gaitOf,
  movementOf,
  stepSpeedMps,
  variantOf,
} from '../movements';
import {alongSpot} from '../spot';
import {pointNamesOf, staysOnSpot, timeStep} from '../timing';
import {chooseCourse, isAboutTurn} from './course';
import {changesFit, leadsOf, reinsOf} from './leads';

const MIN_RADIUS_M = 1.2;
const MAX_CIRCLING_DEG_PER_SEC = 130;

function settingOf(step, before, routine, aheadDeg) {
  const {arena, pacePercent} = routine;
  const movement = movementOf(step.movementKey);
  const names = pointNamesOf(step);
  const points = names.map(name => pointOf(name, arena));
  const timing = timeStep(step, routine);
  const gait = gaitOf(step);
  const isSpot = staysOnSpot(step, timing.lengthM);
  const from = points[0];
  const gapM = from && before && before.x !== null ? distance(before, from) : 0;
  const arrival = gapM ? null : before;
  const speedMps = stepSpeedMps(step, pacePercent);
  return {
    step,
    movement,
    arena,
    arenaLengthM: arenaSize(arena).lengthM,
    missing: names.filter((name, index) => !points[index]),
    points,
    from,
    to: isSpot ? from : points[points.length - 1],
    ...timing,
    gait: isSpot && movement.ends === 'either' ? 'halt' : gait,
    isSpot,
    speedMps,
    minRadiusM: Math.max(
      MIN_RADIUS_M,
      speedMps / (MAX_CIRCLING_DEG_PER_SEC * RAD_PER_DEG),
    ),
    gapM,
    headingDeg: arrival?.headingDeg ?? null,
    travelDeg: arrival?.travelDeg ?? null,
    standing: arrival?.standing ?? null,
    rein: signOfSide(arrival?.rein),
    lead: signOfSide(before?.lead),
    aheadDeg: once(aheadDeg),
  };
}

function isGaitAllowed({step, movement}) {
  const position = fieldOf(step, 'position');
  const allows = ({paces, lateral}) =>
    step.gait in paces &&
    (!lateral || paces[step.gait].includes(step.variant ?? variantOf(step)));
  return allows(movement) && (!position || allows(movementOf(position)));
}

const doesNotFit = fault => ({code: 'does-not-fit', ...fault});

function faultOf(setting) {
  const {movement, missing, isSpot, points, from, to, lengthM} = setting;
  if (missing.length) {
    return {code: 'missing-letter', names: [...new Set(missing)]};
  }
  if (!isGaitAllowed(setting)) {
    return {code: 'gait-not-allowed'};
  }
  const mayReturn =
    points.length > 2 && lengthM > 0 && 'via' in movement.fields;
  return isSpot || movement.ends === 'closed' || mayReturn || distance(from, to)
    ? null
    : doesNotFit({reason: 'no-length'});
}

/** Later steps are judged on their own, not as faults that follow from it. */
const blocked = (setting, fault, sides = []) => ({
  setting,
  fault,
  sides,
  side: 0,
  rein: 0,
  leads: [0],
  end: {
    x: setting.to?.x ?? null,
    y: setting.to?.y ?? null,
    headingDeg: null,
    travelDeg: null,
    standing: null,
    rein: null,
    gait: setting.gait,
    lead: null,
    movementKey: setting.movement.key,
  },
});

/** `aheadDeg` gives the heading that the next line sets off on, or null. */
export function routeStep(step, before, routine, aheadDeg = () => null) {
  const setting = settingOf(step, before, routine, aheadDeg);
  const fault = faultOf(setting);
  if (fault) {
    return blocked(setting, fault);
  }
  const {course: lap, sides} = chooseCourse(setting);
  if (lap.fault) {
    return blocked(setting, doesNotFit(lap.fault), sides);
  }
  const laps = setting.movement.ends === 'closed' ? (step.repeats ?? 1) : 1;
  const course =
    laps > 1 ? {...lap, sections: times(laps, () => lap.sections).flat()} : lap;
  const {startRein, endRein} = reinsOf(setting, course);
  const {leads, change} = leadsOf(setting, course, startRein);
  if (!changesFit(setting, change)) {
    return blocked(setting, doesNotFit({reason: 'too-short'}), sides);
  }
  return {
    setting,
    fault: null,
    sides,
    side: course.side,
    rein: startRein,
    sections: course.sections,
    spot: course.spot,
    leads,
    change,
    startDeg: course.start.headingDeg,
    aboutTurn: isAboutTurn(setting, course),
    end: {
      x: setting.to.x,
      y: setting.to.y,
      ...course.end,
      standing: course.spot ? alongSpot(course.spot, 1) : null,
      rein: sideOfSign(endRein),
      gait: setting.gait,
      lead: sideOfSign(leads[leads.length - 1]),
      movementKey: setting.movement.key,
    },
  };
}
