import {useMemo, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {replaceEntry} from '../core/lists';
import {
  fitted,
  placeOf,
  spliceSteps,
  stepAfter,
  withMovement,
} from '../core/routines';
import {useLatest} from './useLatest';
import {usePatchRoutine, withId} from './useRoutine';

/**
 * What is open below the list: nothing, the library or one step. A step joins
 * the routine as soon as it is whole, and each change goes straight to it, so
 * closing never loses anything. Until its end is chosen it is only a `draft`.
 * One visit to a step is one undo step.
 */
export const useStepEntry = ({steps, ride}) => {
  const patch = usePatchRoutine();
  const [entry, setEntry] = useState(null);
  const [selectedId, select] = useState(null);
  const [chosenKeys, setChosenKeys] = useState([]);

  const savedIndex = steps.findIndex(({id}) => id === entry?.stepId);
  const isSaved = savedIndex >= 0;
  const index = isSaved
    ? savedIndex
    : Math.min(entry?.index ?? Infinity, steps.length);
  const step = entry?.draft ?? steps[savedIndex];
  const latest = useLatest({entry, steps, ride, index, step, isSaved});

  const actions = useMemo(() => {
    const change = (changed, now = latest.current) => {
      const opened = {...now.entry, stepId: changed.id, showsLibrary: false};
      if (!changed.to) {
        setEntry({...opened, draft: changed});
        return;
      }
      const isKept = patch(
        routine => ({
          steps: now.isSaved
            ? replaceEntry(routine.steps, changed)
            : spliceSteps(routine.steps, now.index, 0, [changed]),
        }),
        {mergeKey: now.entry.visit},
      );
      if (isKept) {
        setEntry({...opened, draft: null});
        select(changed.id);
      }
    };
    return {
      select,
      change,
      close: () => setEntry(null),
      addAt: at => setEntry({index: at, visit: uuid(), showsLibrary: true}),
      open: stepId => {
        select(stepId);
        setEntry({stepId, visit: uuid()});
      },
      showLibrary: showsLibrary => setEntry(open => ({...open, showsLibrary})),
      choose: movementKey => {
        const now = latest.current;
        const chosen = now.step
          ? withMovement(now.step, movementKey)
          : withId(stepAfter(now.steps.slice(0, now.index), movementKey));
        setChosenKeys(keys => [movementKey, ...keys]);
        change(fitted(chosen, placeOf(now.ride, now.index)));
      },
    };
  }, [latest, patch]);

  // Undo can take the open step away, and redo must not open it again.
  if (entry && !entry.showsLibrary && !step) {
    setEntry(null);
  }
  const panel = entry && (entry.showsLibrary ? 'library' : step && 'step');
  const selectedIndex = steps.findIndex(({id}) => id === selectedId);
  return {
    panel: panel ?? null,
    step,
    index,
    chosenKeys,
    selectedIndex: selectedIndex < 0 ? null : selectedIndex,
    actions,
  };
};
