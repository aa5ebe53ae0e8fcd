import {expectAccessible} from './support/access.mjs';
import {
  button,
  createItem,
  goBack,
  openItem,
  shownText,
} from './support/app.mjs';
import {
  chooseMovement,
  library,
  panel,
  points,
  radio,
  routineOf,
  row,
  rows,
} from './support/routine.mjs';
import {expect, test} from './support/test.mjs';

const TO_H = [['working-trot', 'M C H']];

const startAdding = async (page, group, name) => {
  await button(page, 'Add movement').tap();
  await chooseMovement(page, group, name);
};

test('check 8: lateral options', async ({page}) => {
  await createItem(page, 'routine');
  await startAdding(page, 'Lateral work', 'Half-pass');
  const gaits = page.getByRole('radiogroup', {name: 'Gait'}).getByRole('radio');
  await expect(gaits).toHaveText(['Trot', 'Canter']);

  await button(page, /Choose another movement/).tap();
  await chooseMovement(page, 'Lateral work', 'Renvers');
  await expect(gaits).toHaveText(['Walk', 'Trot', 'Canter']);
  await radio(page, 'Working').tap();
  await radio(page, 'Canter').tap();
  await button(points(page), 'X').tap();
  await expect(row(page, 1)).toContainText('Collected canter');
  await expect(radio(page, 'Working')).toHaveCount(0);
});

const MOVEMENTS = {
  trot: ['Trot', 'Collected trot'],
  walk: ['Walk', 'Medium walk'],
  free: ['Walk', 'Free walk'],
  canter: ['Canter', 'Collected canter'],
  salute: ['Halts, turns', 'Halt and salute'],
  volte: ['Figures', 'Volte'],
  diagonal: ['Figures', 'Diagonal'],
  shoulderIn: ['Lateral work', 'Shoulder-in'],
  travers: ['Lateral work', 'Travers'],
  renvers: ['Lateral work', 'Renvers'],
  halfPass: ['Lateral work', 'Half-pass'],
};

const FORTY_STEPS = `
  trot X, salute, trot C, trot M, shoulderIn B, volte, travers F, trot A,
  trot D, halfPass B, trot M, trot H, shoulderIn E, volte, travers K, trot A,
  trot D, halfPass E, trot H, trot M, renvers F, trot K, diagonal M, trot H,
  renvers K, walk A, walk F, free S, walk H, walk C, canter M, volte,
  halfPass X, canter A, canter K, travers E, canter H, trot C, trot X, salute`
  .split(',')
  .map(step => step.trim().split(' '));

test('forty steps are entered by touch alone, in four taps each or fewer, and played', async ({
  page,
}) => {
  test.slow();
  await createItem(page, 'routine');
  const counts = await page.evaluateHandle(() => {
    const seen = {pointerup: 0, keydown: 0};
    for (const type of Object.keys(seen)) {
      window.addEventListener(type, () => (seen[type] += 1), true);
    }
    return seen;
  });

  for (const [index, [movement, end]] of FORTY_STEPS.entries()) {
    await button(page, index ? 'Next movement' : 'Add movement').tap();
    await chooseMovement(page, ...MOVEMENTS[movement]);
    if (end) {
      await button(points(page), end).tap();
    }
    await expect(row(page, index + 1)).toBeVisible();
    if (await button(panel(page), 'Raise the level').count()) {
      await button(panel(page), 'Raise the level').tap();
    }
    await expect(panel(page).getByTestId(/step-(fault|advice)/)).toHaveCount(0);
  }
  await button(page, 'Done').tap();

  const {pointerup, keydown} = await counts.jsonValue();
  expect(FORTY_STEPS).toHaveLength(40);
  expect(pointerup / 40).toBeLessThanOrEqual(4);
  expect(keydown).toBe(0);
  await expect(page.getByRole('img', {name: /to the left/})).toHaveText([
    '24 mShoulder-in24 m',
    '24 mTravers48 m',
    '48 mRenvers48 m',
    '26 mHalf-pass52 m',
  ]);

  await button(page, 'Play').tap();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(shownText(page, /^Halt and salute$/).first()).toBeVisible({
    timeout: 30000,
  });
});

test('only ends that can be ridden are offered, and the side is named', async ({
  page,
}) => {
  await openItem(page, routineOf('Wall', TO_H));
  await startAdding(page, 'Lateral work', 'Half-pass');
  await expect(button(points(page), 'X')).toBeVisible();
  await expect(button(points(page), /^[SEVKGM]$/)).toHaveCount(0);

  await button(page, /Choose another movement/).tap();
  await chooseMovement(page, 'Lateral work', 'Renvers');
  await button(points(page), 'E').tap();
  await expect(panel(page)).toContainText('Renvers right, on the left rein');
  await expect(page.getByRole('radiogroup', {name: 'Side'})).toHaveCount(0);
});

test('points between letters and on a quarter line are tapped and read in words', async ({
  page,
}) => {
  await openItem(page, routineOf('Points', TO_H));
  await startAdding(page, 'Walk', 'Medium walk');
  await radio(page, 'In between').tap();
  await button(points(page), 'Between E and S').tap();
  await expect(row(page, 2)).toContainText('H → between E and S');

  await radio(page, /^Via/).tap();
  await button(points(page), 'S').tap();
  await radio(page, /^End/).tap();
  await radio(page, 'Quarter lines').tap();
  await button(points(page), 'Between X and E').tap();
  await expect(row(page, 2)).toContainText('H → S → between X and E');
});

test('a step without its end leaves nothing, and undo closes the step it removes', async ({
  page,
}) => {
  await openItem(page, routineOf('Drafts', TO_H));
  await startAdding(page, 'Trot', 'Medium trot');
  await button(page, 'Cancel').tap();
  await expect(button(page, 'Undo')).toBeDisabled();

  await startAdding(page, 'Figures', 'Circle');
  await expect(row(page, 2)).toContainText('At H · 12 m');
  await button(page, 'Undo').tap();
  await expect(panel(page)).toHaveCount(0);
  await expect(rows(page)).toHaveCount(1);
});

test('the library is searched without accents, and leads to the guide and back', async ({
  page,
}) => {
  await createItem(page, 'routine');
  await button(page, 'Add movement').tap();
  await library(page).getByRole('searchbox').fill(' RÉNVERS');
  await expect(button(library(page), 'Travers')).toHaveCount(0);
  await button(page, 'Guide: Renvers').tap();
  await expect(library(page)).toBeHidden();
  await goBack(page);
  await expect(button(library(page), 'Renvers')).toBeVisible();
});

test('on a small phone the library and a step pass an accessibility check', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await openItem(page, routineOf('Small', TO_H));
  await button(page, 'Add movement').tap();
  await expectAccessible(page);
  await chooseMovement(page, 'Figures', 'Circle');
  for (const control of [
    radio(page, 'Walk'),
    radio(page, '10 m'),
    button(points(page), 'A'),
    button(page, 'Done'),
  ]) {
    await expect(control).toBeInViewport({ratio: 0.98});
  }
  await expectAccessible(page);
  await button(page, 'Done').tap();
  await expectAccessible(page);
});
