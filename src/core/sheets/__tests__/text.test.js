import fc from 'fast-check';
import {paperType} from '../../../constants/paperTheme';
import {numberedName, safeName} from '../index';
import {textWidthPt, wrapText} from '../text';

const {body} = paperType;
const anyText = fc
  .array(fc.oneof(fc.string({unit: 'grapheme'}), fc.lorem(), fc.constant('\n')))
  .map(parts => parts.join(' '));

test('wrapping keeps every character and never passes the width', () => {
  const inked = text => text.normalize('NFC').replace(/\s/g, '');
  fc.assert(
    fc.property(anyText, fc.integer({min: 20, max: 500}), (text, widthPt) => {
      const lines = wrapText(text, body, widthPt);
      expect(lines.map(inked).join('')).toBe(inked(text));
      expect(
        lines.filter(line => textWidthPt(line, body) > widthPt + 1e-6),
      ).toEqual([]);
    }),
  );
});

test('a number stays with its unit, and blank lines fold into one', () => {
  const widthPt = textWidthPt('Circle 20 ', body);
  expect(wrapText('Circle 20 m\r\n\r\n\n\nHalt', body, widthPt)).toEqual([
    'Circle',
    '20 m',
    '',
    'Halt',
  ]);
});

test.each([
  ['<b>Kür</b> & "A/B" #1', 'b-Kür-b-A-B-1'],
  ['../../100%?', '100'],
  ['Ku\u0308r', 'Kür'],
  ['Выездка 馬', 'Выездка-馬'],
  ['🐴 …', 'Routine'],
])('%s is saved as %s', (title, name) => {
  expect(safeName(title, 'Routine')).toBe(name);
});

test('any title gives a name that a file system and a URL accept', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', size: 'large'}), title => {
      const name = numberedName(safeName(title, 'Plan'), 'json', 998, 999);
      expect(name).toMatch(/^[^\s./\\:*?"<>|#%&-][^\s./\\:*?"<>|#%&]*\.json$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(decodeURI(encodeURI(name))).toBe(name);
    }),
  );
});

test('numbered files sort in order', () => {
  expect(numberedName('a', 'png', 0, 1)).toBe('a.png');
  expect([0, 11].map(index => numberedName('a', 'png', index, 12))).toEqual([
    'a-01.png',
    'a-12.png',
  ]);
});
