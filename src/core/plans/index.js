export {totalMinutes} from './exercises';
export {
  TEMPLATES,
  exerciseFrom,
  findTemplates,
  planFromTemplate,
  readyMadeExercises,
} from './templates';
export {builtInLinkRows, isLinkable, linkedBuiltInRoutine} from './links';
