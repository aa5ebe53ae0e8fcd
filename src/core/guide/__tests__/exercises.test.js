import i18n from '../../../i18n';
import {parseItem} from '../../library';
import {LATERAL_EXERCISES, builtInRoutine} from '..';

const KEYS = LATERAL_EXERCISES.map(({key}) => key);

test.each(KEYS)('%s is a whole routine, in words', key => {
  const routine = builtInRoutine(key, i18n.t);
  expect(parseItem(routine)).toEqual(routine);
  expect(JSON.stringify(routine)).not.toContain('guide.');
});

test('an unknown key gives no routine', () => {
  expect(builtInRoutine('constructor', i18n.t)).toBeNull();
});
