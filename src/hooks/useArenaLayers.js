import {useMemo} from 'react';
import {horsesOnStep, overviewLayers, stepLayers} from '../core/routines';
import {useRoutine, useWholeRide} from './useRoutine';
import {useSettling} from './useSettling';

const showSameStep = (first, second) =>
  first.routine.arena === second.routine.arena &&
  first.routine.steps[first.index] === second.routine.steps[second.index];

/**
 * The editor's picture of the step at `index`, or without one of the whole routine. A change to that
 * step shows at once in its line; other changes, the horses and the overview follow with the whole ride.
 */
export const useArenaLayers = ({layout, index, ridesOn, isPicker}) => {
  const routine = useRoutine();
  const wholeRide = useWholeRide();
  const ride = wholeRide.arena === routine.arena ? wholeRide : null;
  const [now, settled] = useSettling({routine, index, ridesOn});
  const shown = showSameStep(now, settled) ? settled : now;

  const overview = shown.index === null && ride;
  const lines = useMemo(
    () =>
      layout &&
      (shown.index === null
        ? overviewLayers(layout, overview)
        : stepLayers({...shown, layout, isPicker})),
    [layout, overview, shown, isPicker],
  );
  const horses = useMemo(
    () =>
      layout && ride
        ? horsesOnStep(layout, ride, settled.index, settled.ridesOn)
        : [],
    [layout, ride, settled],
  );
  return lines && [...lines, horses];
};
