// A still drawing is an array of shapes, which are plain data:
//   {type: 'path' | 'circle' | 'rect', ...attributes}
//   {type: 'text', text, ...attributes}
//   {type: 'group', shapes, ...attributes}
// Attributes are SVG's own, in camel case as react-native-svg takes them.
export {
  HORSE_LENGTH_M,
  fitArena,
  groundShapes,
  letterCentre,
  letterShapes,
} from './arena';
export {
  arenaDiagram,
  arenaLayers,
  gaitStroke,
  horsesLayer,
  lineShape,
} from './diagram';
export {
  HORSE_BOX_MM,
  drawHorse,
  drawLegs,
  horseLayers,
  horseShape,
  placeHorse,
} from './horse';
export {arrowHeadPath, dotPath, linePath, periodIn, pillPath} from './paths';
export {createProjection, project, rescale} from './projection';
export {centredText, strokedPath} from './shapes';
export {HOOVES} from '../dressage/horse';
export {MM_PER_M} from './skeleton';
export {HEAD_ON_BOX_MM, drawHeadOn, headOnLayers} from './headOn';
export {
  closeUpLineShapes,
  ghostPoses,
  linesAround,
  printPaths,
  stepLine,
} from './traces';
