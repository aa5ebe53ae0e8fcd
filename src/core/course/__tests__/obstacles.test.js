import range from 'lodash/range';
import {OBSTACLES, OBSTACLE_CATEGORIES, kindOf} from '../catalogue';
import {courseDiagram, obstacleIcon} from '../drawing/diagram';
import {distance} from '../geometry';
import {effortLabels, inJumpingOrder} from '../numbering';
import {
  addObstacle,
  newObstacle,
  onClearGround,
  removeObstacle,
  snapRotationDeg,
} from '../obstacleEdits';
import {courseOf, obstacleOf} from './courses';

const built = keys =>
  keys.reduce((course, libraryKey, index) => {
    const obstacle = newObstacle(course, {
      id: String(index),
      kind: kindOf({libraryKey}),
      point: {x: 10, y: 20},
    });
    return addObstacle(course, onClearGround(obstacle, course));
  }, courseOf());

const labelsOf = course => course.obstacles.map(each => each.label);

test('the library has over 40 obstacles in ten categories, and no two look alike', () => {
  const pictures = OBSTACLES.map(kind =>
    JSON.stringify(obstacleIcon(kind, 200, 400)),
  );
  expect(new Set(pictures).size).toBe(OBSTACLES.length);
  expect(pictures.join()).not.toMatch(/NaN|null/);
  expect(OBSTACLES.length).toBeGreaterThanOrEqual(40);
  expect(OBSTACLE_CATEGORIES).toHaveLength(10);
});

test('the spacing an entry states is the spacing of its poles', () => {
  const rows = OBSTACLES.filter(
    kind =>
      ['groundPole', 'cavaletti'].includes(kind.category) && kind.spacingM,
  );
  expect(rows.length).toBeGreaterThan(8);
  for (const {parts, spacingM} of rows) {
    expect(distance(parts[0], parts[1])).toBeCloseTo(spacingM[0], 1);
  }
});

test('fences number themselves, poles do not, and a combination has letters', () => {
  const course = built(['vertical', 'trot-poles', 'treble', 'oxer']);
  expect(labelsOf(course)).toEqual(['1', '', '2', '3']);
  expect(effortLabels(course.obstacles[2])).toEqual(['2a', '2b', '2c']);
});

test('deleting a fence moves later numbers up, unless its number is still in use', () => {
  const obstacles = ['1/5', '2', '3a', '3b', '4', 'J'].map(label =>
    obstacleOf({id: label, label}),
  );
  const without = index =>
    labelsOf(removeObstacle(courseOf({obstacles}), obstacles[index]));
  expect(without(1)).toEqual(['1/4', '2a', '2b', '3', 'J']);
  expect(without(2)).toEqual(['1/5', '2', '3b', '4', 'J']);
});

test('jumping order runs from the start to the finish, with 10 after 9', () => {
  const order = inJumpingOrder([
    obstacleOf({libraryKey: 'cone', label: ''}),
    obstacleOf({libraryKey: 'finish', label: 'F'}),
    obstacleOf({label: '10'}),
    obstacleOf({label: '9'}),
    obstacleOf({libraryKey: 'start', label: 'S'}),
  ]);
  expect(order.map(each => each.label)).toEqual(['S', '9', '10', 'F', '']);
});

test('obstacles placed by tapping never stand on one another', () => {
  const {obstacles} = built(range(12).map(() => 'oxer'));
  for (const a of obstacles) {
    for (const b of obstacles.filter(other => other !== a)) {
      expect(Math.abs(a.x - b.x) > 4.7 || Math.abs(a.y - b.y) > 1.7).toBe(true);
    }
  }
});

test('the angle snaps only near a multiple of 15°', () => {
  expect([43, 48, 52, -2, 358, -20].map(snapRotationDeg)).toEqual([
    45, 45, 52, 0, 0, 340,
  ]);
});

test.each([
  [0, 1],
  [180, -1],
])(
  'jumped at %i°, the red flag is on the rider’s right',
  (rotationDeg, side) => {
    const shapes = courseDiagram({
      course: courseOf({obstacles: [obstacleOf({rotationDeg})]}),
      widthPx: 400,
      heightPx: 800,
    });
    const redFlag = shapes.find(shape => shape.fill === '#DC2626');
    expect(Math.sign(parseFloat(redFlag.d.slice(1)) - 200)).toBe(side);
  },
);
