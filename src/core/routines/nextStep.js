import findLast from 'lodash/findLast';
import last from 'lodash/last';
import pick from 'lodash/pick';
import {
  fieldOf,
  gaitOf,
  movementOf,
  pointNamesOf,
  variantOf,
} from '../dressage';

const BLANK = {
  via: null,
  side: null,
  lead: null,
  position: null,
  change: null,
  circleDiameterM: null,
  count: null,
  everyStrides: null,
  depthM: null,
  repeats: 1,
  customSec: null,
  note: '',
};

export const everydayVariant = gait => (gait === 'walk' ? 'medium' : 'working');

export const endOf = step => last(pointNamesOf(step));

/** Whether the user says where the movement ends. The others end where they start. */
export const travels = movementKey =>
  ['open', 'either'].includes(movementOf(movementKey).ends);

/**
 * The pace that the horse goes on in after these steps. Halts and turns on the
 * spot do not change it, and a free walk returns to the last walk before it.
 */
export function paceAfter(steps, accepts = () => true) {
  const moving = findLast(
    steps,
    step =>
      gaitOf(step) !== 'halt' && movementOf(step.movementKey).ends !== 'spot',
  );
  const gait = moving ? gaitOf(moving) : 'trot';
  const paced = findLast(
    steps,
    step =>
      gaitOf(step) === gait && variantOf(step) && accepts(variantOf(step)),
  );
  return {gait, variant: paced ? variantOf(paced) : everydayVariant(gait)};
}

/** {gait: variants} for the step. A position brings its own rules to a figure. */
export const pacesOf = step =>
  movementOf(fieldOf(step, 'position') ?? step.movementKey).paces;

/** The nearest pace to the wanted one that the movement allows. */
function allowedPace(movement, wanted, paces = movement.paces) {
  const gait = paces[wanted.gait] ? wanted.gait : movement.gait;
  const variants = paces[gait];
  const variant = [wanted.variant, movement.variant].find(each =>
    variants.includes(each),
  );
  return {gait, variant: variant ?? variants[0] ?? null};
}

/** Medium is the everyday walk but a lengthened trot, so it does not carry between them. */
export function withGait(step, gait) {
  const movement = movementOf(step.movementKey);
  const carries =
    gait === gaitOf(step) ||
    step.variant === 'collected' ||
    (gait !== 'walk' && gaitOf(step) !== 'walk');
  const variant = carries ? step.variant : everydayVariant(gait);
  return {
    ...step,
    ...allowedPace(movement, {gait, variant}, pacesOf(step)),
    ...(gait !== 'canter' && {lead: null, change: null}),
  };
}

function stepOf(movementKey, from, pace) {
  const movement = movementOf(movementKey);
  const keepsPace = !movement.lateral && movement.paces[pace.gait];
  return {
    ...BLANK,
    id: null,
    movementKey,
    ...allowedPace(movement, keepsPace ? pace : {gait: pace.gait}),
    from,
    to: movement.ends === 'open' ? null : from,
  };
}

/** A step to follow `earlier`. Its `to` is null while the user has yet to choose it. */
export function stepAfter(earlier, movementKey) {
  const entry = movementOf(movementKey).ends === 'spot' ? 'X' : 'A';
  const from = earlier.length ? endOf(last(earlier)) : entry;
  return stepOf(movementKey, from, paceAfter(earlier));
}

/** Another movement on the same line, with what the two have in common. */
export function withMovement(step, movementKey) {
  if (movementKey === step.movementKey) {
    return step;
  }
  const {fields} = movementOf(movementKey);
  const keepsLine = travels(movementKey) && endOf(step) !== step.from;
  return {
    ...stepOf(movementKey, step.from, paceAfter([step])),
    ...pick(step, 'id', 'note'),
    ...(keepsLine && pick(step, 'to', 'via' in fields ? 'via' : [])),
  };
}

/** The steps, with `added` in place of `removeCount` of them at `index`. */
export const spliceSteps = (steps, index, removeCount, added) => [
  ...steps.slice(0, index),
  ...added,
  ...steps.slice(index + removeCount),
];
