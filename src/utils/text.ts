import type { ParseResult } from './parseDecimalInput';

/** "1 log", "1,200 logs" */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatInteger(value: number | string, groupSeparator = ','): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
}

/** Joins the parts that are present: "Corn post · 78 ac". */
export function joinParts(
  parts: readonly (string | null | undefined | false)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns an error message if `text` is longer than `maxLength` after trimming. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const { length } = text.trim();
  if (length <= maxLength) return undefined;
  return `Use at most ${formatInteger(maxLength)} characters. This has ${formatInteger(length)}.`;
}

export function parseTextInput(text: string, maxLength: number): ParseResult<string> {
  const message = getLengthError(text, maxLength);
  return message ? { kind: 'invalid', message } : { kind: 'valid', value: text.trim() };
}
