import {memo} from 'react';
import Svg from 'react-native-svg';

import {Shapes} from '../arena';
import {MovingGroup} from './MovingGroup';
import {MovingPath} from './MovingPath';

/** A small Svg of its own for a moving figure, since Android repaints a whole Svg at a time. */
export const MovingLayers = memo(({drawing, legs, layers, boxMm, pxPerMm}) => (
  <Svg
    width={boxMm.width * pxPerMm}
    height={boxMm.height * pxPerMm}
    viewBox={`${boxMm.x} ${boxMm.y} ${boxMm.width} ${boxMm.height}`}>
    {layers.map(({path, paint, isLeg, part, shapes}, index) => {
      if (path) {
        return (
          <MovingPath
            key={path}
            drawing={isLeg ? legs : drawing}
            name={path}
            paint={paint}
          />
        );
      }
      return part ? (
        <MovingGroup key={part} drawing={drawing} name={part}>
          <Shapes shapes={shapes} />
        </MovingGroup>
      ) : (
        <Shapes key={index} shapes={shapes} />
      );
    })}
  </Svg>
));
