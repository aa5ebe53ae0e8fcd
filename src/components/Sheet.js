import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {Animated, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {READING_WIDTH_PX, radius, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {useSteady} from '../hooks/useSteady';
import {countOpenSheet, hideToast} from '../stores/toastStore';
import {SheetHeader} from './SheetHeader';
import {Toast} from './Toast';

// iOS refuses to present a modal while the one that it replaces is being dismissed.
const IOS_DISMISSAL_MS = 50;
const RISE = {fromPx: 24, duration: 160};

/**
 * Open while it is mounted, and as tall as its content. `onClose` may refuse by
 * leaving it mounted. With `tall` it fills the screen and its child does the
 * scrolling, as a FlatList must.
 */
export const Sheet = ({
  title,
  label,
  dotColour,
  onClose,
  footer,
  tall = false,
  children,
}) => {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const [rise] = useState(() => new Animated.Value(RISE.fromPx));
  // RBSheet keeps the first callback it is given for its drag handle.
  const close = useSteady(onClose);
  const [dismissals, setDismissals] = useState(0);

  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') {
      sheet.current.open();
      return;
    }
    const timer = setTimeout(() => sheet.current.open(), IOS_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [dismissals]);
  useEffect(() => {
    Animated.timing(rise, {
      toValue: 0,
      duration: RISE.duration,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [rise]);
  useLayoutEffect(() => {
    // An earlier toast would hide this sheet's title.
    hideToast();
    countOpenSheet(1);
    return () => countOpenSheet(-1);
  }, []);

  return (
    <RBSheet
      ref={sheet}
      draggable
      closeOnPressMask={Boolean(onClose)}
      openDuration={0}
      closeDuration={0}
      onClose={() => {
        close();
        setDismissals(count => count + 1);
      }}
      customModalProps={{
        'aria-label': title,
        onRequestClose: () => close(),
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: {
          backgroundColor: colours.scrim,
          paddingTop: insets.top + space.lg,
        },
        container: [
          styles.container,
          tall && styles.tall,
          {backgroundColor: colours.card},
        ],
        draggableIcon: {backgroundColor: colours.hairline},
      }}>
      {/* On Android a modal is another window, with no gesture root of its own. */}
      <GestureHandlerRootView style={styles.body}>
        <Animated.View
          style={[
            styles.body,
            {
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
            {transform: [{translateY: rise}]},
          ]}>
          <SheetHeader
            title={title}
            label={label}
            dotColour={dotColour}
            onClose={onClose}
          />
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          <Toast inSheet />
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </GestureHandlerRootView>
    </RBSheet>
  );
};

const styles = StyleSheet.create({
  container: {
    height: 'auto',
    flexShrink: 1,
    maxWidth: READING_WIDTH_PX,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: {height: '94%'},
  body: {flexGrow: 1, flexShrink: 1},
  fill: {flex: 1},
  content: {
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
