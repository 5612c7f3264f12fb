import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['Roundup PowerMAX', 'roundup powermax'],
  ['Peña ÉLAN', 'pena elan'],
  ['Cafe\u0301', 'cafe'],
  [' 2,4-D ', ' 2,4-d '],
  ['', ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
