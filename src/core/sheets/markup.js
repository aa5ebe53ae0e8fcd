import escape from 'lodash/escape';
import kebabCase from 'lodash/kebabCase';
import memoize from 'lodash/memoize';
import printFonts from '../../assets/data/printFonts.json';
import {fonts} from '../../constants/theme';

// Print engines round a page's height. One that came out a hair too long would
// add a blank page, so this much of the empty bottom margin is left off.
const SLACK_PT = 18;

// XML forbids these even when escaped, and a picture that holds one does not load.
// eslint-disable-next-line no-control-regex
const NOT_XML = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

const escaped = value => escape(String(value).replace(NOT_XML, ''));
const attributeName = memoize(kebabCase);

// The weight is for letters outside the embedded font, and for the moment before it loads.
const FONT_CSS = Object.entries(printFonts.families)
  .map(([family, {woff2}]) => {
    const face = `font-family:"Sheet ${family}"`;
    const weight = `font-weight:${family === fonts.bold ? 700 : 400}`;
    return (
      `@font-face{${face};${weight};font-display:swap;src:url(data:font/woff2;base64,${woff2})}` +
      `[font-family="${family}"]{${face},Helvetica,Arial,sans-serif;${weight};text-rendering:geometricPrecision}`
    );
  })
  .join('');

const element = ({type, shapes, text, ...attributes}) => {
  const tag = type === 'group' ? 'g' : type;
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${attributeName(name)}="${escaped(value)}"`);
  const content = shapes ? shapes.map(element).join('') : escaped(text ?? '');
  return `<${tag}${written.join('')}>${content}</${tag}>`;
};

const contentOf = page => page().map(element).join('');

/** One page as an SVG file that needs nothing else, `pxPerPt` pixels to the point. */
export const pageSvg = ({widthPt, heightPt}, page, pxPerPt) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${widthPt} ${heightPt}"` +
  ` width="${Math.round(widthPt * pxPerPt)}" height="${Math.round(heightPt * pxPerPt)}">` +
  `<style>${FONT_CSS}</style>${contentOf(page)}</svg>`;

/** The whole sheet as a page of HTML that runs no script and loads nothing. */
export const sheetHtml = ({title, widthPt, heightPt, pages}, language) => {
  const viewBox = `0 0 ${widthPt} ${heightPt - SLACK_PT}`;
  const body = pages.map(
    page => `<div><svg viewBox="${viewBox}">${contentOf(page)}</svg></div>`,
  );
  return `<!doctype html>
<html lang="${escaped(language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${escaped(title)}</title>
<style>
@page{size:${widthPt}pt ${heightPt}pt;margin:0}
body{margin:0}
div+div{page-break-before:always}
svg{display:block;width:100%}
${FONT_CSS}
</style>
</head>
<body>${body.join('')}</body>
</html>`;
};
