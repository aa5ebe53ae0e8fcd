import {project} from './projection';

export function tenths(value) {
  'worklet';
  return Math.round(value * 10) / 10;
}

// Whole numbers, because turning fractions into text is the costliest part of a frame.
export function pair(x, y) {
  'worklet';
  return `${Math.round(x)} ${Math.round(y)} `;
}

/** A closed curve inside a polygon. A point marked `sharp` stays a corner. */
export function roundedOutline(points) {
  'worklet';
  const last = points[points.length - 1];
  let d = `M${pair((last.x + points[0].x) / 2, (last.y + points[0].y) / 2)}`;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const next = points[(index + 1) % points.length];
    d +=
      (point.sharp ? 'L' : 'Q') +
      pair(point.x, point.y) +
      pair((point.x + next.x) / 2, (point.y + next.y) / 2);
  }
  return `${d}Z`;
}

/** An open line through arena points, in pixels. A point marked `jump` starts a new stroke. */
export function linePath(projection, points) {
  'worklet';
  let d = '';
  for (let index = 0; index < points.length; index++) {
    const {x, y} = project(projection, points[index]);
    const command = index === 0 || points[index].jump ? 'M' : 'L';
    d += `${command}${tenths(x)} ${tenths(y)}`;
  }
  return d;
}

/** Lines from wall to wall, along the arena at each of `xs` and across it at each of `ys`. */
export const gridPath = (projection, {widthM, lengthM}, xs, ys) =>
  linePath(projection, [
    ...xs.flatMap(x => [
      {x, y: 0, jump: true},
      {x, y: lengthM},
    ]),
    ...ys.flatMap(y => [
      {x: 0, y, jump: true},
      {x: widthM, y},
    ]),
  ]);

/** The period nearest to `wanted` that goes a whole number of times into `span`. */
export const periodIn = (span, wanted) => {
  const times = Math.round(Math.abs(span) / wanted);
  return times ? Math.abs(span) / times : wanted;
};

export const pillPath = ({x, y}, widthPx, heightPx) => {
  const radius = tenths(heightPx / 2);
  const straight = tenths(widthPx - heightPx);
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${tenths(x - straight / 2)} ${tenths(y - radius)}h${straight}${arc} ${2 * radius}h${-straight}${arc} ${-2 * radius}Z`;
};

export const dotPath = (centre, radiusPx) =>
  pillPath(centre, 2 * radiusPx, 2 * radiusPx);

/** A swept arrowhead whose tip is at `tip`, pointing away from `tail`. */
export const arrowHeadPath = (tail, tip, sizePx) => {
  const angle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const behind = (turn, lengthPx) =>
    `${tenths(tip.x - lengthPx * Math.cos(angle + turn))} ${tenths(tip.y - lengthPx * Math.sin(angle + turn))}`;
  return `M${behind(0, 0)}L${behind(0.48, sizePx)}L${behind(0, sizePx * 0.68)}L${behind(-0.48, sizePx)}Z`;
};
