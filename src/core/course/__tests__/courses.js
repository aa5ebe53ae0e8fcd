import fc from 'fast-check';
import {LIMITS} from '../../../constants/limits';
import {OBSTACLES} from '../catalogue';

export const SEEDED = {seed: 6, numRuns: 200};

export const courseOf = (fields = {}) => ({
  arenaWidthM: 20,
  arenaLengthM: 40,
  entry: 'A',
  obstacles: [],
  lines: [],
  ...fields,
});

export const obstacleOf = (fields = {}) => ({
  id: 'fence',
  libraryKey: 'vertical',
  x: 10,
  y: 20,
  rotationDeg: 0,
  heightCm: 100,
  label: '1',
  ...fields,
});

export const lineOf = (points, fields = {}) => ({
  id: 'line',
  points,
  gait: 'canter',
  colour: '#C2500A',
  strides: null,
  lengthM: 0,
  ...fields,
});

const metres = (min, max) =>
  fc.integer({min: min * 100, max: max * 100}).map(cm => cm / 100);

const anyArena = fc.record({
  arenaWidthM: metres(LIMITS.arenaWidthM.min, LIMITS.arenaWidthM.max),
  arenaLengthM: metres(LIMITS.arenaLengthM.min, LIMITS.arenaLengthM.max),
});

export const anyPoint = fc.record({x: metres(-20, 120), y: metres(-20, 170)});

const anyObstacle = fc
  .tuple(
    anyPoint,
    fc.constantFrom(...OBSTACLES.map(kind => kind.key)),
    fc.integer({min: 0, max: 359}),
  )
  .map(([point, libraryKey, rotationDeg]) =>
    obstacleOf({...point, libraryKey, rotationDeg}),
  );

export const anyCourse = fc
  .tuple(
    anyArena,
    fc.array(anyObstacle, {maxLength: 6}),
    fc.array(fc.array(anyPoint, {minLength: 2, maxLength: 8}), {maxLength: 3}),
  )
  .map(([arena, obstacles, lines]) =>
    courseOf({...arena, obstacles, lines: lines.map(points => lineOf(points))}),
  );
