import clamp from 'lodash/clamp';
import {createProjection} from '../drawing/projection';

// A camera is {x, y, pxPerM, widthPx, heightPx}: a window, and the spot of the arena at its middle.

// Room round the arena for the metre marks and the entry.
const MARGIN_PX = 28;
const CLOSEST_PX_PER_M = 80;

export const middleOf = ({widthPx, heightPx}) => ({
  x: widthPx / 2,
  y: heightPx / 2,
});

/** For a picture of the camera's window with `bleedPx` more on every side. */
export const projectionOf = (camera, bleedPx = 0) =>
  createProjection({
    pxPerM: camera.pxPerM,
    centreM: {x: camera.x, y: camera.y},
    centrePx: {
      x: camera.widthPx / 2 + bleedPx,
      y: camera.heightPx / 2 + bleedPx,
    },
  });

export const toMetres = (camera, {x, y}) => ({
  x: camera.x + (x - camera.widthPx / 2) / camera.pxPerM,
  y: camera.y - (y - camera.heightPx / 2) / camera.pxPerM,
});

/** Whether a spot of the arena shows in the window, with `slackPx` more on every side. */
export const isInView = (camera, point, slackPx = 0) =>
  Math.abs(point.x - camera.x) * camera.pxPerM <=
    camera.widthPx / 2 + slackPx &&
  Math.abs(point.y - camera.y) * camera.pxPerM <= camera.heightPx / 2 + slackPx;

export const fitCamera = (
  {arenaWidthM, arenaLengthM},
  {widthPx, heightPx},
) => ({
  x: arenaWidthM / 2,
  y: arenaLengthM / 2,
  pxPerM: Math.max(
    0.1,
    Math.min(
      (widthPx - 2 * MARGIN_PX) / arenaWidthM,
      (heightPx - 2 * MARGIN_PX) / arenaLengthM,
    ),
  ),
  widthPx,
  heightPx,
});

export const isZoomedIn = (camera, arena) =>
  camera.pxPerM > fitCamera(arena, camera).pxPerM * 1.001;

/** Zooms by `factor` and slides so that what lay under `fromPx` lies under `toPointPx`. The arena never leaves the window. */
export const moveCamera = (camera, arena, fromPx, toPointPx, factor = 1) => {
  const widest = fitCamera(arena, camera).pxPerM;
  const pxPerM = clamp(
    camera.pxPerM * factor,
    widest,
    Math.max(widest, CLOSEST_PX_PER_M),
  );
  const held = toMetres(camera, fromPx);
  const drifted = toMetres({...camera, pxPerM}, toPointPx);
  const inSight = (at, sizeM, windowPx) => {
    const halfM = Math.min(sizeM / 2, (windowPx / 2 - MARGIN_PX) / pxPerM);
    return clamp(at, halfM, sizeM - halfM);
  };
  return {
    ...camera,
    pxPerM,
    x: inSight(
      camera.x + held.x - drifted.x,
      arena.arenaWidthM,
      camera.widthPx,
    ),
    y: inSight(
      camera.y + held.y - drifted.y,
      arena.arenaLengthM,
      camera.heightPx,
    ),
  };
};
