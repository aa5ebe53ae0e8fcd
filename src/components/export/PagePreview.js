import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {paperColours} from '../../constants/paperTheme';
import {TOUCH_PX, space} from '../../constants/theme';
import {useLatest} from '../../hooks/useLatest';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Tappable} from '../Tappable';
import {Page} from './Page';
import {PageZoom} from './PageZoom';

/** The sheet's pages in a box, one at a time: swipe or step through them, and tap to read one. */
export const PagePreview = ({sheet, widthPx, heightPx}) => {
  const {t} = useTranslation();
  const pager = useRef(null);
  // In pages: between two whole numbers during a swipe, when both pages are drawn.
  const [position, setPosition] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const {pages} = sheet;
  const at = Math.min(position, pages.length - 1);
  const shown = Math.round(at);
  const paperPx = Math.min(
    widthPx - 2 * space.lg,
    ((heightPx - TOUCH_PX) * sheet.widthPt) / sheet.heightPt,
  );
  const paperSize = {
    width: paperPx,
    height: (paperPx * sheet.heightPt) / sheet.widthPt,
  };
  const pageName = index =>
    t('sheet.page', {page: index + 1, pages: pages.length});

  // Turning the phone, or an option that drops pages, would leave the pager between two.
  const latest = useLatest({position, shown});
  useEffect(() => {
    if (latest.current.position) {
      setPosition(latest.current.shown);
      pager.current.scrollTo({
        x: latest.current.shown * widthPx,
        animated: false,
      });
    }
  }, [latest, widthPx, pages.length]);

  const follow = ({nativeEvent}) => {
    const exact = Math.max(0, nativeEvent.contentOffset.x / widthPx);
    const nearest = Math.round(exact);
    const offBy = exact - nearest;
    setPosition(nearest + (Math.abs(offBy) < 0.01 ? 0 : Math.sign(offBy) / 4));
  };
  const step = (icon, label, index) => (
    <IconButton
      variant="plain"
      icon={icon}
      label={label}
      disabled={!pages[index]}
      onPress={() => {
        setPosition(index);
        pager.current.scrollTo({x: index * widthPx, animated: false});
      }}
    />
  );

  return (
    <View testID="sheet-preview" style={{height: heightPx}}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={follow}>
        {pages.map((page, index) => (
          <View
            key={index}
            style={[
              styles.slot,
              {width: widthPx, height: heightPx - TOUCH_PX},
            ]}>
            {Math.abs(index - at) < 1 && (
              <Tappable
                label={t('export.enlarge', {page: pageName(index)})}
                onPress={() => setIsZoomed(true)}
                style={[styles.paper, paperSize]}>
                <Page sheet={sheet} page={page} widthPx={paperPx} />
              </Tappable>
            )}
          </View>
        ))}
      </ScrollView>
      <View style={styles.bar}>
        <View style={styles.balance} />
        <View style={styles.steps}>
          {pages.length > 1 &&
            step(ChevronLeft, t('export.previousPage'), shown - 1)}
          <AppText variant="caption" tone="muted" aria-live="polite">
            {pageName(shown)}
          </AppText>
          {pages.length > 1 &&
            step(ChevronRight, t('export.nextPage'), shown + 1)}
        </View>
        <IconButton
          variant="plain"
          icon={ZoomIn}
          label={t('export.zoom')}
          onPress={() => setIsZoomed(true)}
        />
      </View>
      {isZoomed && (
        <PageZoom
          title={pageName(shown)}
          sheet={sheet}
          page={pages[shown]}
          onClose={() => setIsZoomed(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  slot: {alignItems: 'center', justifyContent: 'center'},
  paper: {backgroundColor: paperColours.paper},
  bar: {flexDirection: 'row', paddingHorizontal: space.lg},
  balance: {width: TOUCH_PX},
  steps: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
