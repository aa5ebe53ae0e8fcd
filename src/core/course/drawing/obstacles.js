import clamp from 'lodash/clamp';
import {planColours as plan} from '../../../constants/courseTheme';
import {dotPath, linePath, tenths} from '../../drawing/paths';
import {project} from '../../drawing/projection';
import {stroked} from '../../drawing/shapes';
import {kindOf} from '../catalogue';
import {placePoint} from '../geometry';
import {labelShapes} from './labels';
import {PART_DRAWINGS} from './parts';

// From the ground up. Poles are drawn thicker than life from afar, or they would vanish.
const inksAt = pxPerM => {
  const polePx = clamp(1 + pxPerM * 0.24, 1.8, 3 + pxPerM * 0.07);
  const finePx = clamp(pxPerM * 0.06, 0.4, 1.2);
  const edged = fill => ({fill, stroke: plan.ink, strokeWidth: finePx});
  return {
    water: {fill: plan.water, stroke: plan.ripple, strokeWidth: finePx},
    ripple: stroked(plan.ripple, finePx),
    brush: {fill: plan.brush},
    brick: edged(plan.brick),
    plank: edged(plan.plank),
    hollow: edged(plan.paper),
    joint: stroked(plan.paper, finePx),
    detail: stroked(plan.ink, finePx),
    start: {
      ...stroked(plan.start, polePx * 0.8),
      strokeDasharray: `${tenths(polePx * 1.5)} ${tenths(polePx * 0.8)}`,
    },
    slimPole: stroked(plan.ink, polePx * 0.6),
    poleEdge: stroked(plan.ink, polePx),
    stripe: stroked(plan.paper, polePx * 0.5),
    groundPole: stroked(plan.groundPole, polePx * 0.6),
    solid: {fill: plan.ink},
    cone: edged(plan.cone),
    coneTip: {fill: plan.paper},
    arrow: stroked(plan.ink, clamp(0.6 + pxPerM * 0.08, 0.8, 2)),
    arrowHead: {fill: plan.ink},
    whiteFlag: edged(plan.paper),
    redFlag: {fill: plan.redFlag},
  };
};

const createPen = (paths, projection, place) => {
  const add = (ink, d) => {
    paths[ink] = (paths[ink] ?? '') + d;
  };
  return {
    line: (ink, ...points) => add(ink, linePath(projection, points.map(place))),
    area: (ink, points) =>
      add(ink, `${linePath(projection, points.map(place))}Z`),
    dot: (ink, point, radiusM, leastPx = 0) =>
      add(
        ink,
        dotPath(
          project(projection, place(point)),
          Math.max(leastPx, radiusM * projection.pxPerM),
        ),
      ),
  };
};

/** How far the direction arrow reaches beyond the obstacle. */
export const arrowReachPx = pxPerM => clamp(5 + pxPerM, 8, 26);

// An arrow through the fence, and its flags: red on the rider's right, white on the left.
const drawDirection = (pen, {depthM, parts}, pxPerM) => {
  const reachM = arrowReachPx(pxPerM) / pxPerM;
  const tipY = depthM / 2 + reachM;
  const headM = reachM * 0.5;
  pen.line(
    'arrow',
    {x: 0, y: -depthM / 2 - reachM * 0.6},
    {x: 0, y: tipY - headM},
  );
  pen.area('arrowHead', [
    {x: 0, y: tipY},
    {x: -headM * 0.45, y: tipY - headM},
    {x: headM * 0.45, y: tipY - headM},
  ]);
  const winged = parts.filter(part => part.endM > 0);
  for (const part of winged.length ? winged : parts.slice(-1)) {
    const x = part.widthM / 2 + part.endM * 0.7;
    pen.dot('whiteFlag', placePoint({x: -x, y: 0}, part), 0.16, 1.3);
    pen.dot('redFlag', placePoint({x, y: 0}, part), 0.19, 1.5);
  }
};

/** Any number of obstacles as one path for each ink, so that 200 cost about as much to show as one. */
export const obstacleShapes = (
  obstacles,
  projection,
  {directions = true} = {},
) => {
  const paths = {};
  const penFor = place => createPen(paths, projection, place);
  for (const obstacle of obstacles) {
    const kind = kindOf(obstacle);
    const place = point => placePoint(point, obstacle);
    kind.parts.forEach(part =>
      PART_DRAWINGS[part.type](
        penFor(point => place(placePoint(point, part))),
        part,
      ),
    );
    if (directions && (kind.numbered || kind.mark)) {
      drawDirection(penFor(place), kind, projection.pxPerM);
    }
  }
  return Object.entries(inksAt(projection.pxPerM))
    .filter(([ink]) => paths[ink])
    .map(([ink, paint]) => ({type: 'path', d: paths[ink], ...paint}));
};

const leaderShapes = (labels, projection) => {
  const d = labels
    .filter(({leaderTo}) => leaderTo)
    .map(
      label =>
        linePath(projection, [label, label.leaderTo]) +
        dotPath(project(projection, label.leaderTo), 1.4),
    )
    .join('');
  return d ? [{type: 'path', d, ...stroked(plan.ink, 1), fill: plan.ink}] : [];
};

/** `labels` are from `placeLabels`. */
export const obstacleLabelShapes = (labels, projection) => [
  ...leaderShapes(labels, projection),
  ...labelShapes(
    labels.map(label => ({text: label.text, ...project(projection, label)})),
    projection.pxPerM,
  ),
];
