import {button, item} from './app.mjs';

export const library = page =>
  page.getByRole('region', {name: 'Movement library'});
export const panel = page => page.getByRole('region', {name: /^Movement \d/});
export const points = page =>
  page.getByRole('group', {name: 'Points on the arena'});
export const radio = (scope, name) =>
  scope.getByRole('radio', {name, exact: typeof name === 'string'});
export const total = page => page.getByTestId('routine-total');
export const rows = page => page.getByTestId('step-row');

/** The row of the step with this number, counted from 1. */
export const row = (page, number) =>
  rows(page).filter({has: button(page, new RegExp(`^${number}\\. `))});

export const selectRow = (page, number) =>
  button(page, new RegExp(`^${number}\\. `)).tap();

/** Chooses a movement from the recent ones, or else by way of its group. */
export const chooseMovement = async (page, group, name) => {
  await library(page).waitFor();
  const recent = button(
    library(page).getByRole('group', {name: 'Recent'}),
    name,
  );
  if (await recent.count()) {
    await recent.tap();
    return;
  }
  await library(page).getByRole('checkbox', {name: group}).tap();
  await button(library(page), name).tap();
};

/** Adds one step and closes its panel. */
export const addStep = async (page, group, name, end) => {
  await button(page, 'Add movement').tap();
  await chooseMovement(page, group, name);
  if (end) {
    await button(points(page), end).tap();
  }
  await button(page, 'Done').tap();
};

const gaitIn = key => /walk|canter|halt/.exec(key)?.[0] ?? 'trot';

/** A routine from lines of [movement, "A X C", other fields]. */
export const routineOf = (title, lines, fields) =>
  item('routine', title, {
    arena: '20x60',
    level: 'Professional',
    steps: lines.map(([movementKey, way, more], index) => {
      const names = way.split(' ');
      return {
        id: `step-${index}`,
        movementKey,
        gait: gaitIn(movementKey),
        from: names[0],
        via: names.length > 2 ? names[1] : null,
        to: names.at(-1),
        ...more,
      };
    }),
    ...fields,
  });

const LAP = [
  ['collected-trot', 'K A F'],
  ['shoulder-in', 'F B'],
  ['volte', 'B'],
  ['travers', 'B M'],
  ['collected-trot', 'M C H'],
  ['half-pass', 'H X'],
  ['half-pass', 'X K'],
  ['collected-trot', 'K A F'],
  ['renvers', 'F M'],
  ['collected-trot', 'M C K'],
];

/** A sound routine of any length, with all four lateral movements. */
export const longRoutine = stepCount =>
  routineOf(
    `${stepCount} steps`,
    Array.from({length: stepCount}, (_, index) => LAP[index % LAP.length]),
  );
