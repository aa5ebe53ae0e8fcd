import {expectAccessible} from './support/access.mjs';
import {button, closeSheet, openItem} from './support/app.mjs';
import {longRoutine, radio, routineOf, row} from './support/routine.mjs';
import {play} from './support/simulation.mjs';
import {expect, test} from './support/test.mjs';

// The editor turns Play off for these routines, so its action is called past the button.
const playAnyway = page =>
  button(page, 'Play').evaluate(element => {
    let fiber =
      element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while (!fiber.memoizedProps.actions) {
      fiber = fiber.return;
    }
    fiber.memoizedProps.actions.play(0);
  });

test('a blocked routine leads back to its step', async ({page}) => {
  const routine = longRoutine(40);
  routine.steps[31].movementKey = 'half-pass';
  await openItem(page, routine);
  await playAnyway(page);
  await expect(page.getByText("Movement 32 can't be ridden")).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show this movement').tap();
  await expect(button(row(page, 32), 'Make it travers')).toBeInViewport();
  await expect(button(row(page, 32), 'Edit')).toBeVisible();
});

test('an empty routine leads back to the editor', async ({page}) => {
  await openItem(page, routineOf('Empty', []));
  await playAnyway(page);
  await expect(page.getByText('Nothing to ride yet')).toBeVisible();
  await button(page, 'Add movements').tap();
  await expect(button(page, 'Add movement')).toBeVisible();
});

test('both views and the list pass an accessibility check on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await play(page, {
    ...longRoutine(4),
    freestyle: true,
    targetSec: 30,
    musicSections: [{id: 'm', name: 'Fanfare', startSec: 0, endSec: 20}],
  });
  await button(page, 'Pause').tap();
  await button(page, 'Next movement').tap();
  await expectAccessible(page);
  await radio(page, 'Close-up').tap();
  await expectAccessible(page);
  await button(page, 'Movements').tap();
  await expectAccessible(page);
  await closeSheet(page);
});

test.describe('with a mouse', () => {
  test.use({
    viewport: {width: 1280, height: 800},
    hasTouch: false,
    isMobile: false,
  });

  test('the shortcuts pass an accessibility check', async ({page}) => {
    await openItem(page, longRoutine(4));
    await button(page, 'Play').click();
    await button(page, 'Pause').click();
    await button(page, /shortcuts/).click();
    await expectAccessible(page);
  });
});
