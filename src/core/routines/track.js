import chunk from 'lodash/chunk';
import findLast from 'lodash/findLast';
import last from 'lodash/last';
import sortBy from 'lodash/sortBy';
import {arenaSize, inwardDeg, lettersOf, pointOf, timeStep} from '../dressage';
import {signOfSide} from '../dressage/geometry';

export const isOnTrack = (name, arena) =>
  inwardDeg(pointOf(name, arena), arena) !== null;

/** Metres along the track from one point on it to another, on the given rein. */
function trackM(from, to, rein, arena) {
  const {widthM, lengthM} = arenaSize(arena);
  const lapM = 2 * (widthM + lengthM);
  const anticlockwiseM = name => {
    const {x, y} = pointOf(name, arena);
    return y === 0 || x === widthM ? x + y : lapM - x - y;
  };
  const aheadM = (anticlockwiseM(to) - anticlockwiseM(from)) * signOfSide(rein);
  return (aheadM + lapM) % lapM;
}

/** The fewest points after `from` that keep a line on the track as far as `to`. */
export function trackStops(from, to, rein, arena) {
  const aheadM = name => trackM(from, name, rein, arena);
  if (aheadM(to) === 0) {
    return [];
  }
  const passed = lettersOf(arena)
    .filter(({onWall}) => onWall)
    .map(({name}) => name)
    .filter(name => aheadM(name) > 0 && aheadM(name) < aheadM(to));
  const line = {movementKey: 'working-trot', gait: 'trot', from};
  const stop = findLast(
    [...sortBy(passed, aheadM), to],
    name => timeStep({...line, to: name}, {arena}).lengthM === aheadM(name),
  );
  return [stop, ...trackStops(stop, to, rein, arena)];
}

/** Copies of `model` that ride from `from` through `stops`, two stops to a step. */
export const stepsThrough = (model, from, stops) =>
  chunk(stops, 2).map((pair, index) => ({
    ...model,
    id: null,
    from: index ? stops[2 * index - 1] : from,
    via: pair.length > 1 ? pair[0] : null,
    to: last(pair),
  }));
