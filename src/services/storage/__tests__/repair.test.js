import {Buffer} from 'node:buffer';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {rowOf} from '../../../core/library';
import {sampleItem} from '../../../core/library/__tests__/arbitraries';
import {createDevice, storageIsFull} from './deviceStorage';

const routines = (count, fields) =>
  range(count).map(index => sampleItem('routine', `r${index}`, fields));

const deviceWith = async items => {
  const device = createDevice();
  await device.restart().put(items);
  return device;
};

const listed = async device => sortBy(await device.restart().list(), 'id');

describe.each([
  [
    'missing',
    storage => storage.removeMany(['rows:0', 'texts:1', 'open-page']),
  ],
  [
    'damaged',
    storage =>
      storage.setMany({
        'rows:1': '{"r',
        'texts:0': '[1]',
        'rows:0': '{"r1":7}',
      }),
  ],
])('a %s index', (name, harm) => {
  const items = routines(90);
  const rows = sortBy(items.map(rowOf), 'id');

  test('is rebuilt from the items, once', async () => {
    const device = await deviceWith(items);
    await harm(device.storage);
    expect(await listed(device)).toEqual(rows);
    expect((await device.restart().list('searchText')).size).toBe(90);
    device.beforeWrite = jest.fn();
    await listed(device);
    expect(device.beforeWrite).not.toHaveBeenCalled();
  });

  test('hides nothing while storage is full', async () => {
    const device = await deviceWith(items);
    await harm(device.storage);
    device.beforeWrite = storageIsFull;
    expect(await listed(device)).toEqual(rows);
  });
});

test('a row whose item is gone is not listed', async () => {
  const device = await deviceWith(routines(2));
  await device.storage.removeItem('item:r0');
  expect(await listed(device)).toMatchObject([{id: 'r1'}]);
});

test.each([
  ['{"version":1,"it', 'damagedItem'],
  ['{"version":2,"item":{}}', 'newerVersion'],
])('the unreadable item %s is reported and kept', async (raw, code) => {
  const device = await deviceWith(routines(2));
  await device.storage.setItem('item:r0', raw);
  await device.storage.removeItem('rows:0');
  expect(await listed(device)).toMatchObject([
    {id: 'r0', damaged: true},
    {title: 'r1'},
  ]);
  await expect(device.restart().get('r0')).rejects.toMatchObject({code});
  expect(await device.restart().get(['r0', 'r1'])).toMatchObject([
    {code},
    {title: 'r1'},
  ]);
  expect(await device.storage.getItem('item:r0')).toBe(raw);
  await device.restart().remove('r0');
  expect(await listed(device)).toHaveLength(1);
});

test('a save writes as much with 2,000 items as with 100', async () => {
  const bytesOfSave = async count => {
    const items = routines(count, {description: 'x'.repeat(2000)});
    const device = await deviceWith(items);
    device.beforeWrite = jest.fn();
    await device.restart().put(items[0]);
    return JSON.stringify(device.beforeWrite.mock.calls).length;
  };
  // Only the ids are longer.
  expect((await bytesOfSave(2000)) / (await bytesOfSave(100))).toBeCloseTo(
    1,
    2,
  );
});

test('no value passes 1 MB, even in the script that folds longest', async () => {
  const hangul = count => '한'.repeat(count);
  const {storage} = await deviceWith(
    routines(200, {
      title: hangul(80),
      goal: hangul(200),
      description: hangul(2000),
    }),
  );
  const values = Object.values(
    await storage.getMany(await storage.getAllKeys()),
  );
  expect(
    Math.max(...values.map(value => Buffer.byteLength(value))),
  ).toBeLessThan(1e6);
});
