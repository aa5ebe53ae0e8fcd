import {
  button,
  closeSheet,
  createItem,
  field,
  goBack,
  libraryRow,
  openItem,
  shownText,
} from './support/app.mjs';
import {
  addStep,
  radio,
  routineOf,
  row,
  rows,
  selectRow,
  total,
} from './support/routine.mjs';
import {expect, test} from './support/test.mjs';

const type = async (input, text) => {
  await input.fill(text);
  await input.press('Enter');
};

test('check 5: routine duration', async ({page}) => {
  await createItem(page, 'routine', 'Centre line');
  await expect(radio(page, '20×60')).toBeChecked();
  await expect(button(page, 'Play')).toBeDisabled();
  await addStep(page, 'Trot', 'Working trot', 'C');

  await expect(row(page, 1)).toContainText('A → C');
  await expect(row(page, 1)).toContainText('19 s');
  await expect(total(page)).toHaveText('0:19');
  await goBack(page);
  await expect(libraryRow(page, 'Centre line')).toContainText('0:19');
});

test('check 6: arena switch', async ({page}) => {
  await createItem(page, 'routine');
  await addStep(page, 'Trot', 'Working trot', 'F');
  await addStep(page, 'Trot', 'Working trot', 'R');
  await expect(button(page, 'Play')).toBeEnabled();

  await radio(page, '20×40').tap();
  await expect(rows(page)).toHaveCount(2);
  await expect(row(page, 2)).toContainText('This arena has no letter R.');
  await expect(button(page, 'Play')).toBeDisabled();
  await expect(button(page, 'Play from here')).toBeDisabled();
  await expect(page.getByRole('status')).toContainText(
    'Play is off: 1 movement uses a letter that this arena lacks.',
  );

  await radio(page, '20×60').tap();
  await expect(page.getByTestId('step-fault')).toHaveCount(0);
  await expect(button(page, 'Play')).toBeEnabled();

  await radio(page, '20×40').tap();
  await button(page, 'Use the matching point').tap();
  await expect(row(page, 2)).toContainText('F → between B and M');
  await expect(button(page, 'Play')).toBeEnabled();
});

test('check 7: freestyle warning', async ({page}) => {
  await createItem(page, 'routine');
  await addStep(page, 'Trot', 'Working trot', 'C');
  await addStep(page, 'Figures', 'Circle');
  await addStep(page, 'Walk', 'Medium walk', 'F');
  await expect(total(page)).toHaveText('1:15');

  await page.getByRole('switch', {name: 'Freestyle'}).tap();
  await type(field(page, 'Target time'), '60');
  await expect(page.getByRole('status')).toHaveText(
    'The routine runs 15 s over its target of 1:00.',
  );
  await type(field(page, 'Target time'), ' 1:15 ');
  await expect(page.getByRole('status')).toHaveCount(0);
});

test('music sections warn of overlap and refuse to end before they start', async ({
  page,
}) => {
  const lines = [
    ['working-trot', 'A C'],
    ['medium-walk', 'C E'],
  ];
  await openItem(page, routineOf('Kür', lines, {freestyle: true}));
  await button(page, 'Music sections').tap();
  const sheet = page.getByRole('dialog');
  await button(sheet, 'Add section').tap();
  await button(sheet, 'Add section').tap();
  const second = sheet.getByRole('group', {name: 'Section 2'});
  await expect(field(second, 'Start')).toHaveValue('0:19');
  await field(second, 'Name').fill('Adagio');

  await type(field(second, 'Start'), '15');
  await expect(sheet.getByRole('status')).toHaveText(
    '“Section 1” and “Adagio” overlap by 4 s.',
  );
  await type(field(second, 'End'), '0:10');
  await expect(second.getByRole('alert')).toHaveText(
    'It must end after its start at 0:15.',
  );

  await closeSheet(page);
  await expect(page.getByRole('img', {name: /music sections/})).toContainText(
    'Adagio',
  );
  await button(page, 'Music sections').tap();
  await expect(field(second, 'End')).toHaveValue('0:41');
});

test("my horse's pace changes the total, by percentage or by a long side", async ({
  page,
}) => {
  await openItem(page, routineOf('Pace', [['working-trot', 'A C']]));
  await button(page, 'My horse’s pace').tap();
  const trot = page.getByRole('group', {name: 'Trot'});
  await type(field(trot, 'One long side'), '25,0 s');
  await expect(field(trot, 'Speed')).toHaveValue('75');
  await expect(total(page)).toHaveText('0:25');

  await type(field(trot, 'Speed'), '500');
  await expect(trot.getByRole('alert')).toContainText('60 to 140');
  await expect(total(page)).toHaveText('0:25');
  await field(trot, 'Speed').fill('125 %');
  await closeSheet(page);
  await expect(total(page)).toHaveText('0:15');
});

test('a gap is linked along the track, in one undo step', async ({page}) => {
  const lines = [
    ['working-trot', 'H K'],
    ['shoulder-in', 'H E'],
  ];
  await openItem(page, routineOf('Gap', lines));
  await expect(row(page, 2)).toContainText('This starts 48 m from');
  await button(page, 'Add link').tap();

  await expect(row(page, 2)).toContainText('K → A → M');
  await expect(row(page, 3)).toContainText('M → C → H');
  await expect(page.getByTestId('step-advice')).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expect(rows(page)).toHaveCount(2);
});

test('a run is repeated on the other rein, and the metres balance', async ({
  page,
}) => {
  const lines = [
    ['shoulder-in', 'F B'],
    ['half-pass', 'B G'],
    ['collected-trot', 'G C'],
  ];
  await openItem(page, routineOf('One rein', lines));
  const metres = page.getByRole('img', {name: /^Shoulder-in:/});
  await expect(metres).toHaveAccessibleName(
    'Shoulder-in: 24 m to the left, 0 m to the right',
  );

  await selectRow(page, 1);
  await button(page, 'More actions').tap();
  await button(page, 'Repeat on the other rein').tap();
  await selectRow(page.getByRole('dialog'), 2);

  await expect(row(page, 3)).toContainText('Shoulder-in right');
  await expect(row(page, 4)).toContainText('E → G');
  await expect(metres).toHaveAccessibleName(
    'Shoulder-in: 24 m to the left, 24 m to the right',
  );
  await button(page, 'Undo').tap();
  await expect(rows(page)).toHaveCount(3);
});

test('Play can start from any step', async ({page}) => {
  const lines = [
    ['working-trot', 'A C'],
    ['working-trot', 'C H'],
    ['travers', 'H K'],
  ];
  await openItem(page, routineOf('Late start', lines));
  await selectRow(page, 3);
  await expect(page.getByRole('img', {name: /^Arena/})).toHaveAccessibleName(
    /Travers left, on the left rein/,
  );
  await button(page, 'Play from here').tap();
  await expect(button(page, 'Add movement')).toBeHidden();
  await expect(shownText(page, /^Travers left/).first()).toBeVisible();
});
