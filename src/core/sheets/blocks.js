import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import {paperColours, paperType} from '../../constants/paperTheme';
import {tenths} from '../drawing/paths';
import {textBlocks} from './text';

// A block is a strip of a page that is never split: {heightPt, draw(x, y) -> shapes}.
// It may also have `gapPt` (space above it), `keep` (stay with the next block)
// and `head` (a block to repeat above it at the top of a page).

const SECTION_GAP_PT = 16;
const GRID_GAP_PT = 10;
const SAMPLE_PT = 30;

export const heightOf = blocks =>
  sumBy(blocks, ({gapPt = 0, heightPt}) => gapPt + heightPt);

export const spaced = (gapPt, [first, ...rest]) =>
  first ? [{...first, gapPt}, ...rest] : [];

/** Blocks one below the other, as one. */
export const stacked = blocks => ({
  heightPt: heightOf(blocks),
  draw: (x, top) => {
    let y = top;
    return blocks.flatMap(({gapPt = 0, heightPt, draw}) => {
      y += gapPt + heightPt;
      return draw(x, y - heightPt);
    });
  },
});

/** Blocks beside each other, as one. Each starts at its own `leftPt`. */
export const abreast = blocks => ({
  heightPt: Math.max(0, ...blocks.map(({heightPt}) => heightPt)),
  draw: (x, y) => blocks.flatMap(({leftPt, draw}) => draw(x + leftPt, y)),
});

export const rule = (widthPt, strokeWidth, stroke = paperColours.ink) => ({
  heightPt: 0,
  draw: (x, y) => [
    {
      type: 'path',
      d: `M${tenths(x)} ${tenths(y)}h${tenths(widthPt)}`,
      stroke,
      strokeWidth,
    },
  ],
});

/** A drawing made in its own pixels, `scale` points to the pixel. It is made only when its page is drawn. */
export const picture = (heightPt, scale, makeShapes) => ({
  heightPt,
  draw: (x, y) => [
    {
      type: 'group',
      transform: `translate(${tenths(x)} ${tenths(y)}) scale(${scale})`,
      shapes: makeShapes(),
    },
  ],
});

/** A short piece of a line in its own paint, as high as a line of text. */
export const lineSample = paint => ({
  widthPt: SAMPLE_PT,
  ...picture(paperType.body.leadingPt, 0.75, () => [
    {type: 'path', d: 'M2 8H38', ...paint},
  ]),
});

/** Rows of `columns` equal cells, each made by `cellOf(item, widthPt)`. */
export const grid = (items, columns, widthPt, cellOf) => {
  const pitchPt = (widthPt + GRID_GAP_PT) / columns;
  return chunk(items, columns).map(row => ({
    ...abreast(
      row.map((item, index) => ({
        ...cellOf(item, pitchPt - GRID_GAP_PT),
        leftPt: index * pitchPt,
      })),
    ),
    gapPt: GRID_GAP_PT,
  }));
};

/** A heading that stays with the first of `blocks`; nothing if there are none. */
export const section = (title, widthPt, blocks) =>
  blocks.length
    ? [
        {
          ...stacked(textBlocks(title, paperType.heading, widthPt)),
          gapPt: SECTION_GAP_PT,
          keep: true,
        },
        ...spaced(3, blocks),
      ]
    : [];
