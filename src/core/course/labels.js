import clamp from 'lodash/clamp';
import {kindOf} from './catalogue';
import {localPoint, placePoint} from './geometry';
import {effortLabels} from './numbering';

const GAP_PX = 4;
// Discs may overlap at the rim, short of each other's figures.
const LEAST_APART = 0.8;

/** A label's size on the page. It shrinks a little in a crowded, distant view, but stays legible. */
export const labelSizePx = (text, pxPerM) => {
  const heightPx = clamp(11 + pxPerM * 0.6, 14, 22);
  const fontPx = heightPx * 0.64;
  return {
    fontPx,
    heightPx,
    widthPx: Math.max(heightPx, fontPx * (0.66 * text.length + 0.5)),
  };
};

/** The obstacle's labels, in its own frame: by the rider's right wing, or the left where a wall is in the way. */
export const labelSpots = (obstacle, arena, pxPerM) => {
  const {widthM, effortsY} = kindOf(obstacle);
  return effortLabels(obstacle).map((text, index) => {
    const {widthPx} = labelSizePx(text, pxPerM);
    const asideM = widthM / 2 + (widthPx / 2 + GAP_PX) / pxPerM;
    const y = effortsY[index];
    const right = placePoint({x: asideM, y}, obstacle);
    const roomM = Math.min(
      right.x,
      right.y,
      arena.arenaWidthM - right.x,
      arena.arenaLengthM - right.y,
    );
    return {text, x: roomM * pxPerM >= widthPx / 2 ? asideM : -asideM, y};
  });
};

const covers = (label, obstacle) => {
  const {widthM, depthM} = kindOf(obstacle);
  const reachM = (widthM + depthM + label.widthM) / 2;
  if (
    Math.abs(label.x - obstacle.x) > reachM ||
    Math.abs(label.y - obstacle.y) > reachM
  ) {
    return false;
  }
  const {x, y} = localPoint(label, obstacle);
  return (
    Math.abs(x) < (widthM + label.heightM) / 2 &&
    Math.abs(y) < (depthM + label.heightM) / 2
  );
};

const collide = (a, b) =>
  Math.abs(a.x - b.x) < ((a.widthM + b.widthM) / 2) * LEAST_APART &&
  Math.abs(a.y - b.y) < a.heightM * LEAST_APART;

/**
 * Every label's place in the arena. One that would cover a neighbour crosses to
 * the other wing. One with no room on either side waits for a closer view, since
 * two labels on one spot would leave neither legible.
 */
export const placeLabels = (obstacles, arena, pxPerM) => {
  const placed = [];
  for (const obstacle of obstacles) {
    for (const {text, x, y} of labelSpots(obstacle, arena, pxPerM)) {
      const {widthPx, heightPx} = labelSizePx(text, pxPerM);
      const free = [x, -x]
        .map(side => ({
          text,
          widthM: widthPx / pxPerM,
          heightM: heightPx / pxPerM,
          ...placePoint({x: side, y}, obstacle),
        }))
        .filter(label => !placed.some(other => collide(label, other)));
      const clear = free.find(
        label => !obstacles.some(other => covers(label, other)),
      );
      if (free.length) {
        placed.push(clear ?? free[0]);
      }
    }
  }
  return placed;
};
