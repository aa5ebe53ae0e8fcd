import {ARENA_WIDTH_M, CENTRE_X} from '../dressage/arena';
import {
  RAD_PER_DEG,
  bearingDeg,
  leftOfM,
  limit,
  mix,
  wrapDeg,
} from '../dressage/geometry';
import {HOOVES} from '../dressage/horse';
import {roundedOutline} from './paths';
import {LEG_ROOT_MM, MM_PER_M} from './skeleton';

// The horse from the front, in millimetres: the ground at y = 0, its left on the viewer's right.
export const HEAD_ON_BOX_MM = {x: -720, y: -2160, width: 1440, height: 2200};

// Rows of [height, half width], from the top down. A third entry marks a corner.
// prettier-ignore
const SHAPES = {
  quarters: [[1600, 120], [1500, 310], [1120, 335], [860, 230]],
  barrel: [[1540, 140], [1330, 340], [980, 325], [830, 130]],
  chest: [[1900, 95], [1600, 175], [1330, 290], [990, 290], [820, 215], [900, 60]],
  head: [[1945, 45], [2120, 112, true], [1960, 138], [1870, 118], [1760, 158], [1540, 92], [1370, 104], [1300, 56]],
  blaze: [[1860, 0, true], [1770, 48], [1640, 18], [1440, 30], [1390, 0, true]],
  leg: [[1080, 120], [800, 98], [560, 48], [470, 70], [380, 42], [200, 42], [145, 62], [100, 50], [0, 84, true]],
};
const LEG_TOP_MM = 1080;
const LIFT_MM = {F: 260, H: 170};
const NECK_MM = 750;
const BOARDS_MM = 700;
const NEAR_BOARDS_M = 1.6;
// A pair of legs begins to cross, and crosses fully, at these angles to the line of travel.
const CROSSES_DEG = {from: 16, fully: 20.5};
const CROSSED_BY_MM = 130;
// At life size the sideways stride of a shallow half-pass would be a pixel or two.
const SIDEWAYS_GAIN = 1.6;
const MOST_ASIDE_MM = 620;

/** `centreAt(height)` gives the middle of the shape at each height, so that it can lean. */
function upright(rows, centreAt) {
  'worklet';
  const right = [];
  const left = [];
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    const {x, y} = centreAt(row[0]);
    right.push({x: x + row[1], y, sharp: row[2]});
    left.push({x: x - row[1], y, sharp: row[2]});
  }
  return roundedOutline(right.concat(left.reverse()));
}

/** The ground, and the boards if the horse is coming along them: they tell travers from renvers. */
function groundPath(pose, viewDeg) {
  'worklet';
  const ground = `M-${BOARDS_MM} 10H${BOARDS_MM}`;
  const wallX = pose.x < CENTRE_X ? 0 : ARENA_WIDTH_M;
  const isAlong = Math.abs(Math.cos(viewDeg * RAD_PER_DEG)) < 0.1;
  if (!isAlong || Math.abs(pose.x - wallX) > NEAR_BOARDS_M) {
    return ground;
  }
  const side = Math.sign(leftOfM({x: wallX, y: pose.y}, pose, viewDeg));
  return `${ground}M${side * BOARDS_MM} 10v-480m${side * -16} 0v480`;
}

/** How far a leg crosses its partner, from 0 to 1. It is the one on the side the horse leaves. */
function crossingShare({hips, shoulders, travelDeg, gait}, key) {
  'worklet';
  if (gait === 'canter') {
    return 0;
  }
  const offLine = deg => wrapDeg(deg - travelDeg) * (key[0] === 'L' ? 1 : -1);
  const angleDeg =
    key[1] === 'F'
      ? Math.max(
          offLine(shoulders.headingDeg),
          offLine(bearingDeg(hips, shoulders)),
        )
      : offLine(hips.headingDeg);
  const {from, fully} = CROSSES_DEG;
  return limit((angleDeg - from) / (fully - from), 0, 1);
}

/**
 * Seen along the line of travel, each hoof lands on its own track, and a crossing leg swings
 * over its partner while it is in the air. Seen `facingHorse`, as from C in a half-pass, all
 * four stride sideways.
 */
export function drawHeadOn(pose, facingHorse) {
  'worklet';
  const {hips, shoulders, hooves} = pose;
  const viewDeg = facingHorse ? bearingDeg(hips, shoulders) : pose.travelDeg;
  const across = point => leftOfM(point, pose, viewDeg) * MM_PER_M;
  const turnOf = deg => (deg - viewDeg) * RAD_PER_DEG;
  const at = x => height => ({x, y: -height});
  const chestX = across(shoulders);
  const neckTurn = turnOf(shoulders.headingDeg + pose.neck.flexionDeg);
  // Half the true reach: a head that far aside would leave the small picture.
  const headX = chestX + (Math.sin(neckTurn) * NECK_MM) / 2;
  const paths = {
    ground: groundPath(pose, viewDeg),
    behind:
      upright(SHAPES.quarters, at(across(hips))) +
      upright(SHAPES.barrel, at(0)),
    chest: upright(SHAPES.chest, height => ({
      x: mix(chestX, headX, Math.max(height - 1330, 0) / 570),
      y: -height,
    })),
    head: upright(SHAPES.head, at(headX)),
    blaze: upright(SHAPES.blaze, at(headX + Math.sin(neckTurn) * 50)),
  };
  const gain = pose.gait === 'canter' ? 1 : SIDEWAYS_GAIN;
  for (let index = 0; index < HOOVES.length; index++) {
    const key = HOOVES[index];
    const end = key[1] === 'F' ? shoulders : hips;
    const asideMm = key[0] === 'L' ? LEG_ROOT_MM : -LEG_ROOT_MM;
    const rootX = across(end) + asideMm * Math.cos(turnOf(end.headingDeg));
    const {lift} = hooves[key];
    const trackX = across(hooves[key]);
    const partnerX = across(hooves[(key[0] === 'L' ? 'R' : 'L') + key[1]]);
    const crossedX = partnerX - Math.sign(asideMm) * CROSSED_BY_MM;
    const hoofX = facingHorse
      ? limit(mix(rootX, trackX, gain), -MOST_ASIDE_MM, MOST_ASIDE_MM)
      : mix(trackX, crossedX, lift * crossingShare(pose, key));
    const liftMm = lift * LIFT_MM[key[1]];
    paths[key] = upright(SHAPES.leg, height => ({
      x: mix(hoofX, rootX, height / LEG_TOP_MM),
      y: -mix(liftMm, LEG_TOP_MM, height / LEG_TOP_MM),
    }));
  }
  return paths;
}

/** From the back to the front. The crossing legs pass in front of the others. */
export function headOnLayers({coat, palette, leftCrosses}) {
  const edge = {stroke: palette.surface, strokeWidth: 16};
  const legs = end =>
    (leftCrosses ? ['R', 'L'] : ['L', 'R']).map(side => ({
      path: side + end,
      paint: {...edge, fill: palette.hoof[side + end]},
    }));
  return [
    {
      path: 'ground',
      paint: {fill: 'none', stroke: palette.letter, strokeWidth: 24},
    },
    ...legs('H'),
    {path: 'behind', paint: {fill: palette.farCoat}},
    ...legs('F'),
    {path: 'chest', paint: {...edge, fill: coat}},
    {path: 'head', paint: {...edge, fill: coat}},
    {path: 'blaze', paint: {fill: palette.marking}},
  ];
}
