import {useNavigation} from '@react-navigation/native';
import {builtInRoutine} from '../core/guide';
import {addItem, copyOf} from '../stores/libraryStore';
import {showToast} from '../stores/toastStore';
import {useOpenEditor} from './useOpenEditor';
import {useTranslation} from './useTranslation';

/** Plays a built-in exercise, or copies it into the Library, by its key. */
export const useExerciseActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  return {
    play: key =>
      navigation.navigate('Simulation', {routine: builtInRoutine(key, t)}),
    copy: key => {
      const routine = copyOf(builtInRoutine(key, t));
      addItem(routine);
      showToast(t('guide.copied'), {
        label: t('guide.open'),
        onPress: () => openEditor(routine),
      });
    },
  };
};
