import exercises from '../../assets/data/lateralExercises.json';
import {parseItem} from '../library/itemSchema';
import {mirrorStep} from '../routines';

// A built-in routine is never edited, so its dates mean nothing; a copy gets its own.
const NO_DATE = new Date(0).toISOString();

/** Easiest first. `firstRein` ends where it began, facing the other way. */
export const LATERAL_EXERCISES = exercises.map(exercise => ({
  ...exercise,
  titleKey: `guide.exercises.${exercise.key}.title`,
  goalKey: `guide.exercises.${exercise.key}.goal`,
}));

/** The exercise on both reins, in the language of `t`; null for an unknown key. */
export function builtInRoutine(key, t) {
  const exercise = LATERAL_EXERCISES.find(each => each.key === key);
  if (!exercise) {
    return null;
  }
  const {level, arena, firstRein, titleKey, goalKey} = exercise;
  return parseItem({
    id: key,
    kind: 'routine',
    title: t(titleKey),
    goal: t(goalKey),
    description: t(`guide.exercises.${key}.description`),
    level,
    focus: ['lateral'],
    arena,
    createdAt: NO_DATE,
    updatedAt: NO_DATE,
    steps: [...firstRein, ...firstRein.map(step => mirrorStep(step))].map(
      (step, index) => ({
        ...step,
        id: `step-${index + 1}`,
        note: step.cue && t(`guide.cues.${step.cue}`),
      }),
    ),
  });
}
