import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';

/** Fields side by side, of equal width. */
export const FieldRow = ({children}) => (
  <View style={styles.row}>
    {Children.map(children, child => (
      <View style={styles.field}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  field: {flex: 1},
});
