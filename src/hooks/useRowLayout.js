import {useState} from 'react';
import {useLatest} from './useLatest';

// A row that has just been chosen goes on growing for a few frames.
const SETTLE_MS = 600;

const createRowLayout = (listRef, latestRows, usualHeightPx) => {
  const heightsPx = new Map();
  let headerPx = 0;
  let cached = null;
  let wanted = null;

  /** The top of each row, and then the foot of the last. */
  const topsPx = () => {
    const rows = latestRows.current;
    if (cached?.rows !== rows) {
      const tops = [headerPx];
      rows.forEach(({id}, index) =>
        tops.push(tops[index] + (heightsPx.get(id) ?? usualHeightPx)),
      );
      cached = {rows, tops};
    }
    return cached.tops;
  };

  const keepWantedInView = () => {
    if (!wanted || Date.now() > wanted.untilMs || !layout.viewPx) {
      return;
    }
    const [topPx, footPx] = topsPx().slice(wanted.index, wanted.index + 2);
    const offset = Math.min(
      topPx,
      Math.max(layout.scrollPx, footPx - layout.viewPx),
    );
    if (Math.abs(offset - layout.scrollPx) >= 1) {
      listRef.current?.scrollToOffset({offset, animated: false});
    }
  };

  const layout = {
    topsPx,
    usualHeightPx,
    scrollPx: 0,
    viewPx: 0,
    indexOf: id => latestRows.current.findIndex(row => row.id === id),
    /** A row counts as in view until the list has been measured. */
    isInView: index => {
      const [topPx, footPx] = topsPx().slice(index, index + 2);
      return (
        !layout.viewPx ||
        !(topPx > layout.scrollPx + layout.viewPx || footPx < layout.scrollPx)
      );
    },
    measureRow: (id, heightPx) => {
      // A screen under another one measures nothing in a browser.
      if (heightPx && heightPx !== heightsPx.get(id)) {
        heightsPx.set(id, heightPx);
        cached = null;
        keepWantedInView();
      }
    },
    measureHeader: ({nativeEvent}) => {
      headerPx = nativeEvent.layout.height || headerPx;
      cached = null;
    },
  };

  return {
    layout,
    reveal: index => {
      wanted =
        index !== null && index >= 0
          ? {index, untilMs: Date.now() + SETTLE_MS}
          : null;
      keepWantedInView();
    },
    listProps: {
      scrollEventThrottle: 16,
      onScroll: ({nativeEvent}) => {
        if (nativeEvent.layoutMeasurement.height) {
          layout.scrollPx = nativeEvent.contentOffset.y;
        }
      },
      onLayout: ({nativeEvent}) => {
        layout.viewPx = nativeEvent.layout.height;
        keepWantedInView();
      },
      onContentSizeChange: keepWantedInView,
      getItemLayout: (ids, index) => {
        const tops = topsPx();
        const offset = tops[Math.min(index, tops.length - 1)];
        const length = heightsPx.get(ids[index]) ?? usualHeightPx;
        return {index, offset, length};
      },
    },
  };
};

/**
 * Where each row of a FlatList lies, from the heights that its rows report, and
 * `reveal(index)` to scroll one into view. The list's own figures go stale in a
 * browser when a row above grows or moves.
 */
export const useRowLayout = (listRef, rows, usualHeightPx) => {
  const latestRows = useLatest(rows);
  return useState(() => createRowLayout(listRef, latestRows, usualHeightPx))[0];
};
