import {LATERAL_EXERCISES, builtInRoutine} from '../guide';

const linkTo = ({key}) => `builtin:${key}`;

/** Whether an exercise may link to this library row. */
export const isLinkable = ({kind}) => kind === 'course' || kind === 'routine';

/** The built-in routines in the shape of library rows, each with its link as its id. */
export const builtInLinkRows = t =>
  LATERAL_EXERCISES.map(exercise => ({
    id: linkTo(exercise),
    kind: 'routine',
    title: t(exercise.titleKey),
    goal: t(exercise.goalKey),
    level: exercise.level,
  }));

/** The whole routine behind a built-in link; null for any other link. */
export const linkedBuiltInRoutine = (linkedId, t) => {
  const exercise = LATERAL_EXERCISES.find(each => linkTo(each) === linkedId);
  return exercise ? builtInRoutine(exercise.key, t) : null;
};
