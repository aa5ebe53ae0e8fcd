// A horse steadies for a sharp turn, and makes up the time on the straight.
import sortedUniq from 'lodash/sortedUniq';

import {limit, mix} from '../geometry';

const EASY_TURN_DEG_PER_SEC = 110;
const BRAKING_MPS2 = 3.5;
// Where the speed is set, before, after and within a turn.
const OFFSETS_M = [0, 0.5, 1, 2, 4, 7];
const WITHIN_SHARES = [0.05, 0.2, 0.8, 0.95];
const REACH_M = OFFSETS_M[OFFSETS_M.length - 1];
// Past this much haste on the straight, the turn is hurried as well.
const MAX_HASTE = 1.4;
const MAX_EFFORT = 4;

export const MAX_CRUISE_MPS = 7.6;

/** The arcs of the joins that set a speed limit: {fromM, toM, mostMps}. */
export const sharpTurnsOf = arcs =>
  arcs
    .map(({startM, lengthM, turnDegPerM, yawDegPerM}) => ({
      fromM: startM,
      toM: startM + lengthM,
      mostMps: EASY_TURN_DEG_PER_SEC / Math.abs(turnDegPerM + yawDegPerM),
    }))
    .filter(turn => turn.mostMps < MAX_CRUISE_MPS);

export const turnsNear = (turns, {fromM, toM}) =>
  turns.filter(
    turn => turn.toM + REACH_M > fromM && turn.fromM - REACH_M < toM,
  );

/** The speed from which the horse can still brake for every turn. */
export const speedLimitMps = (turns, atM) =>
  Math.min(
    ...turns.map(({fromM, toM, mostMps}) =>
      Math.sqrt(
        mostMps ** 2 + 2 * BRAKING_MPS2 * Math.max(0, fromM - atM, atM - toM),
      ),
    ),
  );

/**
 * A span's three keys of pace (ramp, cruise, ramp), bent under the limits of
 * `turns` so that it still takes its time.
 */
export function steadied(keys, {fromM, toM, endSec}, endMps, turns) {
  const [first, cruise, last] = keys;
  if (turns.every(turn => turn.mostMps >= cruise.speedMps)) {
    return keys;
  }
  const placesM = sortedUniq(
    turns
      .flatMap(turn => [
        ...OFFSETS_M.flatMap(offM => [turn.fromM - offM, turn.toM + offM]),
        ...WITHIN_SHARES.map(share => mix(turn.fromM, turn.toM, share)),
      ])
      .filter(atM => atM > fromM + 1e-3 && atM < toM - 1e-3)
      .concat(fromM, cruise.startM, last.startM, toM)
      .sort((a, b) => a - b),
  );
  const limitsMps = placesM.map(atM => speedLimitMps(turns, atM));
  const speedsAt = effort => {
    const topMps = limit(
      MAX_CRUISE_MPS,
      cruise.speedMps,
      effort * cruise.speedMps,
    );
    const rampMps = (edgeMps, share) =>
      Math.sqrt(mix(edgeMps ** 2, topMps ** 2, Math.min(1, share)));
    return placesM.map((atM, index) =>
      Math.min(
        atM < cruise.startM
          ? rampMps(first.speedMps, (atM - fromM) / (cruise.startM - fromM))
          : rampMps(endMps, (toM - atM) / (toM - last.startM)),
        limitsMps[index] * Math.max(1, effort / MAX_HASTE),
      ),
    );
  };
  const keysAt = effort => {
    const speedsMps = speedsAt(effort);
    let sec = first.startSec;
    const bent = placesM.slice(1).map((nextM, index) => {
      const [speedMps, nextMps] = [speedsMps[index], speedsMps[index + 1]];
      const startM = placesM[index];
      const seconds = (2 * (nextM - startM)) / (speedMps + nextMps);
      const gainMps2 = (nextMps - speedMps) / seconds;
      const key = {startSec: sec, startM, speedMps, gainMps2};
      sec += seconds;
      return key;
    });
    return {bent, isInTime: sec <= endSec};
  };
  if (!keysAt(MAX_EFFORT).isInTime) {
    return keys;
  }
  let [low, high] = [1, MAX_EFFORT];
  while (high - low > 1e-6) {
    const middle = (low + high) / 2;
    [low, high] = keysAt(middle).isInTime ? [low, middle] : [middle, high];
  }
  return keysAt(low).bent;
}
