import minBy from 'lodash/minBy';
import {isInView} from './camera';
import {kindOf} from './catalogue';
import {curveThrough, sampleCurve} from './curve';
import {distance, distanceToSegment, localPoint, placePoint} from './geometry';
import {labelSpots} from './labels';

// Half of a 44 px target, so that a 10 cm pole is as easy to hit as a button.
const REACH_PX = 22;
const HANDLE_STEM_PX = 50;

/** Where the turning handle lies in the obstacle's frame: ahead of it, or behind if that is out of sight. */
export const handleSpot = (obstacle, camera) => {
  const y = kindOf(obstacle).depthM / 2 + HANDLE_STEM_PX / camera.pxPerM;
  const shows = isInView(camera, placePoint({x: 0, y}, obstacle), -REACH_PX);
  return {x: 0, y: shows ? y : -y};
};

const gapToObstacleM = (point, obstacle, course, pxPerM) => {
  const {widthM, depthM} = kindOf(obstacle);
  const local = localPoint(point, obstacle);
  const outsideM = Math.hypot(
    Math.max(0, Math.abs(local.x) - widthM / 2),
    Math.max(0, Math.abs(local.y) - depthM / 2),
  );
  const gapM = Math.min(
    outsideM,
    ...labelSpots(obstacle, course, pxPerM).map(spot => distance(local, spot)),
  );
  // A cone standing within a combination must win over the combination.
  return gapM + (Math.min(widthM * depthM, 40) * 0.1) / pxPerM;
};

const gapToLineM = (point, line, course) => {
  const samples = sampleCurve(curveThrough(line.points, course));
  return samples.reduce(
    (least, sample, index) =>
      Math.min(
        least,
        distanceToSegment(point, samples[index - 1] ?? sample, sample),
      ),
    distance(point, line.points[0]),
  );
};

/** What a finger put down at `point` takes hold of. Small things come before large ones. */
export const gripAt = (point, {course, camera, obstacle, line}) => {
  const nearest = (candidates, gapM) =>
    minBy(
      candidates
        .map(grip => ({grip, gapPx: gapM(grip) * camera.pxPerM}))
        .filter(({gapPx}) => gapPx <= REACH_PX + 4),
      'gapPx',
    )?.grip;

  return (
    nearest(obstacle ? [{type: 'handle', obstacle}] : [], () =>
      distance(point, placePoint(handleSpot(obstacle, camera), obstacle)),
    ) ??
    nearest(
      (line?.points ?? []).map((_, index) => ({type: 'point', line, index})),
      grip => distance(point, line.points[grip.index]),
    ) ??
    nearest(
      course.obstacles.map(each => ({type: 'obstacle', obstacle: each})),
      grip => gapToObstacleM(point, grip.obstacle, course, camera.pxPerM),
    ) ??
    nearest(
      course.lines.map(each => ({type: 'line', line: each})),
      grip => gapToLineM(point, grip.line, course),
    ) ?? {type: 'ground'}
  );
};
