import {useRef, useState} from 'react';
import {isInView, toMetres} from '../core/course/camera';
import {movedTo, onClearGround} from '../core/course/obstacleEdits';

/** Brings obstacles from the library: by a tap, or carried by a finger given in window pixels. */
export const useObstaclePlacing = (course, camera, tools) => {
  const [carried, setCarried] = useState(null);
  const carry = useRef(null);

  const under = ({absoluteX, absoluteY}) => {
    const {origin, obstacle} = carry.current ?? {};
    const point =
      origin &&
      toMetres(camera.now(), {
        x: absoluteX - origin.x,
        y: absoluteY - origin.y,
      });
    return point && isInView(camera.now(), point)
      ? movedTo(obstacle, point, course)
      : null;
  };

  return {
    carried,
    placeInView: kind =>
      tools.place(
        onClearGround(tools.createObstacle(kind, camera.now()), course),
      ),
    lift: kind => {
      const lifted = {obstacle: tools.createObstacle(kind, camera.now())};
      carry.current = lifted;
      camera.viewRef.current.measureInWindow((x, y) => {
        lifted.origin = {x, y};
      });
    },
    move: event => {
      const obstacle = under(event);
      tools.preview.setState(obstacle && {obstacle}, true);
      if (Boolean(obstacle) !== Boolean(carried)) {
        setCarried(obstacle);
      }
    },
    drop: event => {
      const obstacle = !event.canceled && under(event);
      if (obstacle) {
        tools.place(obstacle);
      }
      carry.current = null;
      tools.preview.setState(null, true);
      setCarried(null);
    },
  };
};
