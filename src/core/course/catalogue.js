import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import entries from '../../assets/data/obstacles.json';
import {boundsOf, localPoint, placePoint, rectangle} from './geometry';

const WING_M = 0.6;

// What each type of part covers on the ground, beyond its own width.
const PART_SIZES = {
  rail: {endM: WING_M, depthM: 0.5},
  cross: {endM: WING_M, depthM: 0.6},
  plank: {endM: WING_M, depthM: 0.5},
  gate: {endM: WING_M, depthM: 0.5},
  wall: {endM: WING_M},
  brush: {endM: 0},
  water: {endM: 0},
  pole: {endM: 0, depthM: 0.1},
  cavaletto: {endM: 0.1, depthM: 0.5},
  cone: {endM: 0, depthM: 0.4},
  start: {endM: 0.5, depthM: 0.5},
  finish: {endM: 0.5, depthM: 0.5},
};

const UNNUMBERED_CATEGORIES = ['groundPole', 'cavaletti', 'cone'];

const completePart = ({x = 0, y = 0, turnDeg = 0, ...part}) => ({
  ...PART_SIZES[part.type],
  ...part,
  x,
  y,
  rotationDeg: turnDeg,
});

const cornersOf = part =>
  rectangle(part.widthM + 2 * part.endM, part.depthM).map(corner =>
    placePoint(corner, part),
  );

// The data measures from the first pole; a placed obstacle turns about its middle.
const centred = entry => {
  const parts = entry.parts.map(completePart);
  const {minX, maxX, minY, maxY} = boundsOf(parts.flatMap(cornersOf));
  const middle = {x: (minX + maxX) / 2, y: (minY + maxY) / 2};
  return {
    ...entry,
    numbered: !entry.mark && !UNNUMBERED_CATEGORIES.includes(entry.category),
    widthM: maxX - minX,
    depthM: maxY - minY,
    effortsY: entry.effortsY?.map(y => y - middle.y) ?? [0],
    parts: parts.map(part => ({
      ...part,
      x: part.x - middle.x,
      y: part.y - middle.y,
    })),
  };
};

export const OBSTACLES = entries.map(centred);
export const OBSTACLE_CATEGORIES = uniq(OBSTACLES.map(kind => kind.category));

const BY_KEY = keyBy(OBSTACLES, 'key');

/** The library entry that a placed obstacle is an instance of. */
export const kindOf = obstacle => BY_KEY[obstacle.libraryKey];

export const footprintOf = obstacle => {
  const {widthM, depthM} = kindOf(obstacle);
  return rectangle(widthM, depthM).map(corner => placePoint(corner, obstacle));
};

/** How far a point lies outside the obstacle's footprint. */
export const gapToObstacleM = (point, obstacle) => {
  const {widthM, depthM} = kindOf(obstacle);
  const {x, y} = localPoint(point, obstacle);
  return Math.hypot(
    Math.max(0, Math.abs(x) - widthM / 2),
    Math.max(0, Math.abs(y) - depthM / 2),
  );
};
