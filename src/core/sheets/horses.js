import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import omitBy from 'lodash/omitBy';
import times from 'lodash/times';
import {paperColours} from '../../constants/paperTheme';
import {palettes} from '../../constants/stageTheme';
import {boundsOf} from '../course/geometry';
import {MM_PER_M, horseShape} from '../drawing';
import {arenaSize, lateralAt, poseAt} from '../dressage';
import {advance, distance} from '../dressage/geometry';

const SAMPLES = 41;
// Below this share of its full angle, the horse is still taking its position.
const IN_POSITION = 0.9;
// With HALF_WIDTH_M round them, these points hold the whole horse.
const HEAD_AHEAD_M = 0.95;
const TAIL_BEHIND_M = 0.55;
const HALF_WIDTH_M = 0.36;

/**
 * Poses along a lateral step, at least `apartM` from each other. Paper cannot show a horse
 * moving into position, so only those at their full angle are taken.
 */
export const posesInPosition = (ride, planned, apartM) => {
  if (!planned.held) {
    return [];
  }
  const samples = times(SAMPLES, index => {
    const sec = planned.startSec + (planned.seconds * (index + 0.5)) / SAMPLES;
    return {sec, angleDeg: lateralAt(ride, sec)?.angleDeg ?? 0};
  });
  const leastDeg = IN_POSITION * maxBy(samples, 'angleDeg').angleDeg;
  const poses = [];
  for (const {sec} of samples.filter(({angleDeg}) => angleDeg >= leastDeg)) {
    const pose = poseAt(ride, sec);
    if (poses.every(other => distance(other, pose) >= apartM)) {
      poses.push(pose);
    }
  }
  return poses;
};

/** The pose, moved in just far enough that the enlarged horse stands within the boards of `layout`. */
export const withinBoards = (pose, {arena, enlarge, standBackM}) => {
  const {hips, shoulders} = pose;
  const {widthM, lengthM} = arenaSize(arena);
  const {minX, maxX, minY, maxY} = boundsOf([
    advance(shoulders, shoulders.headingDeg, HEAD_AHEAD_M),
    shoulders,
    hips,
    advance(hips, hips.headingDeg, -TAIL_BEHIND_M),
  ]);
  const shiftM = (at, low, high, sizeM) =>
    clamp(
      at,
      (at - low + HALF_WIDTH_M) * enlarge - standBackM,
      sizeM + standBackM - (high - at + HALF_WIDTH_M) * enlarge,
    ) - at;
  const acrossM = shiftM(pose.x, minX, maxX, widthM);
  const alongM = shiftM(pose.y, minY, maxY, lengthM);
  const moved = part => ({...part, x: part.x + acrossM, y: part.y + alongM});
  return {
    ...moved(pose),
    hips: moved(hips),
    shoulders: moved(shoulders),
    hooves: mapValues(pose.hooves, moved),
  };
};

const fillsOnly = ({shapes, ...shape}) => ({
  ...omitBy(shape, (_, name) => name.startsWith('stroke')),
  ...(shapes && {shapes: shapes.map(fillsOnly)}),
});

/** A pale horse with an outline `outlinePt` wide. */
export const outlinedHorse = (pose, {outlinePt, enlarge = 1, ...drawing}) => {
  const horse = horseShape(pose, {
    palette: palettes.print,
    coat: paperColours.coat,
    enlarge,
    ...drawing,
  });
  const mmPerPt = MM_PER_M / (drawing.projection.pxPerM * enlarge);
  // Drawn twice: the second hides every stroke of the first but the silhouette's.
  return [
    {
      ...fillsOnly(horse),
      stroke: paperColours.ink,
      strokeWidth: Math.round(2 * outlinePt * mmPerPt),
      strokeLinejoin: 'round',
    },
    // A small horse has a halo on screen, which would paint over the outline.
    drawing.detail === 'plain' ? fillsOnly(horse) : horse,
  ];
};
