import last from 'lodash/last';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import {SIDES} from '../../constants/enumerations';
import {
  movementOf,
  planRide,
  pointNamesOf,
  pointOf,
  tappablePoints,
  timeStep,
} from '../dressage';
import {bearingDeg, turnSizeDeg} from '../dressage/geometry';
import {otherSide} from './mirror';
import {endOf, paceAfter, stepAfter} from './nextStep';
import {checkAt, isSamePoint} from './place';
import {isOnTrack, stepsThrough, trackStops} from './track';

const STRAIGHT_ON_DEG = 45;
const FACING_C_DEG = 90;
// The straightest way to the track may end in a corner too tight to ride.
const WAYS_TRIED = 5;
// A diagonal is begun just after a short side.
const DIAGONALS = {left: ['FH', 'HF'], right: ['KM', 'MK']};

const facingDeg = before => before.headingDeg ?? FACING_C_DEG;

const offDeg = (from, to, headingDeg) =>
  turnSizeDeg(headingDeg, bearingDeg(from, to));

/** The points of the track that lie nearest to a line from the point, the nearest first. */
function trackPointsTowards(name, headingDeg, arena) {
  if (isOnTrack(name, arena)) {
    return [name];
  }
  const point = pointOf(name, arena);
  const onTrack = tappablePoints(arena).filter(each =>
    isOnTrack(each.name, arena),
  );
  return sortBy(onTrack, each => offDeg(point, each, headingDeg))
    .slice(0, WAYS_TRIED)
    .map(each => each.name);
}

/** The way the horse should face as the step begins. In lateral work that is along the arena. */
function settingOffDeg(step, arena) {
  const [from, next] = pointNamesOf(step).map(name => pointOf(name, arena));
  if (!next || next === from) {
    return FACING_C_DEG;
  }
  return movementOf(step.movementKey).lateral && next.y !== from.y
    ? Math.sign(next.y - from.y) * FACING_C_DEG
    : bearingDeg(from, next);
}

/** Whether the steps after the first join up. Only a planned ride shows a turn too tight to round. */
export const joinsUp = (steps, arena) =>
  !planRide({arena, steps}).problems.some(
    ({code, stepIndex}) => code === 'about-turn' && stepIndex > 0,
  );

/** Whether each step can be ridden on from the one before, with no break. */
export function flows(steps, {before, arena}) {
  let state = before;
  return steps.every(step => {
    const {problems, end} = checkAt(step, {before: state, arena});
    state = end;
    return !problems.some(
      ({code, blocking}) => blocking || code === 'gap' || code === 'about-turn',
    );
  });
}

/** Groups of possible links, the likeliest first. Each is worked out only if asked for. */
function* candidateLinks(earlier, next, {exit, entry}, {before, arena}) {
  const [start, goal] = [endOf(last(earlier)), next.from];
  const {gait, variant} = paceAfter(earlier, each =>
    ['collected', 'working'].includes(each),
  );
  const model = stepAfter(earlier, `${variant}-${gait}`);
  const leave = (to, rein) => [
    ...(exit === start ? [] : [exit]),
    ...trackStops(exit, to, rein, arena),
  ];
  const arrive = entry === goal ? [] : [goal];
  const round = rein =>
    stepsThrough(model, start, [...leave(entry, rein), ...arrive]);
  const changingRein = rein =>
    DIAGONALS[rein].map(([from, to]) => [
      ...stepsThrough(model, start, leave(from, rein)),
      {
        ...model,
        movementKey: 'diagonal',
        from,
        via: 'X',
        to,
        change: gait === 'canter' ? 'trot' : null,
      },
      ...stepsThrough(model, to, [
        ...trackStops(to, entry, otherSide(rein), arena),
        ...arrive,
      ]),
    ]);
  const isStraightOn =
    (exit !== start || entry !== goal) &&
    offDeg(pointOf(start, arena), pointOf(goal, arena), facingDeg(before)) <=
      STRAIGHT_ON_DEG;
  yield isStraightOn ? [stepsThrough(model, start, [goal])] : [];
  yield (before.rein ? [before.rein] : SIDES).map(round);
  yield before.rein ? [round(otherSide(before.rein))] : [];
  yield SIDES.flatMap(changingRein);
}

/**
 * The steps that close the gap between `earlier` and `next`: along the track on
 * the present rein, and across a diagonal if `next` is ridden on the other one.
 */
export function linkBetween(earlier, next, place) {
  const {arena} = place;
  const start = endOf(last(earlier));
  const isKnown = [start, ...pointNamesOf(next)].every(name =>
    pointOf(name, arena),
  );
  if (!isKnown || isSamePoint(start, next.from, arena)) {
    return null;
  }
  const exits = trackPointsTowards(start, facingDeg(place.before), arena);
  const entries = trackPointsTowards(
    next.from,
    settingOffDeg(next, arena) + 180,
    arena,
  );
  const ways = times(Math.max(exits.length, entries.length), rank => ({
    exit: exits[rank] ?? exits[0],
    entry: entries[rank] ?? entries[0],
  }));
  const lengthM = link => sumBy(link, step => timeStep(step, place).lengthM);
  const firstInto = following => {
    for (const way of ways) {
      for (const links of candidateLinks(earlier, next, way, place)) {
        const found = sortBy(links, lengthM).find(
          link =>
            flows([...link, ...following], place) &&
            joinsUp([last(earlier), ...link, ...following], arena),
        );
        if (found) {
          return found;
        }
      }
    }
    return null;
  };
  return firstInto([next]) ?? firstInto([]);
}
