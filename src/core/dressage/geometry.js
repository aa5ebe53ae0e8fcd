// Metres and degrees; headings run anticlockwise from +x. Sides are signs:
// +1 is left (anticlockwise) and -1 is right.

export const RAD_PER_DEG = Math.PI / 180;

export function distance(a, b) {
  'worklet';
  return Math.sqrt((a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y));
}

export function bearingDeg(from, to) {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x) / RAD_PER_DEG;
}

/** The same angle as the shortest turn, from -180 to 180. */
export function wrapDeg(deg) {
  'worklet';
  return deg - 360 * Math.round(deg / 360);
}

export const turnSizeDeg = (fromDeg, toDeg) =>
  Math.abs(wrapDeg(toDeg - fromDeg));

/** The nearest heading along or across the arena. */
export const squareDeg = headingDeg => 90 * Math.round(headingDeg / 90);

export function advance(point, headingDeg, metres) {
  'worklet';
  return {
    x: point.x + metres * Math.cos(headingDeg * RAD_PER_DEG),
    y: point.y + metres * Math.sin(headingDeg * RAD_PER_DEG),
  };
}

/** How far a point lies to the left of the line through `origin`. */
export function leftOfM(point, origin, headingDeg) {
  'worklet';
  return (
    (point.y - origin.y) * Math.cos(headingDeg * RAD_PER_DEG) -
    (point.x - origin.x) * Math.sin(headingDeg * RAD_PER_DEG)
  );
}

export function mix(from, to, share) {
  'worklet';
  return from + (to - from) * share;
}

// lodash's clamp cannot run on the UI thread.
export function limit(value, low, high) {
  'worklet';
  return value < low ? low : value > high ? high : value;
}

/** Rises from 0 to 1 with no jolt at either end. */
export function ease(share) {
  'worklet';
  const t = limit(share, 0, 1);
  return t * t * (3 - 2 * t);
}

export const between = (a, b, share) => ({
  x: mix(a.x, b.x, share),
  y: mix(a.y, b.y, share),
});

export const signOfSide = side =>
  side === 'left' ? 1 : side === 'right' ? -1 : 0;

export function sideOfSign(sign) {
  'worklet';
  return sign > 0 ? 'left' : sign < 0 ? 'right' : null;
}
