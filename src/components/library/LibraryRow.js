import memoize from 'lodash/memoize';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../constants/theme';
import {AppText} from '../AppText';
import {Tappable} from '../Tappable';
import {SwipeActions} from './SwipeActions';
import {describeRow} from './describeRow';
import {KIND_ICONS} from './kindIcons';

// A browser gives each positioned box a layer, and searches them all in every scrolling frame.
const {unlayered} = StyleSheet.create({
  unlayered: {...Platform.select({web: {position: 'static', zIndex: 'auto'}})},
});

// Shared elements, so that React skips them when a row shows another item.
const markOf = memoize(kind => {
  const Icon = KIND_ICONS[kind] ?? TriangleAlert;
  const colour = colours.kind[kind] ?? colours.danger;
  return (
    <>
      <View style={[styles.bar, unlayered, {backgroundColor: colour}]} />
      <Icon size={22} color={colour} aria-hidden />
    </>
  );
});
// As text, it costs a new row a quarter of the views that an icon would.
const MORE_ICON = (
  <AppText
    variant="caption"
    tone="muted"
    allowFontScaling={false}
    aria-hidden
    style={unlayered}>
    •••
  </AppText>
);

/** `shiftPx` is the swipe's animated value, given only to the row being swiped. */
export const LibraryRow = memo(
  ({row, t, topPx, heightPx, shiftPx, actions}) => {
    const {title, goal, kind, facts} = describeRow(row, t);

    return (
      <View
        style={[styles.slot, {top: topPx, height: heightPx}]}
        testID="library-row">
        {shiftPx && <SwipeActions row={row} actions={actions} />}
        <Animated.View
          style={[
            styles.card,
            shiftPx && {transform: [{translateX: shiftPx}]},
          ]}>
          <Tappable
            label={[title, kind, goal, facts].filter(Boolean).join(', ')}
            // A mouse swipe ends in a click, which must not open the item.
            onPress={() => !shiftPx && actions.open(row)}
            style={[styles.target, unlayered]}>
            {markOf(row.kind)}
            <View style={[styles.words, unlayered]}>
              <AppText variant="strong" numberOfLines={1} style={unlayered}>
                {title}
              </AppText>
              {goal ? (
                <AppText variant="caption" numberOfLines={1} style={unlayered}>
                  {goal}
                </AppText>
              ) : null}
              <AppText
                variant="caption"
                tone="muted"
                numberOfLines={1}
                style={unlayered}>
                {facts}
              </AppText>
            </View>
          </Tappable>
          <Tappable
            label={t('library.actions', {title})}
            onPress={() => actions.showMenu(row)}
            style={[styles.more, unlayered]}>
            {MORE_ICON}
          </Tappable>
        </Animated.View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    // A browser can then repaint one row without visiting the others.
    ...Platform.select({web: {contain: 'strict'}}),
  },
  card: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
  },
  bar: {
    width: 5,
    alignSelf: 'stretch',
    marginVertical: space.md,
    borderRadius: 3,
  },
  words: {flex: 1},
  more: {alignItems: 'center', justifyContent: 'center'},
});
