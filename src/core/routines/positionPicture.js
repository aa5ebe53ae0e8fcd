import {palettes} from '../../constants/stageTheme';
import {createProjection, horseShape, linePath, strokedPath} from '../drawing';
import {planRide, poseAt, riddenLine} from '../dressage';

const palette = palettes.page;

// Each is ridden up the picture on the left rein, the wall on its right.
const SHOWN_ON = {'half-pass': 'FX', 'leg-yield': 'FX', 'zig-zag': 'DG'};
const PICTURE_M = 3.7;

/** A lateral movement's position from above, with its line of travel and the wall. */
export function positionPicture(movementKey, sizePx) {
  const [from, to] = SHOWN_ON[movementKey] ?? 'FM';
  const step = {movementKey, gait: 'trot', from, to};
  const ride = planRide({arena: '20x60', steps: [step]});
  const {fromSec, toSec} = ride.steps[0].held;
  const pose = poseAt(ride, (fromSec + toSec) / 2);
  const projection = createProjection({
    pxPerM: sizePx / PICTURE_M,
    centreM: pose,
    centrePx: {x: sizePx / 2, y: sizePx / 2},
  });
  const stroke = (points, colour, strokeWidth) =>
    strokedPath(linePath(projection, points), colour, strokeWidth);
  const wall = [-1, 1].map(way => ({x: 20.4, y: pose.y + way * PICTURE_M}));
  return [
    stroke(wall, palette.boards, 2.5),
    {
      ...stroke(riddenLine(ride, 0), palette.letter, 1),
      strokeDasharray: '3 3',
    },
    horseShape(pose, {projection, palette, detail: 'plain'}),
  ];
}
