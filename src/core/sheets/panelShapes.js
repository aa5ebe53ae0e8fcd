import {paperColours} from '../../constants/paperTheme';
import {palettes} from '../../constants/stageTheme';
import {
  HORSE_LENGTH_M,
  arrowHeadPath,
  dotPath,
  groundShapes,
  letterShapes,
  lineShape,
  project,
} from '../drawing';
import {outlinedHorse, posesInPosition, withinBoards} from './horses';
import {isOnTheSpot} from './panels';
import {stepNumberShapes} from './stepNumbers';

const palette = palettes.print;
const LINE_PT = 1.4;
const ARROW_PT = 6.5;

const endMark = (step, next, projection) => {
  const {trail, line} = step;
  // The ring of a halt would hide an arrowhead at the very end.
  const stopsShort = next && isOnTheSpot(next) && !isOnTheSpot(step);
  const ends = stopsShort
    ? [trail.at(-4), trail.at(-3)]
    : [trail.at(-3), line.at(-1)];
  const [tail, tip] = ends.map(point => point && project(projection, point));
  return isOnTheSpot(step)
    ? {
        type: 'path',
        d: dotPath(tip, 2.4),
        fill: paperColours.paper,
        stroke: paperColours.ink,
        strokeWidth: 1.3,
      }
    : {
        type: 'path',
        d: arrowHeadPath(tail, tip, ARROW_PT),
        fill: palette.gait[step.planned.gait],
      };
};

/** One small arena: the steps' lines with arrows and numbers, and horses along lateral work. */
export const panelShapes = (ride, panel, layout) => {
  const {projection, enlarge} = layout;
  const steps = panel.filter(({line}) => line.length);
  const horses = steps
    .flatMap(({planned}) =>
      posesInPosition(ride, planned, HORSE_LENGTH_M * enlarge * 1.05),
    )
    .map(pose => withinBoards(pose, layout));
  return [
    ...groundShapes(layout, palette, {boardsPx: 0.8}),
    ...steps
      .filter(({line}) => line.length > 1)
      .map(({line, planned}) =>
        lineShape(projection, palette, {
          points: line,
          gait: planned.gait,
          widthPx: LINE_PT,
        }),
      ),
    ...letterShapes(layout, palette),
    ...horses.flatMap(pose =>
      outlinedHorse(pose, {
        projection,
        enlarge,
        detail: 'plain',
        outlinePt: 0.5,
      }),
    ),
    ...steps.map((step, index) => endMark(step, steps[index + 1], projection)),
    ...stepNumberShapes(steps, horses, layout),
  ];
};
