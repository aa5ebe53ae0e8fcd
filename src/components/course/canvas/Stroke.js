import range from 'lodash/range';
import {useStore} from 'zustand';
import {StrokePiece} from './StrokePiece';

const POINTS_PER_PIECE = 24;

/** The freehand stroke under the finger, in pieces of which only the last is ever repainted. */
export const Stroke = ({camera, preview}) => {
  const shown = useStore(preview, state => (state?.stroke ? state : null));
  if (!shown) {
    return null;
  }
  const {stroke, line} = shown;
  return range(0, stroke.length - 1, POINTS_PER_PIECE).map(start => (
    <StrokePiece
      key={start}
      points={stroke.slice(start, start + POINTS_PER_PIECE + 1)}
      isTip={start + POINTS_PER_PIECE >= stroke.length - 1}
      colour={line.colour}
      camera={camera}
    />
  ));
};
