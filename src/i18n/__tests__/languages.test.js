import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import mapValues from 'lodash/mapValues';
import {LANGUAGES} from '../../constants/enumerations';
import {formatArena, formatDay} from '../formats';
import i18n from '../index';

const entriesOf = (group, prefix = '') =>
  Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : entriesOf(value, `${prefix}${key}.`),
  );
const textsIn = language =>
  Object.fromEntries(
    entriesOf(i18n.getResourceBundle(language, 'translation')),
  );
const placeholdersOf = text => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = textsIn('en');

afterEach(() => i18n.changeLanguage('en'));

describe.each(LANGUAGES.slice(1))('%s', language => {
  const texts = textsIn(language);

  test('has every English key, with the same placeholders', () => {
    expect(mapValues(texts, placeholdersOf)).toEqual(
      mapValues(english, placeholdersOf),
    );
  });

  test('leaves no sentence empty or in English', () => {
    const isSentence = text =>
      text.replace(/{{.*?}}/g, '').match(/\p{L}+/gu)?.length > 3;
    const untranslated = Object.keys(texts).filter(
      key =>
        !texts[key] || (isSentence(texts[key]) && texts[key] === english[key]),
    );
    expect(untranslated).toEqual([]);
  });

  test('writes decimals with a comma, and dates its own way', async () => {
    const inEnglish = formatDay('2027-05-04T12:00:00Z');
    await i18n.changeLanguage(language);
    expect(formatArena('22.5x60')).toBe('22,5×60');
    expect(formatDay('2027-05-04T12:00:00Z')).not.toBe(inEnglish);
  });
});

test.each(LANGUAGES)(
  '%s keeps a distance on one line with its unit',
  language => {
    const canBreak = text => /\d c?m(?!\p{L})/u.test(text);
    expect(Object.values(textsIn(language)).filter(canBreak)).toEqual([]);
  },
);

test('every key that the code spells out exists', () => {
  const keys = readdirSync('src', {recursive: true})
    .filter(path => path.endsWith('.js') && !path.includes('__tests__'))
    .flatMap(path => [
      ...readFileSync(join('src', path), 'utf8').matchAll(/\bt\(\s*'([^']+)'/g),
    ])
    .map(([, key]) => key);
  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter(key => !i18n.exists(key, {count: 2}))).toEqual([]);
});
