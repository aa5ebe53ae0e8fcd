import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {IconButton} from '../IconButton';

const BUTTON_PX = 52;
export const SWIPE_ACTIONS_PX = 2 * (BUTTON_PX + space.sm);

export const SwipeActions = ({row, actions}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.actions}>
      {!row.damaged && (
        <IconButton
          icon={Copy}
          sizePx={BUTTON_PX}
          label={t('common.duplicate')}
          onPress={() => actions.duplicate(row)}
        />
      )}
      <IconButton
        icon={Trash2}
        sizePx={BUTTON_PX}
        variant="danger"
        label={t('common.delete')}
        onPress={() => actions.askToDelete(row)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: 0,
    right: space.lg,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
