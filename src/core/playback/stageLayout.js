import {arenaSize} from '../dressage';

const GAP_PX = 8;
const LETTERS_PX = 56;
const MOST_ARENA_SHARE = 0.42;
const CARD = {smallPx: 88, largePx: 136, flatHeightPx: 86, figuresPx: 146};
const HEAD_ON_ASPECT = 0.65;
const LARGE_STAGE_PX = 600;
// In a narrower close-up an upright card would cover the horse, and the legend takes two lines.
const NARROW_PX = 330;
// On a lower stage the card reaches down to the legend, which then stands beside it.
const LOW_PX = 340;

function cardBox({leftPx, roomPx, isFlat, stagePx}) {
  if (isFlat) {
    const headOnPx = (CARD.flatHeightPx - 2 * GAP_PX) * HEAD_ON_ASPECT;
    return {leftPx, widthPx: roomPx - 2 * GAP_PX, headOnPx, isFlat};
  }
  const isLarge = Math.min(stagePx.widthPx, stagePx.heightPx) > LARGE_STAGE_PX;
  const widthPx = isLarge ? CARD.largePx : CARD.smallPx;
  const tallestPx = stagePx.heightPx - CARD.figuresPx - 4 * GAP_PX;
  const headOnPx = Math.min(
    widthPx - 2 * GAP_PX,
    Math.max(tallestPx, 60) * HEAD_ON_ASPECT,
  );
  return {leftPx, widthPx, headOnPx, isFlat};
}

/**
 * Shares the stage between the views. `view` is 'arena', 'closeUp' or 'both'. A routine with
 * lateral work keeps room for its card throughout, so that nothing moves when the card appears.
 */
export function stageLayout(ride, view, stagePx) {
  const {widthPx, heightPx} = stagePx;
  const {widthM, lengthM} = arenaSize(ride.arena);
  const fullArenaPx =
    ((heightPx - LETTERS_PX) * (widthM + 2)) / lengthM + LETTERS_PX;
  const sharedArenaPx = Math.min(fullArenaPx, widthPx * MOST_ARENA_SHARE);
  const leftPx = {arena: 0, closeUp: GAP_PX, both: sharedArenaPx}[view];
  const roomPx = widthPx - leftPx - GAP_PX;
  const isNarrow = view !== 'arena' && roomPx < NARROW_PX;
  const card = ride.steps.some(step => step.lateral)
    ? cardBox({leftPx: leftPx + GAP_PX, roomPx, isFlat: isNarrow, stagePx})
    : null;
  const besideCardPx = card && !isNarrow ? card.widthPx + GAP_PX : 0;

  if (view === 'arena') {
    const arenaPx = Math.min(fullArenaPx, widthPx - besideCardPx);
    const arenaLeftPx = Math.max((widthPx - arenaPx) / 2, besideCardPx);
    return {card, arena: {leftPx: arenaLeftPx, widthPx: arenaPx}};
  }
  const legendLeftPx = heightPx < LOW_PX ? besideCardPx : 0;
  return {
    card,
    arena: view === 'both' ? {leftPx: 0, widthPx: sharedArenaPx} : null,
    closeUp: {
      leftPx,
      widthPx: roomPx,
      heightPx: heightPx - GAP_PX,
      legendLeftPx,
      covered: {
        leftPx: besideCardPx,
        topPx: card && isNarrow ? CARD.flatHeightPx + GAP_PX : 0,
        bottomPx: isNarrow || legendLeftPx ? 52 : 34,
      },
    },
  };
}
