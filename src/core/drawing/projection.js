import {RAD_PER_DEG} from '../dressage/geometry';

// How far the picture is turned clockwise. "side" lays the arena down with A on the left.
const TURN_DEG = {A: 0, side: 90, C: 180};

/**
 * The one conversion from arena metres (y towards C) to SVG pixels (y down).
 * The arena point `centreM` lands on the pixel `centrePx`.
 */
export function createProjection({
  pxPerM,
  seenFrom = 'A',
  centreM = {x: 0, y: 0},
  centrePx = {x: 0, y: 0},
}) {
  const turnDeg = TURN_DEG[seenFrom];
  const cos = Math.round(Math.cos(turnDeg * RAD_PER_DEG)) * pxPerM;
  const sin = Math.round(Math.sin(turnDeg * RAD_PER_DEG)) * pxPerM;
  return {pxPerM, turnDeg, cos, sin, centreM, centrePx};
}

export function rescale(projection, pxPerM) {
  const {cos, sin} = projection;
  return {
    ...projection,
    pxPerM,
    cos: Math.sign(cos) * pxPerM,
    sin: Math.sign(sin) * pxPerM,
  };
}

export function project(projection, point) {
  'worklet';
  const {cos, sin, centreM, centrePx} = projection;
  const x = point.x - centreM.x;
  const y = point.y - centreM.y;
  return {x: centrePx.x + x * cos + y * sin, y: centrePx.y + x * sin - y * cos};
}

/** The SVG rotation that points a drawing made nose-up along `headingDeg`. */
export function rotationDeg(projection, headingDeg) {
  'worklet';
  return 90 - headingDeg + projection.turnDeg;
}
