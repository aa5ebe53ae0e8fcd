import {colours} from '../../../constants/theme';
import {arrowHeadPath, dotPath, tenths} from '../../drawing/paths';
import {createProjection, project} from '../../drawing/projection';
import {middleOf} from '../camera';
import {kindOf} from '../catalogue';
import {labelSizePx} from '../labels';
import {labelShapes} from './labels';
import {arrowReachPx, obstacleShapes} from './obstacles';

const FRAME_GAP_PX = 3;
const HANDLE_RADIUS_PX = 15;

const handleShapes = (fromY, {x, y}) => [
  {
    type: 'path',
    d: `M${x} ${tenths(fromY)}V${tenths(y)}`,
    stroke: colours.accent,
    strokeWidth: 1.5,
    strokeDasharray: '3 3',
  },
  {type: 'path', d: dotPath({x, y}, HANDLE_RADIUS_PX), fill: colours.accent},
  {
    type: 'path',
    d: `M${x + 6} ${tenths(y + 3.5)}a7 7 0 1 1 -1 -8.4`,
    fill: 'none',
    stroke: colours.onAccent,
    strokeWidth: 2,
    strokeLinecap: 'round',
  },
  {
    type: 'path',
    d: arrowHeadPath({x: x + 3, y: y - 7}, {x: x + 8.5, y: y - 1}, 8),
    fill: colours.onAccent,
  },
];

/** The selected obstacle, unturned and in the middle of a box of its own, with its frame and, `handleY` metres ahead unless 0, its turning handle. */
export const heldObstacleDrawing = (libraryKey, handleY, pxPerM) => {
  const kind = kindOf({libraryKey});
  const frame = {
    width: kind.widthM * pxPerM + 2 * FRAME_GAP_PX,
    height: kind.depthM * pxPerM + 2 * FRAME_GAP_PX,
  };
  const stemFromPx = (kind.depthM * pxPerM) / 2 + arrowReachPx(pxPerM);
  const reachPx = Math.max(
    stemFromPx,
    Math.abs(handleY) * pxPerM + HANDLE_RADIUS_PX,
  );
  const box = {
    widthPx: 2 * Math.ceil(Math.max(frame.width / 2, HANDLE_RADIUS_PX) + 2),
    heightPx: 2 * Math.ceil(reachPx + 2),
  };
  const centrePx = middleOf(box);
  const projection = createProjection({pxPerM, centrePx});
  return {
    ...box,
    shapes: [
      {
        type: 'rect',
        x: centrePx.x - frame.width / 2,
        y: centrePx.y - frame.height / 2,
        ...frame,
        rx: 6,
        fill: colours.accent,
        fillOpacity: 0.1,
        stroke: colours.accent,
        strokeWidth: 1.5,
      },
      ...(handleY
        ? handleShapes(
            centrePx.y - Math.sign(handleY) * stemFromPx,
            project(projection, {x: 0, y: handleY}),
          )
        : []),
      ...obstacleShapes([{libraryKey, x: 0, y: 0, rotationDeg: 0}], projection),
    ],
  };
};

export const heldLabelDrawing = (text, pxPerM) => {
  const {widthPx, heightPx} = labelSizePx(text, pxPerM);
  const box = {
    widthPx: Math.ceil(widthPx) + 2,
    heightPx: Math.ceil(heightPx) + 2,
  };
  const label = {text, ...middleOf(box)};
  return {...box, shapes: labelShapes([label], pxPerM, colours.accent)};
};
