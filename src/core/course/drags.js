import {clampLine, clampObstacle, clampPoint} from './bounds';
import {compassBearingDeg, distance} from './geometry';
import {carriesOn, joinPoints, pointsOfStroke, snapPoint} from './lineEdits';
import {movedTo, snapRotationDeg} from './obstacleEdits';

const STROKE_STEP_PX = 3;

const shifted = (thing, from, to) => ({
  x: thing.x + to.x - from.x,
  y: thing.y + to.y - from.y,
});

/**
 * For each kind of grip, starts a drag at `from` and returns the function that
 * turns the finger's place into a preview: {obstacle}, {line} or {line, stroke}.
 */
export const DRAGS = {
  obstacle:
    ({obstacle}, from, {course}) =>
    to => ({obstacle: movedTo(obstacle, shifted(obstacle, from, to), course)}),

  handle:
    ({obstacle}, from, {course}) =>
    to => {
      const turnDeg =
        compassBearingDeg(obstacle, to) - compassBearingDeg(obstacle, from);
      const rotationDeg = snapRotationDeg(obstacle.rotationDeg + turnDeg);
      return {obstacle: clampObstacle({...obstacle, rotationDeg}, course)};
    },

  point:
    ({line, index}, from, {course}) =>
    to => {
      const points = line.points.map((point, at) =>
        at === index ? snapPoint(shifted(point, from, to), course) : point,
      );
      return {line: clampLine({...line, points}, course)};
    },

  pen: ({line}, from, {course, camera: {pxPerM}}) => {
    const joins = carriesOn(line.points, from, pxPerM);
    const stroke = [joins ? line.points.at(-1) : clampPoint(from, course)];
    return to => {
      const tip = clampPoint(to, course);
      if (distance(tip, stroke.at(-1)) * pxPerM >= STROKE_STEP_PX) {
        stroke.push(tip);
      }
      const drawn = pointsOfStroke([...stroke, tip], course, pxPerM);
      const points = joins ? joinPoints(line.points, drawn.slice(1)) : drawn;
      return {
        line: clampLine({...line, points}, course),
        stroke: [...stroke],
        joins,
      };
    };
  },
};
