import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import {paperColours, paperType} from '../../constants/paperTheme';
import {centredText, letterCentre, pillPath, project} from '../drawing';
import {arenaSize, lettersOf} from '../dressage';
import {advance, distance} from '../dressage/geometry';

const BADGE_PT = 9.5;
const ENOUGH_ROOM_PT = 7;
const ALONG_SHARES = [0.5, 0.3, 0.7];
const ASIDE_PT = [8, 13, 18];
const WAYS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
// Nothing further than this from the line can be in a number's way.
const REACH_PT = 32;
const HORSE_RADIUS_PT = 5.5;
const HORSE_AHEAD_M = [-1.1, -0.5, 0, 0.7, 1.4];
// Nearer to another line than to its own, a number would mislead.
const OTHER_LINE_PT = 3;

// What is drawn already, as discs on the page.
const discsOf = (steps, horses, layout) => {
  const at = point => project(layout.projection, point);
  return [
    ...steps.flatMap(step =>
      step.trail.map(point => ({...at(point), radiusPt: 1, step})),
    ),
    ...lettersOf(layout.arena).map(letter => ({
      ...letterCentre(layout, letter),
      radiusPt: 3,
    })),
    ...horses.flatMap(pose =>
      HORSE_AHEAD_M.map(aheadM => ({
        ...at(
          advance(pose, pose.shoulders.headingDeg, aheadM * layout.enlarge),
        ),
        radiusPt: HORSE_RADIUS_PT,
      })),
    ),
  ];
};

const roomPt = (spot, discs, ownStep) =>
  discs.reduce((least, disc) => {
    const extraPt = disc.step && disc.step !== ownStep ? OTHER_LINE_PT : 0;
    return Math.min(least, distance(spot, disc) - disc.radiusPt - extraPt);
  }, ENOUGH_ROOM_PT);

const bestSpot = (step, discs, {projection, arena}) => {
  const {widthM, lengthM} = arenaSize(arena);
  const spots = ALONG_SHARES.flatMap(share => {
    const onLine = step.trail[Math.floor(step.trail.length * share)];
    const centre = project(projection, onLine);
    const near = discs.filter(disc => distance(disc, centre) < REACH_PT);
    return ASIDE_PT.flatMap(asidePt =>
      WAYS_DEG.map(deg => {
        const {x, y} = advance(onLine, deg, asidePt / projection.pxPerM);
        const spot = project(projection, {
          x: clamp(x, 1, widthM - 1),
          y: clamp(y, 1, lengthM - 1),
        });
        const costPt = asidePt / 8 + Math.abs(share - 0.5);
        return {spot, score: roomPt(spot, near, step) - costPt};
      }),
    );
  });
  return maxBy(spots, 'score').spot;
};

/** Each step's number, as near the middle of its own line as it can be without covering anything. */
export const stepNumberShapes = (steps, horses, layout) => {
  const discs = discsOf(steps, horses, layout);
  return steps.flatMap(step => {
    const spot = bestSpot(step, discs, layout);
    discs.push({...spot, radiusPt: BADGE_PT * 0.6});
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
