import range from 'lodash/range';
import {planColours as plan} from '../../../constants/courseTheme';
import {arrowHeadPath, gridPath, linePath} from '../../drawing/paths';
import {project} from '../../drawing/projection';
import {centredText, strokedPath} from '../../drawing/shapes';
import {placePoint, rectangle} from '../geometry';

const ENTRY_WIDTH_M = 3;
const LETTER_PX = 12;
const MARK_PX = 10;
const MARK_OFFSET_PX = 13;
const LEAST_MARK_GAP_PX = 34;

const multiples = (stepM, sizeM) => range(0, sizeM + 1e-6, stepM);

const courseGridPath = (
  {arenaWidthM: widthM, arenaLengthM: lengthM},
  stepM,
  projection,
) =>
  gridPath(
    projection,
    {widthM, lengthM},
    multiples(stepM, widthM),
    multiples(stepM, lengthM),
  );

// The middle of the gateway, facing into the arena.
const entryPose = ({arenaWidthM, arenaLengthM, entry}) =>
  ({
    A: {x: arenaWidthM / 2, y: 0, rotationDeg: 0},
    C: {x: arenaWidthM / 2, y: arenaLengthM, rotationDeg: 180},
    side: {x: arenaWidthM, y: arenaLengthM / 2, rotationDeg: 270},
  })[entry];

const entryShapes = (course, projection) => {
  const pixelM = 1 / projection.pxPerM;
  const place = (x, y) => placePoint({x, y}, entryPose(course));
  const halfM = Math.max(ENTRY_WIDTH_M / 2, 9 * pixelM);
  const stroke = (points, colour, strokeWidth) =>
    strokedPath(linePath(projection, points), colour, strokeWidth);
  const tail = place(0, -18 * pixelM);
  const posts = [-halfM, halfM].flatMap(x => [
    {...place(x, pixelM), jump: true},
    place(x, -7 * pixelM),
  ]);
  return [
    stroke([place(-halfM, 0), place(halfM, 0)], plan.floor, 3),
    stroke(
      [...posts, {...tail, jump: true}, place(0, -4 * pixelM)],
      plan.ink,
      2,
    ),
    {
      type: 'path',
      d: arrowHeadPath(
        project(projection, tail),
        project(projection, place(0, 2 * pixelM)),
        11,
      ),
      fill: plan.ink,
    },
  ];
};

// They run up the left side, and across whichever end has no entry.
const metreMarks = (course, projection, sight) => {
  const {pxPerM} = projection;
  const stepM = [1, 5, 10, 20].find(m => m * pxPerM >= LEAST_MARK_GAP_PX) ?? 50;
  const offsetM = MARK_OFFSET_PX / pxPerM;
  // Outside the wall if there is room; else inside, never on it.
  const inFromWallM = hiddenM =>
    hiddenM <= -2 * offsetM ? -offsetM : Math.max(0, hiddenM) + offsetM;
  const sideX = inFromWallM(sight.minX);
  const endY =
    course.entry === 'C'
      ? inFromWallM(sight.minY)
      : course.arenaLengthM - inFromWallM(course.arenaLengthM - sight.maxY);
  const mark = (metres, point) =>
    centredText(
      String(metres),
      project(projection, point),
      MARK_PX,
      plan.muted,
    );
  return [
    ...multiples(stepM, course.arenaLengthM)
      .filter(y => y >= sight.minY && y <= sight.maxY)
      .filter(y => sideX < 0 || Math.abs(y - endY) > offsetM)
      .map(y => mark(y, {x: sideX, y})),
    ...multiples(stepM, course.arenaWidthM)
      .filter(x => x >= sight.minX && x <= sight.maxX)
      .map(x => mark(x, {x, y: endY})),
  ];
};

// The ends go by their dressage letters, as the entry and the angles refer to them.
const endLetters = ({arenaWidthM, arenaLengthM}, projection) => {
  const insetM = LETTER_PX / projection.pxPerM;
  return Object.entries({A: insetM, C: arenaLengthM - insetM}).map(
    ([letter, y]) =>
      centredText(
        letter,
        project(projection, {x: arenaWidthM / 2, y}),
        LETTER_PX,
        plan.muted,
      ),
  );
};

const EVERYWHERE = {
  minX: -Infinity,
  maxX: Infinity,
  minY: -Infinity,
  maxY: Infinity,
};

/** The empty arena. The metre marks move in to stay within `sight`, the bounds in metres of what shows. */
export const groundShapes = (course, projection, sight = EVERYWHERE) => {
  const {arenaWidthM: widthM, arenaLengthM: lengthM} = course;
  const corners = rectangle(widthM, lengthM, widthM / 2, lengthM / 2);
  const outline = `${linePath(projection, corners)}Z`;
  const finePx = Math.min(1, projection.pxPerM / 8);
  return [
    {type: 'path', d: outline, fill: plan.floor},
    strokedPath(courseGridPath(course, 1, projection), plan.gridFine, finePx),
    strokedPath(courseGridPath(course, 5, projection), plan.gridBold, finePx),
    strokedPath(outline, plan.ink, 2),
    ...entryShapes(course, projection),
    ...endLetters(course, projection),
    ...metreMarks(course, projection, sight),
  ];
};
