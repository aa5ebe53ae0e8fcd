import times from 'lodash/times';
import {curveThrough, pointAlong, sampleCurve} from './curve';
import {compassBearingDeg, placePoint} from './geometry';
import {labelSizePx, placeLabels} from './labels';
import {createRoom} from './room';
import {lineCaptions} from './wording';

export const CAPTION_PX = 10;
// Keeps a caption off a fence's direction arrow too.
const OBSTACLE_GAP_PX = 5;
const ALONG_SHARES = [0.5, 0.42, 0.58, 0.34, 0.66, 0.26, 0.74, 0.18, 0.82];
const BESIDE_PX = 4;
// A caption on a line shorter than this many captions would hide it.
const SHORTEST_COVERED = 1.6;

const TRACE_STEP_PX = 12;
const MOST_TRACE_DOTS = 150;

const sizeOf = text => ({
  widthPx: CAPTION_PX * (0.58 * text.length + 1),
  heightPx: CAPTION_PX * 1.7,
});

// A caption that lay on another line would seem to be that line's.
const traceOf = ({line, samples}, pxPerM) => {
  const lengthM = samples.at(-1).atM;
  const count = Math.min(
    MOST_TRACE_DOTS,
    Math.ceil((lengthM * pxPerM) / TRACE_STEP_PX),
  );
  return times(count, index => ({
    ...pointAlong(samples, (lengthM * (index + 0.5)) / count),
    radiusM: 2 / pxPerM,
    owner: line,
  }));
};

// On the line, then just touching it on either side.
const spotsFor = (samples, {widthPx, heightPx}, {pxPerM, turnDeg}) => {
  const lengthM = samples.at(-1).atM;
  const poses = ALONG_SHARES.map(share => {
    const point = pointAlong(samples, lengthM * share);
    const ahead = pointAlong(samples, lengthM * (share + 0.01));
    return {...point, rotationDeg: compassBearingDeg(point, ahead)};
  });
  const beside = poses.flatMap(pose => {
    const upright = Math.cos(((pose.rotationDeg + turnDeg) * Math.PI) / 180);
    const asidePx =
      (heightPx + Math.abs(upright) * (widthPx - heightPx)) / 2 + BESIDE_PX;
    return [1, -1].map(side =>
      placePoint({x: (side * asidePx) / pxPerM, y: 0}, pose),
    );
  });
  const mayCover = lengthM * pxPerM >= widthPx * SHORTEST_COVERED;
  return mayCover ? [...poses, ...beside] : beside;
};

/**
 * Each line's fullest caption that has room inside the arena, clear of obstacles, numbers,
 * other lines and their captions, as {line, text, x, y, widthPx, heightPx}.
 */
export const placeCaptions = (course, projection, t) => {
  if (!course.lines.length) {
    return [];
  }
  const room = createRoom(course, projection);
  placeLabels(course, projection)
    .flatMap(label =>
      room.discsOf(label, labelSizePx(label.text, projection.pxPerM)),
    )
    .forEach(room.take);
  const curves = course.lines
    .map(line => ({
      line,
      samples: sampleCurve(curveThrough(line.points, course)),
    }))
    .filter(({samples}) => samples.length);
  curves.flatMap(curve => traceOf(curve, projection.pxPerM)).forEach(room.take);

  return curves.flatMap(({line, samples}) => {
    const isClear = disc =>
      room.isInside(disc) &&
      room.isOffWriting(disc, line) &&
      room.isOffObstacles(disc, OBSTACLE_GAP_PX);
    for (const text of lineCaptions(line, t)) {
      const size = sizeOf(text);
      const spot = spotsFor(samples, size, projection).find(each =>
        room.discsOf(each, size).every(isClear),
      );
      if (spot) {
        room.discsOf(spot, size).forEach(room.take);
        return [{line, text, x: spot.x, y: spot.y, ...size}];
      }
    }
    return [];
  });
};
