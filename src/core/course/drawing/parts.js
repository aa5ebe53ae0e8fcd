import range from 'lodash/range';
import {rectangle} from '../geometry';

// Each function draws one part of an obstacle in the part's own frame, with a pen
// that has `line(ink, ...points)`, `area(ink, points)` and `dot(ink, point, radiusM)`.

const at = (x, y = 0) => ({x, y});

const across = (widthM, count) =>
  range(1, count).map(index => widthM * (index / count - 0.5));

const stripedPole = (pen, ink, from, to) => {
  const part = share =>
    at(from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share);
  pen.line('poleEdge', from, to);
  pen.line(ink, part(0.14), part(0.32));
  pen.line(ink, part(0.68), part(0.86));
};

const bothEnds = (widthM, draw) =>
  [-1, 1].forEach(side => draw((side * widthM) / 2, side));

const wings = (pen, {widthM, endM, depthM}) =>
  bothEnds(widthM, (x, side) => {
    pen.area('solid', rectangle(endM, 0.14, x + (side * endM) / 2));
    pen.area('solid', rectangle(0.14, depthM, x));
  });

const panel = (pen, ink, part, depthM) => {
  pen.area(ink, rectangle(part.widthM, depthM));
  wings(pen, part);
};

const timingLine = (pen, ink, {widthM}) =>
  pen.line(ink, at(-widthM / 2), at(widthM / 2));

export const PART_DRAWINGS = {
  rail: (pen, part) => {
    stripedPole(pen, 'stripe', at(-part.widthM / 2), at(part.widthM / 2));
    wings(pen, part);
  },

  cross: (pen, part) => {
    bothEnds(part.widthM, x =>
      pen.line('slimPole', at(x, -part.depthM / 2), at(-x, part.depthM / 2)),
    );
    wings(pen, part);
  },

  plank: (pen, part) => {
    panel(pen, 'plank', part, 0.36);
    across(part.widthM, 4).forEach(x =>
      pen.line('joint', at(x - 0.15, -0.15), at(x + 0.15, 0.15)),
    );
  },

  gate: (pen, part) => {
    panel(pen, 'hollow', part, 0.42);
    across(part.widthM, Math.round(part.widthM / 0.4)).forEach(x =>
      pen.line('detail', at(x, -0.21), at(x, 0.21)),
    );
  },

  wall: (pen, part) => {
    const {widthM, depthM} = part;
    panel(pen, 'brick', part, depthM);
    pen.line('joint', at(-widthM / 2), at(widthM / 2));
    across(widthM, Math.round(widthM / 0.4)).forEach((x, index) =>
      pen.line('joint', at(x), at(x, (index % 2 ? depthM : -depthM) / 2)),
    );
  },

  brush: (pen, {widthM, depthM}) => {
    const bushes = Math.ceil(widthM / (depthM * 0.75));
    range(bushes).forEach(index =>
      pen.dot(
        'brush',
        at((widthM - depthM) * (index / (bushes - 1) - 0.5)),
        depthM / 2,
      ),
    );
  },

  water: (pen, {widthM, depthM}) => {
    pen.area('water', rectangle(widthM, depthM));
    across(depthM, Math.max(2, Math.round(depthM / 0.8))).forEach(y =>
      pen.line(
        'ripple',
        ...across(widthM, 10).map((x, index) =>
          at(x, y + (index % 2 ? 0.07 : -0.07)),
        ),
      ),
    );
  },

  pole: (pen, {widthM}) => {
    pen.line('poleEdge', at(-widthM / 2), at(widthM / 2));
    pen.line('groundPole', at(0.06 - widthM / 2), at(widthM / 2 - 0.06));
  },

  cavaletto: (pen, part) => {
    PART_DRAWINGS.pole(pen, part);
    bothEnds(part.widthM, x =>
      pen.area('solid', rectangle(2 * part.endM, part.depthM, x)),
    );
  },

  cone: (pen, {widthM}) => {
    pen.dot('cone', at(0), widthM / 2, 3.5);
    pen.dot('coneTip', at(0), widthM / 7, 1.1);
  },

  start: (pen, part) => timingLine(pen, 'start', part),

  finish: (pen, {widthM, depthM}) => {
    const squares = Math.round((2 * widthM) / depthM);
    const sideM = widthM / squares;
    pen.area('hollow', rectangle(widthM, 2 * sideM));
    range(squares).forEach(index =>
      pen.area(
        'solid',
        rectangle(
          sideM,
          sideM,
          (index + 0.5) * sideM - widthM / 2,
          (index % 2 ? sideM : -sideM) / 2,
        ),
      ),
    );
  },
};
