import {limit} from '../dressage/geometry';
import {roundedOutline} from './paths';
import {advance, backJoint, beside} from './skeleton';

// Rows of [distance from the hips, half width, share of the hind leg's swing, of the foreleg's].
const TRUNK = [
  [-345, 70, 0.5, 0],
  [-300, 205, 1, 0],
  [-110, 300, 1, 0],
  [130, 312, 0.7, 0],
  [330, 262, 0.2, 0],
  [540, 330, 0, 0],
  [790, 318, 0, 0],
  [980, 246, 0, 0.3],
  [1150, 262, 0, 0.8],
  [1320, 228, 0, 1],
];
const NECK_HALF_WIDTHS = [0, 142, 114, 90, 78];
const MUSCLE_SWING = 0.07;

// Muscles that catch the light: rows of [distance from the hips, distance from the spine].
const HAUNCH = [
  [-285, 30],
  [-235, 175],
  [-70, 245],
  [150, 235],
  [330, 120],
  [300, 22],
  [0, 16],
];
const SHOULDER = [
  [1030, 60],
  [1050, 175],
  [1220, 195],
  [1370, 125],
  [1230, 70],
];

function swingMm(root, hoof) {
  'worklet';
  const reachMm = (root.x - hoof.x) * root.sin + (root.y - hoof.y) * root.cos;
  return reachMm * MUSCLE_SWING;
}

function muscleSwings({hips, shoulders, hooves}) {
  'worklet';
  return [
    {
      left: 1,
      hindMm: swingMm(hips, hooves.LH),
      foreMm: swingMm(shoulders, hooves.LF),
    },
    {
      left: -1,
      hindMm: swingMm(hips, hooves.RH),
      foreMm: swingMm(shoulders, hooves.RF),
    },
  ];
}

export function bodyPath(skeleton) {
  'worklet';
  const swings = muscleSwings(skeleton);
  const flanks = [[], []];
  for (let row = 0; row < TRUNK.length; row++) {
    const rib = TRUNK[row];
    const at = backJoint(skeleton, rib[0]);
    for (let side = 0; side < 2; side++) {
      const {left, hindMm, foreMm} = swings[side];
      const aheadMm = hindMm * rib[2] + foreMm * rib[3];
      flanks[side].push(beside(at, aheadMm, rib[1] * left));
    }
  }
  for (let index = 1; index < skeleton.neck.length; index++) {
    const halfMm = NECK_HALF_WIDTHS[index];
    flanks[0].push(beside(skeleton.neck[index], 0, halfMm));
    flanks[1].push(beside(skeleton.neck[index], 0, -halfMm));
  }
  flanks[0].push(beside(skeleton.poll, 90, 0));
  return roundedOutline(flanks[0].concat(flanks[1].reverse()));
}

function musclePath(skeleton, rows, aheadMm, left) {
  'worklet';
  const points = [];
  for (let row = 0; row < rows.length; row++) {
    const at = backJoint(skeleton, rows[row][0]);
    points.push(beside(at, aheadMm, rows[row][1] * left));
  }
  return roundedOutline(points);
}

export function sheenPath(skeleton) {
  'worklet';
  const swings = muscleSwings(skeleton);
  let d = '';
  for (let side = 0; side < 2; side++) {
    const {left, hindMm, foreMm} = swings[side];
    d += musclePath(skeleton, HAUNCH, hindMm * 0.8, left);
    d += musclePath(skeleton, SHOULDER, foreMm, left);
  }
  return d;
}

function manePath(skeleton) {
  'worklet';
  const {neck, hooves, speedMps} = skeleton;
  const withers = backJoint(skeleton, 1130);
  const flutterMm = (hooves.LF.lift - hooves.RF.lift) * 9;
  const trailMm = 25 + speedMps * 7;
  const crest = [beside(withers, 0, 0, true)];
  const locks = [];
  for (let index = 0; index < neck.length; index++) {
    const at = neck[index];
    crest.push(beside(at, 0, 24));
    if (index > 0) {
      const fallMm = 84 - Math.abs(index - 2) * 12;
      const waveMm = index % 2 ? flutterMm : -flutterMm;
      locks.push(
        beside(at, -110 - trailMm, -fallMm + waveMm + 6, true),
        beside(at, -75, -fallMm * 0.55),
        beside(at, -25 - trailMm, -fallMm - waveMm, true),
        beside(at, 10, -fallMm * 0.5),
      );
    }
  }
  crest.push(beside(skeleton.poll, 40, 0));
  return roundedOutline(crest.concat(locks.reverse()));
}

const TAIL_HALF_WIDTHS = [34, 52, 92, 108];

function tailPath(skeleton) {
  'worklet';
  const {hooves, speedMps, sidewaysMps, turnPerMm} = skeleton;
  // The dock follows the hind legs' reach and the skirt their lift, a quarter stride later.
  const sway = (hooves.LH.y - hooves.RH.y) / 9000;
  const whip = (hooves.LH.lift - hooves.RH.lift) * 0.13;
  // The skirt trails along the line of travel, whichever way the quarters point.
  const trail = limit(sidewaysMps * 0.08, -0.14, 0.14);
  const linkMm = 108 + Math.min(speedMps, 6) * 10;
  let at = backJoint(skeleton, -235);
  const left = [beside(at, 50, 0)];
  const right = [];
  for (let index = 0; index < TAIL_HALF_WIDTHS.length; index++) {
    left.push(beside(at, 0, TAIL_HALF_WIDTHS[index]));
    right.push(beside(at, 0, -TAIL_HALF_WIDTHS[index]));
    const swing = index < 2 ? sway : whip - sway;
    at = advance(at, -linkMm, swing + trail - linkMm * turnPerMm * 0.25);
  }
  const drift = whip * -260;
  left.push(
    beside(at, 20, 84 + drift * 0.5),
    beside(at, -70, 46 + drift * 1.3, true),
    beside(at, 10, 32 + drift * 0.7),
    beside(at, -160, drift * 2, true),
    beside(at, -10, -28 + drift * 0.7),
    beside(at, -70, -46 + drift * 1.3, true),
    beside(at, 20, -84 + drift * 0.5),
  );
  return roundedOutline(left.concat(right.reverse()));
}

export function hairPath(skeleton) {
  'worklet';
  return manePath(skeleton) + tailPath(skeleton);
}
