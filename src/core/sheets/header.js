import {paperType} from '../../constants/paperTheme';
import {abreast, rule, section, spaced, stacked} from './blocks';
import {oneLine, textBlocks, textWidthPt} from './text';

const FACT_GAP_PT = 22;

// Facts fill a line from the left and go on to the next.
const factLines = (facts, widthPt) => {
  const lines = [];
  let leftPt = Infinity;
  for (const [label, value] of facts.filter(fact => fact?.[1])) {
    const parts = [
      [label.toUpperCase(), paperType.label],
      [oneLine(value), paperType.figure],
    ];
    const factPt = Math.min(
      widthPt,
      1 + Math.max(...parts.map(part => textWidthPt(...part))),
    );
    if (leftPt + factPt > widthPt) {
      lines.push([]);
      leftPt = 0;
    }
    lines.at(-1).push({
      ...stacked(parts.flatMap(part => textBlocks(...part, factPt))),
      leftPt,
    });
    leftPt += factPt + FACT_GAP_PT;
  }
  return lines.map(line => ({...abreast(line), gapPt: 6}));
};

/** What the item is, its title and goal, and `facts`: [label, value] pairs, of which empty ones are left out. */
export const header = ({item, kind, facts, titleStyle, widthPt, t}) => {
  const eyebrow = [
    kind,
    ...item.focus.map(focus => t(`focuses.${focus}`)),
  ].join('  ·  ');
  return stacked([
    ...textBlocks(eyebrow.toUpperCase(), paperType.kind, widthPt),
    ...textBlocks(oneLine(item.title), titleStyle, widthPt),
    ...spaced(1, textBlocks(oneLine(item.goal), paperType.goal, widthPt)),
    ...factLines(
      [...facts, [t('fields.level'), t(`levels.${item.level}`)]],
      widthPt,
    ),
    {...rule(widthPt, 1.5), gapPt: 7},
  ]);
};

export const notesSection = (item, widthPt, {options, t}) =>
  section(
    t('sheet.notes'),
    widthPt,
    options.notes ? textBlocks(item.description, paperType.body, widthPt) : [],
  );
