import fc from 'fast-check';
import {
  ARENAS,
  ENTRIES,
  FOCUSES,
  GAITS,
  LEVELS,
  MOVING_GAITS,
  SIDES,
  VARIANTS,
} from '../../../constants/enumerations';
import {OBSTACLES} from '../../course';
import {MOVEMENTS, tappablePoints} from '../../dressage';
import {parseItem} from '../index';

const oneOf = values => fc.constantFrom(...values);
const text = maxLength =>
  fc.oneof(
    fc.string({maxLength}),
    fc.string({unit: 'grapheme', maxLength: 8}),
    oneOf(['<b>Kür</b> & "A/B" #1', 'line\r\nbreak', '__proto__']),
  );
const name = text(40).map(words => `N${words}`);
const metres = fc.integer({min: -500, max: 16000}).map(cm => cm / 100);
const withIds = (entry, maxLength) =>
  fc
    .array(entry, {maxLength})
    .map(entries => entries.map((each, index) => ({...each, id: `e${index}`})));
const moment = fc
  .date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const point = oneOf(tappablePoints('20x60').map(each => each.name));

const itemOf = (kind, fields) =>
  fc
    .record(
      {
        id: fc.uuid(),
        kind: fc.constant(kind),
        title: name,
        goal: text(200),
        description: text(2000),
        level: oneOf(LEVELS),
        focus: fc.subarray(FOCUSES),
        createdAt: moment,
        updatedAt: moment,
        ...fields,
      },
      {noNullPrototype: true},
    )
    .map(parseItem);

const anyCourse = itemOf('course', {
  arenaWidthM: fc.integer({min: 10, max: 100}),
  arenaLengthM: fc.integer({min: 20, max: 150}),
  surface: text(40),
  entry: oneOf(ENTRIES),
  obstacles: withIds(
    fc.record({
      libraryKey: oneOf(OBSTACLES.map(({key}) => key)),
      x: metres,
      y: metres,
      rotationDeg: fc.nat(359),
      heightCm: fc.nat(200),
      label: fc.string({maxLength: 4}),
    }),
    5,
  ),
  lines: withIds(
    fc.record({
      points: fc.array(fc.record({x: metres, y: metres}), {
        minLength: 2,
        maxLength: 6,
      }),
      gait: oneOf(MOVING_GAITS),
      colour: fc.constant('#274DD3'),
      strides: fc.option(fc.integer({min: 1, max: 12})),
    }),
    2,
  ),
});

const anyRoutine = itemOf('routine', {
  arena: oneOf(ARENAS),
  freestyle: fc.boolean(),
  targetSec: fc.option(fc.integer({min: 1, max: 400})),
  musicSections: withIds(
    fc.record({
      name: text(40),
      startSec: fc.nat(99),
      endSec: fc.integer({min: 100, max: 400}),
    }),
    2,
  ),
  steps: withIds(
    fc.record({
      movementKey: oneOf(MOVEMENTS.map(({key}) => key)),
      gait: oneOf(GAITS),
      variant: fc.option(oneOf(VARIANTS)),
      from: point,
      via: fc.option(point, {freq: 2}),
      to: point,
      side: fc.option(oneOf(SIDES), {freq: 2}),
      repeats: fc.integer({min: 1, max: 3}),
      customSec: fc.option(fc.integer({min: 1, max: 60}), {freq: 2}),
      note: text(200),
    }),
    6,
  ),
});

const anyPlanLinking = ids =>
  itemOf('plan', {
    exercises: withIds(
      fc.record({
        name,
        minutes: fc.integer({min: 1, max: 120}),
        instructions: text(1000),
        linkedId: oneOf([null, 'builtin:canter-zig-zag', ...ids]),
      }),
      4,
    ),
  });

export const anyItem = fc.oneof(anyCourse, anyRoutine, anyPlanLinking([]));

const distinct = (item, maxLength) =>
  fc.uniqueArray(item, {selector: ({id}) => id, maxLength});

/** Items with distinct ids, whose plans link to its courses and routines. */
export const anyLibrary = distinct(fc.oneof(anyCourse, anyRoutine), 6).chain(
  designs => {
    const ids = designs.map(({id}) => id);
    return distinct(anyPlanLinking(ids), 3).map(plans => [
      ...designs,
      ...plans.filter(({id}) => !ids.includes(id)),
    ]);
  },
);

const DATE = '2027-01-01T10:00:00.000Z';

export const sampleItem = (kind, id, fields) =>
  parseItem({
    id,
    kind,
    title: id,
    arena: '20x60',
    arenaWidthM: 20,
    arenaLengthM: 40,
    createdAt: DATE,
    updatedAt: DATE,
    ...fields,
  });

export const samplePlan = (id, linkedIds, fields) =>
  sampleItem('plan', id, {
    exercises: linkedIds.map((linkedId, index) => ({
      id: `e${index}`,
      name: 'Ride it',
      minutes: 5,
      linkedId,
    })),
    ...fields,
  });
