import clamp from 'lodash/clamp';
import {useImperativeHandle, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, stageColours} from '../../constants/theme';
import {useSize} from '../../hooks/useSize';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

const STAGE_PX = {min: 266, max: 440, shareOfPage: 0.43};
// On a shorter page a pinned stage would leave no room to read, so it stands beside the text.
const PINS_FROM_PX = 500;
const TWO_COLUMNS_FROM_PX = 620;

/**
 * A page whose stage stays in view while the text scrolls. `renderStage` gets the stage's
 * size. The ref's `showText()` scrolls the header away and the text to its start.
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
  if (!size) {
    return <View style={styles.page} onLayout={onLayout} />;
  }

  const {min, max, shareOfPage} = STAGE_PX;
  const isPinned = size.heightPx >= PINS_FROM_PX;
  const isBeside = !isPinned && size.widthPx >= TWO_COLUMNS_FROM_PX;
  const stage = (
    <View style={styles.stage}>
      {renderStage({
        widthPx: isBeside ? size.widthPx / 2 : size.widthPx,
        heightPx: Math.round(clamp(size.heightPx * shareOfPage, min, max)),
      })}
      <View style={styles.toolbar}>{toolbar}</View>
    </View>
  );
  return (
    <View style={styles.page} onLayout={onLayout}>
      {isBeside && (
        <ScrollView
          style={styles.column}
          contentContainerStyle={{paddingBottom: insets.bottom}}>
          {stage}
        </ScrollView>
      )}
      <ScrollView
        ref={scroller}
        style={styles.column}
        stickyHeaderIndices={isPinned ? [1] : []}>
        <View style={styles.header} onLayout={onHeaderLayout}>
          {header}
        </View>
        {!isBeside && stage}
        <View style={[styles.text, {paddingBottom: insets.bottom + space.xxl}]}>
          {children}
          <AppText variant="caption" tone="muted">
            {t('guide.caution')}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, flexDirection: 'row', marginTop: space.xs},
  column: {flex: 1},
  header: {gap: space.md, paddingBottom: space.md},
  stage: {backgroundColor: stageColours.ground},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: {gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.xs},
});
