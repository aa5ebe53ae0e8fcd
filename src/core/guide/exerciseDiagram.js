import {planRide, riddenLine} from '../dressage';
import {arenaDiagram, fitArena, ghostPoses} from '../drawing';

const HORSE_PX = 34;

/** An exercise's first rein, with horses along its lateral work. The second rein mirrors it. */
export function exerciseDiagram(routine, {widthPx, heightPx, palette}) {
  const {arena} = routine;
  const ride = planRide({
    ...routine,
    steps: routine.steps.slice(0, routine.steps.length / 2),
  });
  const layout = fitArena({
    arena,
    widthPx,
    heightPx,
    seenFrom: 'side',
    letterPx: 11,
    horsePx: HORSE_PX,
  });
  const apartM = (1.15 * HORSE_PX) / layout.projection.pxPerM;
  return arenaDiagram({
    layout,
    palette,
    lines: ride.steps.map(({gait}, index) => ({
      points: riddenLine(ride, index),
      gait,
      widthPx: 1.5,
      opacity: 0.7,
    })),
    horses: ride.steps
      .flatMap((_, index) => ghostPoses(ride, index, apartM))
      .map(pose => ({pose})),
  });
}
