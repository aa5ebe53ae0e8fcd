import fc from 'fast-check';
import range from 'lodash/range';
import {LIMITS} from '../../../constants/limits';
import {lineLengthM} from '../curve';
import {distance} from '../geometry';
import {newLine, pointsOfStroke, withGait} from '../lineEdits';
import {SEEDED, anyPoint} from './courses';

const FIELD = {arenaWidthM: 100, arenaLengthM: 150};

const circle = (diameterM, count, startRad = 0) =>
  range(count + 1).map(index => {
    const rad = startRad + (2 * Math.PI * (index % count)) / count;
    return {
      x: 50 + (Math.cos(rad) * diameterM) / 2,
      y: 75 + (Math.sin(rad) * diameterM) / 2,
    };
  });

const anyAngle = fc.double({min: 0, max: 7, noNaN: true});

const errorOf = (points, diameterM) =>
  Math.abs(lineLengthM(points, FIELD) / (Math.PI * diameterM) - 1);

test('a circle drawn by a trembling finger measures π × its diameter within 1%', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 6, max: 90}),
      fc.integer({min: 100, max: 340}),
      anyAngle,
      (diameterM, diameterPx, startRad) => {
        const pxPerM = diameterPx / diameterM;
        // A touch screen reports whole pixels.
        const stroke = circle(diameterM, diameterPx, startRad).map(
          ({x, y}) => ({
            x: Math.round(x * pxPerM) / pxPerM,
            y: Math.round(y * pxPerM) / pxPerM,
          }),
        );
        const points = pointsOfStroke(stroke, FIELD, pxPerM);
        expect(errorOf(points, diameterM)).toBeLessThan(0.01);
      },
    ),
    SEEDED,
  );
});

test('so does a circle tapped out with four points or more', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 6, max: 90}),
      fc.integer({min: 4, max: 24}),
      anyAngle,
      (diameterM, count, startRad) => {
        const points = circle(diameterM, count, startRad);
        expect(errorOf(points, diameterM)).toBeLessThan(0.01);
      },
    ),
    SEEDED,
  );
});

test('a line is as long either way, and never shorter than the straights between its points', () => {
  fc.assert(
    fc.property(fc.array(anyPoint, {minLength: 2, maxLength: 12}), points => {
      const straightsM = points
        .slice(1)
        .reduce((sum, to, index) => sum + distance(points[index], to), 0);
      const lengthM = lineLengthM(points);
      expect(lengthM).toBeGreaterThan(straightsM - 0.01);
      expect(lineLengthM([...points].reverse())).toBeCloseTo(lengthM, 1);
    }),
    SEEDED,
  );
});

test('points in a row, repeated or doubling back measure exactly', () => {
  const along = (...ys) => ys.map(y => ({x: 0, y}));
  expect(lineLengthM(along(0, 1, 1, 30), FIELD)).toBe(30);
  expect(lineLengthM(along(0, 30, 10), FIELD)).toBe(50);
  expect(lineLengthM(along(5, 5), FIELD)).toBe(0);
});

test('a very long stroke is simplified to the point limit and keeps its ends and length', () => {
  const stroke = range(6000).map(index => ({
    x: 50 + Math.cos(index / 40) * (10 + index / 200),
    y: 75 + Math.sin(index / 40) * (10 + index / 200),
  }));
  const points = pointsOfStroke(stroke, FIELD, 30);
  expect(points.length).toBeLessThanOrEqual(LIMITS.linePoints);
  expect(distance(points[0], stroke[0])).toBeLessThan(0.01);
  expect(distance(points.at(-1), stroke.at(-1))).toBeLessThan(0.01);
  expect(lineLengthM(points) / lineLengthM(stroke)).toBeCloseTo(1, 1);
});

test('the colour follows the gait until the user picks one', () => {
  const line = newLine('line', 'canter');
  expect(withGait(line, 'walk')).toEqual(newLine('line', 'walk'));
  expect(withGait({...line, colour: '#123456'}, 'walk').colour).toBe('#123456');
});
