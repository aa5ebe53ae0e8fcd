import {curveCatmullRom, line} from 'd3-shape';

import {poseAt, printsAt, riddenLine} from '../dressage';
import {RAD_PER_DEG, distance} from '../dressage/geometry';
import {HOOVES} from '../dressage/horse';
import {lineShape} from './diagram';
import {HOOF_RADIUS_MM, shoePath} from './horseLegs';
import {periodIn} from './paths';
import {project, rotationDeg} from './projection';
import {joint} from './skeleton';

const PRINT_LIFE_SEC = 3;
const LONGEST_STRIDE_M = 4.5;
const DASH_PERIOD_PX = 16;
const MOST_GHOSTS = 8;
// The horse is still taking up the position, or leaving it, this near the step's ends.
const SETTLE_SEC = 1.5;

/** One path of prints for each hoof, wearing away with age. `projection` is in millimetres. */
export function printPaths(ride, sec, projection) {
  'worklet';
  const paths = {LF: '', RF: '', LH: '', RH: ''};
  const prints = printsAt(ride, sec, PRINT_LIFE_SEC);
  for (let index = 0; index < prints.length; index++) {
    const print = prints[index];
    const life = Math.max(1 - (sec - print.landedSec) / PRINT_LIFE_SEC, 0);
    const {x, y} = project(projection, print);
    const turn = -rotationDeg(projection, print.headingDeg) * RAD_PER_DEG;
    const radius = HOOF_RADIUS_MM * Math.min(1, life * 4);
    paths[print.hoof] += shoePath(joint(x, y, turn), radius, 0.6 * life * life);
  }
  return paths;
}

const curve = line(
  point => point.x,
  point => point.y,
)
  .defined(Boolean)
  .curve(curveCatmullRom)
  .digits(1);

/** The line that each hoof treads in a step, drawn through its own footfalls. */
function hoofLineShapes(ride, stepIndex, {projection, palette, repeatM}) {
  const periodPx = periodIn(repeatM * projection.pxPerM, DASH_PERIOD_PX);
  const {startSec, seconds} = ride.steps[stepIndex];
  const prints = printsAt(ride, startSec + seconds, seconds);
  return HOOVES.map((hoof, order) => {
    const own = prints.filter(print => print.hoof === hoof);
    const points = own.flatMap((print, index) => [
      ...(index && distance(print, own[index - 1]) > LONGEST_STRIDE_M
        ? [null]
        : []),
      project(projection, print),
    ]);
    return {
      type: 'path',
      d: curve(points) ?? '',
      fill: 'none',
      stroke: palette.hoof[hoof],
      strokeWidth: 1.5,
      strokeOpacity: 0.6,
      // Unequal dashes, so that two hooves on one track both show.
      strokeDasharray: (order < 2 ? [0.6, 0.4] : [0.2, 0.3])
        .map(share => share * periodPx)
        .join(' '),
    };
  });
}

/** A step's ridden line for a diagram, in a list that is empty if there is no such step. */
export const stepLine = (ride, index, look) =>
  ride.steps[index]
    ? [
        {
          points: riddenLine(ride, index),
          gait: ride.steps[index].gait,
          ...look,
        },
      ]
    : [];

/** The lines of the two steps just ridden and, if `showsAhead`, of this step and the next. */
export const linesAround = (ride, stepIndex, showsAhead) => [
  ...stepLine(ride, stepIndex - 2, {widthPx: 4, opacity: 0.1, solid: true}),
  ...stepLine(ride, stepIndex - 1, {widthPx: 4, opacity: 0.24, solid: true}),
  ...(showsAhead
    ? [
        ...stepLine(ride, stepIndex + 1, {widthPx: 1.5, opacity: 0.6}),
        ...stepLine(ride, stepIndex, {
          widthPx: 2.25,
          opacity: 0.85,
          solid: true,
        }),
      ]
    : []),
];

/** The line of travel through a step and its neighbours; in lateral work, the hoof lines instead. */
export const closeUpLineShapes = (ride, stepIndex, look) =>
  [stepIndex - 1, stepIndex, stepIndex + 1].flatMap(index =>
    ride.steps[index]?.lateral
      ? hoofLineShapes(ride, index, look)
      : stepLine(ride, index, {widthPx: 3, opacity: 0.3, solid: true}).map(
          step => lineShape(look.projection, look.palette, step),
        ),
  );

/** Poses about `everyM` apart along a lateral step, each with its whole second `sec`. */
export function ghostPoses(ride, stepIndex, everyM = 7) {
  const {startSec, seconds, lateral, sound} = ride.steps[stepIndex];
  const poses = [];
  if (!lateral || !sound) {
    return poses;
  }
  const strideSec = Math.ceil(seconds / 120);
  const lastSec = startSec + seconds - Math.min(SETTLE_SEC, seconds / 2);
  const firstSec = Math.round(startSec + Math.min(SETTLE_SEC, seconds / 2));
  for (let sec = firstSec; sec <= lastSec; sec += strideSec) {
    const pose = {...poseAt(ride, sec), sec};
    const isClear = poses.every(other => distance(other, pose) >= everyM);
    if (isClear && pose.opacity === 1) {
      poses.push(pose);
    }
  }
  return poses.slice(0, MOST_GHOSTS);
}
