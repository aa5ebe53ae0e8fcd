import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import {paperColours, paperType} from '../../constants/paperTheme';
import {courseDiagram} from '../course';
import {fitCamera} from '../course/camera';
import {tenths} from '../drawing/paths';
import {picture, stacked} from './blocks';
import {lineOfText} from './text';

// The plan's marks are sized for a screen; this makes them right for paper.
const PT_PER_PX = 0.8;
const SCALE_BAR_PT = 20;
const SCALE_BAR_PARTS = 5;
const LONGEST_BAR_PT = 150;

const scaleBar = (ptPerM, insetPt, t) => {
  const lengthM =
    [50, 20, 10].find(metres => metres * ptPerM <= LONGEST_BAR_PT) ?? 5;
  const partPt = (lengthM * ptPerM) / SCALE_BAR_PARTS;
  const label = (text, x, y) =>
    lineOfText(text, paperType.small, x, y + 8, 'middle');
  return {
    heightPt: SCALE_BAR_PT,
    draw: (x, y) => [
      ...range(SCALE_BAR_PARTS).map(index => ({
        type: 'rect',
        x: x + insetPt + index * partPt,
        y: tenths(y + 3),
        width: partPt,
        height: 3.5,
        fill: index % 2 ? paperColours.paper : paperColours.ink,
        stroke: paperColours.ink,
        strokeWidth: 0.5,
      })),
      label('0', x + insetPt, y),
      label(
        t('common.metres', {value: lengthM}),
        x + insetPt + lengthM * ptPerM,
        y,
      ),
    ],
  };
};

const fitted = (course, box, seenFrom) => {
  const turned = pair => (seenFrom === 'side' ? [...pair].reverse() : pair);
  const sizeM = [course.arenaWidthM, course.arenaLengthM];
  const roomPx = turned([box.widthPt, box.heightPt - SCALE_BAR_PT]).map(
    pt => pt / PT_PER_PX,
  );
  const {pxPerM} = fitCamera(course, {widthPx: roomPx[0], heightPx: roomPx[1]});
  const marginsPx = Math.min(
    ...roomPx.map((px, axis) => px - sizeM[axis] * pxPerM),
  );
  const [widthPx, heightPx] = turned(sizeM.map(m => m * pxPerM + marginsPx));
  return {seenFrom, pxPerM, marginsPx, widthPx, heightPx};
};

/** The plan with its scale bar, upright or lying, whichever is larger in `box`. */
export const coursePlan = (course, box, t) => {
  const {seenFrom, pxPerM, marginsPx, widthPx, heightPx} = maxBy(
    ['A', 'side'].map(view => fitted(course, box, view)),
    'pxPerM',
  );
  const ptPerM = pxPerM * PT_PER_PX;
  return {
    ptPerM,
    widthPt: widthPx * PT_PER_PX,
    ...stacked([
      picture(heightPx * PT_PER_PX, PT_PER_PX, () =>
        courseDiagram({course, widthPx, heightPx, seenFrom, t}),
      ),
      scaleBar(ptPerM, (marginsPx / 2) * PT_PER_PX, t),
    ]),
  };
};
