import last from 'lodash/last';
import {mirrorPointName} from '../dressage';
import {endOf, spliceSteps} from './nextStep';
import {isSamePoint} from './place';

const PARTNER = Object.fromEntries(
  ['AC', 'KH', 'VS', 'DG', 'LI', 'FM', 'PR'].flatMap(([near, far]) => [
    [near, far],
    [far, near],
  ]),
);

const mirrorEndToEnd = name =>
  name.replace(/[A-Z]/g, letter => PARTNER[letter] ?? letter);

export const otherSide = side => ({left: 'right', right: 'left'})[side] ?? null;

/** The step on the other rein, as a new step. */
export const mirrorStep = (step, mirrorName = mirrorPointName) => ({
  ...step,
  id: null,
  from: mirrorName(step.from),
  via: step.via ? mirrorName(step.via) : null,
  to: mirrorName(step.to),
  side: otherSide(step.side),
  lead: otherSide(step.lead),
});

/**
 * The steps with a run of them repeated on the other rein. It is mirrored in the
 * centre line, or in the line from E to B if only that lets the horse ride on.
 */
export function repeatMirrored({steps, arena}, firstIndex, lastIndex) {
  const run = steps.slice(firstIndex, lastIndex + 1);
  const mirrorName = [mirrorPointName, mirrorEndToEnd].find(mirror =>
    isSamePoint(mirror(run[0].from), endOf(last(run)), arena),
  );
  const mirrored = run.map(step => mirrorStep(step, mirrorName));
  return spliceSteps(steps, lastIndex + 1, 0, mirrored);
}
