import sumBy from 'lodash/sumBy';
import simplify from 'simplify-js';
import {LIMITS} from '../../constants/limits';
import {colours} from '../../constants/theme';
import {putEntry, removeEntry} from '../lists';
import {clampLine, clampPoint, roundPoint} from './bounds';
import {withoutRepeats} from './curve';
import {distance} from './geometry';

const SNAP_M = 0.5;
// A finger's tremor would otherwise add to the length.
const TREMOR_PX = 1.5;
const JOIN_PX = 28;

export const snapPoint = ({x, y}, arena) =>
  clampPoint(
    {x: Math.round(x / SNAP_M) * SNAP_M, y: Math.round(y / SNAP_M) * SNAP_M},
    arena,
  );

/** Drops the points that matter least until the line is within the limit. Both ends stay. */
const withinPointLimit = (points, toleranceM = 0.01) =>
  points.length <= LIMITS.linePoints
    ? points
    : withinPointLimit(simplify(points, toleranceM, true), toleranceM * 1.3);

/** The points of a line that follows a freehand stroke. A straight one snaps as taps do. */
export const pointsOfStroke = (stroke, arena, pxPerM) => {
  const toleranceM = TREMOR_PX / pxPerM;
  const points = withinPointLimit(
    simplify(stroke, toleranceM, true),
    toleranceM,
  );
  return withoutRepeats(
    points.map(point =>
      points.length === 2 ? snapPoint(point, arena) : roundPoint(point),
    ),
  );
};

/** Whether a stroke that starts here carries on from the end of the points. */
export const carriesOn = (points, start, pxPerM) =>
  points.length > 0 && distance(points.at(-1), start) * pxPerM <= JOIN_PX;

export const joinPoints = (points, more) =>
  withinPointLimit(withoutRepeats([...points, ...more]));

export const newLine = (id, gait) => ({
  id,
  points: [],
  gait,
  colour: colours.gait[gait],
  strides: null,
  lengthM: 0,
});

/** The colour follows the gait until the user has chosen another. */
export const withGait = (line, gait) => ({
  ...line,
  gait,
  colour:
    line.colour === colours.gait[line.gait] ? colours.gait[gait] : line.colour,
});

/** Replaces the line of the same id, or adds it. */
export const putLine = (course, line) => ({
  ...course,
  lines: putEntry(course.lines, clampLine(line, course)),
});

export const removeLine = (course, id) => ({
  ...course,
  lines: removeEntry(course.lines, id),
});

export const totalLengthM = course => sumBy(course.lines, 'lengthM');
