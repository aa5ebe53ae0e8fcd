import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import {LIMITS} from '../../constants/limits';
import {entryOf, writeDesignFiles} from '../../core/backup';
import {Refusal, linkedIdsOf} from '../../core/library';
import {
  anyLibrary,
  sampleItem,
  samplePlan,
} from '../../core/library/__tests__/arbitraries';
import {store} from '../../services/storage';
import {readLibrary} from '../exportItems';
import {importItems} from '../importItems';
import {deleteAllData} from '../libraryStore';
import {queueSave} from '../saveQueue';

const byId = items => sortBy(items, 'id');
const textsOf = (entries, limits) =>
  writeDesignFiles(entries, limits).map(pieces => pieces.join(''));
const backUp = async limits => textsOf((await readLibrary()).entries, limits);
const itemsIn = text => JSON.parse(text).items;

// Through UTF-8 and back, as on a disk.
const restore = async texts => {
  await deleteAllData();
  for (const bytes of texts.map(text => Buffer.from(text))) {
    await importItems(
      {bytes: bytes.length, readText: async () => bytes.toString()},
      () => {},
    );
  }
  const rows = await store.list();
  return byId(await Promise.all(rows.map(({id}) => store.get(id))));
};

beforeEach(deleteAllData);
afterEach(() => jest.restoreAllMocks());

test('any library survives backup and restore unchanged, in one file or in parts', async () => {
  const anyLimits = fc.oneof(
    fc.constant(LIMITS),
    fc.record({
      designFileBytes: fc.integer({min: 4000, max: 9000}),
      backupPartBytes: fc.integer({min: 500, max: 4000}),
    }),
  );
  await fc.assert(
    fc.asyncProperty(anyLibrary, anyLimits, async (library, limits) => {
      await deleteAllData();
      await store.put(library);
      const texts = await backUp(limits);
      for (const text of texts) {
        expect(Buffer.byteLength(text)).toBeLessThanOrEqual(
          limits.designFileBytes,
        );
      }
      expect(await restore(texts)).toEqual(byId(library));
    }),
  );
});

test('past 50 MB, parts are about 20 MB and each holds what its plans link to', () => {
  // Three bytes a character: the limit is on bytes.
  const description = '馬'.repeat(2000);
  const course = sampleItem('course', 'c', {description});
  const plan = samplePlan('p', ['c'], {description});
  const entries = times(4200).flatMap(index => [
    entryOf({...course, id: `c${index}`}),
    entryOf({
      ...plan,
      id: `p${index}`,
      exercises: ['c0', `c${index}`].map(linkedId => ({linkedId})),
    }),
  ]);
  expect(writeDesignFiles(entries.slice(0, 8000))).toHaveLength(1);

  const texts = textsOf(entries);
  const megabytes = text => Math.round(Buffer.byteLength(text) / 2 ** 20);
  expect(texts.map(megabytes).slice(0, -1)).toEqual([20, 20]);
  const parts = texts.map(itemsIn);
  for (const items of parts) {
    const ids = new Set(items.map(({id}) => id));
    expect(items.flatMap(linkedIdsOf).filter(id => !ids.has(id))).toEqual([]);
  }
  expect(new Set(parts.flat().map(({id}) => id)).size).toBe(8400);
});

test('a plan whose links outgrow a file keeps them across the parts', async () => {
  const courses = times(9, index => sampleItem('course', `c${index}`));
  const plan = samplePlan(
    'p',
    courses.map(({id}) => id),
  );
  const limits = {designFileBytes: 1200, backupPartBytes: 600};
  const texts = textsOf([plan, ...courses].map(entryOf), limits);
  expect(texts.length).toBeGreaterThan(2);
  expect(await restore(texts)).toEqual([...courses, plan]);
});

test('a backup has the edits that are not saved yet', async () => {
  const saved = sampleItem('course', 'saved');
  await store.put(saved);
  const unsaved = [sampleItem('plan', 'new'), {...saved, goal: 'Edited'}];
  unsaved.forEach(queueSave);
  expect(await restore(await backUp())).toEqual(unsaved);
});

test('a damaged item is counted, but a failed read stops the backup', async () => {
  await store.put(['a', 'b'].map(id => sampleItem('plan', id)));
  const get = jest.spyOn(store, 'get');
  get.mockResolvedValueOnce([
    new Refusal('damagedItem'),
    sampleItem('plan', 'b'),
  ]);
  expect(await readLibrary()).toMatchObject({entries: {length: 1}, damaged: 1});
  get.mockRejectedValueOnce(new Error('Disk error'));
  await expect(readLibrary()).rejects.toThrow('Disk error');
});
