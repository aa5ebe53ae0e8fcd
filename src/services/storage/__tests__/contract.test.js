import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import {SETTINGS_ID, parseSettings, rowOf} from '../../../core/library';
import {
  anyLibrary,
  sampleItem,
  samplePlan,
} from '../../../core/library/__tests__/arbitraries';
import {createDevice, storageIsFull} from './deviceStorage';
import {createMemoryStore} from './memoryStore';

const onDevice = () => {
  const device = createDevice();
  return {
    store: device.restart(),
    fill: () => (device.beforeWrite = storageIsFull),
  };
};

const inMemory = () => {
  const store = createMemoryStore();
  return {store, fill: () => (store.isFull = true)};
};

const linksOf = plan => plan.exercises.map(({linkedId}) => linkedId);

describe.each([
  ['async-storage', onDevice],
  ['the in-memory stand-in', inMemory],
])('the store on %s', (name, create) => {
  const course = sampleItem('course', 'c', {description: 'Über Kreuz'});

  test('gives back what was put, and lists it', () =>
    fc.assert(
      fc.asyncProperty(anyLibrary, async items => {
        const {store} = create();
        await store.put(items);
        expect(await Promise.all(items.map(({id}) => store.get(id)))).toEqual(
          items,
        );
        expect(await store.get([...items.map(({id}) => id), 'absent'])).toEqual(
          [...items, null],
        );
        expect(sortBy(await store.list(), 'id')).toEqual(
          sortBy(items.map(rowOf), 'id'),
        );
      }),
      {numRuns: 25},
    ));

  test('replaces an item, with its row and search text', async () => {
    const {store} = create();
    await store.put(course);
    await store.put({...course, title: 'Grid'});
    expect(await store.list()).toMatchObject([{id: 'c', title: 'Grid'}]);
    expect([...(await store.list('searchText'))]).toEqual([
      ['c', 'grid uber kreuz'],
    ]);
  });

  test('gives the newest rows first as the recent ones', async () => {
    const {store} = create();
    await store.put([
      course,
      sampleItem('plan', 'gone'),
      sampleItem('plan', 'new', {updatedAt: '2028-01-01T10:00:00Z'}),
    ]);
    await store.remove('gone');
    expect(await store.list('recent')).toMatchObject([{id: 'new'}, {id: 'c'}]);
  });

  test('empties links to a removed item, and keeps the exercises', async () => {
    const {store} = create();
    await store.put([
      samplePlan('p', ['c', 'r', 'builtin:x']),
      course,
      sampleItem('routine', 'r'),
    ]);
    await store.remove('c');
    expect(await store.get('c')).toBeNull();
    expect(linksOf(await store.get('p'))).toEqual([null, 'r', 'builtin:x']);
  });

  test('stores no link to an item that is gone', async () => {
    const {store} = create();
    await store.put(samplePlan('p', ['gone']));
    expect(linksOf(await store.get('p'))).toEqual([null]);
  });

  test('keeps settings out of the list, and clears them with the rest', async () => {
    const {store} = create();
    await store.put([course, parseSettings({language: 'sv'})]);
    expect(await store.get(SETTINGS_ID)).toMatchObject({language: 'sv'});
    expect(await store.list()).toHaveLength(1);
    await store.clearAll();
    expect([await store.get(SETTINGS_ID), await store.list()]).toEqual([
      null,
      [],
    ]);
  });

  test('rejects an unsound item, and writes none of its batch', async () => {
    const {store} = create();
    await expect(
      store.put([course, {...course, id: 'd', title: ''}]),
    ).rejects.toMatchObject({code: 'missing'});
    expect(await store.list()).toEqual([]);
  });

  test('rejects a put when full, and keeps what it had', async () => {
    const {store, fill} = create();
    await store.put(course);
    fill();
    await expect(store.put({...course, title: 'Lost'})).rejects.toThrow('full');
    expect([await store.get('c'), await store.list()]).toEqual([
      course,
      [rowOf(course)],
    ]);
  });
});
