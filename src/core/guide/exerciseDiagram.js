import {arenaSize, planRide, riddenLine} from '../dressage';
import {arenaDiagram, fitArena, ghostPoses} from '../drawing';

const HORSE_PX = 36;
const LETTERS_PX = 42;
const MAX_ACROSS_PX = 200;

/** An exercise's first rein, with horses along its lateral work. The second rein mirrors it. */
export function exerciseDiagram(routine, widthPx, palette) {
  const {arena} = routine;
  const ride = planRide({
    ...routine,
    steps: routine.steps.slice(0, routine.steps.length / 2),
  });
  const {widthM, lengthM} = arenaSize(arena);
  const heightPx =
    LETTERS_PX +
    Math.min(((widthPx - LETTERS_PX) * widthM) / lengthM, MAX_ACROSS_PX);
  const layout = fitArena({
    arena,
    widthPx,
    heightPx,
    seenFrom: 'side',
    letterPx: 11,
    horsePx: HORSE_PX,
  });
  const apartM = (1.15 * HORSE_PX) / layout.projection.pxPerM;
  const shapes = arenaDiagram({
    layout,
    palette,
    lines: ride.steps.map(({gait, lateral}, index) => ({
      points: riddenLine(ride, index),
      gait,
      widthPx: lateral ? 2 : 1.5,
      opacity: lateral ? 1 : 0.55,
    })),
    horses: ride.steps
      .flatMap((_, index) => ghostPoses(ride, index, apartM))
      .map(pose => ({pose})),
  });
  return {shapes, widthPx, heightPx};
}
