import sumBy from 'lodash/sumBy';

export const totalMinutes = exercises => sumBy(exercises, 'minutes');

// Replaces the exercise that has this id, or adds it at the end.
export const withExercise = (exercises, exercise) =>
  exercises.some(({id}) => id === exercise.id)
    ? exercises.map(old => (old.id === exercise.id ? exercise : old))
    : [...exercises, exercise];

export const withoutExercise = (exercises, id) =>
  exercises.filter(exercise => exercise.id !== id);
