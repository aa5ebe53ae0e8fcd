import {planColours as plan} from '../../../constants/courseTheme';
import {fonts} from '../../../constants/theme';
import {tenths} from '../../drawing/paths';
import {labelSizePx} from '../labels';

// Small things that keep their size and stay upright at any zoom. All in pixels.

export const pillPath = ({x, y}, widthPx, heightPx) => {
  const radius = tenths(heightPx / 2);
  const straight = tenths(widthPx - heightPx);
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${tenths(x - straight / 2)} ${tenths(y - radius)}h${straight}${arc} ${2 * radius}h${-straight}${arc} ${-2 * radius}Z`;
};

export const stroked = (stroke, strokeWidth) => ({
  fill: 'none',
  stroke,
  strokeWidth,
});

export const dotPath = (centre, radiusPx) =>
  pillPath(centre, 2 * radiusPx, 2 * radiusPx);

/** A swept arrowhead whose tip is at `tip`, pointing away from `tail`. */
export const arrowHeadPath = (tail, tip, sizePx) => {
  const angle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const behind = (turn, lengthPx) =>
    `${tenths(tip.x - lengthPx * Math.cos(angle + turn))} ${tenths(tip.y - lengthPx * Math.sin(angle + turn))}`;
  return `M${behind(0, 0)}L${behind(0.48, sizePx)}L${behind(0, sizePx * 0.68)}L${behind(-0.48, sizePx)}Z`;
};

export const centredText = (text, {x, y}, fontSize, fill) => ({
  type: 'text',
  text,
  x: tenths(x),
  y: tenths(y + fontSize * 0.36),
  fontSize: tenths(fontSize),
  fontFamily: fonts.bold,
  textAnchor: 'middle',
  fill,
});

/** Fence numbers: white on dark discs. Each label is {text, x, y}. */
export const labelShapes = (labels, pxPerM, fill = plan.ink) => {
  const sized = labels.map(label => ({
    ...label,
    ...labelSizePx(label.text, pxPerM),
  }));
  const d = sized.map(each => pillPath(each, each.widthPx, each.heightPx));
  return [
    ...(labels.length ? [{type: 'path', d: d.join(''), fill}] : []),
    ...sized.map(each => centredText(each.text, each, each.fontPx, plan.paper)),
  ];
};
