// Rows are mounted two at a time: singly, each pays for a whole repaint, and
// four together take longer than a frame.
const STEP_ROWS = 2;

/** The rows, `from` and up to `to`, that lie in the view or within `sparePx` of it. */
export function rowWindow({scrollPx, viewPx, rowPx, sparePx = 0}) {
  const stepPx = STEP_ROWS * rowPx;
  const steppedPx = Math.floor(Math.max(scrollPx, 0) / stepPx) * stepPx;
  return {
    from: Math.max(Math.floor((steppedPx - sparePx) / rowPx), 0),
    to: Math.ceil((steppedPx + stepPx + viewPx + sparePx) / rowPx),
  };
}

export const coversRows = (outer, inner) =>
  outer.from <= inner.from && outer.to >= inner.to;
