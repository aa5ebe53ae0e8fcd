import memoize from 'lodash/memoize';

import {between, distance} from './geometry';

export const ARENA_WIDTH_M = 20;
export const CENTRE_X = ARENA_WIDTH_M / 2;

const LAYOUTS = {
  '20x40': {lengthM: 40, rowsY: [6, 20, 34], columns: ['KEH', 'DXG', 'FBM']},
  '20x60': {
    lengthM: 60,
    rowsY: [6, 18, 30, 42, 54],
    columns: ['KVESH', 'DLXIG', 'FPBRM'],
  },
};
const QUARTER_LINE_ENDS = ['A:K', 'A:F', 'C:H', 'C:M'];
const LETTER = '[ACKVESHDLXIGFPBRM]';
const POINT_NAME = new RegExp(`^(${LETTER})(-(?!\\1)${LETTER})?$`);
const ACROSS = 'KVESH';
const OPPOSITE = 'FPBRM';

export const arenaSize = arena => ({
  widthM: ARENA_WIDTH_M,
  lengthM: LAYOUTS[arena].lengthM,
});

/** Whether the text names a point of either arena: "X", "C-H" or "A:K". */
export const isPointName = name =>
  typeof name === 'string' &&
  (POINT_NAME.test(name) || QUARTER_LINE_ENDS.includes(name));

/** The heading from a point on the boards into the arena, else null. */
export function inwardDeg(point, arena) {
  if (point.x === 0) {
    return 0;
  }
  if (point.x === ARENA_WIDTH_M) {
    return 180;
  }
  if (point.y === 0) {
    return 90;
  }
  return point.y === LAYOUTS[arena].lengthM ? -90 : null;
}

/** The corner that the track takes between neighbouring walls, else null. */
export function cornerBetween(from, to, arena) {
  const [fromWall, toWall] = [inwardDeg(from, arena), inwardDeg(to, arena)];
  if (fromWall === null || toWall === null || (fromWall - toWall) % 180 === 0) {
    return null;
  }
  return fromWall % 180 === 0 ? {x: from.x, y: to.y} : {x: to.x, y: from.y};
}

function halfWay(from, to, arena) {
  const corner = cornerBetween(from, to, arena);
  if (!corner) {
    return between(from, to, 0.5);
  }
  const [firstM, secondM] = [distance(from, corner), distance(corner, to)];
  const halfM = (firstM + secondM) / 2;
  return firstM >= halfM
    ? between(from, corner, halfM / firstM)
    : between(to, corner, halfM / secondM);
}

function lettersIn({lengthM, rowsY, columns}) {
  return [
    {name: 'A', x: CENTRE_X, y: 0},
    {name: 'C', x: CENTRE_X, y: lengthM},
    ...columns.flatMap((column, index) =>
      [...column].map((name, row) => ({
        name,
        x: index * CENTRE_X,
        y: rowsY[row],
      })),
    ),
  ];
}

function pointsIn(arena) {
  const letters = lettersIn(LAYOUTS[arena]);
  const points = new Map(letters.map(({name, x, y}) => [name, {x, y}]));
  for (const from of letters) {
    for (const to of letters) {
      if (from !== to) {
        points.set(`${from.name}-${to.name}`, halfWay(from, to, arena));
      }
    }
  }
  for (const name of QUARTER_LINE_ENDS) {
    const [end, side] = name.split(':').map(letter => points.get(letter));
    points.set(name, {x: (end.x + side.x) / 2, y: end.y});
  }
  return points;
}

const POINTS = {'20x40': pointsIn('20x40'), '20x60': pointsIn('20x60')};

/** Where a named point lies, or null if this arena has no such letter. */
export const pointOf = (name, arena) => POINTS[arena].get(name) ?? null;

/** The arena's letters: [{name, x, y, onWall}]. */
export const lettersOf = memoize(arena =>
  lettersIn(LAYOUTS[arena]).map(letter => ({
    ...letter,
    onWall: inwardDeg(letter, arena) !== null,
  })),
);

/** Every point that a user can tap: [{name, x, y, kind}], letters first. */
export const tappablePoints = memoize(arena => {
  const {columns} = LAYOUTS[arena];
  const named = kind => name => ({name, ...pointOf(name, arena), kind});
  const betweenLetters = columns.flatMap(column =>
    [...`A${column}`].map((name, row) => `${name}-${`${column}C`[row]}`),
  );
  const onQuarterLines = [columns[0], columns[2]].flatMap(column =>
    [...column].map((name, row) => `${columns[1][row]}-${name}`),
  );
  return [
    ...lettersOf(arena)
      .map(letter => letter.name)
      .map(named('letter')),
    ...betweenLetters.map(named('between')),
    ...[...onQuarterLines, ...QUARTER_LINE_ENDS].map(named('quarter-line')),
  ];
});

/** The same point on the other side of the centre line. */
export const mirrorPointName = name =>
  name.replace(
    /[A-Z]/g,
    letter =>
      OPPOSITE[ACROSS.indexOf(letter)] ??
      ACROSS[OPPOSITE.indexOf(letter)] ??
      letter,
  );
