import {RAD_PER_DEG} from '../dressage/geometry';
import {HOOVES} from '../dressage/horse';
import {bodyPath, hairPath, sheenPath} from './horseBody';
import {hoofPath, legsPath} from './horseLegs';
import {
  BIT_MM,
  HAND_MM,
  headShapes,
  plainHeadShapes,
  plainRiderShapes,
  riderShapes,
  seatShapes,
} from './horseParts';
import {pair, tenths} from './paths';
import {project, rotationDeg} from './projection';
import {MM_PER_M, beside, horsePlace, horseSkeleton, joint} from './skeleton';

/** The box, in the drawing's millimetres, that holds any pose. The saddle is its centre. */
export const HORSE_BOX_MM = {x: -1250, y: -2150, width: 2500, height: 4300};

function reinsPath(skeleton, headLength, salute) {
  'worklet';
  const rider = joint(0, 0, skeleton.shoulders.turn);
  const slackMm = 130 + Math.max(0, skeleton.stretch) * 100;
  let d = '';
  for (let left = -1; left <= 1; left += 2) {
    const inHand = salute ? 1 : left;
    const hand = beside(rider, HAND_MM.ahead, HAND_MM.aside * inHand);
    const neck = beside(skeleton.neck[1], 0, slackMm * left);
    const jowl = beside(skeleton.poll, 60, (slackMm + 45) * left);
    const bit = beside(
      skeleton.poll,
      BIT_MM.ahead * headLength,
      BIT_MM.aside * left,
    );
    d += `M${pair(hand.x, hand.y)}C${pair(neck.x, neck.y)}${pair(jowl.x, jowl.y)}${pair(bit.x, bit.y)}`;
  }
  return d;
}

/** The outlines of the legs and of each hoof, by name. */
export function drawLegs(pose) {
  'worklet';
  const skeleton = horseSkeleton(pose);
  const paths = {legs: legsPath(skeleton)};
  for (let index = 0; index < HOOVES.length; index++) {
    paths[HOOVES[index]] = hoofPath(skeleton, HOOVES[index]);
  }
  return paths;
}

/**
 * The outlines that bend with the pose, and the placing of the rigid parts. A plain horse has
 * its legs here; any other takes them from `drawLegs`. In a `salute` the left hand has both reins.
 */
export function drawHorse(pose, detail, salute) {
  'worklet';
  const skeleton = horseSkeleton(pose);
  const {poll, shoulders, stretch} = skeleton;
  // On the bit the face is near the vertical, so from above it looks shorter.
  const headLength = 0.9 + 0.1 * stretch;
  const paths = {body: bodyPath(skeleton), hair: hairPath(skeleton)};
  if (detail === 'plain') {
    paths.legs = legsPath(skeleton);
  } else {
    paths.sheen = sheenPath(skeleton);
    paths.reins = reinsPath(skeleton, headLength, salute);
  }
  return {
    paths,
    places: {
      head: {
        x: poll.x,
        y: poll.y,
        deg: -poll.turn / RAD_PER_DEG,
        length: headLength,
      },
      rider: {x: 0, y: 0, deg: -shoulders.turn / RAD_PER_DEG, length: 1},
    },
  };
}

/** Where the drawing's origin lies in pixels, and how far it is turned. */
export function placeHorse(pose, projection) {
  'worklet';
  const place = horsePlace(pose);
  const {x, y} = project(projection, place);
  return {x, y, deg: rotationDeg(projection, place.headingDeg)};
}

/**
 * The horse from the ground up. A layer is a changing outline (`path` names it, `paint` colours
 * it) or fixed `shapes`, which move as one if `part` names their placing.
 * `detail` is 'plain' for a small horse, 'full', or 'hooves' to show them through the body.
 * `salute` is how far the rider's right arm has dropped, from 0 to 1.
 */
export function horseLayers({coat, palette, detail, salute = 0}) {
  const legs = {path: 'legs', paint: {fill: coat, fillOpacity: 0.72}};
  const body = {path: 'body', paint: {fill: coat}};
  const hair = {path: 'hair', paint: {fill: palette.hair}};
  if (detail === 'plain') {
    // The rim parts a small horse from the line under it, which has its colour.
    const rim = {stroke: palette.rim, strokeWidth: 45};
    return [
      legs,
      {...body, paint: {fill: coat, ...rim}},
      hair,
      {part: 'head', shapes: plainHeadShapes(coat, rim)},
      {part: 'rider', shapes: plainRiderShapes(palette)},
    ];
  }
  const hoofEdge = {
    stroke: palette.ground,
    strokeWidth: 7,
    strokeOpacity: 0.5,
  };
  return [
    {...legs, isLeg: true},
    body,
    {path: 'sheen', paint: {fill: palette.sheen, fillOpacity: 0.14}},
    {
      path: 'reins',
      paint: {fill: 'none', stroke: palette.rein, strokeWidth: 11},
    },
    hair,
    {part: 'head', shapes: headShapes(coat, palette)},
    {shapes: seatShapes(palette)},
    {part: 'rider', shapes: riderShapes(palette, salute)},
    ...(detail === 'hooves' ? HOOVES : []).map(key => ({
      path: key,
      isLeg: true,
      paint: {...hoofEdge, fill: palette.hoof[key]},
    })),
  ];
}

const placing = ({x, y, deg, length}) =>
  `translate(${tenths(x)} ${tenths(y)}) rotate(${tenths(deg)}) scale(1 ${length.toFixed(2)})`;

/** A still horse as one group shape, `enlarge` times life size. */
export function horseShape(
  pose,
  {
    projection,
    palette,
    coat = palette.gait[pose.gait],
    detail = 'full',
    enlarge = 1,
    opacity = 1,
  },
) {
  const body = drawHorse(pose, detail);
  const paths = {...(detail !== 'plain' && drawLegs(pose)), ...body.paths};
  const {x, y, deg} = placeHorse(pose, projection);
  const scale = (projection.pxPerM * enlarge) / MM_PER_M;
  return {
    type: 'group',
    opacity,
    transform: `translate(${tenths(x)} ${tenths(y)}) rotate(${tenths(deg)}) scale(${scale.toFixed(5)})`,
    shapes: horseLayers({coat, palette, detail}).map(layer =>
      layer.path
        ? {type: 'path', d: paths[layer.path], ...layer.paint}
        : {
            type: 'group',
            shapes: layer.shapes,
            ...(layer.part && {transform: placing(body.places[layer.part])}),
          },
    ),
  };
}
