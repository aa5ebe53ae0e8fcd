import {memo, useEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useLatest} from '../../../hooks/useLatest';
import {preventFlings} from '../../../services/canvasHost';
import {Grip} from '../../Grip';

export const RowHandle = memo(({index, drag}) => {
  const latestIndex = useLatest(index);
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
      onActivate: () => drag.start(latestIndex.current),
      onUpdate: ({absoluteY}) => drag.move(absoluteY - downY),
      onDeactivate: ({canceled}) => drag.end(canceled),
    };
  }, [drag, latestIndex]);

  return (
    <GestureDetector gesture={usePanGesture(config)}>
      <View ref={view} collapsable={false}>
        <Grip />
      </View>
    </GestureDetector>
  );
});
