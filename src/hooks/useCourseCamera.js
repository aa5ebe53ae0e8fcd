import debounce from 'lodash/debounce';
import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {
  fitCamera,
  isZoomedIn,
  middleOf,
  moveCamera,
  projectionOf,
} from '../core/course/camera';
import {project} from '../core/drawing';
import {listenToWheel, preventFlings} from '../services/canvasHost';

const WHEEL_REST_MS = 160;
const BUTTON_ZOOM = 2;

/**
 * `rested` is the camera that the plan is drawn for. During a gesture only `live`
 * changes, which moves the finished picture; `rest()` then draws it sharp again.
 */
export const useCourseCamera = ({arenaWidthM, arenaLengthM}) => {
  const arena = useMemo(
    () => ({arenaWidthM, arenaLengthM}),
    [arenaWidthM, arenaLengthM],
  );
  const viewRef = useRef(null);
  const [size, setSize] = useState(null);
  const [zoom, setZoom] = useState(null);
  const latest = useRef(null);
  const live = useSharedValue({x: 0, y: 0, pxPerM: 1});

  // A zoom belongs to the arena it was made in: a resized one shows whole.
  const rested = useMemo(() => {
    if (!size || zoom?.arena !== arena) {
      return size && fitCamera(arena, size);
    }
    const middle = middleOf(size);
    return moveCamera({...zoom.camera, ...size}, arena, middle, middle);
  }, [arena, size, zoom]);

  const controls = useMemo(() => {
    const move = camera => {
      latest.current = camera;
      live.set(camera);
    };
    const rest = () => {
      const camera = latest.current;
      setZoom(isZoomedIn(camera, arena) ? {camera, arena} : null);
    };
    return {
      move,
      rest,
      now: () => latest.current,
      fit: () => setZoom(null),
      zoomInOn: point => {
        const camera = latest.current;
        const spot = project(projectionOf(camera), point ?? camera);
        move(moveCamera(camera, arena, spot, middleOf(camera), BUTTON_ZOOM));
        rest();
      },
      onLayout: ({nativeEvent: {layout}}) => {
        const laidOut = {widthPx: layout.width, heightPx: layout.height};
        // A screen hidden under another is laid out with no size.
        if (layout.height > 0) {
          move(latest.current ?? fitCamera(arena, laidOut));
          setSize(laidOut);
        }
      },
    };
  }, [arena, live]);

  useLayoutEffect(() => {
    if (rested) {
      controls.move(rested);
    }
  }, [controls, rested]);

  useEffect(() => {
    const restSoon = debounce(controls.rest, WHEEL_REST_MS);
    return listenToWheel(viewRef.current, (spot, factor) => {
      controls.move(moveCamera(controls.now(), arena, spot, spot, factor));
      restSoon();
    });
  }, [arena, controls]);

  useEffect(() => preventFlings(viewRef.current), []);

  const zoomedIn = Boolean(rested) && isZoomedIn(rested, arena);
  return {...controls, viewRef, rested, live, zoomedIn};
};
