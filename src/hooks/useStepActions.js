import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {moveEntry} from '../core/lists';
import {repeatMirrored, spliceSteps} from '../core/routines';
import {showToast} from '../stores/toastStore';
import {useDocumentActions} from './useDocument';
import {usePatchRoutine} from './useRoutine';
import {useTranslation} from './useTranslation';

/** What can be done to the step at an index. The functions change only with the language. */
export const useStepActions = entryActions => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {snapshot, state} = useDocumentActions();
  const patch = usePatchRoutine();

  return useMemo(() => {
    const steps = () => state.getState().item.steps;
    const select = index => entryActions.select(steps()[index]?.id ?? null);
    return {
      select,
      insertAt: entryActions.addAt,
      edit: index => entryActions.open(steps()[index].id),
      play: startStepIndex =>
        navigation.navigate('Simulation', {
          routine: snapshot(),
          startStepIndex,
        }),
      move: (fromIndex, toIndex) => {
        patch({steps: moveEntry(steps(), fromIndex, toIndex)});
        select(toIndex);
      },
      duplicate: index => {
        const copy = {...steps()[index], id: null};
        if (patch({steps: spliceSteps(steps(), index + 1, 0, [copy])})) {
          select(index + 1);
        }
      },
      remove: index => patch({steps: spliceSteps(steps(), index, 1, [])}),
      mirror: (firstIndex, lastIndex) => {
        const isKept = patch(routine => ({
          steps: repeatMirrored(routine, firstIndex, lastIndex),
        }));
        if (isKept) {
          select(lastIndex + 1);
          showToast(t('routine.mirrored', {count: lastIndex - firstIndex + 1}));
        }
      },
    };
  }, [entryActions, navigation, patch, snapshot, state, t]);
};
