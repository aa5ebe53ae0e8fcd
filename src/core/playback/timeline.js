const MARK_PX = 1.5;

/** The music section that is playing at `sec`; of two that overlap, the later one. */
export const musicSectionAt = (routine, sec) =>
  (routine.freestyle ? routine.musicSections : [])
    .filter(({startSec, endSec}) => startSec <= sec && sec < endSec)
    .sort((a, b) => b.startSec - a.startSec)[0] ?? null;

/**
 * The scrub bar in pixels: a block for each step, and for a freestyle the music sections and
 * the target time. Whatever lies past the end of the ride is left off.
 */
export function timelineMarks(routine, ride, widthPx) {
  const toPx = sec => (Math.min(sec, ride.totalSec) / ride.totalSec) * widthPx;
  const block = (startSec, endSec) => {
    const fullPx = toPx(endSec) - toPx(startSec);
    return {x: toPx(startSec), width: fullPx - Math.min(MARK_PX, fullPx / 3)};
  };
  const {freestyle, musicSections, targetSec} = routine;
  return {
    steps: ride.steps.map(({startSec, seconds, gait}) => ({
      ...block(startSec, startSec + seconds),
      gait,
    })),
    sections: (freestyle ? musicSections : [])
      .map(({startSec, endSec}) => block(startSec, endSec))
      .filter(({width}) => width > 0),
    targetX:
      freestyle && targetSec && targetSec <= ride.totalSec
        ? toPx(targetSec)
        : null,
  };
}
