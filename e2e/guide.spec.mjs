import {expectAccessible} from './support/access.mjs';
import {
  button,
  field,
  goBack,
  libraryRow,
  openTab,
  shownText,
} from './support/app.mjs';
import {centreOf} from './support/finger.mjs';
import {choose, openGuide, option} from './support/guide.mjs';
import {expect, test} from './support/test.mjs';

const figures = scope => scope.getByTestId(/^lateral-(angle|bend|tracks)$/);
const heading = (page, name) => page.getByRole('heading', {name, exact: true});
const picture = page =>
  page.getByRole('img', {name: /seen from above/, includeHidden: true}).first();

// How many different pictures a dozen frames show.
const picturesShown = async page =>
  picture(page).evaluate(async view => {
    const seen = new Set();
    for (let frame = 0; frame < 12; frame++) {
      await new Promise(requestAnimationFrame);
      seen.add(view.innerHTML);
    }
    return seen.size;
  });
const expectMoving = page =>
  expect.poll(() => picturesShown(page)).toBeGreaterThan(3);
const expectStill = page => expect.poll(() => picturesShown(page)).toBe(1);

test('a movement loops with its measures, on either side and in its own gaits', async ({
  page,
}) => {
  await openGuide(page);
  await expect(heading(page, 'Shoulder-in left')).toBeVisible();
  await expect(figures(page)).toHaveText(['30°', 'Left', '3']);
  await expectMoving(page);

  await choose(page, 'Walk', 'Renvers', 'Right');
  await expect(
    shownText(page, 'Collected walk · On the left rein'),
  ).toBeVisible();
  await expect(figures(page)).toHaveText([/3\d°/, 'Right', '4']);
  await expect(heading(page, 'Master this first')).toBeVisible();

  await choose(page, 'Half-pass');
  await expect(option(page, 'Walk')).toHaveCount(0);
  await expect(option(page, 'Trot')).toBeChecked();

  const slow = page.getByRole('switch', {name: 'Slow motion'});
  await slow.tap();
  await expect(slow).toBeChecked();
  await expectMoving(page);
  await button(page, 'Pause').tap();
  await choose(page, 'Canter');
  await expectStill(page);
});

test('the aids change sides with the bend', async ({page}) => {
  await openGuide(page);
  await choose(page, 'Renvers', 'Right', 'Aids');
  await expect(page.getByTestId('edge-right')).toContainText('Inside');
  const markX = async aid => (await centreOf(page.getByTestId(`aid-${aid}`))).x;
  expect(await markX('insideLeg')).toBeGreaterThan(await markX('outsideLeg'));

  await page.getByRole('checkbox', {name: /^Outside leg \(left\)/}).tap();
  await expect(page.getByTestId('aid-outsideLeg')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('aid-insideLeg')).not.toHaveCSS('opacity', '1');

  await choose(page, 'Left');
  await expect(page.getByTestId('edge-left')).toContainText('Inside');
  expect(await markX('insideLeg')).toBeLessThan(await markX('outsideLeg'));
});

test('a fault stands beside the correct horse, with its cure', async ({
  page,
}) => {
  await openGuide(page);
  await choose(page, 'Half-pass', 'Faults', 'Wrong bend');
  await expect(
    page.getByTestId('horse-1').getByTestId('lateral-bend'),
  ).toHaveText('Left');
  await expect(
    page.getByTestId('horse-2').getByTestId('lateral-bend'),
  ).toHaveText('Right');
  await expect(shownText(page, /^Stop going sideways/)).toBeVisible();

  await choose(page, 'Shoulder-in');
  await expect(option(page, 'Neck bend only')).toBeChecked();
  await expect(figures(page.getByTestId('horse-2'))).toHaveText([
    /^\d°/,
    'Straight',
    '2',
  ]);
});

test('any two movements can be compared', async ({page}) => {
  await openGuide(page);
  await choose(page, 'Half-pass', 'Compare');
  await button(page, 'Second horse: Travers left').tap();
  await choose(page.getByRole('dialog'), 'Leg-yield');
  await expect(button(page, 'Second horse: Leg-yield left')).toBeVisible();
  await expect(shownText(page, /^Both cross the arena/)).toBeVisible();
  await expect(page.getByTestId('lateral-bend')).toHaveText([
    'Left',
    'Straight',
  ]);

  await choose(page, 'Shoulder-in / Renvers');
  await expect(button(page, 'Second horse: Renvers right')).toBeVisible();
  await expectMoving(page);
});

test('an exercise plays, leads back to the guide, and copies into the Library', async ({
  page,
}) => {
  await openGuide(page);
  await choose(page, 'Exercises');
  await button(page, 'Play First shoulder-fore').tap();
  await button(page, 'Pause').tap();
  await button(page, 'Next movement').tap();
  await button(page, /open the guide$/).tap();
  await expect(heading(page, 'Shoulder-fore left')).toBeVisible();
  await goBack(page);
  await goBack(page);

  await button(page, 'Copy to Library: Leg-yield to the wall').tap();
  await button(page, 'Open').tap();
  await expect(field(page, 'Title')).toHaveValue('Leg-yield to the wall');
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Library');
  await expect(libraryRow(page, 'Leg-yield to the wall')).toHaveCount(1);
});

test('the loop rests while another screen is in front', async ({page}) => {
  await openGuide(page);
  await button(page, 'Play Volte into shoulder-in').tap();
  await expect(button(page, 'Next movement')).toBeVisible();
  await expectStill(page);
  await goBack(page);
  await expectMoving(page);
});

test.describe('with reduced motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('nothing moves until Play is pressed', async ({page}) => {
    await openGuide(page);
    await expectStill(page);
    await choose(page, 'Compare');
    await expectStill(page);
    await button(page, 'Play').tap();
    await expectMoving(page);
  });
});

test('every part of the guide passes an accessibility scan', async ({page}) => {
  await openGuide(page);
  await button(page, 'Pause').tap();
  for (const part of ['About', 'Aids', 'Faults', 'Compare', 'Exercises']) {
    await choose(page, part);
    await expectAccessible(page);
  }
  await choose(page, 'Compare');
  await button(page, /^First horse/).tap();
  await expectAccessible(page);
});

test('the chosen movement moves clear of the edge', async ({page}) => {
  await page.setViewportSize({width: 360, height: 640});
  await openGuide(page);
  await choose(page, 'Half-pass');
  await expect(option(page, 'Shoulder-fore')).toBeInViewport({ratio: 0.9});
  await expect(option(page, 'Half-pass')).toBeInViewport({ratio: 1});
});
