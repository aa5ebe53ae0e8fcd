import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import {paperColours, paperType} from '../../constants/paperTheme';
import {tenths} from '../drawing/paths';
import {abreast, rule, stacked} from './blocks';
import {textBlocks, textWidthPt} from './text';

const GUTTER_PT = 9;
const EDGE_PT = 4;
const PADDING_PT = 1.1;

// A cell is a text, or a list of [text, style] pairs and blocks, one below the other.
const partsOf = (cell, style) =>
  (Array.isArray(cell) ? cell : [[String(cell), style]]).filter(Boolean);

const naturalWidthPt = (cell, style) =>
  Math.max(
    0,
    ...partsOf(cell, style).map(part => part.widthPt ?? textWidthPt(...part)),
  );

const placeColumns = (columns, rows, widthPt) => {
  const fittedPt = columns.map((column, index) =>
    column.share
      ? 0
      : 1 +
        Math.max(
          ...column.title
            .split(' ')
            .map(word => textWidthPt(word, paperType.label)),
          ...rows.map(({cells}) => naturalWidthPt(cells[index], column.style)),
        ),
  );
  const freePt =
    widthPt - 2 * EDGE_PT - GUTTER_PT * (columns.length - 1) - sum(fittedPt);
  const widthsPt = columns.map(
    ({share}, index) =>
      fittedPt[index] || (freePt * share) / sumBy(columns, 'share'),
  );
  return columns.map((column, index) => ({
    ...column,
    widthPt: widthsPt[index],
    leftPt: EDGE_PT + sum(widthsPt.slice(0, index)) + GUTTER_PT * index,
  }));
};

const cellBlock = (cell, {style, widthPt, leftPt, align}) => ({
  leftPt,
  ...stacked(
    partsOf(cell, style).flatMap(part =>
      part.draw ? part : textBlocks(...part, widthPt, align),
    ),
  ),
});

const band = (widthPt, heightPt) => ({
  heightPt: 0,
  draw: (x, y) => [
    {
      type: 'rect',
      x: tenths(x),
      y: tenths(y),
      width: tenths(widthPt),
      height: heightPt,
      fill: paperColours.band,
    },
  ],
});

/**
 * A heading row and one block a row. A column is {title, style, align, share}: it takes
 * its `share` of the free width, or without one fits its widest cell. A row is
 * {cells, shaded, total}.
 */
export const table = ({columns, rows, widthPt, paddingPt = PADDING_PT}) => {
  if (!rows.length) {
    return [];
  }
  const placed = placeColumns(
    columns.map(column => ({
      style: paperType.body,
      ...column,
      title: column.title.toUpperCase(),
    })),
    rows,
    widthPt,
  );
  const head = stacked([
    abreast(
      placed.map(column =>
        cellBlock(column.title, {...column, style: paperType.label}),
      ),
    ),
    {...rule(widthPt, 0.9), gapPt: PADDING_PT},
    {heightPt: 0.45, draw: () => []},
  ]);
  const rowBlock = ({cells, shaded, total}, index) => {
    const line = abreast(placed.map((each, at) => cellBlock(cells[at], each)));
    const endsBody = !total && rows[index + 1]?.total;
    const closing = endsBody
      ? rule(widthPt, 0.9)
      : rule(widthPt, 0.4, paperColours.rule);
    return {
      ...stacked([
        ...(shaded ? [band(widthPt, line.heightPt + 2 * paddingPt)] : []),
        {...line, gapPt: paddingPt},
        ...(total ? [] : [{...closing, gapPt: paddingPt}]),
      ]),
      head,
      keep: endsBody,
    };
  };
  return [{...head, keep: true}, ...rows.map(rowBlock)];
};

export const totalRow = cells => ({
  total: true,
  cells: cells.map(text => [[text, paperType.strong]]),
});
