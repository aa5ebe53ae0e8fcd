import Brain from 'lucide-react-native/icons/brain';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, stageColours} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Tappable} from '../Tappable';

export const Tools = memo(({controls, isRehearsing, onOpenList}) => {
  const {t} = useTranslation();
  const tools = [
    onOpenList && {name: 'movements', icon: ListOrdered, onPress: onOpenList},
    {
      name: 'previousFootfall',
      text: 'footfall',
      icon: StepBack,
      onPress: controls.previousFootfall,
    },
    {
      name: 'nextFootfall',
      text: 'footfall',
      icon: StepForward,
      onPress: controls.nextFootfall,
    },
    {
      name: 'rehearse',
      icon: Brain,
      role: 'switch',
      isOn: isRehearsing,
      onPress: () => controls.toggleMode('rehearse'),
    },
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      {tools.map(({name, text = name, icon: Icon, isOn, ...rest}) => (
        <Tappable
          key={name}
          label={t(`simulation.${name}`)}
          aria-checked={isOn}
          style={[styles.tool, isOn && styles.on]}
          {...rest}>
          <Icon
            size={18}
            color={isOn ? stageColours.accentInk : stageColours.ink}
            aria-hidden
          />
          <AppText
            variant="caption"
            tone={isOn ? 'accentInk' : 'muted'}
            numberOfLines={1}
            style={styles.text}>
            {t(`simulation.${text}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginTop: space.xs, marginHorizontal: -space.md},
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.field,
  },
  on: {backgroundColor: stageColours.accentTint},
  text: {fontSize: 11, lineHeight: 14},
});
