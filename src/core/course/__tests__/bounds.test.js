import fc from 'fast-check';
import {clampCourse, clampObstacle, resizeArena} from '../bounds';
import {OBSTACLES, footprintOf} from '../catalogue';
import {curveThrough, sampleCurve} from '../curve';
import {SEEDED, anyCourse, courseOf, lineOf, obstacleOf} from './courses';

const outside = (points, {arenaWidthM, arenaLengthM}) =>
  points.filter(
    ({x, y}) =>
      !(
        Math.min(x, y) > -1e-6 &&
        x < arenaWidthM + 1e-6 &&
        y < arenaLengthM + 1e-6
      ),
  );

test('clamping brings every corner of every obstacle and all of every curve inside', () => {
  fc.assert(
    fc.property(anyCourse, loose => {
      const course = clampCourse(loose);
      const points = [
        ...course.obstacles.flatMap(footprintOf),
        ...course.lines.flatMap(line =>
          sampleCurve(curveThrough(line.points, course)),
        ),
      ];
      expect(outside(points, course)).toEqual([]);
    }),
    SEEDED,
  );
});

test('a valid course is left exactly as it is', () => {
  fc.assert(
    fc.property(anyCourse, loose => {
      const course = clampCourse(loose);
      expect(clampCourse(course)).toBe(course);
    }),
    SEEDED,
  );
});

test('every obstacle fits the smallest arena, whatever angle is asked for', () => {
  const arena = {arenaWidthM: 10, arenaLengthM: 20};
  for (const {key} of OBSTACLES) {
    for (let rotationDeg = 0; rotationDeg < 360; rotationDeg += 15) {
      const obstacle = obstacleOf({libraryKey: key, rotationDeg});
      const corners = footprintOf(clampObstacle(obstacle, arena));
      expect([key, outside(corners, arena)]).toEqual([key, []]);
    }
  }
});

test('shrinking the arena counts only what had to move', () => {
  const course = clampCourse(
    courseOf({
      arenaLengthM: 60,
      obstacles: [obstacleOf({y: 55}), obstacleOf({y: 10})],
      lines: [
        lineOf([
          {x: 5, y: 5},
          {x: 5, y: 50},
        ]),
      ],
    }),
  );
  const shrunk = resizeArena(course, {arenaLengthM: 40});
  expect(shrunk.movedCount).toBe(2);
  expect(shrunk.course.obstacles.map(each => each.y)).toEqual([39.75, 10]);
  expect(shrunk.course.lines[0].lengthM).toBe(35);
  expect(resizeArena(course, {arenaLengthM: 80}).movedCount).toBe(0);
});
