import {useMemo} from 'react';
import {moveEntry, removeEntry} from '../core/lists';
import {withExercise} from '../core/plans';
import {useDocumentActions} from './useDocument';

/** The changes that can be made to the open plan's exercises. */
export const useExerciseEdits = () => {
  const {edit} = useDocumentActions();
  return useMemo(() => {
    const change = (recipe, options) =>
      edit(plan => ({...plan, exercises: recipe(plan.exercises)}), options);
    return {
      put: (exercise, options) =>
        change(all => withExercise(all, exercise), options),
      move: (fromIndex, toIndex) =>
        change(all => moveEntry(all, fromIndex, toIndex)),
      remove: id => change(all => removeEntry(all, id)),
    };
  }, [edit]);
};
