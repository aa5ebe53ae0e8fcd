import {useImperativeHandle, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {useRowWindow} from '../../hooks/useRowWindow';

/**
 * A virtual list of rows `rowPx` high, which `renderRow(row, topPx)` places and keys.
 * FlatList draws new rows all at once and redraws the old, which drops frames.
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
  const [{from, to}, follow] = useRowWindow(rowPx);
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
      onLayout={event => {
        onLayout(event);
        // A screen under another one measures nothing in a browser.
        if (event.nativeEvent.layout.height) {
          follow({viewPx: event.nativeEvent.layout.height});
        }
      }}
      onScroll={event => {
        onScroll(event);
        follow({scrollPx: event.nativeEvent.contentOffset.y});
      }}
      {...rest}>
      <View style={{height: rows.length * rowPx}}>
        {rows
          .slice(from, to)
          .map((row, index) => renderRow(row, (from + index) * rowPx))}
      </View>
    </ScrollView>
  );
};
