import mapValues from 'lodash/mapValues';
import zipObject from 'lodash/zipObject';
import printFonts from '../../assets/data/printFonts.json';
import {tenths} from '../drawing/paths';
import {BASELINE_EM} from '../drawing/shapes';

const WIDTHS_EM = mapValues(printFonts.families, ({widthsEm}) =>
  zipObject([...printFonts.characters], widthsEm),
);

// Other scripts and emoji come from the system's fonts, so these err on the wide side.
const guessEm = character => (character < '\u2000' ? 0.8 : 1.3);

// Any space but the one between a number and its unit.
const WORD_BREAK = /(?<!\d) | (?!(?:c?m|s|min)\b)/;

const ANCHORS = {start: 0, middle: 0.5, end: 1};

export const oneLine = text => text.replace(/\s+/g, ' ');

export const textWidthPt = (text, {fontFamily, fontSize}) => {
  let em = 0;
  for (const character of text) {
    em += WIDTHS_EM[fontFamily][character] ?? guessEm(character);
  }
  return em * fontSize;
};

const wrapParagraph = (paragraph, style, widthPt) => {
  const lines = [];
  let usedPt = Infinity;
  const add = (piece, joint) => {
    const morePt = textWidthPt(joint + piece, style);
    if (usedPt + morePt <= widthPt) {
      lines[lines.length - 1] += joint + piece;
      usedPt += morePt;
    } else {
      lines.push(piece);
      usedPt = textWidthPt(piece, style);
    }
  };
  for (const word of paragraph.replace(/[ \t]+/g, ' ').split(WORD_BREAK)) {
    const pieces = textWidthPt(word, style) > widthPt ? [...word] : [word];
    pieces.forEach((piece, index) => add(piece, index ? '' : ' '));
  }
  return lines;
};

/** The lines of `text`, none wider than `widthPt`. A run of blank lines becomes one. */
export const wrapText = (text, style, widthPt) =>
  text
    .normalize('NFC')
    .trim()
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map(paragraph => paragraph.trim())
    .filter((paragraph, index, all) => paragraph || all[index - 1])
    .flatMap(paragraph => wrapParagraph(paragraph, style, widthPt));

/** One line whose top is at `y`. `textAnchor` says which end of it is at `x`. */
export const lineOfText = (text, style, x, y, textAnchor = 'start') => ({
  type: 'text',
  text,
  x: tenths(x),
  y: tenths(y + style.leadingPt / 2 + BASELINE_EM * style.fontSize),
  fontFamily: style.fontFamily,
  fontSize: style.fontSize,
  fill: style.fill,
  textAnchor,
});

/** Wrapped text as one block a line, so that it can run over a page's end. */
export const textBlocks = (text, style, widthPt, align = 'start') =>
  wrapText(text, style, widthPt).map(line => ({
    heightPt: style.leadingPt,
    draw: (x, y) =>
      line
        ? [lineOfText(line, style, x + widthPt * ANCHORS[align], y, align)]
        : [],
  }));

/** `text` on one line, ending in an ellipsis if it had to be cut. */
export const shortened = (text, style, widthPt) => {
  const [first = '', ...rest] = wrapText(text, style, widthPt - style.fontSize);
  return rest.length ? `${first}…` : first;
};
