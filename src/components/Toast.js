import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space, stageColours} from '../constants/theme';
import {ColoursContext} from '../hooks/useColours';
import {hideToast, useToastStore} from '../stores/toastStore';
import {AppText} from './AppText';
import {Button} from './Button';

// Clear of the tab bar with the + button over it, and of an editor's actions.
const ABOVE_BARS_PX = 148;

export const Toast = ({inSheet = false}) => {
  const toast = useToastStore(state =>
    inSheet === state.openSheets > 0 ? state.toast : null,
  );
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const {message, action} = toast;
  return (
    <ColoursContext value={stageColours}>
      <View
        style={[
          styles.place,
          inSheet
            ? styles.inSheet
            : [styles.floating, {bottom: insets.bottom + ABOVE_BARS_PX}],
        ]}>
        <View
          role="alert"
          style={[styles.toast, !action && styles.untouchable]}>
          <AppText variant="control" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Button
              compact
              variant="tinted"
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </View>
    </ColoursContext>
  );
};

const styles = StyleSheet.create({
  place: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  floating: {position: 'absolute', left: 0, right: 0},
  // Over the title, clear of the close button: moving the controls would cause mis-taps.
  inSheet: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 52,
    alignItems: 'stretch',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: stageColours.control,
  },
  untouchable: {pointerEvents: 'none'},
  message: {flexShrink: 1, paddingVertical: 10},
});
