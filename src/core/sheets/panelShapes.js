import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import {paperColours, paperType} from '../../constants/paperTheme';
import {palettes} from '../../constants/stageTheme';
import {
  arrowHeadPath,
  centredText,
  dotPath,
  pillPath,
} from '../course/drawing/marks';
import {
  groundShapes,
  letterCentre,
  letterShapes,
  lineShape,
  project,
} from '../drawing';
import {arenaSize, lettersOf} from '../dressage';
import {advance, distance} from '../dressage/geometry';
import {outlinedHorse, posesInPosition} from './horses';
import {isOnTheSpot} from './panels';

const palette = palettes.print;
const LINE_PT = 1.4;
const ARROW_PT = 6.5;
const BADGE_PT = 9.5;
const BADGE_ASIDE_PT = [8, 13, 18];
const BADGE_WAYS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const HORSE_LENGTH_M = 3;
const HORSE_RADIUS_PT = 5.5;

const endMark = (step, projection) => {
  const [tail, tip] = [step.trail.at(-3), step.line.at(-1)].map(
    point => point && project(projection, point),
  );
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

// Each number goes as near the middle of its own line as it can without covering anything.
const badgeShapes = (steps, layout, horses) => {
  const {projection, arena} = layout;
  const {widthM, lengthM} = arenaSize(arena);
  const thing = (point, radiusPt, step) => ({point, radiusPt, step});
  const inPoints = point => project(projection, point);
  const things = [
    ...steps.flatMap(step =>
      step.trail.map(point => thing(inPoints(point), 1, step)),
    ),
    ...lettersOf(arena).map(each => thing(letterCentre(layout, each), 3)),
    ...horses.flatMap(pose =>
      [-1.1, -0.5, 0, 0.7, 1.4].map(aheadM =>
        thing(
          inPoints(
            advance(pose, pose.shoulders.headingDeg, aheadM * layout.enlarge),
          ),
          HORSE_RADIUS_PT,
        ),
      ),
    ),
  ];
  const roomPt = (spot, own) =>
    things.reduce((least, {point, radiusPt, step}) => {
      // Nearer to another line than to its own, a number would mislead.
      const strangerPt = step && step !== own ? 3 : 0;
      return Math.min(least, distance(spot, point) - radiusPt - strangerPt);
    }, BADGE_PT * 0.7);

  return steps.flatMap(step => {
    const spots = [0.5, 0.3, 0.7].flatMap(share => {
      const onLine = step.trail[Math.floor(step.trail.length * share)];
      return BADGE_ASIDE_PT.flatMap(asidePt =>
        BADGE_WAYS_DEG.map(deg => {
          const {x, y} = advance(onLine, deg, asidePt / projection.pxPerM);
          const inside = {
            x: clamp(x, 1, widthM - 1),
            y: clamp(y, 1, lengthM - 1),
          };
          return {
            ...inPoints(inside),
            cost: asidePt / 8 + Math.abs(share - 0.5),
          };
        }),
      );
    });
    const spot = maxBy(spots, each => roomPt(each, step) - each.cost);
    things.push(thing(spot, BADGE_PT * 0.6));
    const text = String(step.index + 1);
    const widthPt = Math.max(BADGE_PT, 4 * text.length + 3);
    return [
      {
        type: 'path',
        d: pillPath(spot, widthPt, BADGE_PT),
        fill: paperColours.ink,
      },
      centredText(text, spot, paperType.label.fontSize, paperColours.paper),
    ];
  });
};

/** One small arena: the steps' lines with arrows and numbers, and horses along lateral work. */
export const panelShapes = (ride, panel, layout) => {
  const {projection, enlarge} = layout;
  const steps = panel.filter(({line}) => line.length);
  const horses = steps.flatMap(({planned}) =>
    posesInPosition(ride, planned, HORSE_LENGTH_M * enlarge * 1.05),
  );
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
    ...steps.map(step => endMark(step, projection)),
    ...badgeShapes(steps, layout, horses),
  ];
};
