import {Pressable, StyleSheet} from 'react-native';

/** What takes a press, and dims while it is held. */
export const PressSurface = ({style, ...rest}) => (
  <Pressable
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
