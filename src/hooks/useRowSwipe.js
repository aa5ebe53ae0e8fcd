import clamp from 'lodash/clamp';
import {useMemo, useState} from 'react';
import {Animated} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {useLatest} from './useLatest';

const START_PX = 12;
const SETTLE_MS = 140;

/**
 * Swipe to reveal, as one gesture over a list of equally high rows: a swipeable
 * for each row tripled start-up time and dropped frames in scrolling.
 */
export const useRowSwipe = ({rows, rowHeightPx, revealPx}) => {
  const [swipedId, setSwipedId] = useState(null);
  const latest = useLatest({rows, rowHeightPx, swipedId});

  const {config, ...swipe} = useMemo(() => {
    const shiftPx = new Animated.Value(0);
    const list = {scrollPx: 0, widthPx: 0, touchPx: 0};
    // Asked again as a swipe starts: a finger that stops a fling lands before its last report.
    const touchedId = () => {
      const now = latest.current;
      const index = Math.floor(
        (list.scrollPx + list.touchPx) / now.rowHeightPx,
      );
      return now.rows[index]?.id ?? null;
    };
    const settle = (toValue, onEnd) =>
      Animated.timing(shiftPx, {
        toValue,
        duration: SETTLE_MS,
        useNativeDriver: false,
      }).start(onEnd);
    const close = () =>
      settle(0, ({finished}) => finished && setSwipedId(null));

    return {
      shiftPx,
      close,
      listProps: {
        onLayout: ({nativeEvent}) => {
          list.widthPx = nativeEvent.layout.width;
        },
        onScroll: ({nativeEvent}) => {
          list.scrollPx = nativeEvent.contentOffset.y;
        },
      },
      config: {
        runOnJS: true,
        activeOffsetX: -START_PX,
        failOffsetY: [-START_PX, START_PX],
        onBegin: ({x, y}) => {
          const now = latest.current;
          list.touchPx = y;
          const isOnActions =
            touchedId() === now.swipedId && x > list.widthPx - revealPx;
          if (now.swipedId && !isOnActions) {
            close();
          }
        },
        onActivate: () => {
          shiftPx.setValue(0);
          setSwipedId(touchedId());
        },
        onUpdate: ({translationX}) =>
          shiftPx.setValue(clamp(translationX, -revealPx, 0)),
        onDeactivate: ({translationX, canceled}) =>
          !canceled && translationX < -revealPx / 3
            ? settle(-revealPx)
            : close(),
      },
    };
  }, [latest, revealPx]);

  return {...swipe, swipedId, gesture: usePanGesture(config)};
};
