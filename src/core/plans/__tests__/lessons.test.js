import difference from 'lodash/difference';
import catalogue from '../../../assets/data/exercises.json';
import {FOCUSES, LEVELS} from '../../../constants/enumerations';
import {TEMPLATES, totalMinutes} from '..';

const HIGHEST_FENCE_CM = {
  Beginner: 40,
  Novice: 70,
  Intermediate: 100,
  Advanced: 120,
  Professional: 135,
};
// Anything higher needs lower fences before it.
const FIRST_FENCE_CM = 60;
const LARGEST_RISE_CM = 30;
const LONGEST_EFFORT_MINUTES = 20;

const keysOf = list => list.map(({key}) => key);
const workOf = ({exercises}) =>
  keysOf(exercises.filter(({phase}) => phase === 'work'));

test('there are at least 72 templates, each with its own key', () => {
  expect(TEMPLATES.length).toBeGreaterThanOrEqual(72);
  expect(new Set(keysOf(TEMPLATES)).size).toBe(TEMPLATES.length);
});

test('every level has two lessons built round each focus', () => {
  const thin = LEVELS.flatMap(level =>
    FOCUSES.filter(
      focus =>
        TEMPLATES.filter(
          template => template.level === level && template.focus[0] === focus,
        ).length < 2,
    ).map(focus => `${level} ${focus}`),
  );
  expect(thin).toEqual([]);
});

test('of any two lessons, each has work that the other lacks', () => {
  const contained = TEMPLATES.flatMap(one =>
    TEMPLATES.filter(
      other => other !== one && !difference(workOf(one), workOf(other)).length,
    ).map(other => `${one.key} in ${other.key}`),
  );
  expect(contained).toEqual([]);
});

test('the lessons use the whole catalogue and nothing else', () => {
  const used = new Set(TEMPLATES.flatMap(({exercises}) => keysOf(exercises)));
  expect([...used].sort()).toEqual(keysOf(catalogue).sort());
});

describe.each(TEMPLATES)('$key', ({level, focus, exercises}) => {
  test('lasts 25 to 60 minutes, from a walk to a walk', () => {
    expect(totalMinutes(exercises)).toBeGreaterThanOrEqual(25);
    expect(totalMinutes(exercises)).toBeLessThanOrEqual(60);
    expect(exercises[0]).toMatchObject({phase: 'warmUp', gait: 'walk'});
    expect(exercises[0].minutes).toBeGreaterThanOrEqual(8);
    expect(exercises.at(-1)).toMatchObject({phase: 'coolDown', gait: 'walk'});
    expect(exercises.at(-1).minutes).toBeGreaterThanOrEqual(5);
  });

  test('loosens the horse before faster work, and rests it', () => {
    const fast = exercises.find(({gait}) => gait !== 'walk');
    expect(fast.phase).toBe('loosen');
    expect(exercises.map(({phase}) => phase)).toContain('rest');

    let effortMinutes = 0;
    for (const {gait, minutes} of exercises) {
      effortMinutes = gait === 'walk' ? 0 : effortMinutes + minutes;
      expect(effortMinutes).toBeLessThanOrEqual(LONGEST_EFFORT_MINUTES);
    }
  });

  test('is safe for its level', () => {
    let jumpedCm = 0;
    for (const {level: needed, phase, heightCm = 0} of exercises) {
      expect(LEVELS.indexOf(needed)).toBeLessThanOrEqual(LEVELS.indexOf(level));
      expect(heightCm).toBeLessThanOrEqual(HIGHEST_FENCE_CM[level]);
      if (phase === 'work' && heightCm > FIRST_FENCE_CM) {
        expect(heightCm - jumpedCm).toBeLessThanOrEqual(LARGEST_RISE_CM);
      }
      jumpedCm = Math.max(jumpedCm, heightCm);
    }
  });

  test('has work that suits its focus', () => {
    expect(difference(focus, FOCUSES)).toEqual([]);
    const usesPoles = exercises.some(({heightCm}) => heightCm >= 0);
    const isLinked = exercises.some(({linkedId}) => linkedId);
    const needsPoles =
      focus.includes('jumping') || focus.includes('gymnastics');
    // The ready-made lateral routines start at Novice.
    const needsLink = focus.includes('lateral') && level !== 'Beginner';
    expect(usesPoles || !needsPoles).toBe(true);
    expect(isLinked || !needsLink).toBe(true);
  });
});
