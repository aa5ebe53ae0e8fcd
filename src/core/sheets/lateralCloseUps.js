import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';
import {paperColours, paperType} from '../../constants/paperTheme';
import {arrowHeadPath, createProjection, linePath, project} from '../drawing';
import {arenaSize, lateralAt, poseAt} from '../dressage';
import {advance, squareDeg} from '../dressage/geometry';
import {goesSideways} from '../dressage/horse';
import {movementName} from '../routines';
import {grid, picture, section, spaced, stacked} from './blocks';
import {outlinedHorse} from './horses';
import {oneLine, shortened, textBlocks} from './text';

const HEIGHT_PT = 124;
const PT_PER_M = 29;
const REACH_M = 1.9;
// From the saddle to the middle of the horse, neck and tail included.
const MIDDLE_AHEAD_M = 0.25;
const NEAR_WALL_M = 1.5;
const ALONG_DEG = 3;
const SAME_ANGLE_DEG = 5;

const heldSec = ({held}) => (held.fromSec + held.toSec) / 2;

// Two hooves on one track leave one line.
const tracksLeftM = ({offsetsM, tracks}) => {
  const linesM = sortBy(Object.values(offsetsM));
  const gapBeforeM = (leftM, index) => leftM - (linesM[index - 1] ?? -Infinity);
  return sortBy(
    linesM.map((leftM, index) => ({leftM, gapM: gapBeforeM(leftM, index)})),
    'gapM',
  )
    .slice(-tracks)
    .map(({leftM}) => leftM);
};

// What is being ridden within a circle or a zig-zag, whose own name does not say.
const heldWithin = (step, {key, side}, t) =>
  key === step.movementKey ? '' : movementName(key, side, t);

// How far left of the saddle the boards run, if the horse is following them.
const wallLeftM = (pose, travelDeg, arena) => {
  const {widthM, lengthM} = arenaSize(arena);
  const offAxisDeg = Math.abs(travelDeg - squareDeg(travelDeg));
  return [1, -1].flatMap(side => {
    const {x, y} = advance(pose, travelDeg + 90, side * NEAR_WALL_M);
    const outsideM = Math.max(-x, x - widthM, -y, y - lengthM);
    return offAxisDeg < ALONG_DEG && outsideM > 0
      ? [side * (NEAR_WALL_M - outsideM)]
      : [];
  });
};

// Seen as the rider sees it: the horse's way through the arena points up the page.
const closeUpShapes = ({pose, measures}, arena, widthPt) => {
  const {travelDeg, offsetsM} = measures;
  const centreM = advance(pose, travelDeg, MIDDLE_AHEAD_M);
  const projection = createProjection({pxPerM: PT_PER_M, centreM});
  const along = (leftM, aheadM) =>
    advance(advance(centreM, travelDeg + 90, leftM), travelDeg, aheadM);
  const line = (leftM, paint) => ({
    type: 'path',
    d: linePath(projection, [along(leftM, -REACH_M), along(leftM, REACH_M)]),
    fill: 'none',
    stroke: paperColours.ink,
    ...paint,
  });
  const middleM = mean(Object.values(offsetsM));
  const [tail, tip] = [REACH_M, REACH_M + 0.24].map(aheadM =>
    project(projection, along(middleM, aheadM)),
  );
  const upDeg = goesSideways(measures.key)
    ? squareDeg(pose.hips.headingDeg)
    : travelDeg;
  return [
    {
      type: 'group',
      transform: `translate(${widthPt / 2} ${HEIGHT_PT / 2}) rotate(${(upDeg - 90).toFixed(1)})`,
      shapes: [
        ...wallLeftM(pose, travelDeg, arena).map(leftM =>
          line(leftM, {strokeWidth: 2.5}),
        ),
        ...tracksLeftM(measures).map(leftM =>
          line(leftM, {strokeWidth: 0.45, strokeDasharray: '2.5 2'}),
        ),
        {type: 'path', d: arrowHeadPath(tail, tip, 7), fill: paperColours.ink},
        ...outlinedHorse(pose, {projection, detail: 'full', outlinePt: 0.7}),
      ],
    },
  ];
};

/** Each kind of lateral work in the routine once, large enough to read its angle, bend and tracks. */
export const lateralCloseUps = (ride, steps, {area, t}) => {
  const kinds = groupBy(
    steps.filter(({planned}) => planned.held && planned.sound),
    ({words, planned: {lateral, side, held}}) =>
      [
        words.title,
        lateral,
        side,
        Math.round(held.hipsDeg / SAME_ANGLE_DEG),
      ].join(),
  );

  const measured = Object.values(kinds)
    .map(alike => ({
      alike,
      measures: lateralAt(ride, heldSec(alike[0].planned)),
    }))
    .filter(({measures}) => measures);

  const cell = ({alike, measures}, widthPt) => {
    const [{step, words, planned}] = alike;
    const {small, strong} = paperType;
    const numbers = alike.map(({index}) => index + 1).join(', ');
    return stacked([
      picture(HEIGHT_PT, 1, () =>
        closeUpShapes(
          {pose: poseAt(ride, heldSec(planned)), measures},
          ride.arena,
          widthPt,
        ),
      ),
      ...spaced(2, textBlocks(oneLine(words.title), strong, widthPt, 'middle')),
      ...[
        heldWithin(step, measures, t),
        [
          t('sheet.angle', {degrees: Math.round(measures.angleDeg)}),
          !goesSideways(measures.key) &&
            t('sheet.tracks', {count: measures.tracks}),
        ]
          .filter(Boolean)
          .join(' · '),
        shortened(t('sheet.inMovements', {numbers}), small, widthPt),
      ].flatMap(text => textBlocks(text, small, widthPt, 'middle')),
    ]);
  };

  const columns = area.heightPt > area.widthPt ? 4 : 6;
  const rows = grid(measured, columns, area.widthPt, cell);
  const key = textBlocks(t('sheet.lateralKey'), paperType.small, area.widthPt);
  return section(
    t('sheet.lateral'),
    area.widthPt,
    rows.length ? [{...stacked(key), keep: true}, ...spaced(4, rows)] : [],
  );
};
