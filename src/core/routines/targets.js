import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {TOUCH_PX} from '../../constants/theme';
import {fitArena, letterCentre, project} from '../drawing';
import {arenaSize, tappablePoints} from '../dressage';
import {isSamePoint} from './place';

export const POINT_KINDS = ['letter', 'between', 'quarter-line'];

export const kindOfPoint = (name, arena) =>
  tappablePoints(arena).find(point => isSamePoint(point.name, name, arena))
    ?.kind;

const LETTER_PX = 15;
// With the letters' own margin, this keeps a whole target on the screen.
export const PICKER_INSET_PX = 10;

/** The arena of the picker, whose drawing stands PICKER_INSET_PX inside the box. */
export const fitPicker = ({arena, widthPx, heightPx, seenFrom}) =>
  fitArena({
    arena,
    widthPx: widthPx - 2 * PICKER_INSET_PX,
    heightPx: heightPx - 2 * PICKER_INSET_PX,
    seenFrom,
    letterPx: LETTER_PX,
    horsePx: 34,
  });

/**
 * Where to tap for each point of one kind: {name: {x, y}} in the box's pixels.
 * All 49 points cannot be 44 px apart on a phone, but those of one kind can, if
 * the crowded ones are nudged outwards along their line.
 */
export function targetCentres(layout, kind) {
  const {arena, projection} = layout;
  const {centreM, centrePx, turnDeg} = projection;
  const [along, across] = turnDeg === 90 ? ['x', 'y'] : ['y', 'x'];
  const points = tappablePoints(arena).filter(point => point.kind === kind);
  const lines = groupBy(points, ({x}) => Math.sign(x - centreM.x));
  const leastAcrossPx = lines[0] ? TOUCH_PX : TOUCH_PX / 2;
  const centres = {};

  for (const line of Object.values(lines)) {
    const reachedPx = {};
    for (const point of sortBy(line, ({y}) => Math.abs(y - centreM.y))) {
      const pixel =
        kind === 'letter'
          ? letterCentre(layout, point)
          : project(projection, point);
      const place = (axis, leastPx) => {
        const offsetPx = pixel[axis] - centrePx[axis];
        return Math.sign(offsetPx) * Math.max(Math.abs(offsetPx), leastPx);
      };
      const half = Math.sign(point.y - centreM.y);
      const innerPx = reachedPx[half] ?? reachedPx[0] ?? -TOUCH_PX / 2;
      const alongPx = half && place(along, innerPx + TOUCH_PX);
      const acrossPx = point.x === centreM.x ? 0 : place(across, leastAcrossPx);
      reachedPx[half] = Math.abs(alongPx);
      centres[point.name] = {
        [along]: PICKER_INSET_PX + centrePx[along] + alongPx,
        [across]: PICKER_INSET_PX + centrePx[across] + acrossPx,
      };
    }
  }
  return centres;
}

/** The height of an arena that lies across a box this wide, with `marginPx` all round. */
export function lyingHeightPx(arena, widthPx, marginPx) {
  const {widthM, lengthM} = arenaSize(arena);
  return (
    Math.ceil(((widthPx - 2 * marginPx) * widthM) / lengthM) + 2 * marginPx
  );
}
