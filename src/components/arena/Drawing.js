import {View} from 'react-native';
import Svg from 'react-native-svg';

import {Shapes} from './Shapes';

/**
 * A still picture of `shapes`, or of `layers` of them, each redrawn only when its content
 * changes. Without a `label` it is decoration, hidden from screen readers.
 */
export const Drawing = ({shapes, layers, widthPx, heightPx, label, style}) => (
  <View
    style={style}
    {...(label
      ? {accessible: true, role: 'img', 'aria-label': label}
      : {'aria-hidden': true})}>
    <Svg width={widthPx} height={heightPx}>
      {(layers ?? [shapes]).map((layer, index) => (
        <Shapes key={index} shapes={layer} />
      ))}
    </Svg>
  </View>
);
