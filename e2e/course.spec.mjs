import {expectAccessible} from './support/access.mjs';
import {
  button,
  closeSheet,
  createItem,
  goBack,
  libraryRow,
  openItem,
  shownText,
} from './support/app.mjs';
import {
  arenaOnScreen,
  canvasOf,
  courseWith,
  heading,
  poseOf,
  tap,
  type,
} from './support/course.mjs';
import {centreOf} from './support/finger.mjs';
import {expect, test} from './support/test.mjs';

test('check 2: create and find a course', async ({page, finger}) => {
  await createItem(page, 'course', 'Grid A');
  await button(page, 'Obstacles').tap();
  await button(page, 'Cross-pole').tap();
  await button(page, 'Vertical').tap();
  const canvas = await canvasOf(page).boundingBox();
  await finger.drag(await centreOf(button(page, 'Vertical')), {
    x: canvas.x + canvas.width / 2,
    y: canvas.y + 120,
  });
  // No pause: the tap straight after a flick must count.
  await button(page, 'Close').tap();
  await expect(page.getByTestId('course-fences')).toHaveText('3');

  await goBack(page);
  await expect(libraryRow(page, 'Grid A')).toBeVisible();
  const search = page.getByLabel('Search the library');
  await search.fill('oxer');
  await expect(libraryRow(page, 'Grid A')).toBeHidden();
  await search.fill('grid');
  await libraryRow(page, 'Grid A').tap();
  await expect(page.getByTestId('course-fences')).toHaveText('3');
});

test('the obstacles reopen on the category last used', async ({page}) => {
  await createItem(page, 'course');
  await button(page, 'Obstacles').tap();
  await page.getByRole('radio').last().tap();
  await button(page, 'Close').tap();
  await button(page, 'Obstacles').tap();
  await expect(page.getByRole('radio').last()).toBeInViewport();
});

test('check 3: arena resize', async ({page}) => {
  const points = [
    {x: 4, y: 10},
    {x: 4, y: 58},
  ];
  await openItem(
    page,
    courseWith([{x: 10, y: 55}], {
      arenaLengthM: 60,
      lines: [{id: 'line', colour: '#C2500A', points}],
    }),
  );
  await button(page, 'Arena').tap();
  await type(page, 'Length', '40');
  await expect(
    shownText(page, '2 items were moved inside the arena'),
  ).toBeVisible();
  await closeSheet(page);
  await expect(page.getByTestId('course-route')).toHaveText('30 m');
  expect(await poseOf(page, /^Vertical/)).toEqual([10, 39.75, 0]);

  await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
  await expect(page.getByTestId('course-route')).toHaveText('48 m');
  expect(await poseOf(page, /^Vertical/)).toEqual([10, 55, 0]);
});

test('check 4: line length', async ({page, finger}) => {
  await openItem(page, courseWith([]));
  const at = await arenaOnScreen(page);
  await button(page, 'Draw line').tap();
  await tap(page, at(0.1, -0.3));
  await tap(page, at(-0.2, 30.15));
  await expect(heading(page, '30 m')).toBeVisible();

  // The same line again, freehand, with its length showing on the way.
  await finger.down(at(0, 0));
  await finger.slide([at(0, 0)], [at(0, 12)]);
  await expect(page.getByTestId('course-readout')).toHaveText('12 m');
  await finger.slide([at(0, 12)], [at(0, 30)]);
  await finger.up();
  await button(page, 'Done').tap();
  await expect(heading(page, '30 m')).toBeVisible();
  await button(page, 'Close').tap();
  await expect(page.getByTestId('course-route')).toHaveText('60 m');
});

test('a fence takes typed values, is duplicated, and later numbers close up on delete', async ({
  page,
}) => {
  await openItem(page, courseWith([{x: 10, y: 20}]));
  const at = await arenaOnScreen(page);
  await tap(page, at(10, 20));
  await button(page, 'Edit').tap();
  await type(page, 'Height', '1,15 m');
  await type(page, 'Across', ' 6,5 ');
  await type(page, 'Angle', '-45°');
  await type(page, 'Along', '99');
  await expect(shownText(page, 'Enter a value from 0 to 40.')).toBeVisible();
  await type(page, 'Along', '30');
  await closeSheet(page);
  await button(page, 'Duplicate').tap();
  await expect(shownText(page, 'No. 2 · 115 cm')).toBeVisible();
  await button(page, 'Close').tap();
  expect(await poseOf(page, /No\. 1/)).toEqual([6.5, 30, 315]);

  await tap(page, at(6.5, 30));
  await button(page, 'Delete').tap();
  await button(page, 'List').tap();
  await expect(button(page, /^Vertical/)).toHaveText(/No\. 1/);
});

test('every panel and sheet is accessible', async ({page}) => {
  const points = [
    {x: 4, y: 10},
    {x: 4, y: 30},
  ];
  await openItem(
    page,
    courseWith([{x: 10, y: 20}], {
      lines: [{id: 'line', colour: '#C2500A', points}],
    }),
  );
  const visit = async (...names) => {
    for (const name of names) {
      await button(page, name).tap();
      await expectAccessible(page);
    }
  };
  await visit('Obstacles', 'Close', 'Draw line');
  await button(page, 'Cancel').tap();
  await visit('Arena');
  await closeSheet(page);
  for (const row of [/^Vertical/, /^Riding line/]) {
    await visit('List', row, 'Edit');
    await closeSheet(page);
    await button(page, 'Close').tap();
  }
});

test('on a phone held sideways, the tools stand beside the arena', async ({
  page,
}) => {
  await openItem(page, courseWith([]));
  await page.setViewportSize({width: 844, height: 390});
  await expect
    .poll(async () => (await canvasOf(page).boundingBox()).height)
    .toBeGreaterThan(250);
  await expect(button(page, 'List')).toBeInViewport({ratio: 1});
});
