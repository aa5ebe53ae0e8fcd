export {
  arenaSize,
  isPointName,
  lettersOf,
  mirrorPointName,
  pointOf,
  tappablePoints,
} from './arena';
export {
  MOVEMENTS,
  fieldOf,
  movementOf,
  paceSpeedMps,
  stepSpeedMps,
  variantOf,
} from './movements';
export {timeRoutine, timeStep} from './timing';
export {planRide} from './planRide';
export {checkStep} from './problems';
export {riddenLine} from './riddenLine';

// Worklets.
export {nextFootfallSec, previousFootfallSec, printsAt} from './play/footfalls';
export {countAt, lateralAt} from './play/measures';
export {poseAt, stepIndexAt} from './play/pose';
