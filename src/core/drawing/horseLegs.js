import {HOOVES} from '../dressage/horse';
import {pair, roundedOutline} from './paths';
import {LEG_ROOT_MM, beside, joint} from './skeleton';

/**
 * A horseshoe round a joint, toe forward. `fullness` runs from 0, where the
 * iron has worn to nothing, to 1, a solid hoof.
 */
export function shoePath(at, radius, fullness) {
  'worklet';
  const point = (ahead, left) => {
    const {x, y} = beside(at, ahead * radius, left * radius);
    return pair(x, y);
  };
  const hollow = 1 - fullness;
  const toe = -0.95 + 2.7 * hollow;
  const wall = 1.65 * hollow;
  const heel = 0.3 + 0.4 * hollow;
  return (
    `M${point(-0.95, 0.7)}C${point(1.75, 1.9)}${point(1.75, -1.9)}${point(-0.95, -0.7)}` +
    `L${point(-0.95, -heel)}C${point(toe, -wall)}${point(toe, wall)}${point(-0.95, heel)}Z`
  );
}

function limbPath(skeleton, key) {
  'worklet';
  const hoof = skeleton.hooves[key];
  const isFore = key[1] === 'F';
  const root = beside(
    isFore ? skeleton.shoulders : skeleton.hips,
    0,
    key[0] === 'L' ? LEG_ROOT_MM : -LEG_ROOT_MM,
  );
  const lengthMm = Math.hypot(hoof.x - root.x, hoof.y - root.y);
  const along = joint(
    root.x,
    root.y,
    Math.atan2(root.x - hoof.x, root.y - hoof.y),
  );
  const topMm = isFore ? 80 : 115;
  return roundedOutline([
    beside(along, 0, topMm),
    beside(along, lengthMm * 0.45, topMm * 0.75),
    beside(along, lengthMm * 0.7, 30),
    beside(along, lengthMm + 25, 50),
    beside(along, lengthMm + 25, -50),
    beside(along, lengthMm * 0.7, -30),
    beside(along, lengthMm * 0.45, -topMm * 0.75),
    beside(along, 0, -topMm),
  ]);
}

export function legsPath(skeleton) {
  'worklet';
  let d = '';
  for (let index = 0; index < HOOVES.length; index++) {
    d += limbPath(skeleton, HOOVES[index]);
  }
  return d;
}

export const HOOF_RADIUS_MM = 68;

/** Solid while it bears weight, an open shoe, nearer the eye, while it is in the air. */
export function hoofPath(skeleton, key) {
  'worklet';
  const hoof = skeleton.hooves[key];
  return shoePath(
    hoof,
    HOOF_RADIUS_MM * (1 + 0.15 * hoof.lift),
    hoof.down ? 0.88 : 0.36,
  );
}
