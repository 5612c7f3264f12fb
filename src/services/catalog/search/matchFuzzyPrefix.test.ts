import { matchFuzzyPrefix } from './matchFuzzyPrefix';

test.each([
  ['atra', 'atrazine', { editCount: 0, length: 4 }],
  ['atrazene', 'atrazine4l', { editCount: 1, length: 8 }],
  ['atrzine', 'atrazine', { editCount: 1, length: 8 }],
  ['attrazine', 'atrazine', { editCount: 1, length: 8 }],
  ['artazine', 'atrazine', { editCount: 1, length: 8 }],
  ['atrazines', 'atrazine', { editCount: 1, length: 8 }],
  ['glifosate', 'glyphosate', { editCount: 2, length: 10 }],
  ['simazine', 'atrazine', null],
])('%s against %s within 2 edits returns %j', (query, text, expected) => {
  expect(matchFuzzyPrefix(query, text, 2)).toEqual(expected);
});
