import minBy from 'lodash/minBy';
import {isInView} from './camera';
import {gapToObstacleM, kindOf} from './catalogue';
import {curveThrough, sampleCurve} from './curve';
import {distance, distanceToSegment, placePoint} from './geometry';
import {placeLabels} from './labels';

// Half of a 44 px target, so that a 10 cm pole is as easy to hit as a button.
const REACH_PX = 22;
const HANDLE_STEM_PX = 50;

/** Where the turning handle lies in the obstacle's frame: ahead of it, or behind if that is out of sight. */
export const handleSpot = (obstacle, camera) => {
  const y = kindOf(obstacle).depthM / 2 + HANDLE_STEM_PX / camera.pxPerM;
  const shows = isInView(camera, placePoint({x: 0, y}, obstacle), -REACH_PX);
  return {x: 0, y: shows ? y : -y};
};

// A cone standing within a combination must win over the combination.
const bulkPx = obstacle => {
  const {widthM, depthM} = kindOf(obstacle);
  return Math.min(widthM * depthM, 40) * 0.1;
};

// An obstacle is held by itself or by its number.
const obstacleGrips = (point, course, camera) => {
  const labels = placeLabels(course, camera);
  return course.obstacles.map(obstacle => ({
    grip: {type: 'obstacle', obstacle},
    gapM:
      Math.min(
        gapToObstacleM(point, obstacle),
        ...labels
          .filter(({obstacleId}) => obstacleId === obstacle.id)
          .map(label => distance(point, label)),
      ) +
      bulkPx(obstacle) / camera.pxPerM,
  }));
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
  const nearest = candidates =>
    minBy(
      candidates.filter(({gapM}) => gapM * camera.pxPerM <= REACH_PX + 4),
      'gapM',
    )?.grip;
  const handle = obstacle && {
    grip: {type: 'handle', obstacle},
    gapM: distance(point, placePoint(handleSpot(obstacle, camera), obstacle)),
  };

  return (
    nearest(handle ? [handle] : []) ??
    nearest(
      (line?.points ?? []).map((each, index) => ({
        grip: {type: 'point', line, index},
        gapM: distance(point, each),
      })),
    ) ??
    nearest(obstacleGrips(point, course, camera)) ??
    nearest(
      course.lines.map(each => ({
        grip: {type: 'line', line: each},
        gapM: gapToLineM(point, each, course),
      })),
    ) ?? {type: 'ground'}
  );
};
