import {memo} from 'react';
import {obstacleIcon} from '../../core/course';
import {Drawing} from '../arena/Drawing';

export const ObstacleIcon = memo(({kind, widthPx, heightPx}) => (
  <Drawing
    shapes={obstacleIcon(kind, widthPx, heightPx)}
    widthPx={widthPx}
    heightPx={heightPx}
  />
));
