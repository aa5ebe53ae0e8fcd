import {
  isPointName,
  mirrorPointName,
  pointOf,
  tappablePoints,
  timeRoutine,
  timeStep,
} from '..';
import {routineOf, step} from './routines';

const CANTER = {gait: 'canter'};

describe('points', () => {
  it.each([
    ['C-H', '20x60', {x: 2, y: 60}],
    ['H-C', '20x60', {x: 2, y: 60}],
    ['D-K', '20x60', {x: 5, y: 6}],
    ['A-E', '20x40', {x: 0, y: 5}],
    ['C:M', '20x40', {x: 15, y: 40}],
    ['R', '20x40', null],
    ['X-L', '20x40', null],
  ])('%s on %s is at %j', (name, arena, point) => {
    expect(isPointName(name)).toBe(true);
    expect(pointOf(name, arena)).toEqual(point);
  });

  it.each(['', 'Q', 'a', 'C-C', 'A:M', 'A-K-E', 'A\n', null, 4])(
    '%j is no point',
    name => {
      expect(isPointName(name)).toBe(false);
    },
  );

  it.each(['20x40', '20x60'])(
    'on %s are distinct and mirror across the centre line',
    arena => {
      const points = tappablePoints(arena);
      expect(new Set(points.map(({x, y}) => `${x},${y}`)).size).toBe(
        points.length,
      );
      for (const {name, x, y} of points) {
        expect(pointOf(mirrorPointName(name), arena)).toEqual({x: 20 - x, y});
      }
    },
  );
});

describe('length and time', () => {
  it.each([
    ['working-trot A C', {}, 60, 19],
    ['working-trot C M', {}, 16, 5],
    ['working-trot K F', {}, 20, 6],
    ['working-trot K A F', {}, 32, 10],
    ['free-walk H X F', {}, 52, 29],
    ['lengthened-canter F M', {}, 48, 10],
    ['passage K E', {}, 24, 15],
    ['diagonal A E', {variant: 'medium'}, 31.6, 9],
    ['circle A A', {}, 62.8, 20],
    ['volte E E', {repeats: 3}, 31.4, 29],
    ['figure-eight X X', {}, 62.8, 20],
    ['half-circle B E', {}, 31.4, 10],
    ['half-circle-return H E', {}, 41.7, 13],
    ['serpentine A C', {count: 3}, 94.2, 29],
    ['serpentine A C', {count: 6}, 154.2, 48],
    ['loop H K', {depthM: 5}, 49.4, 15],
    ['loop H K', {depthM: 10}, 53.4, 17],
    ['half-pass D B', {variant: null}, 26, 9],
    ['zig-zag D G', CANTER, 52, 13],
    ['halt X X', {repeats: 3}, 0, 4],
    ['halt X X', {customSec: 9}, 0, 9],
    ['rein-back X X', {count: 5}, 2.5, 4],
    ['piaffe X X', {count: 15}, 0, 8],
    ['half-pirouette X X', {}, 0, 6],
    ['half-pirouette X X', CANTER, 0, 4],
    ['pirouette X X', {gait: 'walk'}, 0, 10],
    ['pirouette X X', CANTER, 0, 7],
    ['extended-canter A A-D', {}, 3, 1],
  ])('%s %j is %d m and %d s', (text, fields, lengthM, seconds) => {
    const timed = timeStep(step(text, fields), {arena: '20x60'});
    expect(timed.lengthM).toBeCloseTo(lengthM, 1);
    expect(timed.seconds).toBe(seconds);
  });

  it("follows the horse's own pace, except on the spot", () => {
    const pacePercent = {walk: 60, trot: 125, canter: 100};
    const lines = [
      'working-trot A C',
      'turn-on-haunches C C',
      'medium-walk C X',
    ];
    const {steps, totalSec} = timeRoutine(routineOf(lines, {pacePercent}));
    expect(steps.map(({seconds}) => seconds)).toEqual([15, 6, 28]);
    expect(totalSec).toBe(49);
  });

  it('still has a total when a letter is missing', () => {
    const lines = ['working-trot A C', 'working-trot C R'];
    expect(timeRoutine(routineOf(lines, {arena: '20x40'})).totalSec).toBe(14);
  });
});
