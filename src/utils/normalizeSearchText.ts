const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes its accents. Spacing and punctuation are kept. */
export function normalizeSearchText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText.normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}
