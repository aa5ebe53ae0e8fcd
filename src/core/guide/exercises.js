import exercises from '../../assets/data/lateralExercises.json';
import {mirrorPointName} from '../dressage';
import {parseItem} from '../library/itemSchema';

// A built-in routine is never edited, so its dates mean nothing; a copy gets its own.
const NO_DATE = new Date(0).toISOString();
const OTHER_SIDE = {left: 'right', right: 'left'};

/** Easiest first. `firstRein` ends where it began, facing the other way. */
export const LATERAL_EXERCISES = exercises.map(exercise => ({
  ...exercise,
  titleKey: `guide.exercises.${exercise.key}.title`,
  goalKey: `guide.exercises.${exercise.key}.goal`,
}));

const mirrored = step => ({
  ...step,
  from: mirrorPointName(step.from),
  via: step.via && mirrorPointName(step.via),
  to: mirrorPointName(step.to),
  side: OTHER_SIDE[step.side],
  lead: OTHER_SIDE[step.lead],
});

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
    steps: [...firstRein, ...firstRein.map(mirrored)].map((step, index) => ({
      ...step,
      id: `step-${index + 1}`,
      note: step.cue && t(`guide.cues.${step.cue}`),
    })),
  });
}
