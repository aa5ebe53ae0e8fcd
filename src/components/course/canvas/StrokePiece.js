import {memo} from 'react';
import {croppedTo, projectionOf} from '../../../core/course/camera';
import {strokeShapes} from '../../../core/course/drawing/lines';
import {Shapes} from '../../arena/Shapes';
import {Picture} from './Picture';

// A stroke only ever grows, so a piece of the same length is the same piece.
const isSamePiece = (before, after) =>
  before.points.length === after.points.length && before.isTip === after.isTip;

export const StrokePiece = memo(({points, isTip, colour, camera}) => {
  const frame = croppedTo(camera, points);
  return (
    <Picture camera={frame}>
      <Shapes
        shapes={strokeShapes(points, colour, isTip, projectionOf(frame))}
      />
    </Picture>
  );
}, isSamePiece);
