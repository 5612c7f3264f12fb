import type { Product } from '../productSchema';

/** A product under one of its names. */
export interface SearchEntry {
  product: Product;
  /** `product.name` or one of `product.aliases`. */
  name: string;
  sortKey: string;
}

export type FieldKind =
  'name' | 'registration' | 'ingredient' | 'manufacturer' | 'moaGroup' | 'attribute';

/** One searchable text, shared by all the entries that have it. */
export interface SearchField {
  kind: FieldKind;
  words: string[];
  entries: SearchEntry[];
  /** The length of a name's first word when that word is the manufacturer's; otherwise 0. */
  manufacturerPrefixLength: number;
}

/**
 * A field from one word to its end, without separators, so that spacing and punctuation do not
 * affect matching. "Select Max" has the terms "selectmax" and "max".
 */
export interface SearchTerm {
  text: string;
  field: SearchField;
  wordIndex: number;
}

export const TERM_KEY_LENGTH = 3;

export interface SearchIndex {
  /** One entry for each product, under `product.name`. */
  primaryEntries: SearchEntry[];
  /** Terms grouped by their first `TERM_KEY_LENGTH` characters. */
  termsByKey: Map<string, SearchTerm[]>;
}
