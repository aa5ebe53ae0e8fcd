import uniq from 'lodash/uniq';

import {
  countAt,
  nextFootfallSec,
  planRide,
  poseAt,
  previousFootfallSec,
  printsAt,
} from '..';
import {HOOVES, apartM, film, filmStep, landingsIn} from './film';
import {routineOf} from './routines';

const CANTER = {gait: 'canter', variant: 'collected'};
const rideOf = lines => planRide(routineOf(lines));

/** Hooves that land together make one beat, such as 'LF+RH'. */
function beatsIn(frames) {
  const beats = [];
  for (const {hoof, sec} of landingsIn(frames)) {
    const last = beats[beats.length - 1];
    if (last && sec - last.sec < 0.045) {
      last.name = [last.name, hoof].sort().join('+');
    } else {
      beats.push({name: hoof, sec});
    }
  }
  return beats;
}
const namesOf = beats => beats.map(({name}) => name).join(' ');

/** Each new gait or lead, with the pose in which it is first seen. */
const changesIn = frames =>
  frames.filter(
    (pose, at) =>
      !at ||
      pose.gait !== frames[at - 1].gait ||
      pose.lead !== frames[at - 1].lead,
  );
const legsOf = poses => poses.map(pose => pose.lead ?? pose.gait).join(' ');
const countsIn = (ride, index) =>
  uniq(
    filmStep(ride, index, 0, 0.999)
      .map(({sec}) => countAt(ride, sec))
      .filter(Boolean)
      .map(count => `${count.kind} ${count.index}/${count.total}`),
  );

describe('footfalls', () => {
  it.each([
    ['medium-walk F M', 'LH LF RH RF', 55],
    ['collected-trot F M', 'LH+RF LF+RH', 79],
    ['extended-trot F M', 'LH+RF LF+RH', 79],
    ['passage F M', 'LH+RF LF+RH', 55],
    ['piaffe X X', 'LH+RF LF+RH', 55],
    ['working-canter F M', 'RH LH+RF LF', 100],
    ['extended-canter K H', 'LH LF+RH RF', 100],
    ['counter-canter F M', 'LH LF+RH RF', 100],
    ['pirouette B B', 'RH LH+RF LF', 63],
  ])('%s goes %s at about %d strides a minute', (text, order, tempo) => {
    const beats = beatsIn(filmStep(rideOf([text]), 0, 0.1, 0.9, 1 / 120));
    expect(namesOf(beats)).toContain(`${order} ${order} ${order}`);
    const strideSec = beats[1 + order.split(' ').length].sec - beats[1].sec;
    expect(Math.abs(60 / strideSec / tempo - 1)).toBeLessThan(0.08);
  });

  it.each([
    ['medium-walk F M', false],
    ['piaffe X X', false],
    ['pirouette B B', false],
    ['working-trot F M', true],
    ['working-canter F M', true],
  ])('%s has a moment of suspension: %s', (text, flies) => {
    const frames = filmStep(rideOf([text]), 0, 0.2, 0.5, 1 / 120);
    expect(
      frames.some(({hooves}) => HOOVES.every(hoof => !hooves[hoof].down)),
    ).toBe(flies);
  });

  it('go back in diagonal pairs in a rein-back, half a metre a step', () => {
    const ride = rideOf([
      'working-trot A X',
      'halt X X',
      'rein-back X X',
      'medium-walk X G',
    ]);
    const frames = filmStep(ride, 2);
    const pairs = namesOf(beatsIn(frames));
    expect(['LF+RH LH+RF LF+RH LH+RF', 'LH+RF LF+RH LH+RF LF+RH']).toContain(
      pairs,
    );
    expect(frames[0].y - frames[frames.length - 1].y).toBeCloseTo(2);
    expect(countsIn(ride, 2)).toEqual(
      [1, 2, 3, 4].map(at => `rein-back ${at}/4`),
    );
  });

  it('leave prints where the hooves stood', () => {
    const ride = rideOf(['shoulder-in F M']);
    const prints = printsAt(ride, 8, 3);
    expect(prints).toHaveLength(landingsIn(film(ride, 5, 8)).length);
    for (const print of prints) {
      const hoof = poseAt(ride, print.landedSec + 0.01).hooves[print.hoof];
      expect(hoof.down).toBe(true);
      expect(apartM(hoof, print)).toBe(0);
    }
  });

  it('can be stepped through one beat at a time, both ways', () => {
    const ride = rideOf([
      'medium-walk A D',
      'working-canter D X',
      'halt X X',
      'working-trot X G',
    ]);
    const walk = (from, move, endSec) => {
      const secs = [from];
      while (secs[secs.length - 1] !== endSec && secs.length < 999) {
        secs.push(move(ride, secs[secs.length - 1]));
      }
      return secs
        .slice(1, -1)
        .filter(sec => sec > 0.05 && sec < ride.totalSec - 0.05);
    };
    const forwards = walk(0, nextFootfallSec, ride.totalSec);
    const backwards = walk(ride.totalSec, previousFootfallSec, 0).reverse();
    const beats = beatsIn(film(ride, 0.05, ride.totalSec - 0.05, 1 / 120));
    expect(forwards).toHaveLength(beats.length);
    expect(backwards.map(sec => sec.toFixed(3))).toEqual(
      forwards.map(sec => sec.toFixed(3)),
    );
  });
});

describe('the canter lead', () => {
  it.each([
    [['working-trot A F', 'working-canter F M'], 'trot left'],
    [['working-trot H X', 'working-canter X F'], 'trot right'],
    [['halt X X', 'working-canter X C', 'working-canter C M'], 'halt right'],
    [
      ['working-canter C H', ['diagonal H X F', CANTER], 'working-canter F A'],
      'left',
    ],
    [
      [['working-canter F B', {change: 'flying'}], 'working-canter B M'],
      'left right',
    ],
    [
      [['working-canter F B', {change: 'trot'}], 'working-canter B M'],
      'left trot right',
    ],
    [
      [['figure-eight X X', {...CANTER, side: 'left', change: 'simple'}]],
      'left walk right',
    ],
    [[['serpentine A C', {...CANTER, side: 'left'}]], 'left'],
    [
      [['serpentine A C', {...CANTER, side: 'left', change: 'flying'}]],
      'left right left',
    ],
    [
      [['zig-zag D G', {...CANTER, side: 'right', count: 4}]],
      'right left right left',
    ],
  ])('%j goes %s', (lines, legs) => {
    const ride = rideOf(lines);
    expect(legsOf(changesIn(film(ride, 0, ride.totalSec)))).toBe(legs);
  });

  it('changes in the air as the saddle passes the letter', () => {
    const frames = filmStep(rideOf(['flying-change H X F']), 0, 0, 1, 1 / 120);
    const [, changed] = changesIn(frames);
    expect(apartM(changed, {x: 10, y: 30})).toBeLessThan(0.1);
    expect(namesOf(beatsIn(frames))).toContain('RH LH+RF LF LH LF+RH RF LH');
    const before = frames[frames.indexOf(changed) - 2];
    expect(HOOVES.filter(hoof => before.hooves[hoof].down)).toEqual([]);
  });

  it('goes through three to five walk steps in a simple change', () => {
    const frames = filmStep(rideOf(['simple-change H X F']), 0);
    expect(legsOf(changesIn(frames))).toBe('left walk right');
    const walking = frames.filter(({gait}) => gait === 'walk');
    const steps = landingsIn(walking).filter(({hoof}) => hoof[1] === 'F');
    expect([3, 4, 5]).toContain(steps.length);
    expect(
      apartM(walking[Math.floor(walking.length / 2)], {x: 10, y: 30}),
    ).toBeLessThan(0.5);
  });

  it.each([
    [3, 4],
    [4, 3],
    [7, 2],
    [15, 1],
  ])('changes %d times, every %d strides', (count, everyStrides) => {
    const ride = rideOf([['tempi-changes H X F', {count, everyStrides}]]);
    const frames = filmStep(ride, 0, 0, 1, 1 / 120);
    const changes = changesIn(frames).slice(1);
    expect(changes.map(({sec}) => countAt(ride, sec).index)).toEqual(
      changes.map((pose, at) => at + 1),
    );
    expect(changes).toHaveLength(count);
    const strides = frames.filter(
      ({sec}) => sec >= changes[0].sec - 0.01 && sec < changes[1].sec - 0.01,
    );
    expect(landingsIn(strides)).toHaveLength(4 * everyStrides);
    expect(ride.steps[0].endLead).toBe(count % 2 ? 'right' : 'left');
  });
});

it.each([
  [['piaffe X X', {count: 13}], 'piaffe 13/13'],
  [['pirouette X X'], 'pirouette 7/7'],
  [['serpentine A C', {count: 4}], 'loop 4/4'],
  [['circle A A', {repeats: 2}], 'repeat 2/2'],
])('%j is counted up to %s', (line, last) => {
  const counts = countsIn(rideOf([line]), 0);
  expect(counts[counts.length - 1]).toBe(last);
  expect(counts).toHaveLength(Number(last.split('/')[1]));
});
