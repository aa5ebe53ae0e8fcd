import {createContext, useContext, useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import {planRide} from '../core/dressage';
import {useDocument, useDocumentActions} from './useDocument';

export const RoutineContext = createContext(null);

/** The open routine's `steps` and the `ride` planned from them. */
export const useRoutine = () => useContext(RoutineContext);

/** Plans again only for what changes the ride, and so not while a title is typed. */
export const usePlannedRoutine = () => {
  const steps = useDocument(item => item.steps);
  const arena = useDocument(item => item.arena);
  const level = useDocument(item => item.level);
  const pacePercent = useDocument(item => item.pacePercent);
  return useMemo(
    () => ({steps, ride: planRide({steps, arena, level, pacePercent})}),
    [steps, arena, level, pacePercent],
  );
};

export const withId = entry => (entry.id ? entry : {...entry, id: uuid()});

/** `patch(fields or routine => fields, options)` is one edit. New steps get their ids here. */
export const usePatchRoutine = () => {
  const {edit} = useDocumentActions();
  return useMemo(
    () => (change, options) =>
      edit(routine => {
        const fields = typeof change === 'function' ? change(routine) : change;
        return {
          ...routine,
          ...fields,
          ...(fields.steps && {steps: fields.steps.map(withId)}),
        };
      }, options),
    [edit],
  );
};
