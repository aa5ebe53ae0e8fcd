import clamp from 'lodash/clamp';
import {createProjection} from '../drawing/projection';
import {boundsOf} from './geometry';

// A camera is {x, y, pxPerM, widthPx, heightPx}: a window, and the spot of the arena at its middle.

// Room round the arena for the metre marks and the entry.
const MARGIN_PX = 28;
const CLOSEST_PX_PER_M = 80;
const CROP_BLEED_PX = 200;
const CROP_PADDING_PX = 12;
// A picture that grew by the pixel would be laid out again on every frame.
const CROP_STEP_PX = 64;

export const middleOf = ({widthPx, heightPx}) => ({
  x: widthPx / 2,
  y: heightPx / 2,
});

export const projectionOf = camera =>
  createProjection({
    pxPerM: camera.pxPerM,
    centreM: {x: camera.x, y: camera.y},
    centrePx: middleOf(camera),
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

/** The bounds, in metres, of what the camera shows. */
export const sightOf = camera =>
  boundsOf([
    toMetres(camera, {x: 0, y: 0}),
    toMetres(camera, {x: camera.widthPx, y: camera.heightPx}),
  ]);

export const widened = (camera, bleedPx) => ({
  ...camera,
  widthPx: camera.widthPx + 2 * bleedPx,
  heightPx: camera.heightPx + 2 * bleedPx,
});

/** A small part of the camera's window that holds what shows of the points. */
export const croppedTo = (camera, points) => {
  const sight = sightOf(widened(camera, CROP_BLEED_PX));
  const bounds = boundsOf(points);
  const stepM = CROP_STEP_PX / camera.pxPerM;
  const span = (low, high) => {
    const stepsTo = side =>
      clamp(bounds[side], sight[low], sight[high]) / stepM;
    const from = Math.floor(stepsTo(low));
    const to = Math.ceil(stepsTo(high));
    return [
      ((from + to) / 2) * stepM,
      (to - from) * CROP_STEP_PX + 2 * CROP_PADDING_PX,
    ];
  };
  const [x, widthPx] = span('minX', 'maxX');
  const [y, heightPx] = span('minY', 'maxY');
  return {x, y, pxPerM: camera.pxPerM, widthPx, heightPx};
};
