import {paperColours, paperType} from '../../constants/paperTheme';
import {splitBefore} from '../lists';
import {heightOf, spaced, stacked} from './blocks';
import {lineOfText, shortened} from './text';

export const PAPERS = {A4: [595, 842], Letter: [612, 792]};
export const ORIENTATIONS = ['portrait', 'landscape'];

const MARGIN_PT = 36;
const FOOT_PT = 46;
const FOOTER_TOP_PT = 36;
const PAGE_NUMBER_PT = 90;

export const paperSize = ({paper, orientation}) => {
  const [shortPt, longPt] = PAPERS[paper];
  return orientation === 'landscape'
    ? {widthPt: longPt, heightPt: shortPt}
    : {widthPt: shortPt, heightPt: longPt};
};

/** What the margins and the footer leave of a page. */
export const areaOf = ({widthPt, heightPt}) => ({
  widthPt: widthPt - 2 * MARGIN_PT,
  heightPt: heightPt - MARGIN_PT - FOOT_PT,
});

/** The blocks of each page. */
const paginate = (blocks, heightPt) => {
  const pages = [];
  let usedPt = Infinity;
  for (const run of splitBefore(blocks, (_, above) => !above.keep)) {
    if (usedPt + heightOf(run) <= heightPt) {
      pages.at(-1).push(...run);
      usedPt += heightOf(run);
    } else {
      pages.push([run[0].head, ...spaced(0, run)].filter(Boolean));
      usedPt = heightOf(pages.at(-1));
    }
  }
  return pages;
};

/** A page is a function that gives its shapes, so that unseen pages cost little. */
export const pagesOf = ({blocks, size, title, t}) => {
  const area = areaOf(size);
  const footerY = size.heightPt - FOOTER_TOP_PT;
  const {small} = paperType;
  return paginate(blocks, area.heightPt).map((onPage, index, all) => () => [
    {
      type: 'rect',
      width: size.widthPt,
      height: size.heightPt,
      fill: paperColours.paper,
    },
    ...stacked(onPage).draw(MARGIN_PT, MARGIN_PT),
    lineOfText(
      shortened(title, small, area.widthPt - PAGE_NUMBER_PT),
      small,
      MARGIN_PT,
      footerY,
    ),
    lineOfText(
      t('sheet.page', {page: index + 1, pages: all.length}),
      small,
      MARGIN_PT + area.widthPt,
      footerY,
      'end',
    ),
  ]);
};
