import clamp from 'lodash/clamp';
import sortedIndexBy from 'lodash/sortedIndexBy';
import {between} from '../dressage/geometry';
import {distance, roundToCm} from './geometry';

const SAMPLES_PER_SEGMENT = 16;
// A bend may reach this many of its own lengths into a straight beside it.
const BEND_REACH = 2;

const unit = (x, y) => {
  const length = Math.hypot(x, y) || 1;
  return {x: x / length, y: y / length};
};

const chord = (from, to) => ({
  ...unit(to.x - from.x, to.y - from.y),
  lengthM: distance(from, to),
});

// The handle length with which a cubic follows a circular arc.
const handleM = (tangent, own, other) =>
  (2 * Math.min(own.lengthM, BEND_REACH * other.lengthM)) /
  (3 * (1 + tangent.x * own.x + tangent.y * own.y));

// Both handles share the flattened tangent, so the curve meets a wall without a kink.
const withinWalls = (slope, at, sizeM, backM, aheadM) =>
  clamp(
    slope,
    Math.max(-at / aheadM, (at - sizeM) / backM),
    Math.min((sizeM - at) / aheadM, at / backM),
  );

const handlesAt = (point, before, after, arena) => {
  const tangent = unit(before.x + after.x, before.y + after.y);
  const backM = handleM(tangent, before, after);
  const aheadM = handleM(tangent, after, before);
  const x = arena
    ? withinWalls(tangent.x, point.x, arena.arenaWidthM, backM, aheadM)
    : tangent.x;
  const y = arena
    ? withinWalls(tangent.y, point.y, arena.arenaLengthM, backM, aheadM)
    : tangent.y;
  return {
    back: {x: point.x - x * backM, y: point.y - y * backM},
    ahead: {x: point.x + x * aheadM, y: point.y + y * aheadM},
  };
};

export const withoutRepeats = points =>
  points.filter(
    (point, index) => index === 0 || distance(point, points[index - 1]) > 1e-6,
  );

/**
 * The smooth curve through the points, as cubic Béziers [start, handle, handle, end].
 * Points spaced evenly round a circle give that circle, which Catmull-Rom would
 * cut short. Given the arena, the curve never swings through a wall.
 */
export const curveThrough = (linePoints, arena) => {
  const points = withoutRepeats(linePoints);
  if (points.length < 2) {
    return [];
  }
  const chords = points.slice(1).map((to, index) => chord(points[index], to));
  const isLoop = points.length > 3 && distance(points[0], points.at(-1)) < 1e-6;
  const handles = points.map((point, index) =>
    handlesAt(
      point,
      chords[index - 1] ?? chords.at(isLoop ? -1 : 0),
      chords[index] ?? chords.at(isLoop ? 0 : -1),
      arena,
    ),
  );
  return chords.map((_, index) => [
    points[index],
    handles[index].ahead,
    handles[index + 1].back,
    points[index + 1],
  ]);
};

const pointOn = ([a, b, c, d], t) => {
  const s = 1 - t;
  const [ka, kb, kc, kd] = [s * s * s, 3 * s * s * t, 3 * s * t * t, t * t * t];
  return {
    x: ka * a.x + kb * b.x + kc * c.x + kd * d.x,
    y: ka * a.y + kb * b.y + kc * c.y + kd * d.y,
  };
};

/** The curve as a fine polyline, each point with its distance from the start. */
export const sampleCurve = curve => {
  const samples = curve.length ? [{...curve[0][0], atM: 0}] : [];
  for (const segment of curve) {
    for (let step = 1; step <= SAMPLES_PER_SEGMENT; step++) {
      const previous = samples[samples.length - 1];
      const point = pointOn(segment, step / SAMPLES_PER_SEGMENT);
      point.atM = previous.atM + distance(previous, point);
      samples.push(point);
    }
  }
  return samples;
};

/** The point `atM` along the samples; past either end the curve runs straight on. */
export const pointAlong = (samples, atM) => {
  const index = clamp(
    sortedIndexBy(samples, {atM}, 'atM'),
    1,
    samples.length - 1,
  );
  const [from, to] = [samples[index - 1], samples[index]];
  return between(from, to, (atM - from.atM) / (to.atM - from.atM || 1));
};

export const lineLengthM = (points, arena) =>
  roundToCm(sampleCurve(curveThrough(points, arena)).at(-1)?.atM ?? 0);
