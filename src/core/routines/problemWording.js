import uniq from 'lodash/uniq';
import {pointOf} from '../dressage';

const missingLetters = names =>
  uniq(names.join('').match(/[A-Z]/g)).filter(
    letter => !pointOf(letter, '20x40'),
  );

const WORDING = {
  'missing-letter'({names}) {
    const letters = missingLetters(names);
    return {count: letters.length, letters: letters.join(', ')};
  },
  'does-not-fit': ({reason, maxDiameterM}) => ({
    case: reason,
    context: maxDiameterM && 'diameter',
    metres: maxDiameterM,
  }),
  'too-long': ({limitSec}) => ({hours: limitSec / 3600}),
  'about-turn': ({reason}) => ({context: reason && 'tight'}),
  gap: ({gapM}) => ({metres: Math.round(gapM)}),
  'too-steep': ({angleDeg, maxDeg}) => ({angle: angleDeg, max: maxDeg}),
  'lateral-too-short': ({lengthM, minM}) => ({
    metres: Math.floor(lengthM),
    min: minM,
  }),
  'lead-change': ({to}) => ({case: to}),
  'above-level': ({level}, t) => ({level: t(`levels.${level}`)}),
  'custom-seconds': ({paceSec}) => ({seconds: paceSec}),
};

/** One of a ride's problems, as a trainer would put it. */
export function describeProblem(problem, t) {
  const {case: which, ...values} = WORDING[problem.code]?.(problem, t) ?? {};
  return t(['problems', problem.code, which].filter(Boolean).join('.'), values);
}
