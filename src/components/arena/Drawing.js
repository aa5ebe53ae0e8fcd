import {View} from 'react-native';
import Svg from 'react-native-svg';

import {Shapes} from './Shapes';

/** A still picture. Without a `label` it is decoration, hidden from screen readers. */
export const Drawing = ({shapes, widthPx, heightPx, label, style}) => (
  <View
    style={style}
    {...(label
      ? {accessible: true, role: 'img', 'aria-label': label}
      : {'aria-hidden': true})}>
    <Svg width={widthPx} height={heightPx}>
      <Shapes shapes={shapes} />
    </Svg>
  </View>
);
