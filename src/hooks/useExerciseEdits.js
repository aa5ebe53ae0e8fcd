import {useMemo} from 'react';
import {moveEntry, putEntry, removeEntry} from '../core/lists';
import {useDocumentActions} from './useDocument';

/** The changes that can be made to the open plan's exercises. */
export const useExerciseEdits = () => {
  const {edit} = useDocumentActions();
  return useMemo(() => {
    const change = (recipe, options) =>
      edit(plan => ({...plan, exercises: recipe(plan.exercises)}), options);
    return {
      put: (exercise, options) =>
        change(all => putEntry(all, exercise), options),
      move: (fromIndex, toIndex) =>
        change(all => moveEntry(all, fromIndex, toIndex)),
      remove: id => change(all => removeEntry(all, id)),
    };
  }, [edit]);
};
