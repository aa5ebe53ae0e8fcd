import MOVEMENTS from '../../assets/data/movements.json';

export {MOVEMENTS};

const BY_KEY = new Map(MOVEMENTS.map(movement => [movement.key, movement]));

const SPEEDS_MPS = {
  walk: {collected: 1.4, working: 1.6, medium: 1.8, extended: 2.0},
  trot: {collected: 2.8, working: 3.2, medium: 3.6, extended: 4.2},
  canter: {collected: 4.0, working: 4.5, medium: 5.0, extended: 5.8},
};

export const movementOf = key => BY_KEY.get(key) ?? null;

/** The speed of a pace, for a horse with the routine's `pacePercent`. */
export const paceSpeedMps = (gait, variant, pacePercent) =>
  ((SPEEDS_MPS[gait]?.[variant ?? 'working'] ?? 0) *
    (pacePercent?.[gait] ?? 100)) /
  100;

/** A step's optional field or its default; null if the movement has none. */
export function fieldOf(step, name) {
  const {fields} = movementOf(step.movementKey);
  return name in fields ? (step[name] ?? fields[name]) : null;
}

/** The step's gait, or the movement's own where it does not allow that one. */
export function gaitOf(step) {
  const movement = movementOf(step.movementKey);
  return movement.paces[step.gait] ? step.gait : movement.gait;
}

/** Null for a pace that has no variants, such as free walk or passage. */
export function variantOf(step) {
  const movement = movementOf(step.movementKey);
  const variants = movement.paces[gaitOf(step)];
  if (variants.length < 2) {
    return variants[0] ?? null;
  }
  return step.variant ?? movement.variant;
}

export function stepSpeedMps(step, pacePercent) {
  const [gait, variant] = [gaitOf(step), variantOf(step)];
  if (variant) {
    return paceSpeedMps(gait, variant, pacePercent);
  }
  const {speedMps} = movementOf(step.movementKey);
  return (speedMps * (pacePercent?.[gait] ?? 100)) / 100;
}
