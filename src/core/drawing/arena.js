import range from 'lodash/range';
import {arenaSize, lettersOf} from '../dressage';
import {gridPath, linePath} from './paths';
import {createProjection, project} from './projection';
import {centredText, strokedPath} from './shapes';

const LETTER_MARGIN = 1.9;
const LETTER_OFFSET = 1.05;
const STAND_BACK_M = 0.55;

export const HORSE_LENGTH_M = 3;

/**
 * Fits an arena and its letters into a box. A horse is drawn at least `horsePx` long, and the
 * boards stand back as it grows, so that an enlarged horse still rides inside them.
 */
export function fitArena({
  arena,
  widthPx,
  heightPx,
  seenFrom = 'A',
  letterPx = 13,
  horsePx = 0,
}) {
  const {widthM, lengthM} = arenaSize(arena);
  const [acrossPx, alongPx] = (
    seenFrom === 'side' ? [heightPx, widthPx] : [widthPx, heightPx]
  ).map(px => Math.max(px - 2 * LETTER_MARGIN * letterPx, 1));
  const scaleWith = backM =>
    Math.min(acrossPx / (widthM + 2 * backM), alongPx / (lengthM + 2 * backM));
  const enlarge = Math.min(
    Math.max(horsePx / (HORSE_LENGTH_M * scaleWith(0)), 1),
    3,
  );
  const standBackM = (enlarge - 1) * STAND_BACK_M;
  const projection = createProjection({
    pxPerM: scaleWith(standBackM),
    seenFrom,
    centreM: {x: widthM / 2, y: lengthM / 2},
    centrePx: {x: widthPx / 2, y: heightPx / 2},
  });
  return {arena, widthPx, heightPx, projection, letterPx, enlarge, standBackM};
}

/** The pixel at the middle of a letter: outside the boards, or on the centre line. */
export function letterCentre(layout, letter) {
  const {arena, projection, letterPx, standBackM} = layout;
  const {widthM, lengthM} = arenaSize(arena);
  const outM = standBackM + (LETTER_OFFSET * letterPx) / projection.pxPerM;
  const outward = (value, size) => (value === size) - (value === 0);
  return project(projection, {
    x: letter.x + outward(letter.x, widthM) * outM,
    y: letter.y + outward(letter.y, lengthM) * outM,
  });
}

function boardsPath({arena, projection, standBackM}) {
  const {widthM, lengthM} = arenaSize(arena);
  const [near, right, far] = [
    -standBackM,
    widthM + standBackM,
    lengthM + standBackM,
  ];
  return `${linePath(projection, [
    {x: near, y: near},
    {x: right, y: near},
    {x: right, y: far},
    {x: near, y: far},
  ])}Z`;
}

function innerGridPath({arena, projection}, {x, y}) {
  const size = arenaSize(arena);
  return gridPath(
    projection,
    size,
    range(x, size.widthM, x),
    range(y, size.lengthM, y),
  );
}

// Broken at each letter, which would otherwise be struck through.
function centreLinePath({arena, projection, letterPx}) {
  const gapM = (0.85 * letterPx) / projection.pxPerM;
  const stops = lettersOf(arena)
    .filter(letter => letter.x === arenaSize(arena).widthM / 2)
    .sort((a, b) => a.y - b.y);
  const clear = ({x, y, onWall}, way) => ({x, y: onWall ? y : y + way * gapM});
  return linePath(
    projection,
    stops
      .slice(1)
      .flatMap((stop, index) => [
        {...clear(stops[index], 1), jump: true},
        clear(stop, -1),
      ]),
  );
}

/** The footing, centre line and boards, with a grid if its cell `gridM` ({x, y}) is given. */
export function groundShapes(layout, palette, {gridM, boardsPx = 1.5} = {}) {
  return [
    {type: 'path', d: boardsPath(layout), fill: palette.surface},
    ...(gridM
      ? [strokedPath(innerGridPath(layout, gridM), palette.grid, 1)]
      : []),
    strokedPath(centreLinePath(layout), palette.guideLine, 1),
    strokedPath(boardsPath(layout), palette.boards, boardsPx),
  ];
}

/** `activePoints` are point names ("K", "C-H"), whose letters stand out. */
export function letterShapes(layout, palette, activePoints = []) {
  const active = activePoints.join('');
  return lettersOf(layout.arena).map(letter => {
    const quiet = letter.onWall ? palette.letter : palette.innerLetter;
    return centredText(
      letter.name,
      letterCentre(layout, letter),
      layout.letterPx,
      active.includes(letter.name) ? palette.activeLetter : quiet,
    );
  });
}
