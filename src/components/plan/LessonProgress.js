import {StyleSheet, View} from 'react-native';
import {colours, space} from '../../constants/theme';

/** One segment per exercise, as wide as it is long. */
export const LessonProgress = ({exercises, currentIndex}) => (
  <View aria-hidden style={styles.track}>
    {exercises.map(({id, minutes}, index) => (
      <View
        key={id}
        style={[
          styles.segment,
          {flex: minutes},
          index < currentIndex && styles.done,
          index === currentIndex && styles.current,
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
  },
  segment: {height: 6, borderRadius: 3, backgroundColor: colours.hairline},
  done: {backgroundColor: colours.muted},
  current: {height: 10, backgroundColor: colours.accent},
});
