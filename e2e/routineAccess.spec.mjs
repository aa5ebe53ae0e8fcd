import {expectAccessible} from './support/access.mjs';
import {button, closeSheet, openItem} from './support/app.mjs';
import {centreOf} from './support/finger.mjs';
import {
  chooseMovement,
  longRoutine,
  radio,
  routineOf,
  selectRow,
} from './support/routine.mjs';
import {expect, test} from './support/test.mjs';

test.use({viewport: {width: 360, height: 640}});

test('fields that do not all fit start at the first, and say that more follow', async ({
  page,
  finger,
}) => {
  await openItem(page, routineOf('Small', [['collected-trot', 'A D']]));
  await button(page, 'Add movement').tap();
  await chooseMovement(page, 'Lateral work', 'Zig-zag');
  await expect(radio(page, 'Canter')).toBeInViewport({ratio: 0.98});
  await expect(page.getByTestId('more-below')).toBeVisible();
  await expect(page.getByTestId('more-above')).toHaveCount(0);

  const from = await centreOf(radio(page, '4 m'));
  await finger.drag(from, {x: from.x, y: from.y - 120});
  await expect(button(page, /one more$/)).toBeInViewport({ratio: 0.98});
  await expect(page.getByTestId('more-above')).toBeVisible();
  await expect(page.getByTestId('more-below')).toHaveCount(0);
});

test("the editor's sheets pass an accessibility check", async ({page}) => {
  await openItem(page, {...longRoutine(3), freestyle: true, targetSec: 10});
  const check = async (...names) => {
    for (const name of names) {
      await button(page, name).tap();
      await expectAccessible(page);
    }
    await closeSheet(page);
  };
  await check('Music sections', 'Add section');
  await check('My horse’s pace');
  await selectRow(page, 1);
  await check('More actions', 'Repeat on the other rein');
  await selectRow(page, 3);
  await button(page, 'Edit').tap();
  await button(page, 'More options').tap();
  await radio(page, 'In travers').tap();
  await expectAccessible(page);
});
