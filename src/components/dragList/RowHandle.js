import Equal from 'lucide-react-native/icons/equal';
import {memo, useDeferredValue, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {TOUCH_PX, colours} from '../../constants/theme';
import {preventFlings} from '../../services/canvasHost';

// Hidden from screen readers, whose users have "Move up" and "Move down".
const LiveHandle = ({id, drag}) => {
  const view = useRef(null);
  useEffect(() => preventFlings(view.current), []);
  const config = useMemo(() => {
    let downY = 0;
    return {
      runOnJS: true,
      minDistance: 1,
      onBegin: ({absoluteY}) => {
        downY = absoluteY;
      },
      onActivate: () => drag.start(id),
      onUpdate: ({absoluteY}) => drag.move(absoluteY - downY),
      onDeactivate: ({canceled}) => drag.end(canceled),
    };
  }, [drag, id]);

  return (
    <GestureDetector gesture={usePanGesture(config)}>
      <View
        ref={view}
        collapsable={false}
        aria-hidden
        testID="drag-handle"
        style={styles.grip}>
        <Equal size={22} color={colours.muted} />
      </View>
    </GestureDetector>
  );
};

// Gestures are much of the cost of a new row, so the row is drawn first.
export const RowHandle = memo(props =>
  useDeferredValue(true, false) ? (
    <LiveHandle {...props} />
  ) : (
    <View style={styles.grip} />
  ),
);

const styles = StyleSheet.create({
  grip: {
    width: TOUCH_PX,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
