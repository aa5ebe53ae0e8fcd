import {button, closeSheet, field, item} from './app.mjs';

// The room that the fitted arena leaves round itself for its metre marks.
const MARGIN_PX = 28;

export const canvasOf = page => page.getByRole('img', {name: /^Course plan/});

/** Gives `at(x, y)`: where a spot of the fitted arena, in metres, lies on the screen. */
export const arenaOnScreen = async (page, widthM = 20, lengthM = 40) => {
  await canvasOf(page).locator('svg').first().waitFor();
  const box = await canvasOf(page).boundingBox();
  const pxPerM = Math.min(
    (box.width - 2 * MARGIN_PX) / widthM,
    (box.height - 2 * MARGIN_PX) / lengthM,
  );
  return (x, y) => ({
    x: box.x + box.width / 2 + (x - widthM / 2) * pxPerM,
    y: box.y + box.height / 2 - (y - lengthM / 2) * pxPerM,
  });
};

export const courseWith = (obstacles, fields = {}) =>
  item('course', 'Course', {
    arenaWidthM: 20,
    arenaLengthM: 40,
    obstacles: obstacles.map((obstacle, index) => ({
      id: `fence-${index}`,
      libraryKey: 'vertical',
      heightCm: 100,
      label: String(index + 1),
      ...obstacle,
    })),
    ...fields,
  });

export const tap = (page, {x, y}) => page.touchscreen.tap(x, y);

export const type = async (page, name, text) => {
  await field(page, name).fill(text);
  await field(page, name).press('Enter');
};

/** An obstacle's [across, along, angle], read from its sheet by way of the list. */
export const poseOf = async (page, name) => {
  await button(page, 'List').tap();
  await button(page.getByRole('dialog'), name).tap();
  await button(page, 'Edit').tap();
  const pose = await Promise.all(
    ['Across', 'Along', 'Angle'].map(each => field(page, each).inputValue()),
  );
  await closeSheet(page);
  await button(page, 'Close').tap();
  return pose.map(Number);
};

export const heading = (page, name) =>
  page.getByRole('heading', {name, exact: true});
