import memoize from 'lodash/memoize';
import {lateralAt, planRide, poseAt, printsAt} from '../dressage';
import {insideOf, topicOf} from './topics';

// Long enough for two strides of the slowest gait.
const LOOK_BACK_SEC = 3;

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
  const [first, next] = printsAt(ride, ride.totalSec * 0.6, LOOK_BACK_SEC)
    .filter(print => print.hoof === hoof)
    .slice(-2);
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
