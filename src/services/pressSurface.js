import {Pressable, StyleSheet} from 'react-native';

/** What takes a press, and dims while it is held. */
export const PressSurface = ({style, ...rest}) => (
  <Pressable
    // A phone has no "current" state to speak.
    aria-selected={rest['aria-current']}
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
