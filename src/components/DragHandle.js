import Equal from 'lucide-react-native/icons/equal';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {TOUCH_PX, colours} from '../constants/theme';

// Hidden from screen readers, whose users have "Move up" and "Move down".
export const DragHandle = () => (
  <Sortable.Handle>
    <View aria-hidden testID="drag-handle" style={styles.handle}>
      <Equal size={22} color={colours.muted} />
    </View>
  </Sortable.Handle>
);

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_PX,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
