import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  READING_WIDTH_PX,
  colours,
  space,
  stageColours,
} from '../constants/theme';
import {ColoursContext} from '../hooks/useColours';
import {useTranslation} from '../hooks/useTranslation';
import {useSaveStore} from '../stores/saveQueue';
import {Notice} from './Notice';

// Apart, so that coming to the front redraws nothing else.
const WhileInFront = ({barStyle}) => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const saveFailed = useSaveStore(state => state.failed);
  useEffect(() => {
    if (isFocused) {
      StatusBar.setBarStyle(barStyle);
    }
  }, [isFocused, barStyle]);

  return (
    saveFailed &&
    isFocused && (
      <Notice
        role="alert"
        tone="danger"
        message={t('document.saveFailed')}
        style={styles.notice}
      />
    )
  );
};

/**
 * A screen's ground, safe area and keyboard avoidance. `stage` makes it dark,
 * `wide` lets it fill a large display, and `openBottom` leaves the bottom inset
 * to a tab bar or to the screen's own panel.
 */
export const Screen = ({
  stage = false,
  wide = false,
  openBottom = false,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const palette = stage ? stageColours : colours;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: openBottom ? 0 : insets.bottom,
  };

  return (
    <ColoursContext value={palette}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, {backgroundColor: palette.ground}]}>
        <View style={[styles.fill, !wide && styles.column, padding]}>
          <WhileInFront barStyle={stage ? 'light-content' : 'dark-content'} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </ColoursContext>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {width: '100%', maxWidth: READING_WIDTH_PX, alignSelf: 'center'},
  notice: {marginHorizontal: space.lg, marginTop: space.sm},
});
