// Expected values come from the rider's definitions: left or right names the
// bend, and the inside is the hollow side.
import {lateralAt, planRide, poseAt} from '..';
import {FRAME_SEC, film, filmStep, shortestDeg, viewAlongLine} from './film';
import {otherSide, routineOf} from './routines';

const ARENAS = ['20x40', '20x60'];
const SIDES = ['left', 'right'];
const ALL_GAITS = ['walk', 'trot', 'canter'];
const GAITS = {
  'shoulder-fore': ALL_GAITS,
  'shoulder-in': ALL_GAITS,
  travers: ['trot', 'canter'],
  renvers: ALL_GAITS,
  'half-pass': ['trot', 'canter'],
  'leg-yield': ALL_GAITS,
};
// The track on each rein, first towards C and then towards A.
const WALLS = {left: ['F M', 'H K'], right: ['K H', 'M F']};
const OFF_THE_WALL = ['D G', 'G D', 'D-K G-H', 'G-H D-K', 'D-F G-M', 'G-M D-F'];
// Lines that go sideways to each side, from shallow to steep, both ways.
const SLANTS = {
  left: ['D H', 'G F', 'D E', 'G B', 'F E', 'H B'],
  right: ['D M', 'G K', 'D B', 'G E', 'K B', 'M E'],
};

const signOf = side => (side === 'left' ? 1 : -1);
const legsOf = side => {
  const [inner, outer] = side === 'left' ? 'LR' : 'RL';
  return {IF: `${inner}F`, IH: `${inner}H`, OF: `${outer}F`, OH: `${outer}H`};
};
const expectWithin = (value, low, high) => {
  expect(value).toBeGreaterThanOrEqual(low);
  expect(value).toBeLessThanOrEqual(high);
};

/** Lines of [letters, whether the side has to be given]. */
const casesOf = (key, linesOf) =>
  ARENAS.flatMap(arena =>
    GAITS[key].flatMap(gait =>
      SIDES.flatMap(side =>
        linesOf(side).map(([letters, isAsked]) => ({
          key,
          arena,
          gait,
          side,
          letters,
          isAsked,
        })),
      ),
    ),
  );
const onLines = key =>
  casesOf(key, side => [
    ...WALLS[key === 'renvers' ? otherSide(side) : side].map(line => [
      line,
      false,
    ]),
    ...OFF_THE_WALL.map(line => [line, true]),
  ]);
const onSlants = key =>
  casesOf(key, side => SLANTS[side].map(line => [line, false]));

/** Two strides from the middle, with angles and tracks positive to `inside`. */
function watch({key, arena, gait, side, letters, isAsked}, inside = side) {
  const fields = {gait, side: isAsked ? side : null};
  const ride = planRide(routineOf([[`${key} ${letters}`, fields]], {arena}));
  expect(ride.problems.filter(({blocking}) => blocking)).toEqual([]);
  expect(ride.steps[0].side).toBe(side);
  const middleSec = ride.totalSec / 2;
  const frames = film(ride, middleSec - 0.8, middleSec + 0.8);
  const view = viewAlongLine(frames);
  const sign = signOf(inside);
  const legs = legsOf(inside);
  expect(frames[0].lead).toBe(gait === 'canter' ? inside : null);
  expect(sign * frames[0].neck.flexionDeg).toBeGreaterThan(0);
  return {
    view,
    legs,
    pose: frames[0],
    measured: lateralAt(ride, middleSec),
    shouldersDeg: sign * view.shouldersDeg,
    hipsDeg: sign * view.hipsDeg,
    ...Object.fromEntries(
      Object.entries(legs).map(([leg, hoof]) => [
        leg,
        sign * view.tracksM[hoof],
      ]),
    ),
  };
}

const offTrackM = ({x}) => Math.abs(Math.abs(x - 10) - 9.25);
const NAME = '$key $side, $gait, $letters on $arena';

describe('on the wall, the centre line and the quarter lines', () => {
  it.each(onLines('shoulder-in'))(NAME, wanted => {
    const {shouldersDeg, hipsDeg, IF, OF, IH, OH, ...seen} = watch(wanted);
    expectWithin(shouldersDeg, 27, 33);
    expectWithin(hipsDeg, -8, 8);
    expect(Math.abs(OF - IH)).toBeLessThanOrEqual(0.07);
    expect(Math.min(IH - OH, IF - OF)).toBeGreaterThan(0.15);
    expect(seen.measured).toMatchObject({tracks: 3, side: wanted.side});
    expect(seen.measured.angleDeg).toBeCloseTo(shouldersDeg, 0);
    expect(wanted.isAsked || offTrackM(seen.pose.hips) < 0.01).toBe(true);
    expect(wanted.gait === 'canter' || seen.view.crossing).toEqual(
      wanted.gait === 'canter' || [seen.legs.IF, null],
    );
  });

  it.each(onLines('shoulder-fore'))(NAME, wanted => {
    const {shouldersDeg, hipsDeg, IF, OF, IH, OH} = watch(wanted);
    expectWithin(shouldersDeg, 13, 17);
    expectWithin(hipsDeg, -4, 4);
    // The inside hind steps between the forefeet.
    expect([OH, OF, IH, IF]).toEqual([OH, OF, IH, IF].sort((a, b) => a - b));
  });

  it.each([...onLines('travers'), ...onLines('renvers')])(NAME, wanted => {
    const {shouldersDeg, hipsDeg, IF, OF, IH, OH, ...seen} = watch(wanted);
    expectWithin(shouldersDeg, -8, 8);
    expectWithin(hipsDeg, -38, -32);
    expect(Math.min(IF - OF, OH - IF, IH - OH)).toBeGreaterThanOrEqual(0.1);
    expect(seen.measured).toMatchObject({tracks: 4, side: wanted.side});
    const onTrack = seen.pose[wanted.key === 'travers' ? 'shoulders' : 'hips'];
    expect(wanted.isAsked || offTrackM(onTrack) < 0.01).toBe(true);
    expect(
      wanted.gait === 'canter' || seen.view.crossing[1] === seen.legs.OH,
    ).toBe(true);
  });
});

describe('on a slanting line', () => {
  const forehandLeadDeg = ({lineDeg, bodyDeg}, side) =>
    signOf(side) * shortestDeg(lineDeg + bodyDeg - Math.sign(lineDeg) * 90);

  it.each(onSlants('half-pass'))(NAME, wanted => {
    const {shouldersDeg, hipsDeg, view, legs} = watch(wanted);
    expectWithin(forehandLeadDeg(view, wanted.side), 2, 10);
    expectWithin(shouldersDeg - hipsDeg, 15, 35);
    expect(wanted.gait === 'canter' || view.crossing[1] === legs.OH).toBe(true);
    expect(view.crossing).not.toContain(legs.IF);
  });

  it.each(onSlants('leg-yield'))(NAME, wanted => {
    const {shouldersDeg, hipsDeg, view, legs} = watch(
      wanted,
      otherSide(wanted.side),
    );
    expectWithin(forehandLeadDeg(view, wanted.side), 2, 10);
    expect(shouldersDeg - hipsDeg).toBeCloseTo(0, 1);
    expect(wanted.gait === 'canter' || view.crossing).toEqual(
      wanted.gait === 'canter' || [legs.IF, legs.IH],
    );
  });
});

describe('on a circle, against its tangent', () => {
  const ANGLES_DEG = {
    'shoulder-in': [30, 2],
    travers: [-6, -36],
    renvers: [-6, -36],
  };
  it.each(
    Object.keys(ANGLES_DEG).flatMap(key =>
      casesOf(key, () => [['E E'], ['B B']]),
    ),
  )(NAME, ({key, arena, gait, side, letters}) => {
    const rein = key === 'renvers' ? otherSide(side) : side;
    const fields = {gait, variant: 'collected', position: key, side: rein};
    const ride = planRide(routineOf([[`circle ${letters}`, fields]], {arena}));
    const pose = poseAt(ride, ride.totalSec * 0.4);
    const centreY = arena === '20x60' ? 30 : 20;
    const tangentDeg =
      (Math.atan2(pose.y - centreY, pose.x - 10) * 180) / Math.PI +
      signOf(rein) * 90;
    ['shoulders', 'hips'].forEach((end, at) =>
      expect(
        signOf(side) * shortestDeg(pose[end].headingDeg - tangentDeg),
      ).toBeCloseTo(ANGLES_DEG[key][at], 0),
    );
    expect(pose.lead).toBe(gait === 'canter' ? side : null);
  });
});

describe('sequences', () => {
  const bendDeg = pose => pose.shoulders.headingDeg - pose.hips.headingDeg;
  const aroundJoin = (lines, index, fields) => {
    const ride = planRide(routineOf(lines.map(line => [line, fields])));
    const {startSec} = ride.steps[index];
    return film(ride, startSec - 1.5, startSec + 1.5);
  };

  it.each([
    [['collected-trot A F', 'shoulder-in F B'], 1],
    [['collected-trot F B', 'volte B B', 'shoulder-in B M'], 2],
    [['collected-trot F B', 'volte B B', 'travers B M'], 2],
    [['collected-trot S V', 'half-circle V L', 'half-pass L H'], 2],
  ])('%j keeps its left bend through the join', (lines, index) => {
    expect(Math.min(...aroundJoin(lines, index).map(bendDeg))).toBeGreaterThan(
      7,
    );
  });

  it('rides shoulder-in off onto a volte without turning back to the wall', () => {
    const frames = aroundJoin(['shoulder-in F B', 'volte B B'], 1);
    const headingsDeg = frames.map(pose => pose.shoulders.headingDeg);
    expect(headingsDeg).toEqual([...headingsDeg].sort((a, b) => a - b));
  });

  it('keeps the quarters in from a volte into travers', () => {
    const frames = aroundJoin(
      ['collected-trot F B', 'volte B B', 'travers B M'],
      2,
    );
    expect(Math.max(...frames.map(pose => pose.hips.x))).toBeLessThan(18.9);
  });

  it('keeps the forehand in from shoulder-in to renvers', () => {
    const frames = aroundJoin(['shoulder-in F B', 'renvers B M'], 1);
    const inM = frames.map(pose => pose.hips.x - pose.shoulders.x);
    expect(Math.min(...inM)).toBeGreaterThan(0.29);
    expect(
      [frames[0], frames[frames.length - 1]].map(bendDeg).map(Math.round),
    ).toEqual([28, -30]);
  });

  it('is straight, and changes lead, between two canter half-passes', () => {
    const frames = aroundJoin(['half-pass D B', 'half-pass B G'], 1, {
      gait: 'canter',
    });
    const atB = frames[45];
    const straight = frames.filter(pose => Math.abs(bendDeg(pose)) < 6);
    expect(straight.length * FRAME_SEC).toBeGreaterThan(0.6);
    expect(straight).toContain(atB);
    expect(atB.x).toBeGreaterThan(18.9);
    expect([frames[44].lead, frames[46].lead]).toEqual(['right', 'left']);
  });

  it('takes the bend before the angle, and straightens before the corner', () => {
    const ride = planRide(
      routineOf([
        'collected-trot F B',
        'shoulder-in B M',
        'collected-trot M C',
      ]),
    );
    const frames = filmStep(ride, 1);
    const inM = pose => pose.hips.x - pose.shoulders.x;
    expect(bendDeg(frames[0])).toBeGreaterThan(5);
    expect(inM(frames[0])).toBeCloseTo(0, 2);
    expect(inM(frames[frames.length - 1])).toBeCloseTo(0, 2);
  });

  it('stands the straight body at 35 degrees in leg-yield along the wall', () => {
    const ride = planRide(routineOf(['leg-yield F M']));
    const view = viewAlongLine(filmStep(ride, 0, 0.4, 0.6));
    expect([view.shouldersDeg, view.hipsDeg].map(Math.round)).toEqual([
      -35, -35,
    ]);
  });
});

it('shows and measures a faulty position when given one', () => {
  const postures = {0: {shouldersDeg: 8, hipsDeg: 20, flexionDeg: -15}};
  const ride = planRide(routineOf(['shoulder-in K H']), {postures});
  const view = viewAlongLine(filmStep(ride, 0, 0.4, 0.6));
  expect([view.shouldersDeg, view.hipsDeg].map(Math.round)).toEqual([-8, -20]);
  expect(lateralAt(ride, 8).bendDeg).toBeCloseTo(-12);
  expect(poseAt(ride, 8).neck.flexionDeg).toBeCloseTo(15);
});
