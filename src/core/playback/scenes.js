// A scene is one frame of a view: `paths` and `places` by name, which the components pick from.
import {arenaSize, lettersOf, poseAt} from '../dressage';
import {distance, limit, mix} from '../dressage/geometry';
import {
  createProjection,
  drawLegs,
  letterCentre,
  project,
  placeHorse,
} from '../drawing';

/** The ground is redrawn only when the camera has moved this far; in between it slides. */
export const TILE_PX = 96;
export const BADGE_PX = 32;

const VIEW_ACROSS_M = 4.4;
// Room for a stretched neck in front of the camera, whichever way the horse goes.
const VIEW_CLEAR_M = 4.9;
const VIEW_ALONG_M = 6.2;
const MAX_PX_PER_M = 120;
// On the line itself, a halted horse would hide the letter that it stands at.
const BESIDE_CENTRE_LINE_M = 1;
const BADGE_INSET_PX = BADGE_PX / 2 + 6;
const UNCOVERED = {leftPx: 0, topPx: 0, bottomPx: 0};

function horseScene(pose, projection) {
  'worklet';
  const {gait, opacity, stepIndex} = pose;
  return {
    gait,
    opacity,
    stepIndex,
    places: {horse: placeHorse(pose, projection)},
  };
}

export function arenaScene(ride, sec, projection) {
  'worklet';
  return horseScene(poseAt(ride, sec), projection);
}

const fittingPxPerM = (widthPx, heightPx, {topPx, bottomPx}) =>
  Math.min(
    widthPx / VIEW_ACROSS_M,
    Math.max(heightPx - topPx - bottomPx, heightPx / 2) / VIEW_CLEAR_M,
    Math.max(widthPx, heightPx) / VIEW_ALONG_M,
    MAX_PX_PER_M,
  );

/** What stays the same from frame to frame. `covered` is the margins that other things lie on. */
export function closeUpCamera({
  arena,
  widthPx,
  heightPx,
  seenFrom,
  steady,
  covered = UNCOVERED,
  pxPerM = fittingPxPerM(widthPx, heightPx, covered),
}) {
  const {widthM, lengthM} = arenaSize(arena);
  const centreM = {x: widthM / 2, y: lengthM / 2};
  const projection = createProjection({pxPerM, seenFrom, centreM});
  const layout = {arena, projection, letterPx: 24, standBackM: 0};
  const letters = lettersOf(arena).map(letter => ({
    ...letter,
    px: letterCentre(
      layout,
      letter.onWall ? letter : {...letter, x: letter.x + BESIDE_CENTRE_LINE_M},
    ),
  }));
  const {leftPx, topPx, bottomPx} = covered;
  const focus = {
    x: widthPx / 2 + leftPx / 4,
    y: (heightPx + topPx - bottomPx) / 2,
  };
  const clear = {
    left: leftPx + BADGE_INSET_PX,
    right: widthPx - BADGE_INSET_PX,
    top: topPx + BADGE_INSET_PX,
    bottom: heightPx - bottomPx - BADGE_INSET_PX,
  };
  return {layout, letters, widthPx, heightPx, focus, clear, steady};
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
  const {layout, letters, widthPx, heightPx, focus, clear, steady} = camera;
  const pose = poseAt(ride, sec);
  const scene = horseScene(pose, layout.projection);
  scene.paths = drawLegs(pose);
  const {horse} = scene.places;
  const hips = project(layout.projection, pose.hips);
  const back = steady ? 0 : 0.5;
  const shiftX = focus.x - mix(horse.x, hips.x, back);
  const shiftY = focus.y - mix(horse.y, hips.y, back);
  horse.x += shiftX;
  horse.y += shiftY;

  const tileX = Math.round((widthPx / 2 - shiftX) / TILE_PX) * TILE_PX;
  const tileY = Math.round((heightPx / 2 - shiftY) / TILE_PX) * TILE_PX;
  scene.places.patch = {x: tileX + shiftX, y: tileY + shiftY};
  scene.places.ground = {
    x: (widthPx + TILE_PX) / 2 - tileX,
    y: (heightPx + TILE_PX) / 2 - tileY,
  };

  // A letter out of view waits at the edge, on the side where it lies.
  const {name, px} = nearestLetter(letters, pose);
  const spot = {x: px.x + shiftX, y: px.y + shiftY};
  scene.places.letter = {
    x: limit(spot.x, clear.left, clear.right),
    y: limit(spot.y, clear.top, clear.bottom),
  };
  scene.letter = {name, inView: distance(spot, scene.places.letter) < BADGE_PX};
  return scene;
}
