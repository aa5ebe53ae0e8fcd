import {button, field, openItem} from './support/app.mjs';
import {centreOf} from './support/finger.mjs';
import {
  chooseMovement,
  longRoutine,
  routineOf,
  row,
  rows,
  selectRow,
} from './support/routine.mjs';
import {expect, test} from './support/test.mjs';

const THREE = [
  ['working-trot', 'A X'],
  ['halt', 'X'],
  ['medium-walk', 'X C'],
];

const expectOrder = (page, ...titles) =>
  expect(rows(page)).toHaveText(
    titles.map(title => new RegExp(`^\\d+${title}`)),
  );

const handleOf = (page, number) =>
  centreOf(row(page, number).getByTestId('drag-handle'));

const fromMenu = async (page, action) => {
  await button(page, 'More actions').tap();
  await button(page.getByRole('dialog'), action).tap();
};

test('steps are moved, inserted, duplicated and deleted, and each is undone', async ({
  page,
}) => {
  await openItem(page, routineOf('Three', THREE));
  await selectRow(page, 2);
  await button(page, 'Move down').tap();
  await expectOrder(page, 'Working trot', 'Medium walk', 'Halt');
  await button(page, 'Move up').tap();

  await fromMenu(page, 'Insert a movement after');
  await chooseMovement(page, 'Halts, turns', 'Rein-back');
  await button(page, 'Steps: one more').tap();
  await button(page, 'Done').tap();
  await expect(row(page, 3)).toContainText('At X · 5 steps');
  await fromMenu(page, 'Duplicate');
  await selectRow(page, 1);
  await fromMenu(page, 'Delete');
  await expectOrder(page, 'Halt', 'Rein-back', 'Rein-back', 'Medium walk');

  for (let undone = 0; undone < 3; undone++) {
    await button(page, 'Undo').tap();
  }
  await expectOrder(page, 'Working trot', 'Halt', 'Medium walk');
});

test('a row is dragged into place, and a cancelled drag changes nothing', async ({
  page,
  finger,
}) => {
  await openItem(page, routineOf('Three', THREE));
  const [first, third] = [await handleOf(page, 1), await handleOf(page, 3)];
  await finger.down(first);
  await finger.slide([first], [third]);
  await finger.cancel();
  await expect(button(page, 'Undo')).toBeDisabled();

  await finger.drag(first, third, {holdMs: 100});
  await expectOrder(page, 'Halt', 'Medium walk', 'Working trot');
  await button(page, 'Undo').tap();
  await expectOrder(page, 'Working trot', 'Halt', 'Medium walk');
});

test('a row that is undone while it is held ends its drag', async ({
  page,
  finger,
}) => {
  await openItem(page, routineOf('Three', THREE));
  await selectRow(page, 3);
  await fromMenu(page, 'Duplicate');
  await row(page, 4).getByTestId('drag-handle').tap({trial: true});
  const [first, last] = [await handleOf(page, 1), await handleOf(page, 4)];
  await finger.down(last);
  await finger.slide([last], [first]);
  await button(page, 'Undo').press('Enter');
  await finger.up();
  await expectOrder(page, 'Working trot', 'Halt', 'Medium walk');
  await expect(button(page, 'Redo')).toBeEnabled();
});

test('a row held at the edge is carried to the end of a long list', async ({
  page,
  finger,
}) => {
  const routine = longRoutine(40);
  routine.steps[0].note = 'Carried';
  await openItem(page, routine);
  const start = await handleOf(page, 1);
  await finger.down(start);
  await finger.slide([start], [{x: start.x, y: 820}]);
  await expect(page.getByRole('img', {name: /^Half-pass:/})).toBeInViewport({
    timeout: 30000,
  });
  await finger.up();
  await expect(row(page, 40)).toContainText('Carried');
});

test('a full routine shows its fault far down, and refuses one step more', async ({
  page,
}) => {
  const routine = longRoutine(300);
  routine.steps[281].movementKey = 'half-pass';
  await openItem(page, routine);
  await button(page, 'Show').tap();
  await expect(button(row(page, 282), 'Make it travers')).toBeInViewport();
  await button(page, 'Make it travers').tap();
  await expect(button(page, 'Play')).toBeEnabled();

  await fromMenu(page, 'Duplicate');
  await expect(
    page.getByText('A routine can have 300 movements at most.'),
  ).toBeVisible();
});

test('a note and a time of your own are kept when the sheet is closed', async ({
  page,
}) => {
  await openItem(page, routineOf('Three', THREE));
  await selectRow(page, 2);
  await button(page, 'Edit').tap();
  await button(page, 'More options').tap();
  await field(page, 'Note').fill('Count to ten');
  await field(page, 'Your own time').fill('10 s');
  await button(page.getByRole('dialog'), 'Close').tap();
  await button(page, 'Done').tap();
  await expect(row(page, 2)).toContainText('Count to ten');
  await expect(row(page, 2)).toContainText('10 s');
});
