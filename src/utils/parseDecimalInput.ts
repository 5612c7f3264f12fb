import { ExactDecimal, type Decimal } from './decimal';
import type { FormatOptions } from './FormatOptions';

export type ParseResult<T> =
  { kind: 'valid'; value: T } | { kind: 'empty' } | { kind: 'invalid'; message: string };

const MAX_INPUT_LENGTH = 20;
/** Nothing, or the first keystrokes of ".5", "-2" or "-.5". */
const NUMBER_PREFIX = /^-?[.,]?$/;
const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED_NUMBER = /^-?[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d*)?$/;
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DOT_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function removeGrouping(text: string, { decimalSeparator }: FormatOptions): string {
  if (SPACE_GROUPED_NUMBER.test(text)) return text.replace(/[\s'’]/g, '');
  if (decimalSeparator === '.' && COMMA_GROUPED_NUMBER.test(text)) return text.replace(/,/g, '');
  if (decimalSeparator === ',' && DOT_GROUPED_NUMBER.test(text)) return text.replace(/\./g, '');
  return text;
}

/** Parses typed text by the region's convention. A separator that cannot group digits is decimal. */
export function parseDecimalInput(input: string, options: FormatOptions): ParseResult<Decimal> {
  const text = input.trim().replace('−', '-');
  if (NUMBER_PREFIX.test(text)) return { kind: 'empty' };
  // A leading zero does not count, because ".5" is stored, and validated again, as "0.5".
  if (text.replace(/^0/, '').length > MAX_INPUT_LENGTH) {
    return { kind: 'invalid', message: `Use at most ${MAX_INPUT_LENGTH} digits.` };
  }

  // Some keyboards in comma regions offer only a dot, so "1.250" may mean 1250 or 1,25.
  if (
    options.decimalSeparator === ',' &&
    DOT_GROUPED_NUMBER.test(text) &&
    PLAIN_NUMBER.test(text)
  ) {
    const message = `That reads two ways. Type ${text.replace('.', '')} or ${text.replace('.', ',')}. With no comma key, type ${text}0.`;
    return { kind: 'invalid', message };
  }

  const ungroupedText = removeGrouping(text, options);
  if (!PLAIN_NUMBER.test(ungroupedText)) {
    return {
      kind: 'invalid',
      message: `Enter a plain number, like 12${options.decimalSeparator}5.`,
    };
  }
  return { kind: 'valid', value: new ExactDecimal(ungroupedText.replace(',', '.')) };
}
