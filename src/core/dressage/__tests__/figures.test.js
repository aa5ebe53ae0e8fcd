import {planRide, poseAt, riddenLine} from '..';
import {apartM, facingDeg, filmStep, shortestDeg, sweptDeg} from './film';
import {routineOf} from './routines';

const rideOf = (lines, fields) => planRide(routineOf(lines, fields));
const bendDeg = pose => pose.shoulders.headingDeg - pose.hips.headingDeg;
const middleOf = (ride, index) =>
  poseAt(ride, ride.steps[index].startSec + ride.steps[index].seconds / 2);

describe('the ridden line', () => {
  it.each([
    [['working-trot F A', 'circle A A'], 'right', [0.75, 19.25, 0.75, 19.25]],
    [['working-trot F B', 'circle B B'], 'left', [0.75, 19.25, 20.75, 39.25]],
    [['working-trot K E', 'volte E E'], 'right', [0.75, 10, 25.4, 34.6]],
    [
      ['working-trot A X', ['volte X X', {side: 'left'}]],
      'left',
      [0.75, 10, 25.4, 34.6],
    ],
    [
      ['working-trot K E', 'figure-eight E E'],
      'right',
      [0.75, 19.25, 25.4, 34.6],
    ],
    [['working-trot F B', 'half-circle B E'], 'left', [0.75, 19.25, 30, 39.25]],
    [
      ['working-trot E H', 'half-circle-return H E'],
      'right',
      [0.75, 10, 30, 58.6],
    ],
    [
      ['working-trot K A', 'serpentine A C'],
      'left',
      [0.75, 19.25, 0.75, 59.25],
    ],
    [
      ['working-trot C H', ['loop H K', {depthM: 10}]],
      'left',
      [0.75, 10, 6, 54],
    ],
    [['working-trot F A D', 'zig-zag D G'], 'right', [5.3, 14.7, 6, 54]],
  ])('%j goes %s within %j', (lines, side, box) => {
    const ride = rideOf(lines);
    expect(ride.problems).toEqual([]);
    expect(ride.steps[1].side).toBe(side);
    const line = riddenLine(ride, 1);
    const [xs, ys] = ['x', 'y'].map(axis => line.map(point => point[axis]));
    [
      Math.min(...xs),
      Math.max(...xs),
      Math.min(...ys),
      Math.max(...ys),
    ].forEach((edgeM, at) =>
      expect(Math.abs(edgeM - box[at])).toBeLessThan(0.15),
    );
  });

  it.each(['medium-walk', 'collected-trot', 'working-canter'])(
    'rounds a corner in %s with a radius of 3 to 5 m, across a step boundary',
    pace => {
      const ride = rideOf([`${pace} C C-H`, `${pace} C-H E`]);
      const points = [0, 1].flatMap(index => riddenLine(ride, index));
      const cutM = Math.min(
        ...points.map(point => apartM(point, {x: 0.75, y: 59.25})),
      );
      const radiusM = cutM / (Math.SQRT2 - 1);
      expect(radiusM).toBeGreaterThan(2.95);
      expect(radiusM).toBeLessThan(5);
    },
  );

  it('lets a first circle follow the rein of the line after it', () => {
    expect(rideOf(['circle A A', 'working-trot A K']).steps[0].side).toBe(
      'right',
    );
    expect(rideOf(['circle A A', 'working-trot A F']).steps[0].side).toBe(
      'left',
    );
  });

  it('rides repeats of a circle without a break, and of a line with a fade', () => {
    const circles = filmStep(
      rideOf([['circle B B', {repeats: 3, side: 'left'}]]),
      0,
    );
    expect(sweptDeg(circles)).toBeCloseTo(1080, -1);
    expect(circles.every(({opacity}) => opacity === 1)).toBe(true);
    const lines = rideOf([['working-trot F M', {repeats: 2}]]);
    expect(
      [14.99, 15, 15.01].map(sec => Math.round(poseAt(lines, sec).y)),
    ).toEqual([54, 54, 6]);
    expect(poseAt(lines, 15).opacity).toBe(0);
  });

  it('spreads custom seconds over the same line', () => {
    const ride = rideOf([['working-trot F M', {customSec: 12}]]);
    expect(poseAt(ride, 6).y).toBeCloseTo(30);
    expect(poseAt(ride, 6).speedMps).toBeCloseTo(4);
  });
});

describe('on the spot', () => {
  it.each(['medium-walk', 'working-trot', 'collected-canter'])(
    'a halt from %s stands for three seconds at its letter',
    pace => {
      const ride = rideOf([`${pace} A X`, 'halt X X', `${pace} X C`]);
      const still = filmStep(ride, 1).filter(
        pose => apartM(pose, {x: 10, y: 30}) < 1e-4,
      );
      expect(still[still.length - 1].sec - still[0].sec).toBeCloseTo(3, 1);
    },
  );

  it('a halt at the end of a diagonal stands along the track', () => {
    const ride = rideOf(['diagonal H X F', 'halt F F', 'working-trot F A']);
    expect(shortestDeg(facingDeg(middleOf(ride, 1)))).toBeCloseTo(-90);
  });

  it.each([
    ['turn-on-haunches', 'hips', 180],
    ['half-pirouette', 'hips', 180],
    ['turn-on-forehand', 'shoulders', -180],
  ])('%s on the left rein goes round the %s', (key, pivot, turnDeg) => {
    const ride = rideOf(['medium-walk F B', `${key} B B`, 'medium-walk B F']);
    const frames = filmStep(ride, 1);
    expect(ride.problems).toEqual([]);
    expect(sweptDeg(frames)).toBeCloseTo(turnDeg, 0);
    expect(
      Math.max(...frames.map(pose => apartM(pose[pivot], frames[0][pivot]))),
    ).toBeLessThan(0.4);
  });

  it('a pirouette turns until it faces the next line, bent to its lead', () => {
    const ride = rideOf([
      'collected-canter M X',
      'pirouette X X',
      'collected-canter X A',
    ]);
    expect(sweptDeg(filmStep(ride, 1))).toBeCloseTo(-360 + 21.1, 0);
    expect(middleOf(ride, 1).lead).toBe('right');
    expect(bendDeg(middleOf(ride, 1))).toBeLessThan(-10);
  });
});

describe('carriage', () => {
  it('bends more on a smaller circle, but to the leading leg in counter-canter', () => {
    const bendOn = (text, fields) =>
      bendDeg(middleOf(rideOf([[text, {side: 'left', ...fields}]]), 0));
    expect(bendOn('circle B B')).toBeGreaterThan(5);
    expect(bendOn('volte B B')).toBeGreaterThan(12);
    expect(bendOn('circle B B', {gait: 'canter', lead: 'right'})).toBeLessThan(
      0,
    );
  });

  it('stretches the neck in free walk and shortens it in collection', () => {
    const stretches = [
      'free-walk',
      'extended-trot',
      'working-trot',
      'collected-trot',
      'passage',
    ].map(pace => middleOf(rideOf([`${pace} F M`]), 0).neck.stretch);
    expect(stretches).toEqual([1, 0.4, 0, -0.65, -1]);
  });
});
