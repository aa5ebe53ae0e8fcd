import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colours, radius, space} from '../../../constants/theme';
import {useBackToClose} from '../../../hooks/useBackToClose';

/** Looks like a sheet, but is part of the screen, so that undo and the guide stay in reach. */
export const Panel = ({label, covers = false, onBack, children}) => {
  const insets = useSafeAreaInsets();
  useBackToClose(onBack);
  return (
    <View
      role="region"
      aria-label={label}
      style={[
        styles.panel,
        covers && styles.covering,
        {paddingBottom: insets.bottom},
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  covering: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
});
