import {fonts} from '../../constants/theme';
import {tenths} from './paths';

/** From the middle of Inter's capitals down to their baseline, in ems. */
export const BASELINE_EM = 0.36;

export const stroked = (stroke, strokeWidth) => ({
  fill: 'none',
  stroke,
  strokeWidth,
});

export const strokedPath = (d, stroke, strokeWidth) => ({
  type: 'path',
  d,
  ...stroked(stroke, strokeWidth),
});

export const centredText = (text, {x, y}, fontSize, fill) => ({
  type: 'text',
  text,
  x: tenths(x),
  y: tenths(y + fontSize * BASELINE_EM),
  fontSize: tenths(fontSize),
  fontFamily: fonts.bold,
  textAnchor: 'middle',
  fill,
});
