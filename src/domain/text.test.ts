import * as fc from 'fast-check';
import { countCharacters, formatCount, toSingleLine, truncateText } from './text';

test('an emoji counts as one character', () => {
  expect(countCharacters('a🍅')).toBe(2);
});

test('pasted lines are joined with single spaces', () => {
  expect(toSingleLine('  Buy rice \r\n\r\n and peas\n')).toBe('Buy rice and peas');
});

test.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [1200, '1,200 tasks'],
])('a count of %i reads "%s"', (count, expectedLabel) => {
  expect(formatCount(count, 'task')).toBe(expectedLabel);
});

test('text of exactly maxLength is not truncated', () => {
  expect(truncateText('Cook', 4)).toBe('Cook');
});

test('truncation ends in an ellipsis and splits no surrogate pair', () => {
  expect(truncateText('🍅🍅🍅🍅', 3)).toBe('🍅🍅…');
});

test('truncated text never exceeds maxLength', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.integer({ min: 1, max: 8 }),
      (text, maxLength) => {
        expect(countCharacters(truncateText(text, maxLength))).toBeLessThanOrEqual(maxLength);
      },
    ),
    { seed: 1 },
  );
});
