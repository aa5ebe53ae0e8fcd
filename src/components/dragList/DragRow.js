import {StyleSheet, View} from 'react-native';

/** The frame of a DragList's row, which reports its height. Takes the list's `place`. */
export const DragRow = ({
  place: {id, isDragged, onHeight},
  testID,
  children,
}) => (
  <View
    testID={testID}
    style={[styles.row, isDragged && styles.lifted]}
    onLayout={({nativeEvent}) => onHeight(id, nativeEvent.layout.height)}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {paddingBottom: 6},
  lifted: {opacity: 0.35},
});
