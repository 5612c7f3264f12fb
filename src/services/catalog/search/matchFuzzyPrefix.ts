export interface PrefixMatch {
  editCount: number;
  /** The number of characters of the text that the query covers. */
  length: number;
}

/** Returns the index in `text` at which the match ends, or 0 without a match. */
function matchFromOffsets(
  query: string,
  text: string,
  queryOffset: number,
  textOffset: number,
  maxEditCount: number,
): number {
  let queryIndex = queryOffset;
  let textIndex = textOffset;
  while (queryIndex < query.length && query[queryIndex] === text[textIndex]) {
    queryIndex += 1;
    textIndex += 1;
  }
  if (queryIndex === query.length) return Math.min(textIndex, text.length);
  if (maxEditCount === 0) return 0;

  const matchAfterEdit = (queryStep: number, textStep: number): number =>
    matchFromOffsets(query, text, queryIndex + queryStep, textIndex + textStep, maxEditCount - 1);
  const isTransposition =
    query[queryIndex] === text[textIndex + 1] && query[queryIndex + 1] === text[textIndex];
  return Math.max(
    matchAfterEdit(1, 1),
    matchAfterEdit(1, 0),
    matchAfterEdit(0, 1),
    isTransposition ? matchAfterEdit(2, 2) : 0,
    query[queryIndex] === 'f' && text.startsWith('ph', textIndex) ? matchAfterEdit(1, 2) : 0,
    text[textIndex] === 'f' && query.startsWith('ph', queryIndex) ? matchAfterEdit(2, 1) : 0,
  );
}

/**
 * Matches `query` to the longest prefix of `text` that needs the fewest edits, or returns null.
 * An edit is an insertion, a deletion, a substitution, a transposition, or "f" exchanged with "ph".
 */
export function matchFuzzyPrefix(
  query: string,
  text: string,
  maxEditCount: number,
): PrefixMatch | null {
  let match: PrefixMatch | null = null;
  // Most candidates do not match at all, so the largest edit count is tried first.
  for (let editCount = maxEditCount; editCount >= 0; editCount -= 1) {
    const length = matchFromOffsets(query, text, 0, 0, editCount);
    if (length === 0) break;
    match = { editCount, length };
  }
  return match;
}
