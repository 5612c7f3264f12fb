import { matchFuzzyPrefix, type PrefixMatch } from './matchFuzzyPrefix';
import { type SearchIndex, type SearchTerm, TERM_KEY_LENGTH } from './SearchIndex';

export interface TermMatch extends PrefixMatch {
  term: SearchTerm;
}

const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');
const MIN_LETTER_COUNT_FOR_ONE_EDIT = 4;
const MIN_LETTER_COUNT_FOR_TWO_EDITS = 7;

/** Finds the terms that start with `text`. */
export function findTermsByPrefix({ termsByKey }: SearchIndex, text: string): TermMatch[] {
  const keys =
    text.length >= TERM_KEY_LENGTH
      ? [text.slice(0, TERM_KEY_LENGTH)]
      : [...termsByKey.keys()].filter((key) => key.startsWith(text));
  return keys
    .flatMap((key) => termsByKey.get(key) ?? [])
    .filter((term) => term.text.startsWith(text))
    .map((term) => ({ term, editCount: 0, length: text.length }));
}

/** Digits do not count: a number that differs by one digit identifies another product. */
function getMaxEditCount(text: string): number {
  const letterCount = text.replace(/\d/g, '').length;
  if (letterCount >= MIN_LETTER_COUNT_FOR_TWO_EDITS) return 2;
  return letterCount >= MIN_LETTER_COUNT_FOR_ONE_EDIT ? 1 : 0;
}

/** Lists the term keys that are at most one edit away from the start of `text`. */
function listCandidateKeys(text: string): Set<string> {
  const variants = [text, text.replace('f', 'ph'), text.replace('ph', 'f')];
  for (let index = 0; index < TERM_KEY_LENGTH; index += 1) {
    const prefix = text.slice(0, index);
    const character = text.charAt(index);
    const suffix = text.slice(index + 1, TERM_KEY_LENGTH + 1);
    variants.push(prefix + suffix, prefix + suffix.charAt(0) + character + suffix.slice(1));
    for (const letter of LETTERS) {
      variants.push(prefix + letter + suffix, prefix + letter + character + suffix);
    }
  }
  return new Set(variants.map((variant) => variant.slice(0, TERM_KEY_LENGTH)));
}

/** Finds the terms that start with `text` or with a near spelling of it. */
export function findTermsByFuzzyPrefix(index: SearchIndex, text: string): TermMatch[] {
  const maxEditCount = getMaxEditCount(text);
  if (maxEditCount === 0) return findTermsByPrefix(index, text);

  const matches: TermMatch[] = [];
  for (const key of listCandidateKeys(text)) {
    index.termsByKey.get(key)?.forEach((term) => {
      const match = matchFuzzyPrefix(text, term.text, maxEditCount);
      if (match) matches.push({ term, ...match });
    });
  }
  return matches;
}
