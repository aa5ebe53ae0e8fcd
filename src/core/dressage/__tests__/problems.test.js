import {checkStep, planRide, poseAt, riddenLine} from '..';
import {routineOf, step} from './routines';

const CANTER = {gait: 'canter', variant: 'collected'};
const problemsOf = (lines, fields) =>
  planRide(routineOf(lines, fields)).problems;

describe('a step that cannot be ridden', () => {
  it.each([
    ['circle K K', {}, {reason: 'leaves-arena', maxDiameterM: 12}],
    ['half-circle K H', {}, {reason: 'leaves-arena'}],
    ['loop H K', {side: 'right'}, {reason: 'leaves-arena'}],
    ['zig-zag K H', {}, {reason: 'leaves-arena'}],
    ['half-pass K H', {}, {reason: 'along-wall'}],
    ['half-pass E B', {}, {reason: 'straight-across'}],
    ['half-pass D G', {}, {reason: 'no-sideways'}],
    ['half-pass D B', {side: 'left'}, {reason: 'wrong-side'}],
    ['renvers F M', {side: 'left'}, {reason: 'wrong-side'}],
    ['shoulder-in C E', {}, {reason: 'not-straight'}],
    ['working-trot A A', {}, {reason: 'no-length'}],
    ['working-trot K X F', {}, {reason: 'turns-back'}],
    ['serpentine K H', {}, {reason: 'needs-centre-line'}],
    ['serpentine A C', {count: 30}, {reason: 'too-tight'}],
    ['volte E E', {circleDiameterM: 2}, {reason: 'too-tight'}],
    [
      'pirouette X X',
      {circleDiameterM: 8},
      {reason: 'too-wide', maxDiameterM: 5},
    ],
    ['tempi-changes H X F', {count: 9}, {reason: 'too-short'}],
    ['simple-change A D', {}, {reason: 'too-short'}],
    ['rein-back A A', {}, {reason: 'against-wall'}],
    ['half-pass D B', {gait: 'walk'}, {code: 'gait-not-allowed'}],
    [
      'renvers F M',
      {gait: 'canter', variant: 'working'},
      {code: 'gait-not-allowed'},
    ],
    [
      'circle A A',
      {gait: 'walk', position: 'travers'},
      {code: 'gait-not-allowed'},
    ],
  ])('%s %j: %j', (text, fields, problem) => {
    expect(problemsOf([[text, fields]])).toEqual([
      {stepIndex: 0, code: 'does-not-fit', blocking: true, ...problem},
    ]);
  });

  it('names its missing letters and leaves the other steps drawn', () => {
    const lines = [
      'working-trot A F',
      'working-trot F R',
      'working-trot R M',
      'working-trot M C',
    ];
    const ride = planRide(routineOf(lines, {arena: '20x40'}));
    expect(ride.problems).toEqual(
      [1, 2].map(stepIndex => ({
        stepIndex,
        code: 'missing-letter',
        blocking: true,
        names: ['R'],
      })),
    );
    expect(
      lines.map((line, index) => riddenLine(ride, index).length > 1),
    ).toEqual([true, false, false, true]);
  });

  it('blocks at the step that passes two hours', () => {
    const halt = ['halt X X', {customSec: 3600}];
    expect(problemsOf([halt, halt])).toEqual([]);
    expect(problemsOf([halt, halt, halt])).toMatchObject([
      {stepIndex: 2, code: 'too-long', blocking: true, totalSec: 10800},
    ]);
  });
});

describe('advice', () => {
  it.each([
    [['working-trot A X', 'working-trot G C'], {code: 'gap', gapM: 24}],
    [['working-trot F B', 'working-trot B F'], {code: 'about-turn'}],
    [
      ['working-trot F B', ['circle B B', {side: 'right'}]],
      {code: 'about-turn'},
    ],
    [['working-trot A K', 'half-pass K P'], {code: 'too-steep', angleDeg: 59}],
    [
      ['working-trot A F', 'travers F F-P'],
      {code: 'lateral-too-short', lengthM: 6},
    ],
    [
      ['working-trot A F', ['travers F B', {variant: 'medium'}]],
      {code: 'lateral-lengthened'},
    ],
    [
      ['collected-canter F A D', ['half-pass D E', CANTER]],
      {code: 'lead-change', from: 'right', to: 'left'},
    ],
    [
      ['working-trot A F', ['working-trot F M', {customSec: 30}]],
      {code: 'custom-seconds', paceSec: 15},
    ],
  ])('%j: %j', (lines, advice) => {
    expect(problemsOf(lines)).toMatchObject([
      {stepIndex: 1, blocking: false, ...advice},
    ]);
  });

  it("names the level of work above the routine's", () => {
    const lines = [
      'working-trot A F',
      'shoulder-in F B',
      ['volte B B', {position: 'renvers'}],
    ];
    expect(problemsOf(lines, {level: 'Novice'})).toMatchObject([
      {stepIndex: 1, code: 'above-level', level: 'Intermediate'},
      {stepIndex: 2, code: 'above-level', level: 'Advanced'},
    ]);
    expect(problemsOf(lines, {level: 'Advanced'})).toEqual([]);
  });

  it('is not given for a change of lead that was asked for', () => {
    expect(
      problemsOf([
        ['half-pass D B', CANTER],
        ['half-pass B G', CANTER],
      ]),
    ).toEqual([]);
    expect(
      problemsOf([
        'working-canter F B',
        ['working-canter B M', {lead: 'right'}],
      ]),
    ).toEqual([]);
  });

  it('comes with a fade, after which the horse is seen again', () => {
    const ride = planRide(routineOf(['working-trot A X', 'working-trot G C']));
    const {startSec, visibleSec} = ride.steps[1];
    expect(poseAt(ride, startSec).opacity).toBe(0);
    expect(poseAt(ride, visibleSec).opacity).toBeCloseTo(1);
    expect(poseAt(ride, visibleSec).y).toBeGreaterThan(54);
  });
});

describe('trying a step', () => {
  it.each([
    ['working-trot F B', 'circle B B', ['left'], 'left'],
    ['working-trot F B', 'renvers B M', ['right'], 'left'],
    ['working-trot F A D', 'volte D D', ['left', 'right'], 'right'],
    ['working-trot F A D', 'shoulder-in D G', ['left', 'right'], 'right'],
    ['working-trot F A D', 'half-pass D E', ['left'], 'right'],
    ['working-trot F B', 'working-trot B M', [], 'left'],
  ])('after %s, %s can go %j', (before, text, sides, rein) => {
    const {end} = planRide(routineOf([before])).steps[0];
    expect(checkStep(step(text), end, '20x60')).toMatchObject({
      problems: [],
      sides,
      rein,
    });
  });
});
