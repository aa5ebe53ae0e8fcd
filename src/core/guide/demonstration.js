import memoize from 'lodash/memoize';
import {lateralAt, planRide, poseAt, printsAt} from '../dressage';
import {insideOf, topicOf} from './topics';

// Longer than a stride of the slowest gait.
const STRIDE_AT_MOST_SEC = 1.5;

/** A wider view of a slanting line would show the wall or the centre line jump as it loops. */
export const MAX_VIEW_ACROSS_M = 6.4;

const idOf = ({key, side, gait, fault}) => [key, side, gait, fault].join();

function plan({key, side, gait, fault}) {
  const {lines, faults} = topicOf(key);
  const [from, to] = lines[side];
  const step = {movementKey: key, gait, from, to, side, repeats: 1};
  const ride = planRide(
    {arena: '20x60', steps: [step]},
    {postures: fault ? {0: faults[fault]} : {}},
  );
  // Loops start on the same footfall, which keeps two horses in step.
  const hoof =
    gait === 'canter' && insideOf({key, side}) === 'right' ? 'RH' : 'LH';
  const middleSec = ride.totalSec / 2;
  const prints = printsAt(
    ride,
    middleSec + STRIDE_AT_MOST_SEC,
    2 * STRIDE_AT_MOST_SEC,
  ).filter(print => print.hoof === hoof);
  const index = prints.findIndex(({landedSec}) => landedSec > middleSec);
  const [first, next] = prints.slice(index - 1);
  return {
    id: idOf({key, side, gait, fault}),
    key,
    side,
    gait,
    step,
    ride,
    // Away from the wall, or the way the horse is heading.
    openSide: ride.steps[0].rein ?? side,
    startSec: first.landedSec,
    strideSec: next.landedSec - first.landedSec,
    repeatM: {x: next.x - first.x, y: next.y - first.y},
    pose: poseAt(ride, first.landedSec),
    measures: lateralAt(ride, first.landedSec),
  };
}

/**
 * One stride from the middle of a movement, ridden well or with a `fault`. It ends as it
 * began, `repeatM` further on, so it can be looped. There are few, so each is planned once.
 */
export const demonstrate = memoize(plan, idOf);
