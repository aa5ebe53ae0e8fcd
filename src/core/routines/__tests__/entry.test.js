import fc from 'fast-check';
import {ARENAS} from '../../../constants/enumerations';
import {TOUCH_PX} from '../../../constants/theme';
import {planRide, tappablePoints} from '../../dressage';
import {
  POINT_KINDS,
  fitPicker,
  fitted,
  offeredPoints,
  offeredSides,
  offeredSizes,
  pacesOf,
  stepAfter,
  targetCentres,
  withGait,
  withMovement,
  withPoint,
} from '..';
import {
  anyEnteredRoutine,
  anyMovementKey,
  line,
  placeAfter,
  wayOf,
} from './routines';

const TO_H = [line('working-trot', 'M C H')];

const lettersOffered = (earlier, key, keep = () => true) =>
  offeredPoints(stepAfter(earlier, key), 'to', 'letter', placeAfter(earlier))
    .filter(keep)
    .map(({name}) => name)
    .sort()
    .join('');

describe('a new step', () => {
  test('starts where the last ended, in the pace before a halt', () => {
    const earlier = [line('medium-canter', 'K E'), line('halt', 'E')];
    expect(stepAfter(earlier, 'circle')).toMatchObject({
      from: 'E',
      to: 'E',
      gait: 'canter',
      variant: 'medium',
    });
  });

  test('starts lateral work collected, in a gait that it allows', () => {
    const walking = [line('free-walk', 'M K')];
    expect(stepAfter(walking, 'shoulder-in')).toMatchObject({
      gait: 'walk',
      variant: 'collected',
    });
    expect(stepAfter(walking, 'half-pass').gait).toBe('trot');
    expect(stepAfter(walking, 'volte').variant).toBe('medium');
  });

  test('is no larger than fits', () => {
    const circle = fitted(stepAfter(TO_H, 'circle'), placeAfter(TO_H));
    expect(circle.circleDiameterM).toBe(12);
    expect(offeredSizes(circle, 'circleDiameterM', placeAfter(TO_H))).toEqual([
      10, 12,
    ]);
  });

  test('does not turn a medium walk into a medium trot', () => {
    const circle = line('circle', 'E', {gait: 'walk', variant: 'medium'});
    expect(withGait(circle, 'trot').variant).toBe('working');
  });

  test("on a circle in a position, has that position's paces", () => {
    const circle = line('circle', 'E', {
      variant: 'working',
      position: 'renvers',
    });
    expect(withGait(circle, 'canter').variant).toBe('collected');
    expect(pacesOf({...circle, position: 'travers'}).walk).toBeUndefined();
  });

  test('keeps its line and note when its movement is changed', () => {
    const step = line('medium-trot', 'H X F', {id: 'a', note: 'Breathe'});
    expect(withMovement(step, 'diagonal')).toMatchObject({
      id: 'a',
      note: 'Breathe',
      via: 'X',
      to: 'F',
      variant: 'medium',
    });
    expect(wayOf(withMovement(step, 'halt'))).toBe('H H');
  });
});

describe('the ends on offer', () => {
  test('follow the wall for shoulder-in and leave it for half-pass', () => {
    const lit = ({advised}) => advised;
    expect(lettersOffered(TO_H, 'shoulder-in', lit)).toBe('EKMSV');
    expect(lettersOffered(TO_H, 'half-pass', lit)).toBe('ABDFILPX');
    expect(lettersOffered(TO_H, 'half-pass')).not.toMatch(/[SEVKGM]/);
  });

  test('can all be ridden', () => {
    fc.assert(
      fc.property(anyEnteredRoutine, anyMovementKey, ({arena, steps}, key) => {
        const place = placeAfter(steps, arena);
        const draft = stepAfter(steps, key);
        const slot = draft.to ? 'from' : 'to';
        const ends =
          key === 'custom' ? [] : offeredPoints(draft, slot, 'letter', place);
        for (const {name} of ends) {
          const step = withPoint(draft, slot, name, place);
          const ride = planRide({arena, steps: [...steps, step]});
          expect(ride.steps[steps.length].sound).toBe(true);
        }
      }),
      {numRuns: 30},
    );
  });

  test.each([
    ['M', 'H M'],
    ['F', 'H X F'],
    ['B', 'H B'],
  ])('leaving the short side, H to %s is %s', (end, way) => {
    const draft = stepAfter(TO_H, 'working-trot');
    expect(wayOf(withPoint(draft, 'to', end, placeAfter(TO_H)))).toBe(way);
  });

  test('go round the short side that lies ahead, until a via is chosen', () => {
    const earlier = [line('working-trot', 'H K')];
    const place = placeAfter(earlier);
    const round = withPoint(
      stepAfter(earlier, 'working-trot'),
      'to',
      'F',
      place,
    );
    expect(wayOf(round)).toBe('K A F');
    expect(wayOf(withPoint(round, 'to', 'D', place))).toBe('K D');
    const across = withPoint(round, 'via', 'D', place);
    expect(wayOf(withPoint(across, 'to', 'P', place))).toBe('K D P');
  });

  test.each([
    ['B R', 'R C H'],
    ['F B', 'B H'],
  ])('after %s, reach H by %s', (before, way) => {
    const earlier = [line('working-trot', before)];
    const draft = stepAfter(earlier, 'working-trot');
    expect(wayOf(withPoint(draft, 'to', 'H', placeAfter(earlier)))).toBe(way);
  });
});

test('the side is asked for only where both can be ridden', () => {
  const entering = [line('working-trot', 'A D')];
  const onCentreLine = line('shoulder-in', 'D X');
  expect(offeredSides(onCentreLine, placeAfter(entering))).toEqual([
    'left',
    'right',
  ]);
  expect(offeredSides(line('shoulder-in', 'H E'), placeAfter(TO_H))).toEqual(
    [],
  );
});

describe.each([
  [360, 172, 'side'],
  [390, 182, 'side'],
  [430, 240, 'side'],
  [422, 240, 'side'],
  [384, 860, 'A'],
])('a picker of %i by %i px', (widthPx, heightPx, seenFrom) => {
  const cases = ARENAS.flatMap(arena => POINT_KINDS.map(kind => [arena, kind]));
  test.each(cases)('keeps whole targets apart: %s, %s', (arena, kind) => {
    const layout = fitPicker({arena, widthPx, heightPx, seenFrom});
    const centres = Object.values(targetCentres(layout, kind));
    const leastPx = TOUCH_PX - 0.01;
    expect(centres).toHaveLength(
      tappablePoints(arena).filter(point => point.kind === kind).length,
    );
    centres.forEach(({x, y}, index) => {
      const toEdgePx = Math.min(x, y, widthPx - x, heightPx - y);
      expect(toEdgePx).toBeGreaterThanOrEqual(leastPx / 2);
      for (const other of centres.slice(0, index)) {
        const apartPx = Math.max(Math.abs(x - other.x), Math.abs(y - other.y));
        expect(apartPx).toBeGreaterThanOrEqual(leastPx);
      }
    });
  });
});
