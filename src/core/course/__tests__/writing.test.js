import fc from 'fast-check';
import times from 'lodash/times';
import i18n from '../../../i18n';
import {createProjection, project} from '../../drawing/projection';
import {clampCourse} from '../bounds';
import {placeCaptions} from '../captions';
import {gapToObstacleM} from '../catalogue';
import {distance} from '../geometry';
import {gripAt} from '../grips';
import {placeLabels} from '../labels';
import {effortLabels} from '../numbering';
import {lineFacts} from '../wording';
import {SEEDED, anyCourse, courseOf, lineOf, obstacleOf} from './courses';

const numbered = places =>
  courseOf({
    obstacles: places.map((place, index) =>
      obstacleOf({...place, id: `o${index}`, label: String(index + 1)}),
    ),
  });

const anyView = fc
  .record({
    pxPerM: fc.integer({min: 3, max: 40}),
    seenFrom: fc.constantFrom('A', 'side'),
  })
  .map(createProjection);

test('a number stands by the right wing unless a wall or a neighbour is there', () => {
  const course = numbered([
    {x: 7, y: 10},
    {x: 12, y: 10},
    {x: 17.5, y: 30},
  ]);
  const sides = placeLabels(course, {pxPerM: 12}).map((label, index) =>
    Math.sign(label.x - course.obstacles[index].x),
  );
  expect(sides).toEqual([-1, 1, -1]);
});

test('every number is on the plan', () => {
  fc.assert(
    fc.property(anyCourse.map(clampCourse), anyView, (course, view) => {
      expect(placeLabels(course, view).map(({text}) => text)).toEqual(
        course.obstacles.flatMap(effortLabels),
      );
    }),
    SEEDED,
  );
});

describe('in a tight grid along the wall', () => {
  const camera = {x: 10, y: 20, pxPerM: 7, widthPx: 360, heightPx: 340};
  const course = numbered(times(9, index => ({x: 2.5, y: 8 + index})));
  const labels = placeLabels(course, camera);

  test('numbers cover neither each other nor a fence, and those far off have a leader', () => {
    labels.forEach((label, index) => {
      const own = course.obstacles[index];
      const gapsM = [
        ...labels.slice(0, index).map(other => distance(label, other) / 2),
        ...course.obstacles.map(each => gapToObstacleM(label, each)),
      ];
      expect(Math.min(...gapsM) * camera.pxPerM).toBeGreaterThan(7);
      expect(gapToObstacleM(label.leaderTo ?? label, own)).toBeLessThan(
        label.leaderTo ? 0.01 : 2,
      );
    });
    expect(labels.some(({leaderTo}) => leaderTo)).toBe(true);
  });

  test('a tap on a number takes its own fence', () => {
    expect(
      labels.map(label => gripAt(label, {course, camera}).obstacle),
    ).toEqual(course.obstacles);
  });
});

test('a caption stays within the arena, off the obstacles and off the numbers', () => {
  let seen = 0;
  fc.assert(
    fc.property(anyCourse.map(clampCourse), anyView, (course, view) => {
      for (const caption of placeCaptions(course, view, i18n.t)) {
        const centre = project(view, caption);
        const covers = point =>
          Math.abs(project(view, point).x - centre.x) < caption.widthPx / 2 &&
          Math.abs(project(view, point).y - centre.y) < caption.heightPx / 2;
        const [at, sizeM] = view.turnDeg
          ? [caption.y, course.arenaLengthM]
          : [caption.x, course.arenaWidthM];
        expect(Math.min(at, sizeM - at) * view.pxPerM).toBeGreaterThan(
          caption.widthPx / 2 - 5,
        );
        expect(
          [...course.obstacles, ...placeLabels(course, view)].filter(covers),
        ).toEqual([]);
        seen += 1;
      }
    }),
    SEEDED,
  );
  expect(seen).toBeGreaterThan(100);
});

test('German counts each gait in its own word', () => {
  const facts = ['walk', 'trot', 'canter'].map(gait =>
    lineFacts(lineOf([], {gait, strides: 4}), i18n.getFixedT('de')),
  );
  expect(facts).toEqual([
    'Schritt · 4 Schritte',
    'Trab · 4 Tritte',
    'Galopp · 4 Galoppsprünge',
  ]);
});
