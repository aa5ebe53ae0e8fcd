import {memo} from 'react';
import {fitCamera, projectionOf} from '../../../core/course/camera';
import {groundShapes} from '../../../core/course/drawing/ground';
import {lineShapes} from '../../../core/course/drawing/lines';
import {obstacleShapes} from '../../../core/course/drawing/obstacles';
import {Shapes} from '../../arena/Shapes';
import {Picture} from './Picture';

/** The whole course, coarsely, for what a gesture brings into view before the plan is drawn again. */
export const BackdropLayer = memo(({course, widthPx, heightPx}) => {
  const camera = fitCamera(course, {widthPx, heightPx});
  const projection = projectionOf(camera);
  const shapes = [
    ...groundShapes(course, projection).filter(({type}) => type !== 'text'),
    ...course.lines.flatMap(line => lineShapes(line, course, projection)),
    ...obstacleShapes(course.obstacles, projection, {directions: false}),
  ];
  return (
    <Picture camera={camera}>
      <Shapes shapes={shapes} />
    </Picture>
  );
});
