import fc from 'fast-check';
import {project} from '../../drawing/projection';
import {fitCamera, moveCamera, projectionOf, toMetres} from '../camera';
import {placePoint} from '../geometry';
import {handleSpot} from '../grips';
import {newLine} from '../lineEdits';
import {createTouchTracker} from '../touchTracker';
import {SEEDED, courseOf, obstacleOf} from './courses';

const WINDOW = {widthPx: 390, heightPx: 560};
const pole = obstacleOf({libraryKey: 'pole', label: ''});

const setUp = (more = {}) => {
  const course = courseOf({obstacles: [pole]});
  const scene = {course, camera: fitCamera(course, WINDOW), ...more};
  const on = {
    grab: jest.fn(),
    preview: jest.fn(),
    drop: jest.fn(),
    tap: jest.fn(),
    rest: jest.fn(),
    camera: camera => (scene.camera = camera),
  };
  const start = projectionOf(scene.camera);
  const at = (x, y, id = 0) => [{id, ...project(start, {x, y})}];
  return {scene, on, at, touch: createTouchTracker(() => scene, on)};
};

test('a finger 20 px off a thin pole takes it, and it moves without jumping', () => {
  const {scene, on, at, touch} = setUp();
  const offM = 20 / scene.camera.pxPerM;
  touch.down(at(10, 20 + offM));
  touch.move(at(13, 25 + offM));
  expect(on.drop).not.toHaveBeenCalled();
  touch.up(at(13, 25 + offM));
  expect(on.drop.mock.calls).toEqual([[{obstacle: {...pole, x: 13, y: 25}}]]);
});

test('a slight slide is still a tap', () => {
  const {on, at, touch} = setUp();
  touch.down(at(10, 20));
  touch.move(at(10.3, 20.3));
  touch.up(at(10.3, 20.3));
  expect(on.tap.mock.calls[0][0]).toEqual({type: 'obstacle', obstacle: pole});
  expect(on.preview).not.toHaveBeenCalled();
});

test('a second finger drops the drag and zooms, and the finger left over drags nothing', () => {
  const {scene, on, at, touch} = setUp();
  const {pxPerM} = scene.camera;
  touch.down(at(10, 20));
  touch.move(at(10, 22));
  touch.down(at(10, 12, 1));
  touch.move(at(10, 2, 1));
  touch.up(at(10, 2, 1));
  touch.move(at(12, 25));
  touch.up(at(12, 25));
  expect(scene.camera.pxPerM).toBeCloseTo(2 * pxPerM);
  expect(on.preview).toHaveBeenLastCalledWith(null);
  expect(on.drop).not.toHaveBeenCalled();
  expect(on.tap).not.toHaveBeenCalled();
  expect(on.rest).toHaveBeenCalledTimes(1);
});

test('a cancelled stroke leaves nothing', () => {
  const {on, at, touch} = setUp({pen: newLine('line', 'trot')});
  touch.down(at(2, 2));
  touch.move(at(2, 30));
  touch.cancel();
  touch.up(at(2, 30));
  expect(on.preview).toHaveBeenLastCalledWith(null);
  expect(on.drop).not.toHaveBeenCalled();
});

test('the handle turns the obstacle towards the finger', () => {
  const {scene, on, at, touch} = setUp({obstacle: pole});
  const handle = placePoint(handleSpot(pole, scene.camera), pole);
  touch.down(at(handle.x, handle.y));
  touch.move(at(16, 20.2));
  touch.up(at(16, 20.2));
  expect(on.drop).toHaveBeenCalledWith({obstacle: {...pole, rotationDeg: 90}});
});

test('no run of pinches loses the arena', () => {
  const course = courseOf({arenaWidthM: 100, arenaLengthM: 150});
  const spot = fc.record({x: fc.nat(390), y: fc.nat(560)});
  const pinch = fc.tuple(
    spot,
    spot,
    fc.double({min: 0.1, max: 9, noNaN: true}),
  );
  fc.assert(
    fc.property(fc.array(pinch), pinches => {
      const camera = pinches.reduce(
        (before, each) => moveCamera(before, course, ...each),
        fitCamera(course, WINDOW),
      );
      const {x, y} = toMetres(camera, {x: 195, y: 280});
      expect(x > 0 && x < 100 && y > 0 && y < 150).toBe(true);
    }),
    SEEDED,
  );
});
