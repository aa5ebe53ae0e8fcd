import {footprintOf, gapToObstacleM} from './catalogue';
import {boundsOf, distance} from './geometry';

// No disc asks for more room than this round its middle.
const REACH_PX = 18;
const CELL_PX = 24;
const LEAST_CELL_M = 2;

// Things filed by the squares that they reach into, so that a search meets only its neighbours.
const createIndex = pxPerM => {
  const cells = new Map();
  const cellM = Math.max(LEAST_CELL_M, CELL_PX / pxPerM);
  const cellOf = metres => Math.floor(metres / cellM);
  const keyOf = (column, row) => column * 1000 + row;
  return {
    near: ({x, y}) => cells.get(keyOf(cellOf(x), cellOf(y))) ?? [],
    add: (thing, {minX, maxX, minY, maxY}, radiusM = 0) => {
      const reachM = radiusM + REACH_PX / pxPerM;
      for (let x = cellOf(minX - reachM); x <= cellOf(maxX + reachM); x++) {
        for (let y = cellOf(minY - reachM); y <= cellOf(maxY + reachM); y++) {
          const key = keyOf(x, y);
          (cells.get(key) ?? cells.set(key, []).get(key)).push(thing);
        }
      }
    },
  };
};

/**
 * The ground that is still free for writing on, in metres. Writing keeps its size and stays
 * level, so what it covers depends on the view: a projection's `pxPerM` and `turnDeg`.
 * It is measured as a row of discs, each {x, y, radiusM}.
 */
export const createRoom = (course, {pxPerM, turnDeg = 0}) => {
  const obstacles = createIndex(pxPerM);
  const written = createIndex(pxPerM);
  course.obstacles.forEach(obstacle => {
    const outline = footprintOf(obstacle);
    obstacles.add(
      {obstacle, outerM: distance(obstacle, outline[0])},
      boundsOf(outline),
    );
  });
  const level = turnDeg % 180 ? {x: 0, y: 1} : {x: 1, y: 0};

  return {
    discsOf: ({x, y}, {widthPx, heightPx}) => {
      const gaps = Math.ceil((1.5 * (widthPx - heightPx)) / heightPx);
      const radiusM = heightPx / 2 / pxPerM;
      const discs = [];
      for (let index = 0; index <= gaps; index++) {
        const offM =
          gaps && ((widthPx - heightPx) * (index / gaps - 0.5)) / pxPerM;
        discs.push({x: x + level.x * offM, y: y + level.y * offM, radiusM});
      }
      return discs;
    },
    // A disc may lie half over the wall, where the metre marks leave a gap.
    isInside: ({x, y, radiusM}) =>
      Math.min(x, y, course.arenaWidthM - x, course.arenaLengthM - y) >=
      radiusM / 2,
    isOffObstacles: (disc, gapPx = 0, own = null) => {
      const needM = disc.radiusM + gapPx / pxPerM;
      return obstacles
        .near(disc)
        .every(
          ({obstacle, outerM}) =>
            obstacle === own ||
            distance(disc, obstacle) >= outerM + needM ||
            gapToObstacleM(disc, obstacle) >= needM,
        );
    },
    // What is taken with an `owner` is in the way of all but that owner.
    isOffWriting: (disc, own = null) =>
      written
        .near(disc)
        .every(
          other =>
            other.owner === own ||
            distance(disc, other) >= disc.radiusM + other.radiusM,
        ),
    take: disc => written.add(disc, boundsOf([disc]), disc.radiusM),
  };
};
