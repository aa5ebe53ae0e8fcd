import fc from 'fast-check';
import uniqueId from 'lodash/uniqueId';
import {
  FORMAT_NAME,
  arrivalsFrom,
  checkFileSize,
  parseEntry,
  parseItem,
  readDesignFile,
} from '../index';
import {anyItem, anyLibrary, sampleItem, samplePlan} from './arbitraries';

const fileOf = (items, version = 1) =>
  JSON.stringify({format: FORMAT_NAME, version, items}, null, 2);
const read = text => readDesignFile(text).map(parseEntry);
const refusalOf = action => {
  try {
    action();
  } catch ({code, details}) {
    return {code, ...details};
  }
};
const byId = items => new Map(items.map(item => [item.id, item]));
const reversingKeys = (key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const step = {
  id: 's',
  movementKey: 'working-trot',
  gait: 'trot',
  from: 'A',
  to: 'C',
};

test('checking an item twice changes nothing', () => {
  fc.assert(
    fc.property(anyItem, item => {
      expect(parseItem(item)).toEqual(item);
    }),
  );
});

test('a byte-order mark, other line ends and other key order read the same', () => {
  fc.assert(
    fc.property(anyLibrary, items => {
      const resaved = JSON.stringify(
        JSON.parse(fileOf(items)),
        reversingKeys,
        '\t',
      );
      expect(read(`\uFEFF${resaved.replaceAll('\n', '\r\n')}\r\n`)).toEqual(
        items,
      );
    }),
    {numRuns: 30},
  );
});

test('derived fields are worked out again, and absent ones take their defaults', () => {
  const [routine] = read(
    fileOf([
      {
        ...sampleItem('routine', 'r'),
        pacePercent: undefined,
        totalSec: 999,
        steps: [step],
      },
    ]),
  );
  expect(routine).toMatchObject({
    totalSec: 19,
    pacePercent: {walk: 100, trot: 100, canter: 100},
    steps: [{repeats: 1, via: null}],
  });
});

test.each([
  ['', 'notDesignFile'],
  ['%PDF-1.7', 'notDesignFile'],
  ['null', 'notDesignFile'],
  ['{"format": "another-app", "version": 1, "items": []}', 'notDesignFile'],
  [fileOf([sampleItem('plan', 'p')]).slice(0, -40), 'cutShort'],
  [fileOf([], 2), 'newerVersion'],
  [fileOf([], null), 'unknownVersion'],
  [fileOf({}), 'noItems'],
  ['['.repeat(100000) + ']'.repeat(100000), 'tooDeep'],
])('a bad file is refused with its cause (%#)', (text, code) => {
  expect(refusalOf(() => read(text))).toMatchObject({code});
});

test('a file over 50 MB is refused by its size', () => {
  expect(refusalOf(() => checkFileSize(50 * 2 ** 20))).toBeUndefined();
  expect(refusalOf(() => checkFileSize(50 * 2 ** 20 + 1))).toEqual({
    code: 'tooLarge',
    limit: 50,
  });
});

test.each([
  [{title: ' '}, {code: 'missing', field: 'title'}],
  [{arena: undefined}, {code: 'missing', field: 'arena'}],
  [{kind: 'poem'}, {code: 'invalid', field: 'kind'}],
  [{goal: 'x'.repeat(201)}, {code: 'tooLong', field: 'goal', limit: 200}],
  [{updatedAt: 'yesterday'}, {code: 'invalid', field: 'updatedAt'}],
  [
    {steps: [{...step, to: 'Z'}]},
    {code: 'invalid', field: 'steps.0.to', value: '"Z"'},
  ],
  [
    {steps: [{...step, repeats: 11}]},
    {code: 'tooBig', field: 'steps.0.repeats', limit: 10},
  ],
  [{steps: [step, step]}, {code: 'repeatedId', field: 'steps'}],
  [
    {steps: Array(301).fill(null)},
    {code: 'tooMany', field: 'steps', limit: 300},
  ],
  [
    {steps: [step, {...step, id: 't', customSec: 7200}]},
    {code: 'routineTooLong'},
  ],
  [
    {musicSections: [{id: 'm', startSec: 9, endSec: 3}]},
    {code: 'endsBeforeStart'},
  ],
])('a refusal names the item and the field (%#)', (fields, refusal) => {
  const text = fileOf([
    sampleItem('plan', 'p'),
    {...sampleItem('routine', 'r'), ...fields},
  ]);
  expect(refusalOf(() => read(text))).toMatchObject({
    ...refusal,
    itemNumber: 2,
  });
});

test('any JSON is either read or refused, never a crash', () => {
  fc.assert(
    fc.property(anyItem, fc.nat(), fc.jsonValue(), (item, place, junk) => {
      const keys = Object.keys(item);
      const refusal = refusalOf(() =>
        read(fileOf([{...item, [keys[place % keys.length]]: junk}, junk])),
      );
      expect(refusal.code).toEqual(expect.any(String));
    }),
  );
});

test('opening what is already in the library adds nothing', () => {
  fc.assert(
    fc.property(anyLibrary, items => {
      expect(arrivalsFrom(items, new Map(), uniqueId)).toEqual(items);
      expect(arrivalsFrom(items, byId(items), uniqueId)).toEqual([]);
    }),
    {numRuns: 30},
  );
});

test('a different item with a known id arrives as a copy, and links follow it', () => {
  const [course, plan] = [
    sampleItem('course', 'c'),
    samplePlan('p', ['c', 'nowhere', 'builtin:x']),
  ];
  const [newCourse, newPlan] = arrivalsFrom(
    [plan, {...course, goal: 'Changed'}],
    byId([course, plan]),
    uniqueId,
  );
  expect([newCourse.id, newPlan.id]).not.toEqual(expect.arrayContaining(['c']));
  expect(newPlan.id).not.toBe('p');
  expect(newPlan.exercises.map(({linkedId}) => linkedId)).toEqual([
    newCourse.id,
    null,
    'builtin:x',
  ]);
});
