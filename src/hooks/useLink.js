import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {isLinkable, linkedBuiltInRoutine} from '../core/plans';
import {useLibraryStore} from '../stores/libraryStore';
import {useOpenEditor} from './useOpenEditor';
import {useTranslation} from './useTranslation';

/**
 * What an exercise links to, as `{kind, title, open}` with a built-in `routine`
 * or a library `row`. Null if there is no link or its target is gone.
 */
export const useLink = linkedId => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const row = useLibraryStore(
    ({rows}) => linkedId && rows.find(({id}) => id === linkedId),
  );

  return useMemo(() => {
    const routine = linkedBuiltInRoutine(linkedId, t);
    if (routine) {
      const open = () => navigation.navigate('Simulation', {routine});
      return {kind: 'routine', title: routine.title, routine, open};
    }
    return row && isLinkable(row)
      ? {kind: row.kind, title: row.title, row, open: () => openEditor(row)}
      : null;
  }, [linkedId, row, t, navigation, openEditor]);
};
