import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {removeEntry} from '../lists';
import {clampObstacle} from './bounds';
import {footprintOf, kindOf} from './catalogue';
import {boundsOf, distance, compassDeg} from './geometry';
import {closeNumberGap, nextLabel} from './numbering';

const SNAP_DEG = 15;
const SNAP_REACH_DEG = 4;
const ELBOW_ROOM_M = 1.5;
const SEARCH_STEP_M = 2;
const SEARCH_RINGS = 12;

/** Near a multiple of 15° the angle settles on it; between them it is free. */
export const snapRotationDeg = deg => {
  const nearest = Math.round(deg / SNAP_DEG) * SNAP_DEG;
  return compassDeg(Math.abs(deg - nearest) <= SNAP_REACH_DEG ? nearest : deg);
};

/** A finger places an obstacle to the nearest 10 cm. */
export const movedTo = (obstacle, {x, y}, arena) =>
  clampObstacle(
    {...obstacle, x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10},
    arena,
  );

const crowd = (a, b) =>
  a.minX < b.maxX + ELBOW_ROOM_M &&
  b.minX < a.maxX + ELBOW_ROOM_M &&
  a.minY < b.maxY + ELBOW_ROOM_M &&
  b.minY < a.maxY + ELBOW_ROOM_M;

const ringOffsets = ring =>
  range(-ring, ring + 1).flatMap(x =>
    (Math.abs(x) === ring ? range(-ring, ring + 1) : [-ring, ring]).map(y => ({
      x: x * SEARCH_STEP_M,
      y: y * SEARCH_STEP_M,
    })),
  );

/** The obstacle on the nearest clear ground, so that a new one never hides another. */
export const onClearGround = (obstacle, course) => {
  const taken = course.obstacles.map(each => boundsOf(footprintOf(each)));
  const isClear = candidate => {
    const bounds = boundsOf(footprintOf(candidate));
    return !taken.some(other => crowd(bounds, other));
  };
  for (let ring = 0; ring <= SEARCH_RINGS; ring++) {
    const clear = ringOffsets(ring)
      .map(({x, y}) =>
        movedTo(obstacle, {x: obstacle.x + x, y: obstacle.y + y}, course),
      )
      .filter(isClear);
    if (clear.length) {
      return minBy(clear, candidate => distance(candidate, obstacle));
    }
  }
  return obstacle;
};

export const newObstacle = (course, {id, kind, point, label = ''}) =>
  movedTo(
    {
      id,
      libraryKey: kind.key,
      rotationDeg: 0,
      heightCm: kind.heightCm,
      label: kind.numbered ? nextLabel(course.obstacles) : label,
    },
    point,
    course,
  );

export const copyOfObstacle = (course, obstacle, id) =>
  onClearGround(
    {
      ...obstacle,
      id,
      label: kindOf(obstacle).numbered
        ? nextLabel(course.obstacles)
        : obstacle.label,
    },
    course,
  );

export const addObstacle = (course, obstacle) => ({
  ...course,
  obstacles: [...course.obstacles, obstacle],
});

export const changeObstacle = (course, id, changes) => ({
  ...course,
  obstacles: course.obstacles.map(obstacle =>
    obstacle.id === id
      ? clampObstacle({...obstacle, ...changes}, course)
      : obstacle,
  ),
});

export const removeObstacle = (course, removed) => ({
  ...course,
  obstacles: closeNumberGap(removeEntry(course.obstacles, removed.id), removed),
});
