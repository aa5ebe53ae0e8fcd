import clamp from 'lodash/clamp';
import sortedIndex from 'lodash/sortedIndex';
import {useEffect, useMemo, useState} from 'react';
import {Animated} from 'react-native';
import {useSteady} from './useSteady';

const EDGE_PX = 36;
const FASTEST_PX_PER_FRAME = 16;

/**
 * Drags a row of a virtual list, which sortable lists cannot do: they mount
 * every row. A copy follows the finger at `ghostY`, a line at `lineY` shows
 * where it will land, and the list scrolls when the copy nears an edge.
 */
export const useRowDrag = ({listRef, layout, ids, onMove}) => {
  const drop = useSteady(onMove);
  const [dragged, setDragged] = useState(null);

  const drag = useMemo(() => {
    const [ghostY, lineY] = [new Animated.Value(0), new Animated.Value(0)];
    let held = null;

    const follow = () => {
      const tops = layout.topsPx();
      const {index, heightPx, startScrollPx} = held;
      const wantedPx = held.startPx + held.movedPx;
      const lowestPx = layout.viewPx - heightPx;
      const pullPx =
        held.movedPx < 0
          ? Math.min(0, wantedPx - EDGE_PX)
          : Math.max(0, wantedPx - lowestPx + EDGE_PX);
      if (pullPx && Math.abs(held.movedPx) > EDGE_PX / 3) {
        const stepPx = clamp(
          pullPx / 6,
          -FASTEST_PX_PER_FRAME,
          FASTEST_PX_PER_FRAME,
        );
        listRef.current.scrollToOffset({
          offset: layout.scrollPx + stepPx,
          animated: false,
        });
      }
      const ghostPx = clamp(wantedPx, -heightPx / 2, lowestPx + heightPx / 2);
      const middlePx = ghostPx + heightPx / 2 + layout.scrollPx;
      held.toIndex = clamp(sortedIndex(tops, middlePx) - 1, 0, tops.length - 2);
      const gap = held.toIndex > index ? held.toIndex + 1 : held.toIndex;
      ghostY.setValue(ghostPx);
      lineY.setValue(tops[gap] - layout.scrollPx);

      const screens = Math.ceil(
        Math.abs(layout.scrollPx - startScrollPx) / layout.viewPx,
      );
      if (screens > held.screens) {
        held.screens = screens;
        setDragged({index, screens});
      }
      held.frame = requestAnimationFrame(follow);
    };

    return {
      ghostY,
      lineY,
      start: id => {
        const index = layout.indexOf(id);
        const [topPx, footPx] = layout.topsPx().slice(index, index + 2);
        held = {
          index,
          heightPx: Math.min(footPx - topPx, layout.usualHeightPx),
          startPx: topPx - layout.scrollPx,
          startScrollPx: layout.scrollPx,
          movedPx: 0,
          screens: -1,
        };
        follow();
      },
      move: movedPx => held && (held.movedPx = movedPx),
      end: isCancelled => {
        if (held) {
          cancelAnimationFrame(held.frame);
          if (!isCancelled) {
            drop(held.index, held.toIndex);
          }
          held = null;
          setDragged(null);
        }
      },
    };
  }, [listRef, layout, drop]);

  // An undo or another tab can change the rows, and with them the held index.
  useEffect(() => () => drag.end(true), [drag, ids]);
  return {drag, dragged};
};
