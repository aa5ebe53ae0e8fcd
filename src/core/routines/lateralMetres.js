import {MOVEMENTS, fieldOf} from '../dressage';
import {otherSide} from './mirror';

/** How much of a step is ridden on the side that it starts with. */
function firstSideShare(step) {
  if (step.movementKey === 'serpentine') {
    const loops = fieldOf(step, 'count');
    return Math.ceil(loops / 2) / loops;
  }
  return ['zig-zag', 'figure-eight'].includes(step.movementKey) ? 0.5 : 1;
}

/**
 * [{key, leftM, rightM}] for each lateral movement in the routine, positions
 * held on a figure included. A zig-zag counts as half-pass.
 */
export function lateralMetres({steps}, ride) {
  const totals = {};
  ride.steps.forEach(({lateral, side, sound, lengthM}, index) => {
    if (!lateral || !side || !sound) {
      return;
    }
    const step = steps[index];
    const key = step.movementKey === 'zig-zag' ? 'half-pass' : lateral;
    // A figure's side is the way it turns, and renvers bends against that.
    const first =
      fieldOf(step, 'position') === 'renvers' ? otherSide(side) : side;
    const metres = lengthM * (step.repeats ?? 1);
    totals[key] ??= {key, leftM: 0, rightM: 0};
    totals[key][`${first}M`] += metres * firstSideShare(step);
    totals[key][`${otherSide(first)}M`] += metres * (1 - firstSideShare(step));
  });
  return MOVEMENTS.map(({key}) => totals[key]).filter(Boolean);
}
