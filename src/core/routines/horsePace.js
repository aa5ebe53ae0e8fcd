import clamp from 'lodash/clamp';
import round from 'lodash/round';
import {LIMITS} from '../../constants/limits';
import {arenaSize, paceSpeedMps} from '../dressage';
import {everydayVariant} from './nextStep';

const usualSec = (gait, arena) =>
  arenaSize(arena).lengthM / paceSpeedMps(gait, everydayVariant(gait));

/** How long a whole long side takes in the gait's everyday pace. */
export const longSideSec = (gait, percent, arena) =>
  round((usualSec(gait, arena) * 100) / percent, 1);

export const percentForLongSide = (gait, seconds, arena) =>
  clamp(
    round((usualSec(gait, arena) * 100) / seconds, 1),
    LIMITS.pacePercent.min,
    LIMITS.pacePercent.max,
  );

export const longSideRange = (gait, arena) => ({
  min: longSideSec(gait, LIMITS.pacePercent.max, arena),
  max: longSideSec(gait, LIMITS.pacePercent.min, arena),
});
