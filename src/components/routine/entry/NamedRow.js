import {StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {AppText} from '../../AppText';

/** A control with its name beside it, or above it where both do not fit. */
export const NamedRow = ({label, children}) => (
  <View style={styles.row}>
    <AppText variant="label" style={styles.name}>
      {label}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  name: {flexGrow: 1},
});
