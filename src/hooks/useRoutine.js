import {createContext, useContext, useDeferredValue, useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import {useShallow} from 'zustand/react/shallow';
import {outlineRide, planRide, tightIdsOf} from '../core/dressage';
import {useDocument, useDocumentActions} from './useDocument';

const RoutineContext = createContext(null);
const WholeRideContext = createContext(null);

/** What decides the open routine's ride, its `steps` among it, and the `ride` in outline. */
export const useRoutine = () => useContext(RoutineContext);

/** The ride with its lines. It follows an edit by a moment, so that no edit waits for it. */
export const useWholeRide = () => useContext(WholeRideContext);

// Not the title, so that typing one plans nothing.
const causesOfRide = ({steps, arena, level, pacePercent}) => ({
  steps,
  arena,
  level,
  pacePercent,
});

export const RoutineProvider = ({children}) => {
  const causes = useDocument(useShallow(causesOfRide));
  const settled = useDeferredValue(causes);
  const wholeRide = useMemo(() => planRide(settled), [settled]);
  const tightIds = useShallow(ride => tightIdsOf(settled, ride))(wholeRide);
  const routine = useMemo(
    () => ({...causes, ride: outlineRide(causes, tightIds)}),
    [causes, tightIds],
  );
  return (
    <RoutineContext value={routine}>
      <WholeRideContext value={wholeRide}>{children}</WholeRideContext>
    </RoutineContext>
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
