import type { TermMatch } from './findTerms';
import type { FieldKind } from './SearchIndex';

const FIELD_SCORES: Record<FieldKind, number> = {
  name: 50,
  ingredient: 40,
  manufacturer: 30,
  moaGroup: 20,
  registration: 20,
  attribute: 10,
};
const NAME_START_BONUS = 24;
/** Exceeds `NAME_START_BONUS`: "ams" ranks "N-Pak AMS" above a name that only starts with it. */
const WHOLE_WORD_BONUS = 26;
const WHOLE_FIELD_BONUS = 6;
/** Shorter text is a prefix still being typed: "se" means "Select", not the code "SE". */
const MIN_WHOLE_WORD_LENGTH = 3;
/** Each edit divides the score by this, so a closer spelling outranks a better field. */
const EDIT_DIVISOR = 3;

function endsAtWordBoundary({ term, length }: TermMatch): boolean {
  const { words } = term.field;
  let offset = 0;
  for (let index = term.wordIndex; index < words.length && offset < length; index += 1) {
    offset += words[index]?.length ?? 0;
  }
  return offset === length;
}

/** Returns a positive score; higher is more relevant. */
export function scoreTermMatch(match: TermMatch): number {
  const { term, length, editCount } = match;
  const isFieldStart = term.wordIndex === 0;
  // In "Drexel Captan 4L", the first word identifies the manufacturer and not the product.
  const isManufacturerPrefix = isFieldStart && length <= term.field.manufacturerPrefixLength;
  const kind = isManufacturerPrefix ? 'manufacturer' : term.field.kind;

  let score = FIELD_SCORES[kind];
  if (isFieldStart && term.field.kind === 'name') score += NAME_START_BONUS;
  if (length >= MIN_WHOLE_WORD_LENGTH && endsAtWordBoundary(match)) score += WHOLE_WORD_BONUS;
  if (isFieldStart && length === term.text.length) score += WHOLE_FIELD_BONUS;
  return score / EDIT_DIVISOR ** editCount;
}
