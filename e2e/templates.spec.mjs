import {expectAccessible} from './support/access.mjs';
import {
  button,
  closeSheet,
  field,
  goBack,
  libraryRow,
  openTab,
  shownText,
} from './support/app.mjs';
import {expect, test} from './support/test.mjs';

const cards = page => page.getByTestId('template-card');

const filter = async (page, name, value) => {
  await button(page, new RegExp(`^${name}:`)).tap();
  await page.getByRole('radio', {name: value, exact: true}).tap();
};

test.beforeEach(({page}) => openTab(page, 'Templates'));

test('check 9: template copy', async ({page}) => {
  await filter(page, 'Level', 'Beginner');
  await filter(page, 'Focus', 'Transitions');
  await expect(cards(page)).toHaveText(
    Array(3).fill(/^Beginner · Transitions/),
  );
  const card = await cards(page).first().textContent();
  await cards(page).first().tap();
  const lesson = await page.getByRole('dialog').textContent();

  await button(page, 'Use template').tap();
  await expect(field(page, 'Title')).toHaveValue('Stop and go');
  await expect(page.getByTestId('plan-total')).toHaveText('31 min');
  await field(page, 'Title').fill('Tuesday beginners');
  await button(page, 'Walk and halt, 5 min').tap();
  await button(page, 'Delete').tap();
  await goBack(page);

  await expect(cards(page).first()).toHaveText(card);
  await cards(page).first().tap();
  await expect(page.getByRole('dialog')).toHaveText(lesson);
  await closeSheet(page);

  await openTab(page, 'Library');
  await expect(libraryRow(page, 'Tuesday beginners')).toContainText('26 min');
  await page.reload();
  await expect(page.getByTestId('library-row')).toHaveText([
    /Tuesday beginners/,
  ]);
});

test('a template shows its exercises, and looking saves nothing', async ({
  page,
}) => {
  await expect(cards(page).first()).toContainText('31 min · 6 exercises');
  await cards(page).first().tap();
  await expect(page.getByRole('listitem')).toHaveCount(6);
  await expect(page.getByRole('listitem').nth(2)).toContainText(
    'Halt at A, B, C and E',
  );
  await closeSheet(page);
  await openTab(page, 'Library');
  await expect(shownText(page, 'Nothing saved yet')).toBeVisible();
});

test('the list scrolls to its end in a browser that is never idle', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.requestIdleCallback = () => 1;
  });
  await page.reload();
  await openTab(page, 'Templates');
  await filter(page, 'Level', 'Beginner');
  const count = await shownText(page, /^\d+ lessons$/).textContent();
  await cards(page).first().hover();
  const seen = new Set();
  await expect
    .poll(
      async () => {
        (await cards(page).allTextContents()).forEach(text => seen.add(text));
        await page.mouse.wheel(0, 300);
        return `${seen.size} lessons`;
      },
      {intervals: [100]},
    )
    .toBe(count);
});

test('a lateral template plays its exercise from the plan', async ({page}) => {
  await filter(page, 'Level', 'Advanced');
  await filter(page, 'Focus', 'Lateral work');
  await button(page, /^Changing the bend/).tap();
  await button(page, 'Use template').tap();
  await button(page, 'Play animation: Shoulder-in to renvers').tap();
  await expect(button(page, 'Pause').or(button(page, 'Play'))).toBeVisible();
  await goBack(page);
  await expect(field(page, 'Title')).toHaveValue('Changing the bend: renvers');
});

test('the lateral guide opens from the tab', async ({page}) => {
  await button(page, /^Lateral work guide/).tap();
  await expect(cards(page).first()).toBeHidden();
  await expect(shownText(page, /Shoulder-in/).first()).toBeVisible();
  await goBack(page);
  await expect(cards(page).first()).toBeVisible();
});

test('the way from a template to following it has no accessibility faults', async ({
  page,
}) => {
  const controls = [
    cards(page).first(),
    button(page, 'Use template'),
    button(page, /^Walk and halt/),
    button(page, 'Done'),
    button(page, 'Follow'),
    button(page, 'Next exercise'),
  ];
  for (const control of controls) {
    await control.waitFor();
    await expectAccessible(page);
    await control.tap();
  }
});
