import {StyleSheet} from 'react-native';
import {TOUCH_PX} from '../constants/theme';
import {PressSurface} from '../services/pressSurface';

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
export const Tappable = ({
  label,
  role = 'button',
  disabled = false,
  style,
  ...rest
}) => {
  if (!label) {
    throw new Error('A control needs a label.');
  }
  return (
    <PressSurface
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      disabled={disabled}
      style={[styles.target, style, disabled && styles.disabled]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_PX, minHeight: TOUCH_PX},
  disabled: {opacity: 0.4},
});
