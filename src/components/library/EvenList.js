import {Fragment, useImperativeHandle, useRef} from 'react';
import {Platform, ScrollView, View} from 'react-native';
import {recycledIndexes} from '../../core/library';
import {useRested} from '../../hooks/useRested';
import {useRowWindow} from '../../hooks/useRowWindow';

const REST_MS = 300;
// In a browser each report forces a layout, and a last one always follows where scrolling ends.
const SCROLL_REPORT_MS = Platform.select({web: 45, default: 16});

// Apart from the ScrollView, which scrolling then need not redraw.
const RowsNearView = ({ref, rows, rowPx, renderRow}) => {
  const [{from, count}, follow] = useRowWindow(rowPx);
  useImperativeHandle(ref, () => ({follow}));
  // Moving a view costs as much as mounting it, so they return to reading order only at rest.
  const restedFrom = useRested(from, REST_MS);
  return recycledIndexes({from, count}, restedFrom)
    .filter(index => index < rows.length)
    .map(index => (
      <Fragment key={index % count}>
        {renderRow(rows[index], index * rowPx)}
      </Fragment>
    ));
};

/**
 * A virtual list of rows `rowPx` high, placed by `renderRow(row, topPx)`. A row that leaves at one
 * end is rewritten for the other, since mounting rows, as FlatList does, drops frames.
 * Its ref has `scrollToTop()`.
 */
export const EvenList = ({
  ref,
  rows,
  rowPx,
  renderRow,
  onLayout,
  onScroll,
  ...rest
}) => {
  const scroll = useRef(null);
  const drawn = useRef(null);
  const follow = change => drawn.current?.follow(change);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => {
      scroll.current.scrollTo({y: 0, animated: false});
      follow({scrollPx: 0});
    },
  }));

  return (
    <ScrollView
      ref={scroll}
      scrollEventThrottle={SCROLL_REPORT_MS}
      // A screen under another one measures nothing in a browser.
      onLayout={event => {
        if (event.nativeEvent.layout.height) {
          onLayout(event);
          follow({viewPx: event.nativeEvent.layout.height});
        }
      }}
      onScroll={event => {
        if (event.nativeEvent.layoutMeasurement.height) {
          onScroll(event);
          follow({scrollPx: event.nativeEvent.contentOffset.y});
        }
      }}
      {...rest}>
      <View style={{height: rows.length * rowPx}}>
        <RowsNearView
          ref={drawn}
          rows={rows}
          rowPx={rowPx}
          renderRow={renderRow}
        />
      </View>
    </ScrollView>
  );
};
