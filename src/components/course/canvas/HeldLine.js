import {memo} from 'react';
import {useStore} from 'zustand';
import {croppedTo, projectionOf} from '../../../core/course/camera';
import {curveThrough} from '../../../core/course/curve';
import {heldLineShapes} from '../../../core/course/drawing/lines';
import {Shapes} from '../../arena/Shapes';
import {Picture} from './Picture';

/** The selected line with its points, in a picture no larger than it needs. */
export const HeldLine = memo(({line: saved, course, camera, preview}) => {
  const line = useStore(preview, shown =>
    shown?.line && !shown.stroke ? shown.line : saved,
  );
  const frame = croppedTo(camera, [
    ...line.points,
    ...curveThrough(line.points, course).flat(),
  ]);
  return (
    <Picture camera={frame}>
      <Shapes shapes={heldLineShapes(line, course, projectionOf(frame))} />
    </Picture>
  );
});
