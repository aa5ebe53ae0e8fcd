import {otherSide} from '../routines';

// Less than this is flexion at the poll, not bend through the body.
const STRAIGHT_DEG = 5;

/** What `lateralAt` measured, in words. A horse bent the wrong way is said to be. */
export function lateralFigures({side, angleDeg, bendDeg, tracks}, t) {
  const bentTo = bendDeg < 0 ? otherSide(side) : side;
  return {
    angle: t('simulation.degrees', {value: Math.round(angleDeg)}),
    bend: t(
      `simulation.bends.${Math.abs(bendDeg) < STRAIGHT_DEG ? 'none' : bentTo}`,
    ),
    tracks,
  };
}
