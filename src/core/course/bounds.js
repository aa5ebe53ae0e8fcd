import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import {footprintOf} from './catalogue';
import {lineLengthM} from './curve';
import {boundsOf, roundToCm, compassDeg} from './geometry';

const ceilToCm = metres => Math.ceil(metres * 100 - 1e-6) / 100;

const reachM = (libraryKey, rotationDeg) => {
  const {maxX, maxY} = boundsOf(
    footprintOf({libraryKey, rotationDeg, x: 0, y: 0}),
  );
  return {x: ceilToCm(maxX), y: ceilToCm(maxY)};
};

// A long combination cannot lie across a narrow arena, wherever it stands.
const nearestFittingDeg = ({libraryKey, rotationDeg}, arena) => {
  const fits = deg => {
    const reach = reachM(libraryKey, deg);
    return (
      2 * reach.x <= arena.arenaWidthM && 2 * reach.y <= arena.arenaLengthM
    );
  };
  if (fits(rotationDeg)) {
    return rotationDeg;
  }
  for (let offDeg = 1; offDeg <= 90; offDeg++) {
    const deg = [rotationDeg - offDeg, rotationDeg + offDeg]
      .map(compassDeg)
      .find(fits);
    if (deg !== undefined) {
      return deg;
    }
  }
  return 0;
};

const withChanges = (original, changes) =>
  Object.keys(changes).every(key => isEqual(original[key], changes[key]))
    ? original
    : {...original, ...changes};

/** Keeps the whole obstacle inside. One that already is comes back as the same object. */
export const clampObstacle = (obstacle, arena) => {
  const rotationDeg = nearestFittingDeg(obstacle, arena);
  const reach = reachM(obstacle.libraryKey, rotationDeg);
  const inside = (at, marginM, sizeM) =>
    clamp(at, marginM, Math.floor((sizeM - marginM) * 100 + 1e-6) / 100);
  return withChanges(obstacle, {
    rotationDeg,
    x: inside(obstacle.x, reach.x, arena.arenaWidthM),
    y: inside(obstacle.y, reach.y, arena.arenaLengthM),
  });
};

export const clampPoint = ({x, y}, arena) => ({
  x: clamp(x, 0, arena.arenaWidthM),
  y: clamp(y, 0, arena.arenaLengthM),
});

export const roundPoint = ({x, y}) => ({x: roundToCm(x), y: roundToCm(y)});

/** Keeps the points inside, and works out the length again. */
export const clampLine = (line, arena) => {
  const points = line.points.map(point => clampPoint(point, arena));
  return withChanges(line, {points, lengthM: lineLengthM(points, arena)});
};

export const clampCourse = course =>
  withChanges(course, {
    obstacles: course.obstacles.map(each => clampObstacle(each, course)),
    lines: course.lines.map(line => clampLine(line, course)),
  });

/** The course in an arena of another size, and how many things had to move. */
export const resizeArena = (course, size) => {
  const resized = clampCourse({...course, ...size});
  const movedCount =
    resized.obstacles.filter((each, index) => each !== course.obstacles[index])
      .length +
    resized.lines.filter(
      (line, index) => !isEqual(line.points, course.lines[index].points),
    ).length;
  return {course: resized, movedCount};
};
