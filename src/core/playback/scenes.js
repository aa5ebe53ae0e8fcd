// A scene is one frame of a view: `paths` and `places` by name, which the components pick from.
import {arenaSize, lettersOf, poseAt} from '../dressage';
import {distance, limit} from '../dressage/geometry';
import {
  createProjection,
  drawHorse,
  letterCentre,
  project,
  rotationDeg,
} from '../drawing';

/** The ground is redrawn only when the camera has moved this far; in between it slides. */
export const TILE_PX = 96;
export const BADGE_PX = 32;

const VIEW_ACROSS_M = 5;
const VIEW_ALONG_M = 6.2;
const MAX_PX_PER_M = 120;
const BADGE_INSET_PX = BADGE_PX / 2 + 10;

function horseScene(pose, projection, detail) {
  'worklet';
  const scene = drawHorse(pose, detail);
  const {x, y} = project(projection, scene.place);
  const deg = rotationDeg(projection, scene.place.headingDeg);
  scene.places.horse = {x, y, deg};
  scene.gait = pose.gait;
  scene.stepIndex = pose.stepIndex;
  return scene;
}

export function arenaScene(ride, sec, projection) {
  'worklet';
  return horseScene(poseAt(ride, sec), projection, 'plain');
}

const fittingPxPerM = (widthPx, heightPx) =>
  Math.min(
    Math.min(widthPx, heightPx) / VIEW_ACROSS_M,
    Math.max(widthPx, heightPx) / VIEW_ALONG_M,
    MAX_PX_PER_M,
  );

/** What stays the same from one close-up frame to the next. */
export function closeUpCamera({
  arena,
  widthPx,
  heightPx,
  seenFrom,
  steady,
  shiftPx = 0,
  pxPerM = fittingPxPerM(widthPx, heightPx),
}) {
  const {widthM, lengthM} = arenaSize(arena);
  const centreM = {x: widthM / 2, y: lengthM / 2};
  const projection = createProjection({pxPerM, seenFrom, centreM});
  const layout = {arena, projection, letterPx: 24, standBackM: 0};
  const letters = lettersOf(arena).map(letter => ({
    ...letter,
    px: letterCentre(layout, letter),
  }));
  return {layout, letters, widthPx, heightPx, shiftPx, steady};
}

function nearestLetter(letters, to) {
  'worklet';
  let nearest = letters[0];
  let nearestM = Infinity;
  for (let index = 0; index < letters.length; index++) {
    const awayM = distance(letters[index], to);
    if (awayM < nearestM) {
      nearest = letters[index];
      nearestM = awayM;
    }
  }
  return nearest;
}

/**
 * The camera hangs between saddle and hips, which leaves room for the prints. A `steady` one
 * hangs right over the saddle, so that the horse never swings across the view.
 */
export function closeUpScene(ride, sec, camera) {
  'worklet';
  const {layout, letters, widthPx, heightPx, shiftPx, steady} = camera;
  const pose = poseAt(ride, sec);
  const scene = horseScene(pose, layout.projection, 'hooves');
  const {horse} = scene.places;
  const hips = project(layout.projection, pose.hips);
  const back = steady ? 0 : 0.5;
  const eyeX = horse.x + (hips.x - horse.x) * back - shiftPx;
  const eyeY = horse.y + (hips.y - horse.y) * back;
  const shiftX = widthPx / 2 - eyeX;
  const shiftY = heightPx / 2 - eyeY;
  const tileX = Math.round(eyeX / TILE_PX) * TILE_PX;
  const tileY = Math.round(eyeY / TILE_PX) * TILE_PX;
  const letter = nearestLetter(letters, pose);

  horse.x += shiftX;
  horse.y += shiftY;
  scene.places.patch = {x: tileX + shiftX, y: tileY + shiftY};
  scene.places.ground = {
    x: (widthPx + TILE_PX) / 2 - tileX,
    y: (heightPx + TILE_PX) / 2 - tileY,
  };
  // A letter out of view waits at the edge, on the side where it lies.
  scene.places.letter = {
    x: limit(letter.px.x + shiftX, BADGE_INSET_PX, widthPx - BADGE_INSET_PX),
    y: limit(letter.px.y + shiftY, BADGE_INSET_PX, heightPx - BADGE_INSET_PX),
  };
  scene.letter = letter.name;
  return scene;
}
