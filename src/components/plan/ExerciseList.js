import {memo, useCallback, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_PX, space} from '../../constants/theme';
import {DragHandle} from '../DragHandle';
import {SortableRows} from '../SortableRows';
import {ExerciseRow} from './ExerciseRow';
import {useExerciseEdits} from '../../hooks/useExerciseEdits';

const FIRST_SCREEN_ROWS = 5;

export const ExerciseList = memo(({exercises, onEdit, scrollRef}) => {
  const {move} = useExerciseEdits();
  // Making rows draggable is most of the cost of opening a plan, so still ones show first.
  const isDraggable = useDeferredValue(true, false);
  const renderRow = useCallback(
    ({item, index}) => (
      <ExerciseRow
        key={item.id}
        exercise={item}
        number={index + 1}
        control={isDraggable ? handle : handleGap}
        onEdit={onEdit}
      />
    ),
    [isDraggable, onEdit],
  );

  return (
    <View style={styles.rows}>
      {isDraggable ? (
        <SortableRows
          data={exercises}
          renderItem={renderRow}
          onMove={move}
          scrollRef={scrollRef}
        />
      ) : (
        exercises
          .slice(0, FIRST_SCREEN_ROWS)
          .map((item, index) => renderRow({item, index}))
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg},
  handleGap: {width: TOUCH_PX},
});

// Made once, or the memoised rows would all be drawn again at each change.
const handle = <DragHandle />;
const handleGap = <View style={styles.handleGap} />;
