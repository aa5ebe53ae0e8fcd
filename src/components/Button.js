import {StyleSheet} from 'react-native';
import {radius, shadows, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {AppText} from './AppText';
import {Tappable} from './Tappable';
import {memoControl} from './memoControl';

const LOOKS = {
  primary: {fill: 'accent', edge: 'accent', tone: 'onAccent'},
  secondary: {fill: 'card', edge: 'hairline', tone: 'ink'},
  tinted: {fill: 'accentTint', edge: 'accentTint', tone: 'accentInk'},
  danger: {fill: 'dangerTint', edge: 'dangerTint', tone: 'danger'},
};

export const Button = memoControl(
  ({
    label,
    icon: Icon,
    variant = 'primary',
    compact = false,
    style,
    ...rest
  }) => {
    const colours = useColours();
    const {fill, edge, tone} = LOOKS[variant];
    return (
      <Tappable
        label={label}
        style={[
          styles.pill,
          !compact && styles.full,
          variant === 'primary' && !compact && styles.glow,
          {backgroundColor: colours[fill], borderColor: colours[edge]},
          style,
        ]}
        {...rest}>
        {Icon && (
          <Icon size={compact ? 18 : 20} color={colours[tone]} aria-hidden />
        )}
        <AppText
          variant={compact ? 'control' : 'strong'}
          tone={tone}
          style={styles.text}>
          {label}
        </AppText>
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  full: {minHeight: 54},
  glow: {boxShadow: shadows.glow},
  text: {flexShrink: 1, textAlign: 'center'},
});
