import upperFirst from 'lodash/upperFirst';
import {
  fieldOf,
  gaitOf,
  movementOf,
  pointNamesOf,
  variantOf,
} from '../dressage';

// These go both ways, so their side only says how they begin.
const TWO_SIDED = ['figure-eight', 'serpentine', 'loop', 'zig-zag'];

const COUNTED = {
  serpentine: 'loops',
  loop: 'loops',
  'zig-zag': 'halfPasses',
  'tempi-changes': 'changes',
  'rein-back': 'steps',
  piaffe: 'steps',
};

export const isTwoSided = movementKey => TWO_SIDED.includes(movementKey);

/** What a movement's `count` counts. */
export const countedBy = movementKey => COUNTED[movementKey];

/** "Renvers right", or the plain name where the side says nothing. */
export function movementName(movementKey, side, t) {
  const {nameKey, fields} = movementOf(movementKey);
  return side && 'side' in fields && !isTwoSided(movementKey)
    ? t(`sidedMovements.${movementKey}.${side}`)
    : t(nameKey);
}

/** "Collected trot", or just "Trot" without a variant. */
export const paceName = (gait, variant, t) =>
  t(variant ? `movements.${variant}-${gait}` : `gaits.${gait}`);

/** "K", "between C and H" or "quarter line at A, K side". */
export function pointName(name, t) {
  const [first, joint, second] = name;
  if (!joint) {
    return name;
  }
  return joint === '-'
    ? t('step.between', {first, second})
    : t('step.quarterLineEnd', {end: first, side: second});
}

// Arrows join the points: "from" and "to" would have to agree with each one's wording.
function whereOf(step, t) {
  const names = pointNamesOf(step).filter(
    (name, index, all) => name && name !== all[index - 1],
  );
  return names.length === 1 && names[0].length === 1
    ? t('step.atLetter', {letter: names[0]})
    : upperFirst(names.map(name => pointName(name, t)).join(' → '));
}

function detailsOf(step, planned, t) {
  const {movementKey, repeats} = step;
  const inCanter = gaitOf(step) === 'canter';
  const worded = (name, word) => {
    const value = fieldOf(step, name);
    return value && word(value);
  };
  const side = planned?.side ?? step.side;
  const lead = planned?.lead ?? fieldOf(step, 'lead');
  return [
    worded('circleDiameterM', value => t('common.metres', {value})),
    worded('count', count => t(`step.count.${COUNTED[movementKey]}`, {count})),
    worded('everyStrides', count => t('step.everyStrides', {count})),
    worded('depthM', value =>
      t(movementKey === 'loop' ? 'step.depth' : 'step.eitherSide', {value}),
    ),
    ['figure-eight', 'zig-zag'].includes(movementKey) &&
      side &&
      t(`step.starting.${side}`),
    worded('position', position => t(`step.position.${position}`)),
    inCanter && lead && t(`step.lead.${lead}`),
    inCanter && worded('change', change => t(`step.change.${change}`)),
    repeats > 1 &&
      movementOf(movementKey).ends !== 'spot' &&
      t('step.repeats', {times: repeats}),
  ].filter(Boolean);
}

/**
 * A step in a rider's words. `planned` is its entry in the ride, which knows
 * the side, rein and lead that the step leaves to be worked out.
 */
export function describeStep(step, planned, t) {
  const {movementKey, note} = step;
  const {group, lateral, paces} = movementOf(movementKey);
  const [gait, variant] = [gaitOf(step), variantOf(step)];
  const isNamedByNote = movementKey === 'custom' && Boolean(note?.trim());
  const title = isNamedByNote
    ? note.trim()
    : movementName(movementKey, planned?.side ?? step.side, t);
  const pace = group === gait && !variant ? title : paceName(gait, variant, t);
  const paceGoesUnsaid =
    pace === title || (!variant && Object.keys(paces).length === 1);
  const where = whereOf(step, t);
  const details = detailsOf(step, planned, t);
  const rein = planned?.rein;
  return {
    title,
    titleOnRein:
      lateral && rein ? t(`step.onRein.${rein}`, {movement: title}) : title,
    gait,
    pace,
    where,
    rein: rein ? t(`step.rein.${rein}`) : '',
    details,
    note: isNamedByNote ? '' : (note ?? ''),
    summary: [...(paceGoesUnsaid ? [] : [pace]), where, ...details].join(' · '),
  };
}
