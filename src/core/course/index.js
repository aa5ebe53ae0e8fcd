export {clampCourse, resizeArena} from './bounds';
export {OBSTACLES, OBSTACLE_CATEGORIES, kindOf} from './catalogue';
export {lineLengthM} from './curve';
