import Equal from 'lucide-react-native/icons/equal';
import {StyleSheet, View} from 'react-native';
import {TOUCH_PX, colours} from '../constants/theme';

/** What a row is dragged by. Hidden from screen readers, whose users have "Move up" and "Move down". */
export const Grip = () => (
  <View aria-hidden testID="drag-handle" style={styles.grip}>
    <Equal size={22} color={colours.muted} />
  </View>
);

const styles = StyleSheet.create({
  grip: {
    width: TOUCH_PX,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
