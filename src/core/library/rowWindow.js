import times from 'lodash/times';

/** The `count` rows from `from` that lie in the view or within `sparePx` of it. Scrolling keeps the count. */
export function rowWindow({scrollPx, viewPx, rowPx, sparePx = 0}) {
  return {
    from: Math.max(Math.floor((scrollPx - sparePx) / rowPx), 0),
    count: Math.ceil((viewPx + 2 * sparePx) / rowPx) + 1,
  };
}

export const coversRows = (outer, inner) =>
  outer.from <= inner.from &&
  outer.from + outer.count >= inner.from + inner.count;

/** A window's rows, each in the place of the one `count` rows away that a window from `firstIndex` had. */
export const recycledIndexes = ({from, count}, firstIndex) =>
  times(
    count,
    place => from + ((((firstIndex + place - from) % count) + count) % count),
  );
