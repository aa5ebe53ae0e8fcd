import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import uniqueId from 'lodash/uniqueId';
import {FOCUSES, LANGUAGES, LEVELS} from '../../../constants/enumerations';
import i18n from '../../../i18n';
import {parseItem} from '../../library';
import {putEntry} from '../../lists';
import {
  TEMPLATES,
  builtInLinkRows,
  findTemplates,
  linkedBuiltInRoutine,
  planFromTemplate,
  readyMadeExercises,
  totalMinutes,
} from '..';

const NOW = '2027-01-01T10:00:00.000Z';
const english = i18n.getFixedT('en');

describe.each(LANGUAGES)('in %s', language => {
  const t = key => {
    expect(i18n.exists(key, {lng: language})).toBe(true);
    return i18n.t(key, {lng: language});
  };

  test('every template makes a plan that can be saved, with a title and goal of its own', () => {
    const plans = TEMPLATES.map(template =>
      planFromTemplate(template, t, uniqueId),
    );
    for (const plan of plans) {
      expect(
        parseItem({...plan, id: 'plan', createdAt: NOW, updatedAt: NOW}),
      ).toMatchObject(plan);
    }
    for (const field of ['title', 'goal']) {
      expect(new Set(plans.map(plan => plan[field])).size).toBe(plans.length);
    }
  });
});

test('changing a plan leaves its template as it was', () => {
  const before = cloneDeep(TEMPLATES[0]);
  const plan = planFromTemplate(TEMPLATES[0], english, uniqueId);
  expect(plan.fromTemplateKey).toBe(before.key);
  expect(totalMinutes(plan.exercises)).toBe(totalMinutes(before.exercises));
  plan.focus.push('jumping');
  plan.exercises.pop();
  plan.exercises[0].minutes = 99;
  expect(TEMPLATES[0]).toEqual(before);
});

test('a plan gets the notes on poles and fences only if it has them', () => {
  const descriptionOf = key =>
    planFromTemplate(
      TEMPLATES.find(each => each.key === key),
      english,
      uniqueId,
    ).description;
  const [poles, fences] = ['poles', 'fences'].map(note =>
    english(`lessonNotes.${note}`),
  );
  expect(descriptionOf('stop-and-go')).toBe('');
  expect(descriptionOf('steady-poles')).toBe(poles);
  expect(descriptionOf('first-jump')).toBe(`${fences}\n\n${poles}`);
});

test('every built-in link leads to a routine of the exercise’s level, and all are used', () => {
  const linked = readyMadeExercises().filter(({linkedId}) => linkedId);
  for (const {linkedId, level} of linked) {
    expect(linkedBuiltInRoutine(linkedId, english)).toMatchObject({
      kind: 'routine',
      level,
    });
  }
  expect(linked.map(({linkedId}) => linkedId).sort()).toEqual(
    builtInLinkRows(english)
      .map(({id}) => id)
      .sort(),
  );
});

test.each([null, 'canter-zig-zag', 'builtin:unknown'])(
  '%s is no built-in link',
  linkedId => {
    expect(linkedBuiltInRoutine(linkedId, english)).toBeNull();
  },
);

test('filters combine with AND, and the lessons built round a focus lead', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(null, ...LEVELS),
      fc.constantFrom(null, ...FOCUSES),
      (level, focus) => {
        const found = findTemplates({level, focus});
        for (const template of TEMPLATES) {
          expect(found.includes(template)).toBe(
            [null, template.level].includes(level) &&
              [null, ...template.focus].includes(focus),
          );
        }
        expect(found[0].focus[0]).toBe(focus ?? found[0].focus[0]);
      },
    ),
  );
});

test('putEntry keeps a known exercise in its place and adds a new one last', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(9)), fc.nat(9), (ids, id) => {
      const after = putEntry(
        ids.map(each => ({id: each, minutes: 1})),
        {id, minutes: 7},
      );
      expect(after.map(each => each.id)).toEqual([...new Set([...ids, id])]);
      expect(totalMinutes(after)).toBe(after.length + 6);
    }),
  );
});
