import {useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import clamp from 'lodash/clamp';
import {space, stageColours} from '../../constants/theme';
import {useSize} from '../../hooks/useSize';
import {AppText} from '../AppText';

const STAGE_PX = {min: 276, max: 440, shareOfPage: 0.43};
// On a shorter page, a pinned stage would leave no room to read.
const PINS_FROM_PX = 520;

/**
 * A page whose stage stays in view while the text scrolls under it. `renderStage` gets the
 * stage's size. The ref's `showText()` scrolls the header away and the text to its start.
 */
export const GuidePage = ({ref, header, renderStage, toolbar, children}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const scroller = useRef(null);
  const [size, onLayout] = useSize();
  const [headerSize, onHeaderLayout] = useSize();
  useImperativeHandle(ref, () => ({
    showText: () =>
      scroller.current.scrollTo({y: headerSize.heightPx, animated}),
  }));
  const {min, max, shareOfPage} = STAGE_PX;

  return (
    <View style={styles.page} onLayout={onLayout}>
      {size && (
        <ScrollView
          ref={scroller}
          stickyHeaderIndices={size.heightPx >= PINS_FROM_PX ? [1] : []}>
          <View style={styles.header} onLayout={onHeaderLayout}>
            {header}
          </View>
          <View style={styles.pinned}>
            {renderStage({
              widthPx: size.widthPx,
              heightPx: Math.round(
                clamp(size.heightPx * shareOfPage, min, max),
              ),
            })}
            <View style={styles.toolbar}>{toolbar}</View>
          </View>
          <View
            style={[styles.text, {paddingBottom: insets.bottom + space.xxl}]}>
            {children}
            <AppText variant="caption" tone="muted">
              {t('guide.caution')}
            </AppText>
          </View>
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, marginTop: space.xs},
  header: {gap: space.md, paddingBottom: space.md},
  pinned: {backgroundColor: stageColours.ground},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: {gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.xs},
});
