import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {G} from 'react-native-svg';

import {transformOf, usePlacing} from '../../hooks/usePlacing';

const AnimatedG = Animated.createAnimatedComponent(G);

export const MovingGroup = ({drawing, name, children}) => {
  const placing = usePlacing(drawing, name);
  const animatedProps = useAnimatedProps(() => ({
    transform: transformOf(placing.value),
  }));
  return (
    <AnimatedG animatedProps={animatedProps} onPress={null}>
      {children}
    </AnimatedG>
  );
};
