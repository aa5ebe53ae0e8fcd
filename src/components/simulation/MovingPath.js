import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {G, Path} from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The outline called `name` in a shared value that holds `paths`. */
export const MovingPath = ({drawing, name, paint}) => {
  const animatedProps = useAnimatedProps(() => ({
    d: drawing.value.paths[name],
  }));
  // A browser rewrites every attribute of a path that changes, so it is given as few as can be.
  return (
    <G {...paint}>
      <AnimatedPath animatedProps={animatedProps} onPress={null} />
    </G>
  );
};
