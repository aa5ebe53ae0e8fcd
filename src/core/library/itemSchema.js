import * as v from 'valibot';
import {
  ARENAS,
  CHANGES,
  ENTRIES,
  FOCUSES,
  GAITS,
  LANGUAGES,
  LEVELS,
  MOVING_GAITS,
  POSITIONS,
  SIDES,
  VARIANTS,
} from '../../constants/enumerations';
import {LIMITS} from '../../constants/limits';
import {OBSTACLES, clampCourse} from '../course';
import {MOVEMENTS, isPointName, timeRoutine} from '../dressage';
import {Refusal} from './Refusal';

// No item can take this id, since "@" is not allowed in one.
export const SETTINGS_ID = '@settings';

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const link = v.pipe(v.string(), v.regex(/^(builtin:)?[\w-]{1,64}$/));
const name = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.maxLength(LIMITS.titleChars),
);
const text = chars => v.nullish(v.pipe(v.string(), v.maxLength(chars)), '');
const number = ({min, max}) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = range => v.pipe(number(range), v.integer());
const orNull = schema => v.nullish(schema, null);
const oneOf = (values, fallback) => v.nullish(v.picklist(values), fallback);
const keyIn = table => v.picklist(table.map(({key}) => key));
const metres = v.pipe(v.number(), v.finite());
const seconds = min => whole({min, max: LIMITS.routineSec});
const point = v.pipe(v.string(), v.check(isPointName));
const moment = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(iso => new Date(iso)),
  v.date(),
  v.transform(date => date.toISOString()),
);

// The length is checked first, so that a huge list is refused unread.
const list = (entry, {min = 0, max}) =>
  v.pipe(
    v.custom(Array.isArray),
    v.minLength(min),
    v.maxLength(max),
    v.array(entry),
  );

const listWithIds = (entry, max) =>
  v.nullish(
    v.pipe(
      list(entry, {max}),
      v.check(
        entries =>
          new Set(entries.map(each => each.id)).size === entries.length,
        'repeatedId',
      ),
    ),
    () => [],
  );

const common = {
  id,
  title: name,
  goal: text(LIMITS.goalChars),
  description: text(LIMITS.descriptionChars),
  level: oneOf(LEVELS, LEVELS[0]),
  focus: v.nullish(list(v.picklist(FOCUSES), {max: FOCUSES.length}), () => []),
  createdAt: moment,
  updatedAt: moment,
};

const obstacle = v.object({
  id,
  libraryKey: keyIn(OBSTACLES),
  x: metres,
  y: metres,
  rotationDeg: v.nullish(v.pipe(v.number(), v.minValue(0), v.ltValue(360)), 0),
  heightCm: v.nullish(number(LIMITS.heightCm), 0),
  label: text(LIMITS.obstacleLabelChars),
});

const ridingLine = v.object({
  id,
  points: list(v.object({x: metres, y: metres}), {
    min: 2,
    max: LIMITS.linePoints,
  }),
  gait: oneOf(MOVING_GAITS, 'canter'),
  colour: v.pipe(v.string(), v.hexColor()),
  strides: orNull(whole(LIMITS.strides)),
});

const course = v.object({
  ...common,
  kind: v.literal('course'),
  arenaWidthM: number(LIMITS.arenaWidthM),
  arenaLengthM: number(LIMITS.arenaLengthM),
  surface: text(LIMITS.surfaceChars),
  entry: oneOf(ENTRIES, 'A'),
  obstacles: listWithIds(obstacle, LIMITS.obstacles),
  lines: listWithIds(ridingLine, LIMITS.lines),
});

const step = v.object({
  id,
  movementKey: keyIn(MOVEMENTS),
  gait: v.picklist(GAITS),
  variant: oneOf(VARIANTS, null),
  from: point,
  via: orNull(point),
  to: point,
  side: oneOf(SIDES, null),
  lead: oneOf(SIDES, null),
  position: oneOf(POSITIONS, null),
  change: oneOf(CHANGES, null),
  circleDiameterM: orNull(number(LIMITS.circleDiameterM)),
  count: orNull(whole(LIMITS.count)),
  everyStrides: orNull(whole(LIMITS.everyStrides)),
  depthM: orNull(number(LIMITS.depthM)),
  repeats: v.nullish(whole(LIMITS.repeats), 1),
  customSec: orNull(number({min: 1, max: LIMITS.routineSec})),
  note: text(LIMITS.noteChars),
});

const musicSection = v.pipe(
  v.object({
    id,
    name: text(LIMITS.titleChars),
    startSec: seconds(0),
    endSec: seconds(0),
  }),
  v.check(({startSec, endSec}) => endSec > startSec, 'endsBeforeStart'),
);

const routine = v.object({
  ...common,
  kind: v.literal('routine'),
  arena: v.picklist(ARENAS),
  freestyle: v.nullish(v.boolean(), false),
  targetSec: orNull(seconds(1)),
  musicSections: listWithIds(musicSection, LIMITS.musicSections),
  pacePercent: v.nullish(
    v.object(
      v.entriesFromList(
        MOVING_GAITS,
        v.nullish(number(LIMITS.pacePercent), 100),
      ),
    ),
    {},
  ),
  steps: listWithIds(step, LIMITS.steps),
});

const exercise = v.object({
  id,
  name,
  minutes: number(LIMITS.exerciseMinutes),
  instructions: text(LIMITS.instructionsChars),
  linkedId: orNull(link),
});

const plan = v.object({
  ...common,
  kind: v.literal('plan'),
  fromTemplateKey: orNull(id),
  exercises: listWithIds(exercise, LIMITS.exercises),
});

const settings = v.object({
  id: v.literal(SETTINGS_ID),
  kind: v.literal('settings'),
  // Null follows the device.
  language: oneOf(LANGUAGES, null),
  defaultArena: oneOf(ARENAS, '20x60'),
  defaultLevel: oneOf(LEVELS, 'Novice'),
});

const design = v.variant('kind', [course, routine, plan]);

const codeOf = ({type, input, message}) => {
  if (input === undefined || type === 'non_empty') {
    return 'missing';
  }
  if (type === 'max_length') {
    return Array.isArray(input) ? 'tooMany' : 'tooLong';
  }
  const codes = {
    min_length: 'tooFew',
    min_value: 'tooSmall',
    max_value: 'tooBig',
  };
  return codes[type] ?? message;
};

const parse = (schema, value) => {
  const {output, issues} = v.safeParse(schema, value, {
    abortEarly: true,
    message: 'invalid',
  });
  if (issues) {
    const [issue] = issues;
    throw new Refusal(codeOf(issue), {
      field: v.getDotPath(issue) ?? 'kind',
      limit: issue.requirement,
      value: issue.received.slice(0, 40),
    });
  }
  return output;
};

const withDerivedFields = item => {
  if (item.kind === 'course') {
    return clampCourse(item);
  }
  if (item.kind === 'routine') {
    const {totalSec} = timeRoutine(item);
    if (totalSec > LIMITS.routineSec) {
      throw new Refusal('routineTooLong', {limit: LIMITS.routineSec / 3600});
    }
    return {...item, totalSec};
  }
  return item;
};

/** The item with its defaults and derived fields; throws a Refusal if unsound. */
export const parseItem = value => withDerivedFields(parse(design, value));

export const parseSettings = value =>
  parse(settings, {...value, id: SETTINGS_ID, kind: 'settings'});
