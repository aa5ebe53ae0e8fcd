import fc from 'fast-check';
import {formatClock, parseNumber, parseSeconds} from '../typedValues';

test.each([
  ['1,5', 'm', 1.5],
  [' 1.5 ', 'm', 1.5],
  ['1,5 m', 'm', 1.5],
  ['45M', 'm', 45],
  ['20 mètres', 'm', 20],
  [',5', 'm', 0.5],
  ['110 %', '%', 110],
  ['90°', '°', 90],
  ['10 Min.', 'min', 10],
  ['1,10 m', 'cm', 110],
  ['350 cm', 'm', 3.5],
  ['', 'm', null],
  ['m', 'm', null],
  ['1.2.3', 'm', null],
  ['1e3', 'm', null],
  ['20x40', 'm', null],
])('the number "%s" in a field of %s is %s', (text, unit, value) => {
  expect(parseNumber(text, unit)).toBe(value);
});

test.each([
  ['4:30', 270],
  ['4.30', 270],
  [' 270 ', 270],
  ['270 s', 270],
  ['4:30 min', 270],
  ['4,5 min', 270],
  ['4,1 min', 246],
  ['1:00:05', 3605],
  ['4:75', null],
  ['4.5', null],
  ['soon', null],
])('the time "%s" is %s', (text, seconds) => {
  expect(parseSeconds(text)).toBe(seconds);
});

test('a shown time reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.nat(7200),
      seconds => parseSeconds(formatClock(seconds)) === seconds,
    ),
  );
});
