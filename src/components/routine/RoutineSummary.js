import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {formatClock} from '../../core/typedValues';
import {useChoices} from '../../hooks/useChoices';
import {useDocument} from '../../hooks/useDocument';
import {usePatchRoutine, useRoutine} from '../../hooks/useRoutine';
import {useTranslation} from '../../hooks/useTranslation';
import {Figures} from '../Figures';
import {SegmentedControl} from '../SegmentedControl';

const ArenaChoice = memo(({arena}) => {
  const {t} = useTranslation();
  const patch = usePatchRoutine();
  const choices = useChoices();
  return (
    <SegmentedControl
      hideLabel
      label={t('fields.arena')}
      options={choices.arena}
      value={arena}
      onChange={value => patch({arena: value})}
    />
  );
});

export const RoutineSummary = () => {
  const {t} = useTranslation();
  const {ride} = useRoutine();
  const targetSec = useDocument(item => item.freestyle && item.targetSec);
  const total = {
    label: t('routine.time'),
    value: formatClock(ride.totalSec),
    tone: targetSec && ride.totalSec > targetSec ? 'warning' : 'ink',
    testID: 'routine-total',
  };
  const second = targetSec
    ? {label: t('freestyle.target'), value: formatClock(targetSec)}
    : {label: t('routine.movements'), value: ride.steps.length};

  return (
    <View style={styles.row}>
      <Figures figures={[total, second]} style={styles.figures} />
      <ArenaChoice arena={ride.arena} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  figures: {flex: 1, columnGap: space.lg},
});
