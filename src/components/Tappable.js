import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_PX} from '../constants/theme';

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
export const Tappable = ({
  label,
  role = 'button',
  disabled = false,
  as: Base = Pressable,
  style,
  ...rest
}) => {
  if (!label) {
    throw new Error('A control needs a label.');
  }
  return (
    <Base
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_PX, minHeight: TOUCH_PX},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
