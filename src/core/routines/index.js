export {MOVEMENT_GROUPS, movementSections, recentMovements} from './catalogue';
export {fitted, slotsOf, withPoint} from './fitting';
export {fixesFor, patchOfFix} from './fixes';
export {
  describeWarning,
  freestyleWarnings,
  gaitSpans,
  musicLanes,
  sectionName,
  nextSectionTimes,
} from './freestyle';
export {longSideRange, longSideSec, percentForLongSide} from './horsePace';
export {lateralMetres} from './lateralMetres';
export {mirrorStep, otherSide, repeatMirrored} from './mirror';
export {
  everydayVariant,
  pacesOf,
  spliceSteps,
  stepAfter,
  withGait,
  withMovement,
} from './nextStep';
export {countRange, offeredPoints, offeredSides, offeredSizes} from './offers';
export {horsesOnStep, overviewLayers, stepLayers} from './pictures';
export {isSamePoint, placeOf} from './place';
export {positionPicture} from './positionPicture';
export {describeProblem} from './problemWording';
export {
  countedBy,
  describeStep,
  isTwoSided,
  movementName,
  paceName,
  pointName,
} from './stepWording';
export {
  PICKER_INSET_PX,
  POINT_KINDS,
  fitPicker,
  kindOfPoint,
  lyingHeightPx,
  targetCentres,
} from './targets';
