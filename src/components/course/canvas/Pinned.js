import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {placePoint} from '../../../core/course/geometry';
import {movingLayerStyle} from '../../../services/canvasHost';
import {Shapes} from '../../arena/Shapes';
import {Picture} from './Picture';
import {WORLD_PX_PER_M} from './worldScale';

/** A small drawing fastened to `spot` of a moving obstacle. It turns with it unless `upright`. */
export const Pinned = ({
  pose,
  spot,
  upright = false,
  pxPerM,
  drawing: {shapes, widthPx, heightPx},
}) => {
  const {x: spotX, y: spotY} = spot;
  const following = useAnimatedStyle(() => {
    const {x, y} = placePoint({x: spotX, y: spotY}, pose.value);
    return {
      transform: [
        {translateX: x * WORLD_PX_PER_M},
        {translateY: -y * WORLD_PX_PER_M},
        {rotate: `${upright ? 0 : pose.value.rotationDeg}deg`},
      ],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, movingLayerStyle, following]}>
      <Picture camera={{x: 0, y: 0, pxPerM, widthPx, heightPx}}>
        <Shapes shapes={shapes} />
      </Picture>
    </Animated.View>
  );
};
