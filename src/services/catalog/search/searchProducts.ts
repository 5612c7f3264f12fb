import { compareStrings } from '../../../utils/compareStrings';
import type { Product } from '../productSchema';
import { scoreEntries } from './scoreEntries';
import type { SearchEntry, SearchIndex } from './SearchIndex';
import { tokenizeQuery } from './tokenization';

type ProductFilter = (product: Product) => boolean;

/** Bounds the work for pasted text. */
const MAX_TOKEN_COUNT = 12;
/** Breaks a tie in favor of a product's own name. */
const ALIAS_MULTIPLIER = 0.99;

function compareByName(first: SearchEntry, second: SearchEntry): number {
  return (
    compareStrings(first.sortKey, second.sortKey) ||
    compareStrings(first.product.id, second.product.id)
  );
}

function listAllEntries(indexes: readonly SearchIndex[], filter?: ProductFilter): SearchEntry[] {
  return indexes
    .flatMap((index) => index.primaryEntries)
    .filter((entry) => !filter || filter(entry.product))
    .sort(compareByName);
}

function rankEntries(
  indexes: readonly SearchIndex[],
  tokens: readonly string[],
  filter?: ProductFilter,
): SearchEntry[] {
  const bestResults = new Map<Product, { entry: SearchEntry; score: number }>();
  for (const index of indexes) {
    scoreEntries(index, tokens).forEach((entryScore, entry) => {
      const { product, name } = entry;
      if (filter && !filter(product)) return;
      const score = name === product.name ? entryScore : entryScore * ALIAS_MULTIPLIER;
      const bestScore = bestResults.get(product)?.score ?? 0;
      if (score > bestScore) bestResults.set(product, { entry, score });
    });
  }
  return [...bestResults.values()]
    .sort((first, second) => second.score - first.score || compareByName(first.entry, second.entry))
    .map((result) => result.entry);
}

/**
 * Returns each matching product once, most relevant first, or every product in name order for an
 * empty `query`. When an alias is a product's best match, the result has that alias as its `name`.
 */
export function searchProducts(
  indexes: readonly SearchIndex[],
  query: string,
  filter?: ProductFilter,
): Product[] {
  const tokens = tokenizeQuery(query).slice(0, MAX_TOKEN_COUNT);
  const entries =
    tokens.length === 0 ? listAllEntries(indexes, filter) : rankEntries(indexes, tokens, filter);
  return entries.map(({ product, name }) =>
    name === product.name ? product : { ...product, name },
  );
}
