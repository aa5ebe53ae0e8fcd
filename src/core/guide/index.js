export {AIDS, aidShapes, sideOfAid} from './aidMarks';
export {demonstrate} from './demonstration';
export {exerciseDiagram} from './exerciseDiagram';
export {LATERAL_EXERCISES, builtInRoutine} from './exercises';
export {lateralFigures} from './figures';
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
