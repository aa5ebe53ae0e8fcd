import fc from 'fast-check';
import {MOVING_GAITS} from '../../../constants/enumerations';
import {planRide, timeStep} from '../../dressage';
import {
  everydayVariant,
  freestyleWarnings,
  lateralMetres,
  longSideRange,
  longSideSec,
  mirrorStep,
  musicLanes,
  nextSectionTimes,
  percentForLongSide,
  repeatMirrored,
} from '..';
import {anyEnteredRoutine, codesOf, line, routineOf, wayOf} from './routines';

const metresOf = steps => {
  const routine = routineOf(steps);
  return Object.fromEntries(
    lateralMetres(routine, planRide(routine)).map(({key, leftM, rightM}) => [
      key,
      [Math.round(leftM), Math.round(rightM)],
    ]),
  );
};

describe('lateral metres', () => {
  test('go by the bend, so renvers on the left rein is right', () => {
    expect(
      metresOf([
        line('shoulder-in', 'F B'),
        line('renvers', 'B M'),
        line('half-pass', 'H X', {repeats: 2}),
      ]),
    ).toEqual({'shoulder-in': [24, 0], renvers: [0, 24], 'half-pass': [52, 0]});
  });

  test('count a position on a circle, and halve a zig-zag', () => {
    expect(
      metresOf([
        line('volte', 'B', {side: 'left', position: 'renvers'}),
        line('zig-zag', 'D G'),
      ]),
    ).toEqual({renvers: [0, 31], 'half-pass': [26, 26]});
  });
});

describe('mirroring', () => {
  test('twice gives the step back, and once takes as long', () => {
    fc.assert(
      fc.property(anyEnteredRoutine, ({arena, steps}) => {
        for (const step of steps) {
          const mirrored = mirrorStep(step);
          expect(mirrorStep(mirrored)).toEqual({...step, id: null});
          expect(timeStep(mirrored, {arena}).seconds).toBe(
            timeStep(step, {arena}).seconds,
          );
        }
      }),
      {numRuns: 20},
    );
  });

  test('gives the other rein as many metres, and rides on without a gap', () => {
    const run = [
      line('shoulder-in', 'F B'),
      line('half-pass', 'B G'),
      line('collected-trot', 'G C H'),
      line('diagonal', 'H X F'),
      line('collected-trot', 'F A K'),
    ];
    const steps = repeatMirrored(routineOf(run), 0, 4);
    expect(steps.slice(5, 7).map(wayOf)).toEqual(['K E', 'E G']);
    expect(metresOf(steps)).toEqual({
      'shoulder-in': [24, 24],
      'half-pass': [26, 26],
    });
    expect(codesOf(routineOf(steps))).toEqual([]);
  });

  test('swaps the ends of the arena when that is where the horse is', () => {
    const run = [
      line('shoulder-in', 'H K'),
      line('collected-trot', 'K A F'),
      line('diagonal', 'F X H'),
      line('collected-trot', 'H C F'),
      line('collected-trot', 'F A K'),
    ];
    const steps = repeatMirrored(routineOf(run), 0, 4);
    expect(wayOf(steps[5])).toBe('K H');
    expect(codesOf(routineOf(steps))).toEqual([]);
  });
});

describe('a freestyle', () => {
  const section = (startSec, endSec) => ({name: '', startSec, endSec});
  const warningsOf = (fields, totalSec = 0) =>
    freestyleWarnings(
      {freestyle: true, musicSections: [], ...fields},
      totalSec,
    );

  test('says by how much it runs over, only while it is one', () => {
    expect(warningsOf({targetSec: 60}, 75)).toEqual([
      {code: 'over-time', overSec: 15},
    ]);
    expect(warningsOf({targetSec: 60}, 60)).toEqual([]);
    expect(warningsOf({targetSec: 60, freestyle: false}, 75)).toEqual([]);
  });

  test('says by how much sections overlap, also one inside another', () => {
    const musicSections = [
      section(50, 70),
      section(0, 60),
      section(10, 20),
      section(70, 90),
    ];
    expect(warningsOf({musicSections})).toEqual([
      {code: 'overlap', overSec: 10, first: 1, second: 2},
      {code: 'overlap', overSec: 10, first: 1, second: 0},
    ]);
  });

  test('warns exactly when its strip needs a second lane', () => {
    const anySection = fc
      .tuple(fc.nat(200), fc.integer({min: 1, max: 60}))
      .map(([startSec, seconds]) => section(startSec, startSec + seconds));
    fc.assert(
      fc.property(fc.array(anySection, {maxLength: 5}), musicSections => {
        expect(warningsOf({musicSections}).length > 0).toBe(
          musicLanes(musicSections).length > 1,
        );
      }),
    );
  });

  test('ends a new section at the next change of gait', () => {
    const ride = planRide(
      routineOf([line('working-trot', 'A C'), line('medium-walk', 'C E')]),
    );
    expect(nextSectionTimes([], ride)).toEqual({startSec: 0, endSec: 19});
    expect(nextSectionTimes([section(0, 19)], ride)).toEqual({
      startSec: 19,
      endSec: 41,
    });
  });
});

test("a long side's typed seconds are what the routine then takes", () => {
  fc.assert(
    fc.property(fc.constantFrom(...MOVING_GAITS), fc.nat(), (gait, choice) => {
      const {min, max} = longSideRange(gait, '20x60');
      const seconds = Math.ceil(min) + (choice % Math.floor(max - min - 1));
      const percent = percentForLongSide(gait, seconds, '20x60');
      const step = line(`${everydayVariant(gait)}-${gait}`, 'A C');
      const horse = {arena: '20x60', pacePercent: {[gait]: percent}};
      expect(timeStep(step, horse).seconds).toBe(seconds);
      expect(longSideSec(gait, percent, '20x60')).toBe(seconds);
    }),
  );
});
