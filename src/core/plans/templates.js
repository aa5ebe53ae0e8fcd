import keyBy from 'lodash/keyBy';
import catalogue from '../../assets/data/exercises.json';
import templates from '../../assets/data/templates.json';

const catalogueByKey = keyBy(catalogue, 'key');

// Each exercise is the catalogue's entry with the minutes this lesson gives it.
export const TEMPLATES = templates.map(template => ({
  ...template,
  exercises: template.exercises.map(({key, minutes}) => ({
    ...catalogueByKey[key],
    minutes,
  })),
}));

/** The whole catalogue, each entry with the minutes that a lesson gives it. */
export const readyMadeExercises = () => {
  const taught = keyBy(
    TEMPLATES.flatMap(({exercises}) => exercises),
    'key',
  );
  return catalogue.map(({key}) => taught[key]);
};

// Lessons built round the chosen focus come before those that only touch on it.
export const findTemplates = ({level = null, focus = null}) => {
  const found = TEMPLATES.filter(
    template =>
      (!level || template.level === level) &&
      (!focus || template.focus.includes(focus)),
  );
  const leads = template => template.focus[0] === focus;
  return [...found.filter(leads), ...found.filter(each => !leads(each))];
};

// Raised poles stand at 20 cm; anything higher is jumped.
const RAISED_POLE_CM = 20;

const notesFor = exercises =>
  [
    exercises.some(({heightCm}) => heightCm > RAISED_POLE_CM) && 'fences',
    exercises.some(({heightCm}) => heightCm >= 0) && 'poles',
  ].filter(Boolean);

/** A catalogue entry as an exercise's fields, in the language of `t`. */
export const exerciseFrom = ({key, minutes, linkedId = null}, t) => ({
  name: t(`lessonExercises.${key}.name`),
  minutes,
  instructions: t(`lessonExercises.${key}.instructions`),
  linkedId,
});

/** The template as a plan's fields, sharing no object with it. */
export const planFromTemplate = (template, t, newId) => ({
  kind: 'plan',
  title: t(template.titleKey),
  goal: t(template.goalKey),
  description: notesFor(template.exercises)
    .map(note => t(`lessonNotes.${note}`))
    .join('\n\n'),
  level: template.level,
  focus: [...template.focus],
  fromTemplateKey: template.key,
  exercises: template.exercises.map(entry => ({
    id: newId(),
    ...exerciseFrom(entry, t),
  })),
});
