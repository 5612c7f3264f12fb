import { normalizeSearchText } from './normalizeSearchText';

/** Joins and normalizes `parts` for `createQueryMatcher`. Removes apostrophes, which vary by keyboard. */
export function createSearchText(parts: readonly string[]): string {
  return normalizeSearchText(parts.join(' ')).replace(/['’]/g, '');
}

/** Returns a predicate that is true when a search text contains every word of `query`. */
export function createQueryMatcher(query: string): (searchText: string) => boolean {
  const words = createSearchText([query]).split(/\s+/).filter(Boolean);
  return (searchText) => words.every((word) => searchText.includes(word));
}
