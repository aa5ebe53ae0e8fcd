import chunk from 'lodash/chunk';
import {MOVING_GAITS} from '../../constants/enumerations';
import {paperType} from '../../constants/paperTheme';
import {palettes} from '../../constants/stageTheme';
import {fitArena, gaitStroke} from '../drawing';
import {arenaSize} from '../dressage';
import {
  abreast,
  grid,
  lineSample,
  picture,
  section,
  spaced,
  stacked,
} from './blocks';
import {panelShapes} from './panelShapes';
import {panelsOf} from './panels';
import {oneLine, shortened, textBlocks, textWidthPt} from './text';

const LETTER_PT = 6.5;
const LETTER_MARGINS_PT = 3.8 * LETTER_PT;
// About 12 mm: the smallest horse whose bend still shows.
const HORSE_PT = 34;
// The boards stand back by about this much in all for a horse of that size.
const STAND_BACK_M = 2;
const CAPTION_LINES = 2;
// Room for captions and the heading, so that two rows of arenas share a page.
const AROUND_ARENA_PT = 95;

const legend = t => {
  let leftPt = 0;
  return abreast(
    MOVING_GAITS.flatMap(gait => {
      const sample = lineSample(gaitStroke(gait, palettes.print, 2));
      const name = t(`gaits.${gait}`);
      const namePt = textWidthPt(name, paperType.body) + 1;
      const atPt = leftPt;
      leftPt += sample.widthPt + namePt + 20;
      return [
        {...sample, leftPt: atPt},
        {
          ...stacked(textBlocks(name, paperType.body, namePt)),
          leftPt: atPt + sample.widthPt + 4,
        },
      ];
    }),
  );
};

const caption = ({index, words, planned}, widthPt, t) => {
  const {small, smallStrong} = paperType;
  const style = planned.lateral ? smallStrong : small;
  const numberPt = textWidthPt('000', smallStrong);
  const textPt = widthPt - numberPt - 4;
  const title = shortened(oneLine(words.title), style, CAPTION_LINES * textPt);
  const text = planned.sound ? title : `${title} (${t('sheet.notDrawn')})`;
  return abreast([
    {
      ...stacked(textBlocks(`${index + 1}`, smallStrong, numberPt, 'end')),
      leftPt: 0,
    },
    {...stacked(textBlocks(text, style, textPt)), leftPt: numberPt + 4},
  ]);
};

/** Arenas stand upright on a tall page and lie down on a wide one. */
export const routineDiagrams = (ride, steps, {area, t}) => {
  const isUpright = area.heightPt > area.widthPt;
  const {widthM, lengthM} = arenaSize(ride.arena);
  const aspect = (lengthM + STAND_BACK_M) / (widthM + STAND_BACK_M);

  const cell = (panel, widthPt) => {
    const heightPt = Math.min(
      area.heightPt / 2 - AROUND_ARENA_PT,
      (widthPt - LETTER_MARGINS_PT) * (isUpright ? aspect : 1 / aspect) +
        LETTER_MARGINS_PT,
    );
    const draw = () =>
      panelShapes(
        ride,
        panel,
        fitArena({
          arena: ride.arena,
          widthPx: widthPt,
          heightPx: heightPt,
          seenFrom: isUpright ? 'A' : 'side',
          letterPx: LETTER_PT,
          horsePx: HORSE_PT,
        }),
      );
    const lists = isUpright ? 1 : 2;
    const captions = grid(
      chunk(panel, Math.ceil(panel.length / lists)),
      lists,
      widthPt,
      (some, listPt) => stacked(some.map(step => caption(step, listPt, t))),
    );
    return stacked([picture(heightPt, 1, draw), ...spaced(2, captions)]);
  };

  const columns = isUpright ? 4 : 3;
  // An empty routine gets an empty arena to sketch on.
  const panels = steps.length ? panelsOf(ride, steps) : [[]];
  const rows = grid(panels, columns, area.widthPt, cell);
  return section(t('sheet.diagrams'), area.widthPt, [
    {...legend(t), keep: true},
    ...spaced(4, rows),
  ]);
};
