import meanBy from 'lodash/meanBy';
import {moveCamera, toMetres} from './camera';
import {DRAGS} from './drags';
import {distance} from './geometry';
import {gripAt} from './grips';

// A cold finger slides this far while it means to tap.
const TAP_SLOP_PX = 8;
// More with the line tool, where a slip taken for a stroke would begin another line.
const PEN_SLOP_PX = 16;

const centreOf = spots => ({x: meanBy(spots, 'x'), y: meanBy(spots, 'y')});

const spreadOf = spots =>
  spots.length > 1 ? Math.max(1, distance(spots[0], spots[1])) : 1;

/**
 * Turns fingers on the canvas into taps, drags and camera moves. A drag only
 * previews until its finger lifts; a second finger drops it and moves the camera.
 *
 * `getScene()` gives {course, camera, obstacle, line, pen}: the selection, and
 * the line being drawn if the line tool is on. Touches are {id, x, y} in pixels.
 */
export const createTouchTracker = (getScene, on) => {
  const fingers = new Map();
  let press = null;

  const dropPress = () => {
    if (press?.preview) {
      on.preview(null);
    }
    press = null;
  };

  const startPress = touch => {
    const scene = getScene();
    const point = toMetres(scene.camera, touch);
    const grip = scene.pen
      ? {type: 'pen', line: scene.pen}
      : gripAt(point, scene);
    return {touch, point, grip, drag: DRAGS[grip.type]?.(grip, point, scene)};
  };

  const down = touches => {
    touches.forEach(touch => fingers.set(touch.id, touch));
    dropPress();
    press = fingers.size === 1 ? startPress(touches[0]) : null;
  };

  const move = touches => {
    const known = touches.filter(touch => fingers.has(touch.id));
    if (!known.length) {
      return;
    }
    if (
      press &&
      !press.preview &&
      distance(press.touch, known[0]) <
        (press.grip.type === 'pen' ? PEN_SLOP_PX : TAP_SLOP_PX)
    ) {
      return;
    }
    const before = [...fingers.values()];
    known.forEach(touch => fingers.set(touch.id, touch));
    const after = [...fingers.values()];
    const {camera, course} = getScene();

    if (press?.drag) {
      if (!press.preview) {
        on.grab(press.grip);
      }
      press.preview = press.drag(toMetres(camera, known[0]));
      on.preview(press.preview);
    } else {
      press = null;
      const factor = spreadOf(after) / spreadOf(before);
      on.camera(
        moveCamera(camera, course, centreOf(before), centreOf(after), factor),
      );
    }
  };

  const up = touches => {
    touches.forEach(touch => fingers.delete(touch.id));
    const ended = press;
    press = null;
    if (ended?.preview) {
      on.drop(ended.preview);
    } else if (ended) {
      on.tap(ended.grip, ended.point);
    } else if (!fingers.size) {
      on.rest();
    }
  };

  const cancel = () => {
    fingers.clear();
    dropPress();
    on.rest();
  };

  return {down, move, up, cancel};
};
