import clamp from 'lodash/clamp';
import {kindOf} from './catalogue';
import {placePoint} from './geometry';
import {effortLabels} from './numbering';

const GAP_PX = 4;

/** A label's size on the page. It shrinks a little in a crowded, distant view, but stays legible. */
export const labelSizePx = (text, pxPerM) => {
  const heightPx = clamp(11 + pxPerM * 0.6, 14, 22);
  const fontPx = heightPx * 0.64;
  return {
    fontPx,
    heightPx,
    widthPx: Math.max(heightPx, fontPx * (0.66 * text.length + 0.5)),
  };
};

/** The obstacle's labels, in its own frame: by the rider's right wing, or the left where a wall is in the way. */
export const labelSpots = (obstacle, arena, pxPerM) => {
  const {widthM, effortsY} = kindOf(obstacle);
  return effortLabels(obstacle).map((text, index) => {
    const {widthPx} = labelSizePx(text, pxPerM);
    const asideM = widthM / 2 + (widthPx / 2 + GAP_PX) / pxPerM;
    const y = effortsY[index];
    const right = placePoint({x: asideM, y}, obstacle);
    const roomM = Math.min(
      right.x,
      right.y,
      arena.arenaWidthM - right.x,
      arena.arenaLengthM - right.y,
    );
    return {text, x: roomM * pxPerM >= widthPx / 2 ? asideM : -asideM, y};
  });
};
