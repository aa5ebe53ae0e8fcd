import {createProjection} from '../../drawing/projection';
import {fitCamera, middleOf} from '../camera';
import {placeCaptions} from '../captions';
import {placeLabels} from '../labels';
import {groundShapes} from './ground';
import {captionShapes, lineShapes} from './lines';
import {obstacleLabelShapes, obstacleShapes} from './obstacles';

const ICON_PX_PER_M = 18;

/**
 * The whole course, fitted into a box. `seenFrom: 'side'` lays it down with A on
 * the left. `t` is i18next's, for the lines' captions.
 */
export const courseDiagram = ({
  course,
  widthPx,
  heightPx,
  seenFrom = 'A',
  t,
}) => {
  const {x, y, pxPerM} = fitCamera(
    course,
    seenFrom === 'side'
      ? {widthPx: heightPx, heightPx: widthPx}
      : {widthPx, heightPx},
  );
  const projection = createProjection({
    pxPerM,
    seenFrom,
    centreM: {x, y},
    centrePx: middleOf({widthPx, heightPx}),
  });
  return [
    ...groundShapes(course, projection),
    ...course.lines.flatMap(line => lineShapes(line, course, projection)),
    ...captionShapes(placeCaptions(course, projection, t), projection),
    ...obstacleShapes(course.obstacles, projection),
    ...obstacleLabelShapes(placeLabels(course, projection), projection),
  ];
};

/** One library entry, fitted into a small box. A long one lies down to use the box's width. */
export const obstacleIcon = (kind, widthPx, heightPx) => {
  const [acrossPx, alongPx] =
    kind.depthM > kind.widthM ? [heightPx, widthPx] : [widthPx, heightPx];
  const pxPerM = Math.min(
    ICON_PX_PER_M,
    (acrossPx - 6) / kind.widthM,
    (alongPx - 6) / kind.depthM,
  );
  return obstacleShapes(
    [{libraryKey: kind.key, x: 0, y: 0, rotationDeg: 0}],
    createProjection({
      pxPerM,
      seenFrom: acrossPx === widthPx ? 'A' : 'side',
      centrePx: middleOf({widthPx, heightPx}),
    }),
    {directions: false},
  );
};
