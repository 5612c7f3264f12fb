import { findTermsByFuzzyPrefix, findTermsByPrefix, type TermMatch } from './findTerms';
import { scoreTermMatch } from './scoreTermMatch';
import type { SearchEntry, SearchIndex } from './SearchIndex';

type EntryScores = Map<SearchEntry, number>;

/** For each extra token that one match covers, so adjacent words outrank scattered ones. */
const PHRASE_MULTIPLIER = 1.2;
const MAX_FUZZY_PHRASE_TOKEN_COUNT = 2;

/** Keeps each entry's best score for every token of the phrase that produced `matches`. */
function recordMatches(phraseTokenScores: EntryScores[], matches: TermMatch[]): void {
  const multiplier = PHRASE_MULTIPLIER ** (phraseTokenScores.length - 1);
  for (const scores of phraseTokenScores) {
    for (const match of matches) {
      const score = scoreTermMatch(match) * multiplier;
      match.term.field.entries.forEach((entry) => {
        if (score > (scores.get(entry) ?? 0)) scores.set(entry, score);
      });
    }
  }
}

/** Keeps the entries that are in both maps, and adds their scores. */
function intersectScores(first: EntryScores, second: EntryScores): EntryScores {
  const totals: EntryScores = new Map();
  first.forEach((firstScore, entry) => {
    const secondScore = second.get(entry);
    if (secondScore !== undefined) totals.set(entry, firstScore + secondScore);
  });
  return totals;
}

/**
 * Scores the entries that match every one of `tokens`, which must not be empty. Adjacent tokens are
 * also matched as one phrase, so "round up" finds "Roundup". Near spellings are tried only when
 * nothing in `index` matches as typed.
 */
export function scoreEntries(index: SearchIndex, tokens: readonly string[]): EntryScores {
  const tokenScores = tokens.map((): EntryScores => new Map());

  function scorePhrases(findTerms: typeof findTermsByPrefix, maxTokenCount: number): EntryScores {
    for (let start = 0; start < tokens.length; start += 1) {
      const maxEnd = Math.min(tokens.length, start + maxTokenCount);
      for (let end = start + 1; end <= maxEnd; end += 1) {
        const matches = findTerms(index, tokens.slice(start, end).join(''));
        recordMatches(tokenScores.slice(start, end), matches);
      }
    }
    return tokenScores.reduce(intersectScores);
  }

  const exactScores = scorePhrases(findTermsByPrefix, tokens.length);
  if (exactScores.size > 0) return exactScores;
  return scorePhrases(findTermsByFuzzyPrefix, MAX_FUZZY_PHRASE_TOKEN_COUNT);
}
