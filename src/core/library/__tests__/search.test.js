import fc from 'fast-check';
import {FOCUSES, KINDS, LEVELS} from '../../../constants/enumerations';
import {
  copyTitle,
  createSearch,
  filterRows,
  firstFreeTitle,
  mergeRows,
  rowOf,
  searchTextOf,
} from '../index';
import {anyLibrary, sampleItem} from './arbitraries';

const finds = (query, fields) => {
  const item = sampleItem('plan', 'p', fields);
  return (
    createSearch([rowOf(item)], new Map([['p', searchTextOf(item)]]))(query)
      .length === 1
  );
};

test.each([
  ['kur', {title: 'KÜR'}],
  ['Kür', {title: 'Ku\u0308r'}],
  ['aussengalopp', {goal: 'Außengalopp'}],
  ['coeur', {description: 'Par cœur'}],
  ["l'epaule", {description: 'L’épaule en dedans'}],
  ['  grid   bounce ', {title: 'Bounce', goal: 'A grid'}],
  ['(a+b)', {title: 'Line (A+B)'}],
])('"%s" finds %j', (query, fields) => expect(finds(query, fields)).toBe(true));

test('every word must match', () => {
  expect(finds('grid oxer', {title: 'Grid A'})).toBe(false);
});

test('a limited search gives the start of the whole one', () => {
  fc.assert(
    fc.property(
      anyLibrary,
      fc.constantFrom('', 'n', 'kür'),
      fc.nat(4),
      (items, query, limit) => {
        const search = (...rest) =>
          createSearch(items.map(rowOf), new Map())(query, ...rest);
        expect(search(limit)).toEqual(search().slice(0, limit));
      },
    ),
    {numRuns: 30},
  );
});

test('earlier searches never change what a later one finds', () => {
  const anyText = maxLength =>
    fc.string({unit: fc.constantFrom('a', 'É', 'e', 'ß', 's', ' '), maxLength});
  fc.assert(
    fc.property(
      fc.array(anyText(8), {minLength: 10}),
      fc.array(fc.tuple(anyText(4), fc.constantFrom(2, Infinity)), {
        minLength: 30,
      }),
      (titles, searches) => {
        const rows = titles.map((title, id) => ({id, title}));
        const search = createSearch(rows, new Map());
        for (const asked of searches) {
          expect(search(...asked)).toEqual(
            createSearch(rows, new Map())(...asked),
          );
        }
      },
    ),
    {numRuns: 30},
  );
});

test('filters combine with AND', () => {
  const choices = {
    kind: KINDS,
    level: LEVELS,
    focus: FOCUSES,
    arena: ['20x40', '20x60', 'other'],
  };
  const anyFilters = fc.record(
    Object.fromEntries(
      Object.entries(choices).map(([key, values]) => [
        key,
        fc.option(fc.constantFrom(...values), {freq: 2}),
      ]),
    ),
  );
  fc.assert(
    fc.property(anyLibrary, anyFilters, (items, filters) => {
      const rows = items.map(rowOf);
      const oneByOne = Object.entries(filters).reduce(
        (kept, [key, value]) => filterRows(kept, {[key]: value}),
        rows,
      );
      expect(filterRows(rows, filters)).toEqual(oneByOne);
    }),
    {numRuns: 50},
  );
});

test('the arena filter takes courses by their size, and leaves plans out', () => {
  const rows = [
    sampleItem('course', 'small'),
    sampleItem('course', 'field', {arenaWidthM: 50}),
    sampleItem('routine', 'test'),
    sampleItem('plan', 'lesson'),
  ].map(rowOf);
  const idsIn = arena => filterRows(rows, {arena}).map(({id}) => id);
  expect(['20x40', '20x60', 'other'].map(idsIn)).toEqual([
    ['small'],
    ['test'],
    ['field'],
  ]);
});

test('merged rows are newest first, each id once', () => {
  fc.assert(
    fc.property(anyLibrary, fc.nat(9), (items, split) => {
      const rows = items.map(rowOf);
      const merged = mergeRows(mergeRows([], rows), rows.slice(split));
      expect(merged.map(({updatedAt}) => updatedAt)).toEqual(
        rows
          .map(({updatedAt}) => updatedAt)
          .sort()
          .reverse(),
      );
    }),
    {numRuns: 30},
  );
});

test('an untitled item takes the first free number', () => {
  const rows = [{title: 'Untitled plan 1'}, {title: 'Untitled plan 3'}];
  expect(firstFreeTitle(rows, number => `Untitled plan ${number}`)).toBe(
    'Untitled plan 2',
  );
});

test("a copy's title fits the limit without splitting a character", () => {
  expect(copyTitle('🐴'.repeat(40), title => `${title} (copy)`)).toBe(
    `${'🐴'.repeat(36)} (copy)`,
  );
});
