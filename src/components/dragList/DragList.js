import {useImperativeHandle, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {space} from '../../constants/theme';
import {useRowDrag} from '../../hooks/useRowDrag';
import {useRowLayout} from '../../hooks/useRowLayout';
import {DraggedRow} from './DraggedRow';
import {RowSlot, RowsContext} from './RowSlot';

const SCREENS_RENDERED = 3;

const idsOf = rows => rows.map(({id}) => id);
const renderSlot = ({index}) => <RowSlot index={index} />;

/**
 * A virtual list that is reordered by dragging. `renderRow(item, place)` passes `place`
 * to a DragRow and a RowHandle; `renderDragged(index)` draws the copy under the finger.
 * Keep `header` the same element, or each edit redraws the list. Its ref has `reveal(index)`.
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
  const ids = useShallow(idsOf)(data);
  const {drag, dragged} = useRowDrag({listRef, layout, ids, onMove});
  useImperativeHandle(ref, () => ({reveal}), [reveal]);
  const measuredHeader = useMemo(
    () => <View onLayout={layout.measureHeader}>{header}</View>,
    [layout, header],
  );

  const rowAt = index =>
    renderRow(data[index], {
      id: ids[index],
      index,
      drag,
      isDragged: dragged?.index === index,
      onHeight: layout.measureRow,
    });

  return (
    <View style={styles.box}>
      <RowsContext value={{rowAt, isInView: layout.isInView}}>
        <FlatList
          ref={listRef}
          data={ids}
          keyExtractor={String}
          renderItem={renderSlot}
          strictMode
          initialNumToRender={6}
          maxToRenderPerBatch={6}
          // The row under the finger must stay mounted, however far it is dragged.
          windowSize={SCREENS_RENDERED + 2 * (dragged?.screens ?? 0)}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={measuredHeader}
          contentContainerStyle={styles.content}
          {...listProps}
          {...rest}
        />
      </RowsContext>
      {data[dragged?.index] && (
        <DraggedRow drag={drag}>{renderDragged(dragged.index)}</DraggedRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {flex: 1, overflow: 'hidden'},
  content: {paddingHorizontal: space.lg},
});
