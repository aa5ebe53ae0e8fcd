export {AIDS, aidShapes, sideOfAid} from './aidMarks';
export {MAX_VIEW_ACROSS_M, demonstrate} from './demonstration';
export {exerciseDiagram} from './exerciseDiagram';
export {LATERAL_EXERCISES, builtInRoutine} from './exercises';
export {
  TOPIC_KEYS,
  confusedPairs,
  confusionOf,
  gaitsFor,
  insideOf,
  pairFor,
  topicKeyFor,
  topicOf,
} from './topics';
