import {StyleSheet} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {AppText} from './AppText';
import {Tappable} from './Tappable';
import {memoControl} from './memoControl';

/** `text` is what is shown, where that is shorter than the spoken `label`. */
export const Chip = memoControl(
  ({
    label,
    text = label,
    selected = false,
    role = 'radio',
    icon: Icon,
    style,
    ...rest
  }) => {
    const colours = useColours();
    const tone = selected ? 'onAccent' : 'ink';
    return (
      <Tappable
        label={label}
        role={role}
        aria-checked={role === 'button' ? undefined : selected}
        style={[
          styles.chip,
          {backgroundColor: selected ? colours.accent : colours.control},
          style,
        ]}
        {...rest}>
        <AppText variant="control" tone={tone} style={styles.text}>
          {text}
        </AppText>
        {Icon && <Icon size={14} color={colours[tone]} aria-hidden />}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  text: {flexShrink: 1},
});
