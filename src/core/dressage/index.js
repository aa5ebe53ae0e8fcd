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
