import {useMemo} from 'react';
import {Keyboard} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {createTouchTracker} from '../core/course/touchTracker';
import {useLatest} from './useLatest';

const trackerFor = latest => {
  const tools = () => latest.current.tools;
  const show = preview => tools().preview.setState(preview, true);

  const getScene = () => ({
    course: latest.current.course,
    camera: latest.current.camera.now(),
    obstacle: tools().obstacle,
    line: tools().line,
    pen: tools().pen,
  });

  return createTouchTracker(getScene, {
    camera: camera => latest.current.camera.move(camera),
    rest: () => latest.current.camera.rest(),
    preview: show,
    grab: ({obstacle}) => obstacle && tools().hold(obstacle.id),
    drop: preview => {
      if (preview.obstacle) {
        const {id, x, y, rotationDeg} = preview.obstacle;
        tools().changeObstacle(id, {x, y, rotationDeg});
      } else if (preview.stroke) {
        tools().finishStroke(preview);
      } else {
        tools().saveLine(preview.line);
      }
      show(null);
    },
    tap: (grip, point) => {
      if (grip.type === 'pen') {
        tools().addPoint(point);
      } else if (grip.type === 'ground') {
        tools().deselect();
      } else {
        tools().select((grip.obstacle ?? grip.line).id);
      }
    },
  });
};

/** The canvas's one gesture. It reports bare touches, and `core` decides what they mean. */
export const useCourseGesture = (course, camera, tools) => {
  const latest = useLatest({course, camera, tools});

  const config = useMemo(() => {
    const tracker = trackerFor(latest);
    return {
      runOnJS: true,
      minDistance: 1,
      onTouchesDown: event => {
        Keyboard.dismiss();
        tracker.down(event.changedTouches);
      },
      onTouchesMove: event => tracker.move(event.changedTouches),
      onTouchesUp: event => tracker.up(event.changedTouches),
      onTouchesCancel: tracker.cancel,
    };
  }, [latest]);

  return usePanGesture(config);
};
