import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortedIndexBy from 'lodash/sortedIndexBy';
import {planColours as plan} from '../../../constants/courseTheme';
import {linePath, tenths} from '../../drawing/paths';
import {project} from '../../drawing/projection';
import {kindOf} from '../catalogue';
import {curveThrough, sampleCurve} from '../curve';
import {distance} from '../geometry';
import {arrowHeadPath, centredText, dotPath, pillPath} from './marks';

const ARROW_EVERY_PX = 150;
const MOST_ARROWS = 60;
const ARROW_PX = 10;
const CAPTION_PX = 10;

// The pattern tells the gait where the colour cannot: on a black and white print.
const GAIT_DASHES = {walk: '0.1 5', trot: '7 6'};

export const linePaint = ({gait, colour}) => ({
  fill: 'none',
  stroke: colour,
  strokeWidth: gait === 'walk' ? 2.6 : 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  ...(GAIT_DASHES[gait] && {strokeDasharray: GAIT_DASHES[gait]}),
});

const curvePath = (curve, projection) => {
  const pair = point => {
    const {x, y} = project(projection, point);
    return `${tenths(x)} ${tenths(y)}`;
  };
  const segments = curve.map(([, ...rest]) => `C${rest.map(pair).join(' ')}`);
  return `M${pair(curve[0][0])}${segments.join('')}`;
};

const pointAlong = (samples, atM) => {
  const index = Math.min(
    samples.length - 1,
    Math.max(1, sortedIndexBy(samples, {atM}, 'atM')),
  );
  const [a, b] = [samples[index - 1], samples[index]];
  const share = (atM - a.atM) / (b.atM - a.atM || 1);
  return {x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share};
};

// Arrows and captions keep off the fences, which have marks of their own.
const roomM = (point, obstacles) =>
  obstacles.reduce((least, obstacle) => {
    const {widthM, depthM} = kindOf(obstacle);
    const reachM = Math.max(widthM, depthM) / 2;
    return Math.min(least, distance(point, obstacle) - reachM);
  }, 6);

const arrowsPath = (samples, obstacles, projection) => {
  const lengthM = samples.at(-1).atM;
  const gaps = Math.min(
    MOST_ARROWS,
    Math.floor((lengthM * projection.pxPerM) / ARROW_EVERY_PX + 1.7),
  );
  const pixelAt = atM => project(projection, pointAlong(samples, atM));
  const arrowM = ARROW_PX / projection.pxPerM;
  return range(1, gaps)
    .map(index => (lengthM * index) / gaps)
    .filter(atM => roomM(pointAlong(samples, atM), obstacles) > 0.5)
    .concat(lengthM + arrowM * 0.3)
    .map(atM => arrowHeadPath(pixelAt(atM - arrowM), pixelAt(atM), ARROW_PX))
    .join('');
};

const captionShapes = (text, line, samples, course, projection) => {
  const widthPx = CAPTION_PX * (0.58 * text.length + 1);
  const wallRoomM = ({x}) =>
    Math.min(x, course.arenaWidthM - x) - widthPx / 2 / projection.pxPerM;
  const spot = maxBy(
    [0.5, 0.42, 0.58, 0.34, 0.66, 0.26, 0.74, 0.18, 0.82].map(share =>
      pointAlong(samples, samples.at(-1).atM * share),
    ),
    point =>
      Math.min(3, roomM(point, course.obstacles)) +
      Math.min(0, wallRoomM(point)),
  );
  const centre = project(projection, spot);
  // On a short line the caption would hide the line itself.
  if (samples.at(-1).atM * projection.pxPerM < widthPx * 1.6) {
    return [];
  }
  return [
    {
      type: 'path',
      d: pillPath(centre, widthPx, CAPTION_PX * 1.7),
      fill: plan.paper,
      stroke: line.colour,
      strokeWidth: 1,
    },
    centredText(text, centre, CAPTION_PX, plan.ink),
  ];
};

/** A riding line: a dot where it starts, arrows along it, and `caption` where there is room. */
export const lineShapes = (line, course, projection, caption) => {
  const curve = curveThrough(line.points, course);
  const start = dotPath(project(projection, line.points[0]), 3.5);
  if (!curve.length) {
    return [{type: 'path', d: start, fill: line.colour}];
  }
  const samples = sampleCurve(curve);
  return [
    {type: 'path', d: curvePath(curve, projection), ...linePaint(line)},
    {
      type: 'path',
      d: start + arrowsPath(samples, course.obstacles, projection),
      fill: line.colour,
    },
    ...(caption
      ? captionShapes(caption, line, samples, course, projection)
      : []),
  ];
};

/** The selected line, with the rings by which its points are moved lying under its arrows. */
export const heldLineShapes = (line, course, projection) => {
  const shapes = lineShapes(line, course, projection);
  const radiusPx = line.points.length > 30 ? 3.5 : 5.5;
  const rings = {
    type: 'path',
    d: line.points
      .map(point => dotPath(project(projection, point), radiusPx))
      .join(''),
    fill: plan.paper,
    stroke: line.colour,
    strokeWidth: 1.5,
  };
  return [...shapes.slice(0, -1), rings, shapes.at(-1)];
};

/** Part of a stroke as it is being drawn, with an arrow if the finger is at its end. */
export const strokeShapes = (points, colour, isTip, projection) => {
  const [tail, tip] = [points.at(-4) ?? points[0], points.at(-1)].map(point =>
    project(projection, point),
  );
  const arrow = {
    type: 'path',
    d: arrowHeadPath(tail, tip, ARROW_PX),
    fill: colour,
  };
  return [
    {type: 'path', d: linePath(projection, points), ...linePaint({colour})},
    ...(isTip ? [arrow] : []),
  ];
};
