import fc from 'fast-check';
import times from 'lodash/times';
import {LANGUAGES} from '../../../constants/enumerations';
import i18n from '../../../i18n';
import {
  anyLibrary,
  sampleItem,
  samplePlan,
} from '../../library/__tests__/arbitraries';
import {layOutSheet, pageSvg, sheetHtml} from '../index';
import {textWidthPt} from '../text';

const DEFAULTS = {
  paper: 'A4',
  orientation: 'portrait',
  notes: true,
  table: true,
};
const anyOptions = fc.record({
  paper: fc.constantFrom('A4', 'Letter'),
  orientation: fc.constantFrom('portrait', 'landscape'),
  notes: fc.boolean(),
  table: fc.boolean(),
  language: fc.constantFrom(...LANGUAGES),
});

const sheetOf = (item, options, others = []) =>
  layOutSheet({
    item,
    t: i18n.getFixedT(options?.language ?? 'en'),
    options: {...DEFAULTS, ...options},
    linked: new Map(others.map(other => [other.id, other])),
  });
// Text that is set on the page itself, and not inside a drawing.
const typeOn = page => page().filter(({type}) => type === 'text');
const wordsOn = page => typeOn(page).map(({text}) => text);
const wordsOf = sheet => sheet.pages.flatMap(wordsOn);

const boxOf = shape => {
  const widthPt = textWidthPt(shape.text, shape);
  const left =
    shape.x - widthPt * {start: 0, middle: 0.5, end: 1}[shape.textAnchor];
  const top = shape.y - 0.75 * shape.fontSize;
  return {left, right: left + widthPt, top, bottom: shape.y};
};
const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const faultsOf = sheet =>
  sheet.pages.flatMap(page =>
    typeOn(page)
      .map(shape => ({text: shape.text, ...boxOf(shape)}))
      .filter(
        (box, index, all) =>
          box.left < 35 ||
          box.right > sheet.widthPt - 35 ||
          box.top < 35 ||
          box.bottom > sheet.heightPt - 26 ||
          all.slice(index + 1).some(other => overlap(box, other)),
      ),
  );

const lap = (count, fields) =>
  times(count, index => ({
    id: `s${index}`,
    movementKey: 'working-trot',
    gait: 'trot',
    from: 'AKHCMF'[index % 6],
    to: 'KHCMFA'[index % 6],
    ...fields?.(index),
  }));

test('on any sheet in any language, text stays within the margins and clear of other text', () => {
  fc.assert(
    fc.property(anyLibrary, anyOptions, (library, options) => {
      for (const item of library.slice(-2)) {
        const sheet = sheetOf(item, options, library);
        expect(faultsOf(sheet)).toEqual([]);
        expect(sheetHtml(sheet, 'en')).not.toMatch(
          /\w="[^"]*(NaN|undefined|Infinity)/,
        );
      }
    }),
    {numRuns: 40},
  );
});

describe.each(['portrait', 'landscape'])(
  'at the limits, in %s',
  orientation => {
    const longest = {
      title: 'W'.repeat(80),
      goal: 'W'.repeat(200),
      description: 'W\n'.repeat(1000),
    };
    const options = {orientation, paper: 'Letter'};

    test('a routine repeats its headings and splits no row', () => {
      const steps = lap(300, index => ({
        note: `<${index} ${'cue '.repeat(45)}${index}>`,
      }));
      const sheet = sheetOf(
        sampleItem('routine', 'r', {...longest, steps}),
        options,
      );
      expect(faultsOf(sheet)).toEqual([]);
      const rowsByPage = sheet.pages.map(page => {
        const words = wordsOn(page);
        const numbers = pattern => words.join(' ').match(pattern) ?? [];
        const started = numbers(/(?<=<)\d+/g);
        expect(numbers(/\d+(?=>)/g)).toEqual(started);
        expect(words.includes('ELAPSED')).toBe(started.length > 0);
        return started.map(Number);
      });
      expect(rowsByPage.flat()).toEqual(times(300));
    });

    test('a plan loses no instructions', () => {
      const instructions = [
        'Z\n'.repeat(500),
        `${'Z\n'.repeat(13)}${'Z'.repeat(974)}`,
      ];
      const exercises = times(100, index => ({
        id: `e${index}`,
        name: 'W'.repeat(80),
        minutes: 120,
        instructions: instructions[index % 2],
      }));
      const sheet = sheetOf(
        sampleItem('plan', 'p', {...longest, exercises}),
        options,
      );
      expect(faultsOf(sheet)).toEqual([]);
      expect(wordsOf(sheet).join('').match(/Z/g)).toHaveLength(
        50 * (500 + 987),
      );
    });

    test('a course lists every obstacle', () => {
      const obstacles = times(200, index => ({
        id: `o${index}`,
        libraryKey: 'oxer',
        x: 10,
        y: 20,
        heightCm: index + 1,
        label: String(index + 1),
      }));
      const sheet = sheetOf(
        sampleItem('course', 'c', {...longest, obstacles}),
        options,
      );
      expect(faultsOf(sheet)).toEqual([]);
      expect(wordsOf(sheet).filter(word => word.endsWith(' cm'))).toEqual(
        times(200, index => `${index + 1} cm`),
      );
    });
  },
);

test('the options leave out the notes and the table, and nothing else', () => {
  const routine = sampleItem('routine', 'r', {
    goal: 'The goal',
    description: 'The notes',
    steps: lap(2, () => ({note: 'The cue'})),
  });
  const shown = options =>
    ['The goal', 'The notes', 'The cue', 'ELAPSED', 'Working trot'].map(word =>
      wordsOf(sheetOf(routine, options)).includes(word),
    );
  expect(shown({})).toEqual([true, true, true, true, true]);
  expect(shown({notes: false})).toEqual([true, false, false, true, true]);
  expect(shown({table: false})).toEqual([true, true, false, false, true]);
});

test('a freestyle lists its music with the movements ridden to it', () => {
  const routine = freestyle =>
    sampleItem('routine', 'r', {
      freestyle,
      steps: lap(4, () => ({customSec: 10})),
      musicSections: [{id: 'm', name: 'Bolero', startSec: 10, endSec: 25}],
    });
  expect(wordsOf(sheetOf(routine(true))).join('|')).toContain(
    'Bolero|2–3|0:10|0:25',
  );
  expect(wordsOf(sheetOf(routine(false)))).not.toContain('Bolero');
});

test('a step that cannot be ridden is listed with its cause', () => {
  const steps = lap(1, () => ({to: 'R'}));
  const routine = sampleItem('routine', 'r', {arena: '20x40', steps});
  expect(wordsOf(sheetOf(routine))).toContain('! This arena has no letter R.');
});

test('the scale bar has the scale of the plan', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 10, max: 100}),
      fc.integer({min: 20, max: 150}),
      anyOptions,
      (arenaWidthM, arenaLengthM, options) => {
        const course = sampleItem('course', 'c', {arenaWidthM, arenaLengthM});
        const [page] = sheetOf(course, options).pages;
        const plan = page().find(({type}) => type === 'group');
        const scale = Number(/scale\((.*)\)/.exec(plan.transform)[1]);
        const [x1, y1, x2, y2] = plan.shapes[0].d.match(/[\d.]+/g);
        const widthPt = Math.hypot(x2 - x1, y2 - y1) * scale;
        const [zero, end] = typeOn(page).slice(-4, -2);
        const barPtPerM = (end.x - zero.x) / parseFloat(end.text);
        expect((barPtPerM * arenaWidthM) / widthPt).toBeCloseTo(1, 2);
      },
    ),
  );
});

test('a plan draws each linked design once', () => {
  const course = sampleItem('course', 'Grid');
  const plan = samplePlan('p', ['Grid', 'gone', 'Grid']);
  const words = wordsOf(sheetOf(plan, {}, [course]));
  expect(words.filter(word => word === 'Grid')).toHaveLength(1);
  expect(words.filter(word => word.startsWith('See the'))).toHaveLength(2);
  expect(words).toContain('15 min');
});

test('what the user typed stays text in HTML and in SVG', () => {
  const course = sampleItem('course', 'c', {
    title: '<b>Kür</b> & "A/B" #1',
    description: '</svg><script>alert(1)</script>\u0000\u001b',
    obstacles: [{id: 'o', libraryKey: 'vertical', x: 9, y: 9, label: '<i>'}],
  });
  const sheet = sheetOf(course);
  for (const markup of [
    sheetHtml(sheet, 'en'),
    pageSvg(sheet, sheet.pages[0], 1),
  ]) {
    expect(markup).toContain('&lt;b&gt;Kür&lt;/b&gt; &amp; &quot;A/B&quot; #1');
    expect(markup).not.toMatch(/<(b|i|script)>/);
    expect(markup).not.toContain('\u001b');
  }
});
