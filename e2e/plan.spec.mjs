import {expectAccessible} from './support/access.mjs';
import {
  addItems,
  button,
  closeSheet,
  createItem,
  field,
  goBack,
  item,
  libraryRow,
  openItem,
  shownText,
} from './support/app.mjs';
import {centreOf} from './support/finger.mjs';
import {expect, test} from './support/test.mjs';

const rows = page => page.getByTestId('exercise-row');
const total = page => page.getByTestId('plan-total');
const course = title =>
  item('course', title, {arenaWidthM: 20, arenaLengthM: 40});

const grid = course('Grid A');

const lesson = (linkedId = null) =>
  item('plan', 'Tuesday', {
    exercises: [
      {id: 'a', name: 'Walk', minutes: 10, instructions: 'On a long rein.'},
      {
        id: 'b',
        name: 'Grid',
        minutes: 15,
        instructions: 'Four times.',
        linkedId,
      },
      {id: 'c', name: 'Cool down', minutes: 5},
    ],
  });

const addExercise = async (page, name, minutes) => {
  await button(page, 'Add exercise').tap();
  await field(page, 'Name').fill(name);
  await field(page, 'Minutes').fill(minutes);
};

test('check 12: delete cascade', async ({page}) => {
  await addItems(page, [grid]);
  await createItem(page, 'plan', 'Tuesday');
  await addExercise(page, 'Jump the grid', '15');
  await button(page, 'Link a course or routine').tap();
  await button(page.getByRole('dialog'), /^Grid A/).tap();
  await button(page, 'Done').tap();
  await expect(button(page, 'Open Grid A')).toBeVisible();
  await goBack(page);

  // The new plan pushes the course down a row.
  await libraryRow(page, 'Tuesday').waitFor();
  await button(page, 'More for Grid A').tap();
  await button(page.getByRole('dialog'), 'Delete').tap();
  await button(page.getByRole('dialog', {name: /^Delete/}), 'Delete').tap();
  await expect(libraryRow(page, 'Grid A')).toHaveCount(0);
  // A link that was only hidden would show again once its target is back.
  await addItems(page, [grid]);
  await page.reload();

  await libraryRow(page, 'Tuesday').tap();
  await expect(rows(page)).toHaveText([/Jump the grid.*15 min/]);
  await expect(button(page, 'Open Grid A')).toHaveCount(0);
  await rows(page).tap();
  await expect(button(page, 'Link a course or routine')).toBeVisible();
});

test('exercises are added, edited and deleted, each as one undo step', async ({
  page,
}) => {
  await createItem(page, 'plan', 'Tuesday');
  await addExercise(page, 'Walk', '10');
  await button(page, 'Done').tap();
  await addExercise(page, 'Trot', ' 7,5 min');
  await field(page, 'Instructions').fill('Rising, on both reins.');
  await closeSheet(page);
  await expect(total(page)).toHaveText('17.5 min');

  await rows(page).first().tap();
  await field(page, 'Name').fill('Long walk');
  await field(page, 'Minutes').fill('12');
  await button(page, 'Done').tap();
  await expect(total(page)).toHaveText('19.5 min');
  await button(page, 'Undo').tap();
  await expect(rows(page).first()).toHaveAccessibleName('Walk, 10 min');

  await rows(page).first().tap();
  await field(page, 'Minutes').fill('20');
  await button(page, 'Delete').tap();
  await expect(rows(page)).toHaveText([/TrotRising, on both reins/]);
  await goBack(page);
  await expect(libraryRow(page, 'Tuesday')).toContainText('7.5 min');
});

test('bad minutes and a blank name leave the old ones', async ({page}) => {
  await openItem(page, lesson());
  await rows(page).first().tap();
  await field(page, 'Minutes').pressSequentially('450');
  await field(page, 'Name').fill('  ');
  await expect(page.getByText('Enter a value from 1 to 120.')).toBeVisible();
  await button(page, 'Done').tap();
  await expect(rows(page).first()).toHaveAccessibleName('Walk, 10 min');
});

test('an exercise sheet closed untouched saves nothing', async ({page}) => {
  await createItem(page, 'plan');
  await button(page, 'Add exercise').tap();
  await closeSheet(page);
  await expect(shownText(page, 'No exercises yet')).toBeVisible();
  await expectAccessible(page);
  await goBack(page);
  await expect(shownText(page, 'Nothing saved yet')).toBeVisible();
});

test('a full plan says so before anything is typed', async ({page}) => {
  const exercises = Array.from({length: 100}, (_, index) => ({
    id: `e${index}`,
    name: 'Walk',
    minutes: 1,
  }));
  await openItem(page, item('plan', 'Clinic', {exercises}));
  await button(page, 'Add exercise').tap();
  await expect(
    page.getByText('A plan can have 100 exercises at most.'),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('exercises are reordered by drag or by button', async ({page, finger}) => {
  await openItem(page, lesson());
  const handles = page.getByTestId('drag-handle');
  await handles.last().tap({trial: true});
  await finger.drag(
    await centreOf(handles.first()),
    await centreOf(handles.last()),
    {holdMs: 400},
  );
  await expect(rows(page)).toHaveText([/^1Grid/, /^2Cool down/, /^3Walk/]);

  await button(page, 'Walk, 10 min').tap();
  await expect(button(page, 'Move down')).toBeDisabled();
  await button(page, 'Move up').tap();
  await button(page, 'Done').tap();
  await goBack(page);
  await libraryRow(page, 'Tuesday').tap();
  await expect(rows(page)).toHaveText([/^1Grid/, /^2Walk/, /^3Cool down/]);
});

test('a ready-made exercise arrives with its words and its link', async ({
  page,
}) => {
  await createItem(page, 'plan');
  await button(page, 'Add exercise').tap();
  await button(page, 'Choose a ready-made exercise').tap();
  await page.getByRole('searchbox', {name: 'Search', exact: true}).fill('ZIG');
  await expectAccessible(page);
  await button(page, /^Canter zig-zag/).tap();
  await expect(field(page, 'Instructions')).toHaveValue(/^Ride half-passes/);
  await button(page, 'Done').tap();
  await expect(button(page, 'Play animation: Canter zig-zag')).toBeVisible();
});

test('the link picker searches a long library and the lateral exercises', async ({
  page,
}) => {
  const many = Array.from({length: 300}, (_, index) =>
    course(`Course ${index}`),
  );
  await addItems(page, [
    ...many,
    item('routine', 'Kür', {arena: '20x60'}),
    item('plan', 'Kür day'),
  ]);
  await createItem(page, 'plan');
  await addExercise(page, 'Ride', '5');
  await button(page, 'Link a course or routine').tap();
  const choices = page.getByTestId('link-choice');
  const search = page.getByRole('searchbox', {name: 'Search', exact: true});
  await choices.first().waitFor();
  expect(await choices.count()).toBeLessThan(50);
  await search.fill('kur');
  await expect(choices).toHaveText([/^Kür20×60/]);
  await expectAccessible(page);
  await choices.tap();

  await button(page, 'Change the link to Kür').tap();
  await page.getByRole('radio', {name: 'Lateral exercises'}).tap();
  await search.fill('renvers');
  await button(page, /^Shoulder-in to renvers/).tap();
  await expect(
    button(page, 'Change the link to Shoulder-in to renvers'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove link').tap();
  await expect(button(page, 'Link a course or routine')).toBeVisible();
});

test('a linked course opens over the plan, which keeps its undo history', async ({
  page,
}) => {
  await addItems(page, [grid, lesson(grid.id)]);
  await libraryRow(page, 'Tuesday').tap();
  await field(page, 'Title').fill('Wednesday');
  await button(page, 'Open Grid A').tap();
  await expect(field(page, 'Title')).toHaveValue('Grid A');
  await field(page, 'Title').fill('Grid B');
  await goBack(page);
  await expect(button(page, 'Open Grid B')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(field(page, 'Title')).toHaveValue('Tuesday');
});

test('Follow shows one exercise at a time, with its diagram and its time', async ({
  page,
}) => {
  await addItems(page, [grid, lesson(grid.id)]);
  await libraryRow(page, 'Tuesday').tap();
  await button(page, 'Follow').tap();
  const heading = page.getByRole('heading', {level: 1});
  const timer = page.getByRole('timer');
  await expect(heading).toHaveText('Walk');
  await expect(timer).toContainText('10:00');
  await expect(button(page, 'Previous exercise')).toBeDisabled();

  // The clock jumps as it does for a phone that has been locked.
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await button(page, 'Start the timer').tap();
  await button(page, 'Pause the timer').waitFor();
  await page.clock.setFixedTime(startMs + 615000);
  await expect(timer).toHaveText('Time over+0:15');

  await button(page, 'Next exercise').tap();
  await expect(heading).toHaveText('Grid');
  await expect(timer).toHaveText('Time left15:00');
  await expect(shownText(page, 'Exercise 2 of 3 · 15 min')).toBeVisible();
  await expect(page.getByRole('img', {name: /20.*40/})).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Next exercise').tap();
  await button(page, 'Finish').tap();
  await expect(total(page)).toBeVisible();
});
