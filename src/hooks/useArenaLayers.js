import {useDeferredValue, useMemo} from 'react';
import {horsesOnStep, overviewLayers, stepLayers} from '../core/routines';
import {useRoutine, useWholeRide} from './useRoutine';

/**
 * The editor's picture of the step at `index`, or without one of the whole routine. An edit shows
 * at once in the step's line; the horses and the overview follow with the whole ride.
 */
export const useArenaLayers = ({layout, index, ridesOn, isPicker}) => {
  const routine = useRoutine();
  const wholeRide = useWholeRide();
  const ride = wholeRide.arena === routine.arena ? wholeRide : null;
  const rideIndex = useDeferredValue(index);
  const atEnd = useDeferredValue(ridesOn);

  const overview = index === null && ride;
  const lines = useMemo(
    () =>
      layout &&
      (index === null
        ? overviewLayers(layout, overview)
        : stepLayers({layout, routine, index, ridesOn, isPicker})),
    [layout, overview, routine, index, ridesOn, isPicker],
  );
  const horses = useMemo(
    () => (layout && ride ? horsesOnStep(layout, ride, rideIndex, atEnd) : []),
    [layout, ride, rideIndex, atEnd],
  );
  return lines && [...lines, horses];
};
