import maxBy from 'lodash/maxBy';
import omitBy from 'lodash/omitBy';
import times from 'lodash/times';
import {paperColours} from '../../constants/paperTheme';
import {palettes} from '../../constants/stageTheme';
import {MM_PER_M, horseShape} from '../drawing';
import {lateralAt, poseAt} from '../dressage';
import {distance} from '../dressage/geometry';

const SAMPLES = 41;
// Below this share of its full angle, the horse is still taking its position.
const IN_POSITION = 0.9;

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
