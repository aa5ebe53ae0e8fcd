import chunk from 'lodash/chunk';
import findLast from 'lodash/findLast';
import last from 'lodash/last';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {SIDES} from '../../constants/enumerations';
import {
  arenaSize,
  lettersOf,
  pointOf,
  tappablePoints,
  timeStep,
} from '../dressage';
import {inwardDeg} from '../dressage/arena';
import {bearingDeg, signOfSide, wrapDeg} from '../dressage/geometry';
import {pointNamesOf} from '../dressage/timing';
import {otherSide} from './mirror';
import {endOf, paceAfter, stepAfter} from './nextStep';
import {checkAt, isSamePoint} from './offers';

const STRAIGHT_ON_DEG = 45;
const FACING_C_DEG = 90;
// A diagonal is begun just after a short side.
const DIAGONALS = {left: ['FH', 'HF'], right: ['KM', 'MK']};

export const isOnTrack = (name, arena) =>
  inwardDeg(pointOf(name, arena), arena) !== null;

const offDeg = (from, to, headingDeg) =>
  Math.abs(wrapDeg(bearingDeg(from, to) - headingDeg));

/** Metres along the track from one point on it to another, on the given rein. */
function trackM(from, to, rein, arena) {
  const {widthM, lengthM} = arenaSize(arena);
  const lapM = 2 * (widthM + lengthM);
  const anticlockwiseM = name => {
    const {x, y} = pointOf(name, arena);
    return y === 0 || x === widthM ? x + y : lapM - x - y;
  };
  const aheadM = (anticlockwiseM(to) - anticlockwiseM(from)) * signOfSide(rein);
  return (aheadM + lapM) % lapM;
}

/** The fewest points after `from` that keep a line on the track as far as `to`. */
export function trackStops(from, to, rein, arena) {
  const aheadM = name => trackM(from, name, rein, arena);
  if (aheadM(to) === 0) {
    return [];
  }
  const passed = lettersOf(arena)
    .filter(({onWall}) => onWall)
    .map(({name}) => name)
    .filter(name => aheadM(name) > 0 && aheadM(name) < aheadM(to));
  const line = {movementKey: 'working-trot', gait: 'trot', from};
  const stop = findLast(
    [...sortBy(passed, aheadM), to],
    name => timeStep({...line, to: name}, {arena}).lengthM === aheadM(name),
  );
  return [stop, ...trackStops(stop, to, rein, arena)];
}

/** Copies of `model` that ride from `from` through `stops`, two stops to a step. */
export const stepsThrough = (model, from, stops) =>
  chunk(stops, 2).map((pair, index) => ({
    ...model,
    id: null,
    from: index ? stops[2 * index - 1] : from,
    via: pair.length > 1 ? pair[0] : null,
    to: last(pair),
  }));

/** Where a line through the point, on that heading, meets the track. */
function trackPointTowards(name, headingDeg, arena) {
  if (isOnTrack(name, arena)) {
    return name;
  }
  const point = pointOf(name, arena);
  const onTrack = tappablePoints(arena).filter(each =>
    isOnTrack(each.name, arena),
  );
  return minBy(onTrack, each => offDeg(point, each, headingDeg)).name;
}

function settingOffDeg(step, arena) {
  const [from, next] = pointNamesOf(step).map(name => pointOf(name, arena));
  return next && next !== from ? bearingDeg(from, next) : FACING_C_DEG;
}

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

/** Groups of possible links, the group that a rider would choose first. */
function candidateLinks(earlier, next, {before, arena}) {
  const [start, goal] = [endOf(last(earlier)), next.from];
  const {gait, variant} = paceAfter(earlier, each =>
    ['collected', 'working'].includes(each),
  );
  const model = stepAfter(earlier, `${variant}-${gait}`);
  const headingDeg = before.headingDeg ?? FACING_C_DEG;
  const exit = trackPointTowards(start, headingDeg, arena);
  const entry = trackPointTowards(
    goal,
    settingOffDeg(next, arena) + 180,
    arena,
  );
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
    offDeg(pointOf(start, arena), pointOf(goal, arena), headingDeg) <=
      STRAIGHT_ON_DEG;
  return [
    isStraightOn ? [stepsThrough(model, start, [goal])] : [],
    (before.rein ? [before.rein] : SIDES).map(round),
    SIDES.map(round),
    SIDES.flatMap(changingRein),
  ];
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
  const groups = candidateLinks(earlier, next, place);
  const shortestInto = following => {
    for (const links of groups) {
      const sound = links.filter(link => flows([...link, ...following], place));
      if (sound.length) {
        return minBy(sound, link =>
          sumBy(link, step => timeStep(step, place).lengthM),
        );
      }
    }
    return null;
  };
  return shortestInto([next]) ?? shortestInto([]);
}
