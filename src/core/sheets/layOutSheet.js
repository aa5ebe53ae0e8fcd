import {paperType} from '../../constants/paperTheme';
import {spaced} from './blocks';
import {courseBlocks} from './courseSheet';
import {areaOf, pagesOf, paperSize} from './pages';
import {linkedDesigns, planBlocks} from './planSheet';
import {routineBlocks} from './routineSheet';
import {oneLine} from './text';

const BLOCKS = {course: courseBlocks, routine: routineBlocks, plan: planBlocks};
const LINKED_GAP_PT = 30;

/**
 * An item set on paper: {title, widthPt, heightPt, pages}, where `pages[n]()` gives a
 * page's shapes in points. `options` is {paper, orientation, notes, table}, and
 * `linked` maps a plan's links to their items.
 */
export const layOutSheet = ({item, linked = new Map(), options, t}) => {
  const size = paperSize(options);
  const context = {area: areaOf(size), options, linked, t};
  const blocksOf = (design, titleStyle) =>
    BLOCKS[design.kind](design, {...context, titleStyle});
  const blocks = [
    ...blocksOf(item, paperType.title),
    ...linkedDesigns(item, linked).flatMap(design =>
      spaced(LINKED_GAP_PT, blocksOf(design, paperType.linkedTitle)),
    ),
  ];
  const title = oneLine(item.title);
  return {title, ...size, pages: pagesOf({blocks, size, title, t})};
};
