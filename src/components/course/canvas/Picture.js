import {View} from 'react-native';
import Svg from 'react-native-svg';
import {movingLayerStyle} from '../../../services/canvasHost';
import {centredBox, setDownAt} from './worldScale';

/** An Svg of what `camera` sees, set down in the world where it belongs. */
export const Picture = ({camera, style, children}) => (
  <View
    style={[
      centredBox(camera.widthPx, camera.heightPx),
      setDownAt(camera),
      movingLayerStyle,
      style,
    ]}>
    <Svg width={camera.widthPx} height={camera.heightPx}>
      {children}
    </Svg>
  </View>
);
