import { normalizeSearchText } from '../../../utils/normalizeSearchText';

/** A run of digits or of letters. The range covers the alphabets and scripts beyond ASCII. */
const WORD_PATTERN = /\d+|[a-z\u00df-\u1fff\u3040-\ud7ff]+/g;
const QUERY_SEPARATOR_PATTERN = /[\s+/&;]+|,(?=\D)/;
/** A distributor's EPA number is the registrant's number followed by a company number. */
const DISTRIBUTOR_NUMBER_PATTERN = /^(\d+-\d+)-\d{3,}$/;

/** "Captan 80WDG" becomes ["captan", "80", "wdg"]. The spelling "sulph" becomes "sulf". */
export function splitIntoWords(text: string): string[] {
  return normalizeSearchText(text).replace('sulph', 'sulf').match(WORD_PATTERN) ?? [];
}

/** Punctuation inside a token is removed: "2,4-D amine" becomes ["24d", "amine"]. */
export function tokenizeQuery(query: string): string[] {
  return query
    .split(QUERY_SEPARATOR_PATTERN)
    .map((token) => splitIntoWords(token.replace(DISTRIBUTOR_NUMBER_PATTERN, '$1')).join(''))
    .filter((token) => token !== '');
}
