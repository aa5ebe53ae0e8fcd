import {riddenLine} from '../dressage';
import {between, distance} from '../dressage/geometry';

const MOST_STEPS = 5;
const SAMPLE_M = 1;
const LINE_CLEARANCE_M = 1.2;
const HORSE_CLEARANCE_M = 4.5;
// Lines that only cross or meet share less than this.
const MOST_SHARED_M = 9;
// A turn on the spot or a rein-back is shorter than an arrowhead.
const SHORTEST_LINE_M = 4;

export const isOnTheSpot = ({trail}) => trail.length < SHORTEST_LINE_M;

const evenlySpaced = line => {
  const trail = line.slice(0, 1);
  let aheadM = SAMPLE_M;
  for (let index = 1; index < line.length; index++) {
    const spanM = distance(line[index - 1], line[index]);
    for (; aheadM <= spanM; aheadM += SAMPLE_M) {
      trail.push(between(line[index - 1], line[index], aheadM / spanM));
    }
    aheadM -= spanM;
  }
  return trail;
};

// A trail that is ten metres too far away cannot come near within ten metres, so those are skipped.
const passesNear = (trail, point, withinM) => {
  for (let index = 0; index < trail.length;) {
    const spareM = distance(trail[index], point) - withinM;
    if (spareM < 0) {
      return true;
    }
    index += 1 + Math.floor(spareM / SAMPLE_M);
  }
  return false;
};

const metresNear = (step, others, withinM) =>
  SAMPLE_M *
  step.trail.filter(point =>
    others.some(({trail}) => passesNear(trail, point, withinM)),
  ).length;

const hasRoomFor = (panel, step) => {
  const withHorses = panel.filter(({planned}) => planned.lateral);
  return (
    panel.length < MOST_STEPS + (isOnTheSpot(step) ? 1 : 0) &&
    metresNear(step, panel, LINE_CLEARANCE_M) <= MOST_SHARED_M &&
    (!step.planned.lateral ||
      metresNear(step, withHorses, HORSE_CLEARANCE_M) <= MOST_SHARED_M)
  );
};

/**
 * Groups the steps into diagrams, in order, starting a new one before a line or a horse
 * would be drawn over another. Each step gains its `line`, and a `trail` of points a metre apart.
 */
export const panelsOf = (ride, steps) => {
  const panels = [];
  for (const each of steps) {
    const line = riddenLine(ride, each.index);
    const step = {...each, line, trail: evenlySpaced(line)};
    if (panels.length && hasRoomFor(panels.at(-1), step)) {
      panels.at(-1).push(step);
    } else {
      panels.push([step]);
    }
  }
  return panels;
};
