import {AppState} from 'react-native';
import {sampleItem, samplePlan} from '../../core/library/__tests__/arbitraries';
import {store} from '../../services/storage';
import {openDocument} from '../documentStore';
import {
  addItem,
  deleteAllData,
  deleteItem,
  duplicateItem,
  loadLibrary,
  useLibraryStore,
} from '../libraryStore';
import {useSaveStore} from '../saveQueue';
import {changeSettings} from '../settingsStore';
import {startUp} from '../startUp';
import {useToastStore} from '../toastStore';

jest.mock('../../services/storage', () => ({
  store:
    require('../../services/storage/__tests__/memoryStore').createMemoryStore(),
}));
jest.useFakeTimers();

const wait = ms => jest.advanceTimersByTimeAsync(ms);
const setGoal = (document, goal, options) =>
  document.edit(item => ({...item, goal}), options);
const goalOf = document => document.state.getState().item.goal;
const titles = () => useLibraryStore.getState().rows.map(({title}) => title);

beforeAll(startUp);
beforeEach(async () => {
  store.isFull = false;
  await deleteAllData();
});

test('a save waits for one second without edits', async () => {
  const document = await openDocument('plan', 'p');
  setGoal(document, 'a');
  await wait(900);
  setGoal(document, 'ab');
  await wait(900);
  expect(await store.get('p')).toBeNull();
  await wait(100);
  expect(await store.get('p')).toMatchObject({
    goal: 'ab',
    title: 'Untitled plan 1',
  });
});

test('leaving the editor or the app saves at once', async () => {
  const document = await openDocument('plan', 'p');
  setGoal(document, 'background');
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener('background'),
  );
  await wait(0);
  expect(await store.get('p')).toMatchObject({goal: 'background'});
  setGoal(document, 'left');
  document.close();
  await wait(0);
  expect(await store.get('p')).toMatchObject({goal: 'left'});
});

test('a new item that is never touched leaves nothing', async () => {
  (await openDocument('course', 'c')).close();
  await wait(5000);
  expect([await store.list(), titles()]).toEqual([[], []]);
});

test('a new item takes the default arena and level', async () => {
  changeSettings({defaultArena: '20x40', defaultLevel: 'Advanced'});
  expect((await openDocument('course', 'c')).snapshot()).toMatchObject({
    arenaLengthM: 40,
    level: 'Advanced',
  });
  expect((await openDocument('routine', 'r')).snapshot()).toMatchObject({
    arena: '20x40',
  });
});

test('a failed save keeps the change after the editor is left, and tries again', async () => {
  store.isFull = true;
  const document = await openDocument('routine', 'r');
  setGoal(document, 'Kept');
  document.close();
  await wait(10000);
  expect(useSaveStore.getState().failed).toBe(true);
  expect(titles()).toEqual(['Untitled routine 1']);
  expect(goalOf(await openDocument('routine', 'r'))).toBe('Kept');

  store.isFull = false;
  await wait(3000);
  expect(useSaveStore.getState().failed).toBe(false);
  expect(await store.get('r')).toMatchObject({goal: 'Kept'});
});

test('no waiting save brings back what was deleted', async () => {
  store.isFull = true;
  [sampleItem('course', 'c'), samplePlan('p', ['c'])].forEach(addItem);
  await deleteItem('c');
  expect((await openDocument('plan', 'p')).snapshot().exercises).toMatchObject([
    {linkedId: null},
  ]);
  await deleteAllData();
  store.isFull = false;
  await wait(10000);
  expect([await store.list(), titles()]).toEqual([[], []]);
});

test('undo keeps 50 steps, redo returns them, and both are saved', async () => {
  const document = await openDocument('plan', 'p');
  for (let step = 1; step <= 60; step++) {
    setGoal(document, String(step));
  }
  Array.from({length: 70}, () => document.undo());
  expect(goalOf(document)).toBe('10');
  document.redo();
  await wait(1000);
  expect(await store.get('p')).toMatchObject({goal: '11'});
});

test('edits that share a merge key are one undo step', async () => {
  const document = await openDocument('plan', 'p');
  setGoal(document, 'first');
  ['a', 'ab', 'abc'].forEach(goal =>
    setGoal(document, goal, {mergeKey: 'typing'}),
  );
  document.undo();
  expect(goalOf(document)).toBe('first');
});

test('an edit past a limit is refused with its cause', async () => {
  const document = await openDocument('plan', 'p');
  const exercises = Array(101).fill({});
  expect(document.edit(item => ({...item, exercises}))).toBe(false);
  expect(useToastStore.getState().toast.message).toBe(
    'A plan can have 100 exercises at most.',
  );
  expect(document.snapshot().exercises).toEqual([]);
});

test('a duplicate is an item of its own', async () => {
  await store.put(sampleItem('course', 'Grid', {goal: 'Same'}));
  await loadLibrary();
  await duplicateItem('Grid');
  await wait(0);
  expect(await store.list()).toMatchObject([
    {title: 'Grid (copy)', goal: 'Same'},
    {title: 'Grid'},
  ]);
});

test('opening an item mends its stale row', async () => {
  await store.put(sampleItem('course', 'c'));
  await loadLibrary();
  await store.put(sampleItem('course', 'c', {title: 'True title'}));
  await openDocument('course', 'c');
  expect(titles()).toEqual(['True title']);
});
