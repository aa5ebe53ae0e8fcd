import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {useRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {Button} from '../../Button';
import {IconButton} from '../../IconButton';

/** The buttons of the selected row. */
export const StepActions = ({index, actions, onMenu}) => {
  const {t} = useTranslation();
  const {steps, ride} = useRoutine();
  return (
    <View style={styles.row}>
      <Button
        compact
        variant="tinted"
        label={t('common.edit')}
        onPress={() => actions.edit(index)}
        style={styles.edit}
      />
      <IconButton
        icon={Play}
        label={t('routine.playFromHere')}
        disabled={ride.problems.some(({blocking}) => blocking)}
        onPress={() => actions.play(index)}
      />
      <IconButton
        icon={ArrowUp}
        label={t('common.moveUp')}
        disabled={index === 0}
        onPress={() => actions.move(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('common.moveDown')}
        disabled={index === steps.length - 1}
        onPress={() => actions.move(index, index + 1)}
      />
      <IconButton
        icon={Ellipsis}
        label={t('routine.moreActions')}
        onPress={() => onMenu(index)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  edit: {flex: 1, paddingHorizontal: space.xs},
});
