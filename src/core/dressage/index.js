export {
  arenaSize,
  inwardDeg,
  isPointName,
  lettersOf,
  mirrorPointName,
  pointOf,
  tappablePoints,
} from './arena';
export {
  MOVEMENTS,
  fieldOf,
  gaitOf,
  movementOf,
  paceSpeedMps,
  variantOf,
} from './movements';
export {pointNamesOf, staysOnSpot, timeRoutine, timeStep} from './timing';
export {outlineRide, tightIdsOf} from './outline';
export {planRide} from './planRide';
export {checkStep} from './problems';
export {riddenLine} from './riddenLine';

// Worklets.
export {nextFootfallSec, previousFootfallSec, printsAt} from './play/footfalls';
export {countAt, lateralAt} from './play/measures';
export {poseAt, stepIndexAt} from './play/pose';
