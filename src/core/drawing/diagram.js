import {groundShapes, letterShapes} from './arena';
import {horseShape} from './horse';
import {linePath} from './paths';
import {stroked} from './shapes';

// As on a test diagram, so that gaits differ without colour: dots, dashes, a full line.
const GAIT_DASHES = {walk: [0.1, 2], trot: [3, 2.2]};

const solidStroke = (gait, palette, strokeWidth) => ({
  ...stroked(palette.gait[gait], strokeWidth),
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

/** The stroke of a gait's line, also for a legend. */
export const gaitStroke = (gait, palette, strokeWidth) => ({
  ...solidStroke(gait, palette, strokeWidth),
  ...(GAIT_DASHES[gait] && {
    strokeDasharray: GAIT_DASHES[gait]
      .map(dash => dash * strokeWidth)
      .join(' '),
  }),
});

export const lineShape = (
  projection,
  palette,
  {points, gait, widthPx = 2, opacity = 1, solid = false},
) => ({
  type: 'path',
  d: linePath(projection, points),
  ...(solid ? solidStroke : gaitStroke)(gait, palette, widthPx),
  strokeOpacity: opacity,
});

export const horsesLayer = ({projection, enlarge}, palette, horses) =>
  horses.map(({pose, opacity}) =>
    horseShape(pose, {projection, palette, enlarge, opacity, detail: 'plain'}),
  );

/**
 * A still picture of an arena with ridden `lines` and `horses`, each {pose, opacity}. It comes as
 * layers that keep their places, so that a screen need redraw only those that changed.
 */
export function arenaLayers({
  layout,
  palette,
  lines = [],
  horses = [],
  activePoints,
  hasLetters = true,
}) {
  const {projection} = layout;
  return [
    groundShapes(layout, palette),
    lines
      .filter(line => line.points.length > 1)
      .map(line => lineShape(projection, palette, line)),
    ...(hasLetters ? letterShapes(layout, palette, activePoints) : []).map(
      letter => [letter],
    ),
    horsesLayer(layout, palette, horses),
  ];
}

/** The same picture as one list of shapes. */
export const arenaDiagram = picture => arenaLayers(picture).flat();
