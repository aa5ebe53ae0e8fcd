import {expectAccessible} from './support/access.mjs';
import {
  addItems,
  button,
  createItem,
  goBack,
  item,
  libraryRow,
  openTab,
  shownText,
} from './support/app.mjs';
import {expect, test} from './support/test.mjs';

const choose = (page, name) =>
  page.getByRole('radio', {name, exact: true}).tap();

test('a language applies at once and stays, and leaves the user’s text alone', async ({
  page,
}) => {
  await addItems(page, [
    item('course', 'Settings', {arenaWidthM: 22.5, arenaLengthM: 60}),
  ]);
  await openTab(page, 'Settings');
  await choose(page, 'Deutsch');
  await expect(
    page.getByRole('heading', {name: 'Einstellungen'}),
  ).toBeVisible();
  await page.reload();
  await expect(libraryRow(page, 'Settings')).toContainText(
    '22,5×60 · 1. Jan. 2027',
  );
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

for (const [locale, settings] of [
  ['sv-FI', 'Inställningar'],
  ['pl-PL', 'Settings'],
]) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({locale});
    test(`the first start says "${settings}"`, async ({page}) => {
      await expect(page.getByRole('tab', {name: settings})).toBeVisible();
    });
  });
}

test('new items take the default arena and level', async ({page}) => {
  await openTab(page, 'Settings');
  await choose(page, '20×40');
  await choose(page, 'Advanced');
  await expectAccessible(page);
  await button(page, 'Delete all data').tap();
  await expect(shownText(page, 'Delete all data?')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await createItem(page, 'routine', 'Small');
  await button(page, 'Details').tap();
  await expect(page.getByRole('radio', {name: 'Advanced'})).toBeChecked();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await goBack(page);
  await expect(libraryRow(page, 'Small')).toContainText('20×40');
});
