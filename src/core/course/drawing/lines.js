import range from 'lodash/range';
import {planColours as plan} from '../../../constants/courseTheme';
import {
  arrowHeadPath,
  dotPath,
  linePath,
  pillPath,
  tenths,
} from '../../drawing/paths';
import {project} from '../../drawing/projection';
import {centredText} from '../../drawing/shapes';
import {CAPTION_PX} from '../captions';
import {kindOf} from '../catalogue';
import {curveThrough, pointAlong, sampleCurve} from '../curve';
import {distance} from '../geometry';

const ARROW_EVERY_PX = 150;
const MOST_ARROWS = 60;
const ARROW_PX = 10;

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

// Arrows keep off the fences, which have their own.
const isOffFences = (point, obstacles) =>
  obstacles.every(obstacle => {
    const {widthM, depthM} = kindOf(obstacle);
    return distance(point, obstacle) > Math.max(widthM, depthM) / 2 + 0.5;
  });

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
    .filter(atM => isOffFences(pointAlong(samples, atM), obstacles))
    .concat(lengthM + arrowM * 0.3)
    .map(atM => arrowHeadPath(pixelAt(atM - arrowM), pixelAt(atM), ARROW_PX))
    .join('');
};

/** `captions` are from `placeCaptions`. */
export const captionShapes = (captions, projection) =>
  captions.flatMap(caption => {
    const centre = project(projection, caption);
    return [
      {
        type: 'path',
        d: pillPath(centre, caption.widthPx, caption.heightPx),
        fill: plan.paper,
        stroke: caption.line.colour,
        strokeWidth: 1,
      },
      centredText(caption.text, centre, CAPTION_PX, plan.ink),
    ];
  });

/** A riding line: a dot where it starts, and arrows along it. */
export const lineShapes = (line, course, projection) => {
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
