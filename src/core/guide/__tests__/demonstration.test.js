import fc from 'fast-check';
import {SIDES} from '../../../constants/enumerations';
import i18n from '../../../i18n';
import {HOOVES} from '../../drawing';
import {poseAt} from '../../dressage';
import {lateralFigures} from '../../playback';
import {aidMarks} from '../aidMarks';
import {
  AIDS,
  MAX_VIEW_ACROSS_M,
  TOPIC_KEYS,
  confusedPairs,
  demonstrate,
  gaitsFor,
  topicKeyFor,
  topicOf,
} from '..';

const faultsOf = key => Object.keys(topicOf(key).faults);
const EVERY_LOOP = TOPIC_KEYS.flatMap(key =>
  SIDES.flatMap(side =>
    gaitsFor([key]).gaits.flatMap(gait =>
      [undefined, ...faultsOf(key)].map(fault => ({key, side, gait, fault})),
    ),
  ),
);
const inTrot = (key, side, fault) =>
  demonstrate({key, side, gait: 'trot', fault});
const poseAtPhase = ({ride, startSec, strideSec}, phase) =>
  poseAt(ride, startSec + phase * strideSec);

test('every loop ends as it began, one stride on', () => {
  EVERY_LOOP.map(each => demonstrate(each)).forEach(loop => {
    const points = ({hips, shoulders, hooves}) => [
      hips,
      shoulders,
      ...Object.values(hooves),
    ];
    const ends = points(poseAtPhase(loop, 1));
    points(poseAtPhase(loop, 0)).forEach(({x, y}, index) => {
      expect(ends[index].x - x).toBeCloseTo(loop.repeatM.x, 3);
      expect(ends[index].y - y).toBeCloseTo(loop.repeatM.y, 3);
    });
    expect(loop.repeatM.y).toBeGreaterThan(1);
  });
});

test('a slanting loop never brings the wall or the centre line into view', () => {
  const slanting = EVERY_LOOP.filter(
    ({key}) => topicOf(key).facts.line === 'slant',
  );
  slanting.forEach(each =>
    [0, 1].forEach(phase => {
      const {x} = poseAtPhase(demonstrate(each), phase);
      const clearM = Math.min(...[0, 10, 20].map(lineX => Math.abs(x - lineX)));
      expect(clearM).toBeGreaterThan(MAX_VIEW_ACROSS_M / 2 + 0.2);
    }),
  );
});

test('any two horses in one gait are in step', () => {
  const anyLoop = fc.constantFrom(...EVERY_LOOP);
  // In canter the same beat falls on the other legs when the leads differ.
  const beats = pose =>
    (pose.lead === 'right' ? ['RF', 'LF', 'RH', 'LH'] : HOOVES).map(
      hoof => pose.hooves[hoof].lift,
    );
  fc.assert(
    fc.property(
      anyLoop,
      anyLoop,
      fc.double({min: 0, max: 1, noNaN: true}),
      (first, second, phase) => {
        const {gait} = gaitsFor([first.key, second.key], first.gait);
        const [one, other] = [first, second].map(each =>
          beats(poseAtPhase(demonstrate({...each, gait}), phase)),
        );
        one.forEach((lift, index) =>
          expect(Math.abs(lift - other[index])).toBeLessThan(0.3),
        );
      },
    ),
  );
});

// As a rider would say it: the wall's side, bend, tracks, the leg that asks, the leftmost hoof.
describe.each([
  ['shoulder-in', 'left', 'right', 'Left', 3, 'left', 'LF'],
  ['shoulder-in', 'right', 'left', 'Right', 3, 'right', 'LH'],
  ['travers', 'left', 'right', 'Left', 4, 'right', 'LH'],
  ['travers', 'right', 'left', 'Right', 4, 'left', 'LF'],
  ['renvers', 'left', 'left', 'Left', 4, 'right', 'LH'],
  ['renvers', 'right', 'right', 'Right', 4, 'left', 'LF'],
  ['half-pass', 'left', null, 'Left', 4, 'right', 'LH'],
  ['half-pass', 'right', null, 'Right', 4, 'left', 'LF'],
  ['leg-yield', 'left', null, 'Straight', 4, 'right', 'LH'],
  ['leg-yield', 'right', null, 'Straight', 4, 'left', 'LF'],
])('%s %s', (key, side, wall, bend, tracks, askingLeg, leftmostHoof) => {
  const loop = inTrot(key, side);
  const marks = aidMarks(loop);
  const sideOf = aid => (marks[aid].badge.x < 0 ? 'left' : 'right');

  test('is shown beside the right wall, on its own tracks', () => {
    const {x} = loop.pose;
    expect((x < 2 && 'left') || (x > 18 && 'right') || null).toBe(wall);
    expect(lateralFigures(loop.measures, i18n.t)).toMatchObject({bend, tracks});
    const {offsetsM} = loop.measures;
    expect(offsetsM[leftmostHoof]).toBe(Math.max(...Object.values(offsetsM)));
  });

  test('has its aids on the right sides', () => {
    const asks = ['insideLeg', 'outsideLeg'].filter(
      aid => topicOf(key).legs[aid].asks,
    );
    expect(asks.map(sideOf)).toEqual([askingLeg]);
    const inside = bend === 'Straight' ? askingLeg : side;
    expect(['weight', 'insideLeg', 'insideRein'].map(sideOf)).toEqual([
      inside,
      inside,
      inside,
    ]);
    expect(['outsideLeg', 'outsideRein'].map(sideOf)).not.toContain(inside);
  });
});

describe.each(SIDES)('a fault to the %s is what its name says', side => {
  const each = (fault, check) =>
    TOPIC_KEYS.filter(key => faultsOf(key).includes(fault)).forEach(key =>
      check(inTrot(key, side, fault), inTrot(key, side)),
    );
  const forehandAheadM = ({pose: {shoulders, hips}, repeatM}) =>
    (shoulders.x - hips.x) * Math.sign(repeatM.x);

  test('neck bend only', () =>
    each('neckOnly', ({measures, pose}) => {
      expect(measures.angleDeg).toBeLessThan(10);
      expect(pose.neck.flexionDeg * (side === 'left' ? 1 : -1)).toBeGreaterThan(
        30,
      );
    }));

  test('too much angle', () =>
    each('tooMuchAngle', (bad, good) =>
      expect(bad.measures.angleDeg).toBeGreaterThan(
        good.measures.angleDeg + 12,
      ),
    ));

  test('wrong bend', () =>
    each('wrongBend', ({measures}) =>
      expect(lateralFigures(measures, i18n.t).bend).toBe(
        side === 'left' ? 'Right' : 'Left',
      ),
    ));

  test('quarters leading', () =>
    each('quartersLeading', (bad, good) => {
      expect(forehandAheadM(good)).toBeGreaterThan(0);
      expect(forehandAheadM(bad)).toBeLessThan(-0.15);
    }));
});

test('half-pass and travers are never shown in walk', () => {
  expect(gaitsFor(['shoulder-in', 'renvers'], 'walk').gait).toBe('walk');
  ['half-pass', 'travers'].forEach(key =>
    expect(gaitsFor(['shoulder-in', key], 'walk')).toEqual({
      gaits: ['trot', 'canter'],
      gait: 'trot',
    }),
  );
});

test('a zig-zag is explained under half-pass', () => {
  expect(['zig-zag', 'leg-yield', undefined].map(topicKeyFor)).toEqual([
    'half-pass',
    'leg-yield',
    'shoulder-in',
  ]);
});

test('every aid, fault, fact and difference has its words', () => {
  const keys = TOPIC_KEYS.flatMap(key => [
    ...AIDS.map(aid => `topics.${key}.aids.${aid}`),
    ...faultsOf(key).flatMap(fault => [
      `faultNames.${fault}`,
      `topics.${key}.faults.${fault}.sign`,
      `topics.${key}.faults.${fault}.mend`,
    ]),
    ...Object.entries(topicOf(key).facts).map(
      fact => `facts.${fact.join('.')}`,
    ),
  ]).concat(confusedPairs('left').map(({id}) => `differences.${id}`));
  expect(keys.filter(key => !i18n.exists(`guide.${key}`))).toEqual([]);
});
