import sumBy from 'lodash/sumBy';
import {replaceEntry} from '../lists';

export const totalMinutes = exercises => sumBy(exercises, 'minutes');

/** Replaces the exercise that has this id, or adds it at the end. */
export const withExercise = (exercises, exercise) =>
  exercises.some(({id}) => id === exercise.id)
    ? replaceEntry(exercises, exercise)
    : [...exercises, exercise];
