import fc from 'fast-check';
import range from 'lodash/range';
import {coversRows, recycledIndexes, rowWindow} from '..';

const thirds = (min, max) =>
  fc.integer({min: 3 * min, max: 3 * max}).map(count => count / 3);

const anyView = fc.record({
  scrollPx: fc.oneof(thirds(-2000, 2000), thirds(0, 1e6)),
  viewPx: thirds(0, 2000),
  rowPx: thirds(20, 300),
  sparePx: fc.option(thirds(0, 1000), {nil: undefined}),
});

// Less of a row than this is rounding, not something to see.
const SLIVER_PX = 1e-6;

const rowsInView = ({scrollPx, viewPx, rowPx}) =>
  range(
    Math.max(Math.floor((scrollPx + SLIVER_PX) / rowPx), 0),
    Math.ceil((scrollPx + viewPx - SLIVER_PX) / rowPx),
    1,
  );

describe('the window of rows', () => {
  it('holds every row in view, in overscroll too', () => {
    fc.assert(
      fc.property(anyView, view => {
        const {from, count} = rowWindow(view);
        const to = from + count;
        expect(from).toBeGreaterThanOrEqual(0);
        expect([from, to].every(Number.isInteger)).toBe(true);
        expect(rowsInView(view).filter(row => row < from || row >= to)).toEqual(
          [],
        );
      }),
      {numRuns: 500},
    );
  });

  it('covers with spare rows what it covers without', () => {
    fc.assert(
      fc.property(anyView, view =>
        coversRows(rowWindow(view), rowWindow({...view, sparePx: 0})),
      ),
    );
  });
});

test('recycling draws each row of the window once, and moves no view', () => {
  fc.assert(
    fc.property(
      fc.nat(500),
      fc.nat(500),
      fc.integer({min: 1, max: 40}),
      (from, restedFrom, count) => {
        const at = start => recycledIndexes({from: start, count}, restedFrom);
        const viewsAt = start => at(start).map(index => index % count);
        expect(at(restedFrom)).toEqual(range(restedFrom, restedFrom + count));
        expect(at(from).sort((a, b) => a - b)).toEqual(
          range(from, from + count),
        );
        expect(viewsAt(from)).toEqual(viewsAt(restedFrom));
      },
    ),
  );
});
