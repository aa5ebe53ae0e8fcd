import {SETTINGS_ID, parseEntry, readDesignFile} from '../../../core/library';
import {createDevice} from './deviceStorage';
import designFile from './version-1/design-file.json';
import stored from './version-1/stored.json';

// The app wrote both fixtures. Never edit them: users have data just like it.
test('a version 1 design file opens whole', () => {
  expect(
    readDesignFile(JSON.stringify(designFile)).map(parseEntry),
  ).toMatchObject(designFile.items);
});

test('version 1 stored data opens whole', async () => {
  const device = createDevice();
  await device.storage.setMany(stored);
  const store = device.restart();

  expect((await store.list()).map(({title}) => title).sort()).toEqual([
    'Kür sketch',
    'Tuesday',
    'Two fences',
  ]);
  for (const item of designFile.items) {
    expect(await store.get(item.id)).toMatchObject(item);
  }
  expect(await store.get(SETTINGS_ID)).toMatchObject({defaultArena: '20x40'});
});
