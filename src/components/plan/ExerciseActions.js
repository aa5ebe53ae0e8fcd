import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from '../../hooks/useTranslation';
import {IconButton} from '../IconButton';

const SIZE_PX = 54;

/** Delete, and reordering that needs no drag. */
export const ExerciseActions = ({index, count, onMove, onDelete}) => {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon={Trash2}
        variant="danger"
        sizePx={SIZE_PX}
        label={t('common.delete')}
        onPress={onDelete}
      />
      <IconButton
        icon={ArrowUp}
        sizePx={SIZE_PX}
        label={t('common.moveUp')}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        sizePx={SIZE_PX}
        label={t('common.moveDown')}
        disabled={index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
};
