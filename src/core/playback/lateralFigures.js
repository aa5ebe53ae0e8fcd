import {sideOfSign, signOfSide} from '../dressage/geometry';

// Less than this is flexion at the poll, not bend through the body.
const STRAIGHT_DEG = 5;

/** A measure from `lateralAt` in words. The bend is the one seen, not the one asked for. */
export function lateralFigures({side, angleDeg, bendDeg, tracks}, t) {
  const bend =
    Math.abs(bendDeg) < STRAIGHT_DEG
      ? 'none'
      : sideOfSign(bendDeg * signOfSide(side));
  return {
    angle: t('simulation.degrees', {value: Math.round(angleDeg)}),
    bend: t(`simulation.bends.${bend}`),
    tracks,
  };
}
