import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';

/** A screen's main buttons, side by side under the thumb. */
export const ActionBar = ({children}) => (
  <View style={styles.bar}>
    {Children.map(
      children,
      child => child && <View style={styles.slot}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  slot: {flexGrow: 1, flexShrink: 1},
});
