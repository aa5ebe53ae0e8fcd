import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../../constants/theme';
import {pointName} from '../../../core/routines';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {IconButton} from '../../IconButton';
import {Tappable} from '../../Tappable';

/** Start, via and end. The active one takes the next tap on the arena. */
export const PointSlots = ({step, slots, active, onChoose, onClearVia}) => {
  const {t} = useTranslation();
  const slotOf = slot => {
    const isActive = slot === active;
    const name = step[slot];
    const label = t(`routine.slots.${slots.length > 1 ? slot : 'at'}`);
    const unset =
      isActive || slot === 'to' ? 'routine.tapArena' : 'routine.noVia';
    const value = name ? pointName(name, t) : t(unset);
    return (
      <Tappable
        key={slot}
        role="radio"
        aria-checked={isActive}
        label={t('common.labelled', {label, value})}
        onPress={() => onChoose(slot)}
        style={[styles.slot, isActive && styles.active]}>
        <AppText variant="label" tone={isActive ? 'accentInk' : 'muted'}>
          {label}
        </AppText>
        <AppText
          variant={name?.length === 1 ? 'strong' : 'caption'}
          tone={name ? 'ink' : 'muted'}
          style={styles.value}>
          {value}
        </AppText>
      </Tappable>
    );
  };

  return (
    <View style={styles.row}>
      <View
        role="radiogroup"
        aria-label={t('routine.slotChoice')}
        style={styles.slots}>
        {slots.map(slotOf)}
      </View>
      {active === 'via' && step.via && (
        <IconButton icon={X} label={t('fixes.noVia')} onPress={onClearVia} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingTop: 6,
  },
  slots: {flex: 1, flexDirection: 'row', gap: 6},
  slot: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: colours.hairline,
    borderRadius: radius.field,
  },
  active: {borderColor: colours.accent, backgroundColor: colours.accentTint},
  value: {textAlign: 'center'},
});
