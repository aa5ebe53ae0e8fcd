// Plans the work on one spot, between two stretches of travel.
import {RHYTHMS} from '../horse';
import {fieldOf} from '../movements';
import {isOffPace} from '../problems';
import {shiftForRoom} from '../spot';
import {planPace} from './pace';

const TURN_EASE_SEC = 0.8;
const TURN_BEND_DEG = 20;
const TURN_FLEXION_DEG = 14;

/** Moves the whole station, so that the horse stays clear of the boards. */
export function placeStation(passes, arenaLengthM) {
  const spots = passes.map(pass => pass.route.spot);
  const {x, y} = shiftForRoom(spots, arenaLengthM);
  return spots.map(spot => ({...spot, x: spot.x + x, y: spot.y + y}));
}

function legsOf({route, moveFromSec: startSec, moveToSec: endSec}) {
  const {setting, spot, leads} = route;
  const {step, movement, gait} = setting;
  const seconds = endSec - startSec;
  const counted = (kind, total) => [
    {kind, startSec, endSec, index: 1, total, everySec: seconds / total},
  ];
  if (route.fault || gait === 'halt') {
    return {gait: {rhythm: null}, counts: []};
  }
  if (!spot.turnDeg) {
    // A longer piaffe has more steps, not slower ones.
    const steps =
      movement.key === 'piaffe' && isOffPace(setting)
        ? Math.max(1, Math.round(seconds / movement.secPerCount))
        : fieldOf(step, 'count');
    return {
      gait: {rhythm: movement.key, strides: Math.max(2, steps) / 2},
      counts: counted(movement.key, steps),
    };
  }
  const rhythm = gait === 'canter' ? 'pirouette' : 'walk';
  const strides = Math.max(1, Math.round(seconds / RHYTHMS[rhythm].strideSec));
  return movement.key.endsWith('pirouette')
    ? {
        gait: {rhythm, lead: leads[0], strides},
        counts: counted('pirouette', strides),
      }
    : {gait: {rhythm}, counts: []};
}

/** A turn on the forehand only flexes the poll; the others bend the body. */
function holdOf({
  route: {spot, side},
  moveFromSec: startSec,
  moveToSec: endSec,
}) {
  const easeSec = Math.min(TURN_EASE_SEC, (endSec - startSec) / 3);
  const bendDeg = spot.pivotM > 0 ? 0 : TURN_BEND_DEG;
  return {
    bend: {
      secs: [startSec, startSec + easeSec, endSec - easeSec, endSec],
      values: [1, side * bendDeg, side * TURN_FLEXION_DEG],
    },
  };
}

/** Gives the pass its `gaits`, `holds` and `counts`, and returns its phase. */
export function planSpot(pass, spot) {
  const {moveFromSec: startSec, moveToSec: endSec} = pass;
  const {gait, counts} = legsOf(pass);
  pass.gaits = [{startSec, lead: 0, ...gait}];
  pass.counts = counts;
  pass.holds = spot.turnDeg ? [holdOf(pass)] : [];
  const whole = {startSec, endSec, fromM: 0, toM: 1};
  const brakingSec = spot.turnDeg ? TURN_EASE_SEC : TURN_EASE_SEC / 2;
  return {startSec, spot, pace: planPace([whole], true, true, {brakingSec})};
}
