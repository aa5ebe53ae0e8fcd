import {StyleSheet, View} from 'react-native';
import {TOUCH_PX, space} from '../constants/theme';
import {AppText} from './AppText';

/** The large title, with `children` at its right. */
export const ScreenTitle = ({title, children}) => (
  <View style={styles.row}>
    <AppText variant="title" role="heading" aria-level={1} style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_PX,
    marginHorizontal: space.lg,
    marginTop: space.lg,
    marginBottom: space.md,
  },
  title: {flex: 1},
});
