import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../../constants/theme';
import {useSize} from '../../../hooks/useSize';

const GAP_PX = 6;
const CUE_PX = 16;
// Less than this out of sight is only a control's rim.
const HIDDEN_FROM_PX = 8;

const Cue = ({edge, icon: Icon}) => (
  <View aria-hidden testID={`more-${edge}`} style={[styles.cue, styles[edge]]}>
    <View style={styles.line} />
    <View style={styles.pill}>
      <Icon size={CUE_PX} strokeWidth={3} color={colours.muted} />
    </View>
  </View>
);

/**
 * A step's `notices` over its fields. Where they do not all fit, as on a small phone, it starts at
 * the first field, or at the notices if they are `urgent`, and marks each edge that hides more.
 */
export const FieldScroller = ({notices, urgent, children}) => {
  const scroll = useRef(null);
  const [view, onLayout] = useSize();
  const [fields, onFieldsLayout] = useSize();
  const [contentPx, setContentPx] = useState(0);
  const [scrolledPx, setScrolledPx] = useState(0);
  const overflowPx = Math.max(contentPx - (view?.heightPx ?? contentPx), 0);
  const noticesPx = notices ? contentPx - (fields?.heightPx ?? 0) : 0;
  const startPx = urgent ? 0 : Math.min(noticesPx, overflowPx);

  useEffect(() => {
    scroll.current.scrollTo({y: startPx, animated: false});
  }, [startPx, urgent]);

  return (
    <View style={styles.box}>
      <ScrollView
        ref={scroll}
        onLayout={onLayout}
        onContentSizeChange={(_, heightPx) => setContentPx(heightPx)}
        onScroll={({nativeEvent}) => setScrolledPx(nativeEvent.contentOffset.y)}
        scrollEventThrottle={50}
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        {notices}
        <View style={styles.fields} onLayout={onFieldsLayout}>
          {children}
        </View>
      </ScrollView>
      {Math.min(scrolledPx, overflowPx) > HIDDEN_FROM_PX && (
        <Cue edge="above" icon={ChevronUp} />
      )}
      {overflowPx - scrolledPx > HIDDEN_FROM_PX && (
        <Cue edge="below" icon={ChevronDown} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {flexShrink: 1, zIndex: 1},
  scroll: {flexGrow: 0},
  content: {gap: GAP_PX, paddingHorizontal: space.lg},
  fields: {gap: GAP_PX},
  cue: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Clear of the first line in view.
  above: {top: -CUE_PX / 2 - space.xs},
  below: {bottom: -CUE_PX / 2},
  line: {
    position: 'absolute',
    top: CUE_PX / 2,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colours.hairline,
  },
  pill: {
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
});
