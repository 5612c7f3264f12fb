import { roundResidue, type DecimalValue } from '../../utils/decimal';
import { formatPlainNumber } from '../../utils/formatNumber';
import type { FormatOptions } from '../../utils/FormatOptions';

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text that a spreadsheet would turn into a number, date or time: "00123", "7969-10", "1E5". */
const NUMBER_LIKE_PATTERN =
  /^(\d[\d.,]*(e[+-]?\d+)?|\d{1,4}([-/:]\d{1,2}){1,2}|(\d{1,2}[-/]){1,2}\d{4})$/i;
const MONTH_NAME =
  '(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)';
/** A name that a spreadsheet would turn into a date: "May 40", "12 June". */
const MONTH_DATE_PATTERN = new RegExp(
  `^(${MONTH_NAME}[ /-]?\\d{1,4}|\\d{1,2}[ /-]?${MONTH_NAME})$`,
  'i',
);
const UNSAFE_TEXT_PATTERNS = [FORMULA_PATTERN, NUMBER_LIKE_PATTERN, MONTH_DATE_PATTERN];

const MAX_DECIMAL_PLACES = 4;

/** Prefixes an apostrophe, the spreadsheet's mark for text, if `text` would be evaluated or converted. */
export function formatTextCell(text: string): string {
  return UNSAFE_TEXT_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

export function formatNumberCell(
  value: DecimalValue | null | undefined,
  options: FormatOptions,
  decimalPlaces = MAX_DECIMAL_PLACES,
): string {
  if (value === null || value === undefined) return '';
  return formatPlainNumber(roundResidue(value).toDecimalPlaces(decimalPlaces), options);
}
