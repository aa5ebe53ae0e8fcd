import {
  button,
  closeSheet,
  field,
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
} from './support/course.mjs';
import {centreOf} from './support/finger.mjs';
import {expect, test} from './support/test.mjs';

test('a freehand circle measures its circumference, and keeps its gait, colour and strides', async ({
  page,
  finger,
}) => {
  await openItem(page, courseWith([]));
  const at = await arenaOnScreen(page);
  const round = step =>
    at(
      10 + 8 * Math.cos((step * Math.PI) / 30),
      20 + 8 * Math.sin((step * Math.PI) / 30),
    );
  await button(page, 'Draw line').tap();
  await finger.down(round(0));
  for (let step = 1; step <= 60; step++) {
    await finger.move(round(step));
  }
  await finger.up();
  await button(page, 'Done').tap();
  await button(page, 'Edit').tap();
  await page.getByRole('radio', {name: 'Purple'}).tap();
  await page.getByRole('radio', {name: 'Trot'}).tap();
  await field(page, 'Strides (optional)').fill('18');
  await closeSheet(page);
  await goBack(page);

  await libraryRow(page, 'Course').tap();
  const lengthM = parseFloat(
    await page.getByTestId('course-route').innerText(),
  );
  expect(Math.abs(lengthM / (Math.PI * 16) - 1)).toBeLessThan(0.01);
  await expect(canvasOf(page).locator('[stroke="#7E30C4"]')).not.toHaveCount(0);
  await tap(page, round(15));
  await expect(shownText(page, 'Trot · 18 strides')).toBeVisible();
});

test('a line’s point is moved, the line extended, and then deleted', async ({
  page,
  finger,
}) => {
  await openItem(page, courseWith([]));
  const at = await arenaOnScreen(page);
  await button(page, 'Draw line').tap();
  await tap(page, at(5, 5));
  await tap(page, at(5, 15));
  await button(page, 'Done').tap();
  await finger.drag(at(5, 15), at(5, 25));
  await expect(heading(page, '20 m')).toBeVisible();
  await button(page, 'Extend').tap();
  await finger.drag(at(5, 25), at(5, 35));
  await button(page, 'Done').tap();
  await expect(heading(page, '30 m')).toBeVisible();
  await button(page, 'Delete').tap();
  await expect(page.getByTestId('course-route')).toHaveText('0 m');
});

test('a fence is moved and turned, each in one undo step, and stays inside', async ({
  page,
  finger,
}) => {
  await openItem(page, courseWith([{x: 10, y: 20}]));
  const at = await arenaOnScreen(page);
  await finger.drag(at(10, 20), at(22, 10));
  const middle = at(17.65, 10);
  await finger.drag(
    {x: middle.x, y: middle.y - 53},
    {x: middle.x - 80, y: middle.y + 3},
  );
  await button(page, 'Close').tap();
  expect(await poseOf(page, /^Vertical/)).toEqual([17.65, 10, 270]);
  await button(page, 'Undo').tap();
  expect(await poseOf(page, /^Vertical/)).toEqual([17.65, 10, 0]);
  await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a cancelled drag, a second finger and a drop back on the library change nothing', async ({
  page,
  finger,
}) => {
  await openItem(page, courseWith([{x: 10, y: 20}]));
  const at = await arenaOnScreen(page);
  await button(page, 'Obstacles').tap();
  const tile = await centreOf(button(page, 'Vertical'));
  await finger.down(tile);
  await finger.slide([tile], [at(4, 8)]);
  await expect(page.getByTestId('course-readout')).toHaveText(/^4 m across/);
  await finger.slide([at(4, 8)], [tile]);
  await finger.up();

  await finger.down(at(10, 20));
  await finger.slide([at(10, 20)], [at(10, 30)]);
  await expect(page.getByTestId('course-readout')).toHaveText(/30 m along/);
  await finger.cancel();
  await expect(page.getByTestId('course-readout')).toBeHidden();

  await finger.down(at(10, 20));
  await finger.slide([at(10, 20)], [at(10, 24)]);
  await finger.down(at(10, 24), at(10, 14));
  await finger.slide([at(10, 24), at(10, 14)], [at(10, 30), at(10, 8)]);
  await finger.up();
  await expect(button(page, 'Show the whole arena')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('pinch, pan and fit move the view, and a drag while zoomed keeps to scale', async ({
  page,
  finger,
}) => {
  await openItem(page, courseWith([{x: 10, y: 20}]));
  const at = await arenaOnScreen(page);
  await finger.pinch([at(10, 16), at(10, 24)], [at(10, 12), at(10, 28)]);
  await finger.drag(at(4, 30), at(4, 24));
  await finger.drag(at(10, 14), at(14, 24));
  await button(page, 'Show the whole arena').tap();
  await expect(button(page, 'Show the whole arena')).toBeHidden();
  await button(page, 'Close').tap();
  expect(await poseOf(page, /^Vertical/)).toEqual([12, 25, 0]);
});

test('the mouse drags from the library once, and the wheel zooms', async ({
  page,
}) => {
  await openItem(page, courseWith([]));
  const at = await arenaOnScreen(page);
  await button(page, 'Obstacles').click();
  await button(page, 'Planks').hover();
  await page.mouse.down();
  await page.mouse.move(at(8, 25).x, at(8, 25).y, {steps: 12});
  await page.mouse.up();
  await page.mouse.wheel(0, -300);
  await expect(button(page, 'Show the whole arena')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByTestId('course-fences')).toHaveText('1');
  expect(await poseOf(page, /^Planks/)).toEqual([8, 25, 0]);
});
