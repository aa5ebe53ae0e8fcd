import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {transformOf, usePlacing} from '../../hooks/usePlacing';

/** A box whose centre is at the placing called `name`. It slides without being redrawn. */
export const MovingView = ({
  drawing,
  name,
  widthPx,
  heightPx,
  style,
  children,
}) => {
  const placing = usePlacing(drawing, name);
  const placed = useAnimatedStyle(() => ({
    transform: transformOf(placing.value),
  }));
  const box = {
    left: -widthPx / 2,
    top: -heightPx / 2,
    width: widthPx,
    height: heightPx,
  };
  return (
    <Animated.View testID={name} style={[styles.view, box, style, placed]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    pointerEvents: 'none', // Browsers then keep the box as a layer of its own; phones do so anyway.
    willChange: 'transform',
    contain: 'strict',
  },
});
