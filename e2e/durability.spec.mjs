import {
  addItems,
  button,
  createItem,
  field,
  goBack,
  item,
  libraryRow,
  openTab,
  shownText,
} from './support/app.mjs';
import {fillStorage, storedValues} from './support/storage.mjs';
import {expect, test} from './support/test.mjs';

const SAVE_FAILED = "Couldn't save – free up space";

const anotherTab = async (context, appUrl) => {
  const tab = await context.newPage();
  await tab.goto(appUrl);
  return tab;
};

const storedText = async page => Object.values(await storedValues(page)).join();

test('an edit survives a reload straight after it', async ({page}) => {
  await createItem(page, 'course', 'Last second');
  await page.reload();
  await expect(libraryRow(page, 'Last second')).toBeVisible();
  expect(await storedText(page)).toContain('Last second');
});

test('an edit survives its tab being closed straight after it', async ({
  context,
  appUrl,
  page,
}) => {
  await createItem(page, 'plan', 'Closing time');
  await Promise.all([
    page.waitForEvent('close'),
    page.close({runBeforeUnload: true}),
  ]);
  await expect(
    libraryRow(await anotherTab(context, appUrl), 'Closing time'),
  ).toBeVisible();
});

test('full storage is shown, keeps the change and recovers', async ({page}) => {
  const freeSpace = await fillStorage(page);
  await createItem(page, 'routine', 'No room');
  await expect(shownText(page, SAVE_FAILED)).toBeVisible();
  await goBack(page);
  await expect(shownText(page, SAVE_FAILED)).toBeVisible();
  await libraryRow(page, 'No room').tap();
  await expect(field(page, 'Title')).toHaveValue('No room');
  expect(await storedText(page)).not.toContain('No room');

  await freeSpace();
  await expect(shownText(page, SAVE_FAILED)).toBeHidden();
  expect(await storedText(page)).toContain('No room');
});

test('two tabs keep and see each other’s work', async ({
  context,
  appUrl,
  page,
}) => {
  const other = await anotherTab(context, appUrl);
  await Promise.all([
    createItem(page, 'plan', 'From one'),
    createItem(other, 'course', 'From two'),
  ]);
  await goBack(other);
  await libraryRow(other, 'From one').tap();
  await field(other, 'Title').fill('Renamed in two');
  await expect(field(page, 'Title')).toHaveValue('Renamed in two');

  await goBack(page);
  await expect(page.getByTestId('library-row')).toHaveText([
    /Renamed in two/,
    /From two/,
  ]);
  expect(
    Object.keys(JSON.parse((await storedValues(page))['rows:0'])),
  ).toHaveLength(2);
});

test('a damaged item is reported and kept, and the others open', async ({
  page,
}) => {
  const [sound, harmed] = [item('plan', 'Sound'), item('plan', 'Harmed')];
  await addItems(page, [sound, harmed]);
  const key = `item:${harmed.id}`;
  await storedValues(page, {[key]: '{"version":1,"it', 'rows:0': null});
  await page.reload();

  await libraryRow(page, 'Damaged item').tap();
  await expect(shownText(page, /stored data is damaged/)).toBeVisible();
  await goBack(page);
  await libraryRow(page, 'Sound').tap();
  await expect(field(page, 'Title')).toHaveValue('Sound');
  expect((await storedValues(page))[key]).toBe('{"version":1,"it');
});

test('after "Delete all data" no waiting save brings anything back', async ({
  page,
}) => {
  await addItems(page, [item('plan', 'Saved')]);
  const freeSpace = await fillStorage(page);
  await createItem(page, 'course', 'Waiting');
  await goBack(page);
  await openTab(page, 'Settings');
  await button(page, 'Delete all data').tap();
  await button(page, 'Delete everything').tap();
  await expect(shownText(page, 'All data deleted')).toBeVisible();
  await freeSpace();
  await page.reload();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  expect(await storedValues(page)).toEqual({});
});

test('a crash in one screen leaves the others and the data usable', async ({
  page,
  errors,
}) => {
  await addItems(page, [
    item('routine', 'Fragile', {arena: '20x40'}),
    item('plan', 'Sturdy'),
  ]);
  // Only drawing an arena needs a cosine.
  await page.evaluate(() => {
    Math.cos = () => {
      throw new Error('Injected fault');
    };
  });
  await libraryRow(page, 'Fragile').tap();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await goBack(page);
  await libraryRow(page, 'Sturdy').tap();
  await expect(field(page, 'Title')).toHaveValue('Sturdy');
  expect(errors.splice(0)).toContainEqual(
    expect.stringContaining('Injected fault'),
  );
});

test('the browser is asked to keep the library', async ({page}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.reload();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});
