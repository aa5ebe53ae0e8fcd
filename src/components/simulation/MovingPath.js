import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {Path} from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The outline called `name` in a shared value that holds `paths`. */
export const MovingPath = ({drawing, name, paint}) => {
  const animatedProps = useAnimatedProps(() => ({
    d: drawing.value.paths[name],
  }));
  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
};
