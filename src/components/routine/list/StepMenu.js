import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {colours, space} from '../../../constants/theme';
import {describeStep} from '../../../core/routines';
import {useRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {Button} from '../../Button';
import {ListRow} from '../../ListRow';
import {Sheet} from '../../Sheet';
import {StepCard} from './StepCard';

/** A step's rarer actions. Mirroring goes on to ask where the run ends. */
export const StepMenu = ({index, actions, onClose}) => {
  const {t} = useTranslation();
  const {steps, ride} = useRoutine();
  const [asksRunEnd, setAsksRunEnd] = useState(false);
  const {title, gait} = describeStep(steps[index], ride.steps[index], t);
  const run =
    (action, ...indexes) =>
    () => {
      onClose();
      action(...indexes);
    };
  const isLast = index === steps.length - 1;
  const choices = [
    [
      BetweenHorizontalStart,
      'routine.insertBefore',
      run(actions.insertAt, index),
    ],
    [CornerDownRight, 'routine.insertAfter', run(actions.insertAt, index + 1)],
    [Copy, 'common.duplicate', run(actions.duplicate, index)],
    [
      FlipHorizontal2,
      'routine.mirror',
      isLast ? run(actions.mirror, index, index) : () => setAsksRunEnd(true),
    ],
  ];

  return (
    <Sheet
      tall={asksRunEnd}
      label={t('routine.movementNumber', {number: index + 1})}
      dotColour={colours.gait[gait]}
      title={asksRunEnd ? t('routine.mirror') : title}
      onClose={onClose}>
      {asksRunEnd ? (
        <FlatList
          data={steps.slice(index)}
          contentContainerStyle={[styles.list, styles.padded]}
          ListHeaderComponent={
            <AppText tone="muted">
              {t('routine.mirrorHint', {number: index + 1})}
            </AppText>
          }
          renderItem={({item, index: offset}) => (
            <StepCard
              inSheet
              step={item}
              index={index + offset}
              planned={ride.steps[index + offset]}
              onPress={run(actions.mirror, index, index + offset)}
            />
          )}
        />
      ) : (
        <View style={styles.list}>
          {choices.map(([icon, key, onPress]) => (
            <ListRow
              key={key}
              inSheet
              icon={icon}
              title={t(key)}
              onPress={onPress}
            />
          ))}
          <Button
            variant="danger"
            icon={Trash}
            label={t('common.delete')}
            onPress={run(actions.remove, index)}
          />
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.sm},
  padded: {paddingHorizontal: space.xl, paddingBottom: space.xl},
});
