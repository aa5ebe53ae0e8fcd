import {between, distance, limit} from '../dressage/geometry';

// Metres, x across and y along, seen from above with A at the bottom.
// Angles run clockwise like a compass, and 0° points from A towards C.

export {distance};

export const roundToCm = metres => Math.round(metres * 100) / 100;

/** The same angle in whole degrees from 0 to 359. */
export const compassDeg = deg => ((Math.round(deg) % 360) + 360) % 360;

export const compassBearingDeg = (from, to) =>
  (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;

/** Where a point given in an object's own frame lies once the object is placed. */
export const placePoint = (local, {x, y, rotationDeg}) => {
  'worklet';
  const sin = Math.sin((rotationDeg * Math.PI) / 180);
  const cos = Math.cos((rotationDeg * Math.PI) / 180);
  return {
    x: x + local.x * cos + local.y * sin,
    y: y - local.x * sin + local.y * cos,
  };
};

export const localPoint = (point, pose) =>
  placePoint(
    {x: point.x - pose.x, y: point.y - pose.y},
    {x: 0, y: 0, rotationDeg: -pose.rotationDeg},
  );

export const rectangle = (width, depth, x = 0, y = 0) => [
  {x: x - width / 2, y: y - depth / 2},
  {x: x + width / 2, y: y - depth / 2},
  {x: x + width / 2, y: y + depth / 2},
  {x: x - width / 2, y: y + depth / 2},
];

export const boundsOf = points => {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  return {
    minX: Math.min(...xs),
    maxX: Math.max(...xs),
    minY: Math.min(...ys),
    maxY: Math.max(...ys),
  };
};

export const distanceToSegment = (point, a, b) => {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along =
    ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  return distance(point, between(a, b, limit(along, 0, 1)));
};
