import {Fragment, useImperativeHandle, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {recycledIndexes} from '../../core/library';
import {useRested} from '../../hooks/useRested';
import {useRowWindow} from '../../hooks/useRowWindow';

const REST_MS = 300;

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
  const [{from, count}, follow] = useRowWindow(rowPx);
  // Moving a view costs as much as mounting it, so they return to reading order only at rest.
  const restedFrom = useRested(from, REST_MS);
  const indexes = recycledIndexes({from, count}, restedFrom).filter(
    index => index < rows.length,
  );
  useImperativeHandle(ref, () => ({
    scrollToTop: () => {
      scroll.current.scrollTo({y: 0, animated: false});
      follow({scrollPx: 0});
    },
  }));

  return (
    <ScrollView
      ref={scroll}
      scrollEventThrottle={16}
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
        {indexes.map(index => (
          <Fragment key={index % count}>
            {renderRow(rows[index], index * rowPx)}
          </Fragment>
        ))}
      </View>
    </ScrollView>
  );
};
