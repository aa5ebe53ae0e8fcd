import {useImperativeHandle, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {useRowDrag} from '../../hooks/useRowDrag';
import {useRowLayout} from '../../hooks/useRowLayout';
import {DraggedRow} from './DraggedRow';

const SCREENS_RENDERED = 3;

/**
 * A virtual list that is reordered by dragging. `renderRow(item, place)` passes `place`
 * to a DragRow and a RowHandle; `renderDragged(index)` draws the copy under the finger.
 * Its ref has `reveal(index)`.
 */
export const DragList = ({
  ref,
  data,
  renderRow,
  renderDragged,
  onMove,
  usualRowPx,
  header,
  ...rest
}) => {
  const listRef = useRef(null);
  const {layout, reveal, listProps} = useRowLayout(listRef, data, usualRowPx);
  const {drag, dragged} = useRowDrag({listRef, layout, onMove});
  useImperativeHandle(ref, () => ({reveal}), [reveal]);

  const renderItem = ({item, index}) =>
    renderRow(item, {
      id: item.id,
      index,
      drag,
      isDragged: dragged?.index === index,
      onHeight: layout.measureRow,
    });

  return (
    <View style={styles.box}>
      <FlatList
        ref={listRef}
        data={data}
        renderItem={renderItem}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        // The row under the finger must stay mounted, however far it is dragged.
        windowSize={SCREENS_RENDERED + 2 * (dragged?.screens ?? 0)}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View onLayout={layout.measureHeader}>{header}</View>
        }
        contentContainerStyle={styles.content}
        {...listProps}
        {...rest}
      />
      {dragged && (
        <DraggedRow drag={drag}>{renderDragged(dragged.index)}</DraggedRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {flex: 1, overflow: 'hidden'},
  content: {paddingHorizontal: space.lg},
});
