export {clampCourse, resizeArena} from './bounds';
export {OBSTACLES, OBSTACLE_CATEGORIES, kindOf} from './catalogue';
export {courseDiagram, obstacleIcon} from './drawing/diagram';
export {linePaint} from './drawing/lines';
export {totalLengthM} from './lineEdits';
export {effortLabels, fenceCount, inJumpingOrder} from './numbering';
export {kindMeasure, lineFacts, obstacleFacts} from './wording';
