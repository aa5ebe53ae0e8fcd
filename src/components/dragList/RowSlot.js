import {createContext, memo, useContext, useDeferredValue} from 'react';

/** `{rowAt(index), isInView(index)}`. It passes the FlatList by, which then need not redraw. */
export const RowsContext = createContext(null);

/** One row of a DragList. Out of view, it takes an edit only after the screen has shown it. */
export const RowSlot = memo(({index}) => {
  const {rowAt, isInView} = useContext(RowsContext);
  const row = rowAt(index);
  const rowBeforeEdit = useDeferredValue(row);
  return isInView(index) ? row : rowBeforeEdit;
});
