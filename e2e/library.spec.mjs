import {expectAccessible} from './support/access.mjs';
import {
  addItems,
  button,
  closeSheet,
  createItem,
  designFile,
  field,
  goBack,
  item,
  libraryRow,
  openFile,
  openTab,
  shownText,
} from './support/app.mjs';
import {centreOf} from './support/finger.mjs';
import {expect, test} from './support/test.mjs';

const course = (title, fields) =>
  item('course', title, {arenaWidthM: 20, arenaLengthM: 40, ...fields});
const rows = page => page.getByTestId('library-row');
const dialog = page => page.getByRole('dialog');
const search = (page, text) => page.getByRole('searchbox').fill(text);

const filter = async (page, name, choice) => {
  await button(page, new RegExp(`^${name}:`)).tap();
  await dialog(page).getByRole('radio', {name: choice}).tap();
};

test('check 1: empty library', async ({page}) => {
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  for (const name of ['New course', 'New routine', 'New plan', 'Open file']) {
    await expect(button(page, name)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'New').tap();
  await expectAccessible(page);
});

test('an untouched item leaves nothing, and untitled ones are numbered', async ({
  page,
}) => {
  await createItem(page, 'routine');
  await goBack(page);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();

  for (const goal of ['First', 'Second']) {
    await createItem(page, 'routine');
    await button(page, 'Details').tap();
    await field(dialog(page), 'Goal').fill(goal);
    await closeSheet(page);
    await goBack(page);
  }
  await expect(rows(page)).toHaveText([
    /Untitled routine 2Second/,
    /Untitled routine 1First/,
  ]);
});

test('search ignores case and accents, and filters combine', async ({page}) => {
  await addItems(page, [
    course('Grid', {
      level: 'Novice',
      focus: ['jumping'],
      description: 'Vor der Kür',
    }),
    course('Field', {level: 'Advanced', focus: ['jumping'], arenaWidthM: 60}),
    item('routine', 'Kür', {level: 'Novice', arena: '20x40'}),
  ]);
  await page.reload();
  await search(page, 'KUR');
  await expect(rows(page)).toHaveCount(2);
  await search(page, '');
  await filter(page, 'Level', 'Novice');
  await filter(page, 'Arena', '20×40');
  await expect(rows(page)).toHaveCount(2);
  await filter(page, 'Focus', 'Jumping');
  await expect(rows(page)).toHaveText([/Grid/]);
  await expectAccessible(page);
  await filter(page, 'Type', 'Plan');
  await button(page, 'Show everything').tap();
  await expect(rows(page)).toHaveCount(3);
});

test('a swipe offers duplicate and delete, and delete asks first', async ({
  page,
  finger,
}) => {
  await addItems(page, [course('Grid')]);
  const swipeAndTap = async name => {
    const row = rows(page).first();
    const {x, y} = await centreOf(row);
    // Chromium swallows a tap that follows a flick, so the finger rests first.
    await finger.drag({x: x + 90, y}, {x: x - 90, y}, {holdMs: 200});
    await button(row, name).tap();
  };
  await swipeAndTap('Duplicate');
  await expect(rows(page)).toHaveText([/Grid \(copy\)/, /Grid/]);
  await swipeAndTap('Delete');
  await button(dialog(page), 'Cancel').tap();
  await expect(rows(page)).toHaveCount(2);

  await button(page, 'More for Grid').tap();
  await expectAccessible(page);
  await button(dialog(page), 'Delete').tap();
  await expect(dialog(page)).toContainText('Delete “Grid”?');
  await button(dialog(page), 'Delete').tap();
  await expect(rows(page)).toHaveCount(1);
  await page.reload();
  await expect(rows(page)).toHaveText([/Grid \(copy\)/]);
});

test('a large library draws only the rows in view', async ({page}) => {
  await addItems(
    page,
    Array.from({length: 1200}, (_, index) => course(`Course ${index}.`)),
  );
  expect(await rows(page).count()).toBeLessThan(50);
  await search(page, '1199.');
  await expect(rows(page)).toHaveText([/Course 1199/]);
});

test('the list follows a jump, keeps its place, and starts a search at the top', async ({
  page,
}) => {
  await addItems(
    page,
    Array.from({length: 300}, (_, index) =>
      course(`Course ${index}.`, {id: `c${index + 100}`}),
    ),
  );
  const list = page.getByTestId('library-list');
  await list.evaluate(view => view.scrollBy(0, 1e6));
  const last = libraryRow(page, 'Course 299.');
  await expect(last).toBeInViewport();
  // Opened as the scrolling ends, so that the hidden list gets its last scroll event.
  await list.evaluate(view => {
    view.scrollBy(0, -1);
    requestAnimationFrame(() => view.querySelector('button').click());
  });
  await page.waitForTimeout(300);
  await goBack(page);
  await expect(last).toBeInViewport();
  await openTab(page, 'Settings');
  await expect(last).toBeHidden();
  await openTab(page, 'Library');
  await expect(last).toBeInViewport();
  await search(page, '2');
  await expect(libraryRow(page, 'Course 2.')).toBeInViewport();
});

test('tabs, choices and rows work from the keyboard', async ({page}) => {
  await addItems(page, [course('Grid')]);
  await page.getByRole('tab', {name: 'Settings'}).press('Enter');
  const level = page.getByRole('radio', {name: 'Advanced'});
  await level.press('Space');
  await expect(level).toBeChecked();
  await page.getByRole('tab', {name: 'Library'}).press('Space');
  await button(page, /^Grid,/).press('Enter');
  await expect(field(page, 'Title')).toHaveValue('Grid');
});

test('a swipe after scrolling takes the row under the finger', async ({
  page,
  finger,
}) => {
  await addItems(
    page,
    Array.from({length: 30}, (_, index) =>
      course(`Course ${index}.`, {id: `c${index + 10}`}),
    ),
  );
  await finger.drag({x: 200, y: 560}, {x: 204, y: 240}, {holdMs: 200});
  const row = libraryRow(page, 'Course 6.');
  const {x, y} = await centreOf(row);
  expect(y).toBeLessThan(560);
  await finger.drag({x: x + 90, y}, {x: x - 90, y}, {holdMs: 200});
  await button(row, 'Delete').tap();
  await expect(dialog(page)).toContainText('Delete “Course 6.”?');
});

test('a file never overwrites, and a refused one changes nothing', async ({
  page,
}) => {
  const grid = course('Grid');
  await addItems(page, [grid]);
  await openFile(page, `\uFEFF${designFile([grid])}\r\n`);
  await expect(shownText(page, /already in your library/)).toBeVisible();
  await addItems(page, [{...grid, goal: 'Changed elsewhere'}]);
  await expect(libraryRow(page, 'Grid')).toHaveCount(2);

  const refusals = [
    [
      designFile([course('Sound'), course('Huge', {arenaWidthM: 255})]),
      /Item 2, “Huge”.*arenaWidthM is 255/,
    ],
    [designFile([course('Cut')]).slice(0, -20), /cut short/],
    ['name;height\r\n', /not a design file/],
  ];
  for (const [content, cause] of refusals) {
    await openFile(page, content);
    await expect(dialog(page)).toContainText(cause);
    await closeSheet(page);
  }
  await page.reload();
  await expect(rows(page)).toHaveCount(2);
});

test("the browser's back button leaves an editor and saves", async ({page}) => {
  await createItem(page, 'course', 'Kept');
  await page.goBack();
  await expect(libraryRow(page, 'Kept')).toBeVisible();
  await page.goForward();
  await expect(field(page, 'Title')).toHaveValue('Kept');
});
