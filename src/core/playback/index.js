export {
  advanceClock,
  isAtStepEnd,
  nextStepSec,
  previousStepSec,
  resumeSec,
  stepSpan,
} from './clock';
export {readerOf} from './readerOf';
export {musicSectionAt, timelineMarks} from './timeline';
export {
  BADGE_PX,
  TILE_PX,
  arenaScene,
  closeUpCamera,
  closeUpScene,
} from './scenes';
export {saluteAt, salutesOf} from './salute';
export {stageLayout} from './stageLayout';
export {lateralFigures} from './lateralFigures';
