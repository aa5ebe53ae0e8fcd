import {colours, fonts} from './theme';

export const paperColours = {
  paper: colours.card,
  ink: colours.ink,
  muted: '#55555C',
  rule: '#C9C9CF',
  band: '#F1F1F4',
  accent: colours.accent,
  // Pale inside a dark outline, so that a small horse's bend survives a photocopier.
  coat: '#DADCE3',
};

const style = (fontFamily, fontSize, leadingPt, fill = paperColours.ink) => ({
  fontFamily,
  fontSize,
  leadingPt,
  fill,
});

// In points. Only these two families are embedded in a PDF.
export const paperType = {
  title: style(fonts.bold, 22, 26),
  linkedTitle: style(fonts.bold, 16, 21),
  goal: style(fonts.regular, 11, 15),
  figure: style(fonts.bold, 12, 15),
  heading: style(fonts.bold, 12, 16),
  kind: style(fonts.bold, 8, 12, paperColours.accent),
  label: style(fonts.bold, 6.5, 10, paperColours.muted),
  body: style(fonts.regular, 9, 11.5),
  strong: style(fonts.bold, 9, 11.5),
  small: style(fonts.regular, 7.5, 10, paperColours.muted),
  smallStrong: style(fonts.bold, 7.5, 10),
};
