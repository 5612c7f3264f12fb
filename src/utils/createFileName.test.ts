import { createFileName } from './createFileName';

test.each([
  ['Mix sheet: Soybean post', 'Mix sheet Soybean post.pdf'],
  ['../../North/South\\40', 'North South 40.pdf'],
  ['a*b?c"d<e>f|g#h%i', 'a b c d e f g h i.pdf'],
  ['Line\nbreak\u0000 \u202Etext', 'Line break text.pdf'],
  ['Peña’s Gly 5.4', 'Peña’s Gly 5.4.pdf'],
])('%j becomes %j', (title, expected) => {
  expect(createFileName(title, '.pdf')).toBe(expected);
});

test('a long title is cut between code points to fit 255 bytes', () => {
  const name = createFileName('🌽'.repeat(120), ' 2026-06-10.pdf');
  expect(name).toMatch(/^🌽+ 2026-06-10\.pdf$/u);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
