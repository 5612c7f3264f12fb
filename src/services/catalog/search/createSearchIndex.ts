import { splitIntoBatches, yieldToEventLoop } from '../../../utils/batches';
import { memoizeByReference } from '../../../utils/collections';
import { normalizeSearchText } from '../../../utils/normalizeSearchText';
import { CATEGORY_PLURAL_LABELS, formatSubcategory } from '../productLabels';
import type { Product } from '../productSchema';
import {
  type FieldKind,
  type SearchEntry,
  type SearchField,
  type SearchIndex,
  TERM_KEY_LENGTH,
} from './SearchIndex';
import { splitIntoWords } from './tokenization';

const BATCH_SIZE = 100;
/** The salt, ester or strain in an ingredient statement, such as "(choline salt)". */
const SALT_PATTERN = /\([^)]+\)/g;

/** Trade abbreviations, by ingredient name or subcategory. */
const ABBREVIATIONS = new Map([
  ['ammonium sulfate', 'AMS'],
  ['ammonium thiosulfate', 'ATS'],
  ['Bacillus thuringiensis', 'Bt'],
  ['nonionic surfactant', 'NIS'],
  ['crop_oil', 'COC'],
  ['drift_agent', 'DRA'],
  ['high_surfactant_oil', 'HSOC'],
  ['igr', 'IGR'],
  ['methylated_seed_oil', 'MSO'],
  ['pgr', 'PGR'],
  ['volatility_agent', 'VRA'],
]);

type SharedFieldKind = Exclude<FieldKind, 'name'>;

interface IndexBuilder extends SearchIndex {
  sharedFieldsByText: Record<SharedFieldKind, Map<string, SearchField>>;
}

function addTerms({ termsByKey }: IndexBuilder, field: SearchField): void {
  let text = field.words.join('');
  field.words.forEach((word, wordIndex) => {
    const key = text.slice(0, TERM_KEY_LENGTH);
    const term = { text, field, wordIndex };
    const terms = termsByKey.get(key);
    if (terms) terms.push(term);
    else termsByKey.set(key, [term]);
    text = text.slice(word.length);
  });
}

function addToSharedField(
  builder: IndexBuilder,
  kind: SharedFieldKind,
  text: string,
  entries: SearchEntry[],
): SearchField {
  let field = builder.sharedFieldsByText[kind].get(text);
  if (!field) {
    // An identifier is matched from its start only, so it is indexed as one word.
    const isIdentifier = kind === 'registration' || kind === 'moaGroup';
    const words = isIdentifier ? [splitIntoWords(text).join('')] : splitIntoWords(text);
    field = { kind, words, entries: [], manufacturerPrefixLength: 0 };
    builder.sharedFieldsByText[kind].set(text, field);
    addTerms(builder, field);
  }
  field.entries.push(...entries);
  return field;
}

function addProduct(builder: IndexBuilder, product: Product): void {
  const createEntry = (name: string): SearchEntry => ({
    product,
    name,
    sortKey: normalizeSearchText(name),
  });
  const primaryEntry = createEntry(product.name);
  const entries = [primaryEntry, ...product.aliases.map(createEntry)];
  builder.primaryEntries.push(primaryEntry);

  const addField = (kind: SharedFieldKind, text: string | undefined): void => {
    if (text) addToSharedField(builder, kind, text, entries);
  };
  for (const ingredient of product.activeIngredients) {
    addField('ingredient', ingredient);
    addField('ingredient', ABBREVIATIONS.get(ingredient));
  }
  product.ingredientStatement.match(SALT_PATTERN)?.forEach((salt) => addField('attribute', salt));
  for (const moaGroup of product.moaGroups) {
    addField('moaGroup', `Group ${moaGroup.slice(moaGroup.indexOf(' ') + 1)}`);
  }
  for (const number of product.registrationNumbers) {
    addField('registration', number);
    // "CA 2839-50021" is also found without its agency prefix.
    addField('registration', number.split(' ')[1]);
  }
  if (product.subcategory !== null) {
    addField('attribute', formatSubcategory(product.subcategory));
    addField('attribute', ABBREVIATIONS.get(product.subcategory));
  }
  addField('attribute', CATEGORY_PLURAL_LABELS[product.category]);
  addField('attribute', product.formulation);

  const manufacturer = addToSharedField(builder, 'manufacturer', product.manufacturer, entries);
  const manufacturerWord = manufacturer.words[0] ?? '';
  for (const entry of entries) {
    const words = splitIntoWords(entry.name);
    const manufacturerPrefixLength = words[0] === manufacturerWord ? manufacturerWord.length : 0;
    addTerms(builder, { kind: 'name', words, entries: [entry], manufacturerPrefixLength });
  }
}

/** Indexes `products` in batches, yielding between them so that input stays responsive. */
export async function createSearchIndex(products: readonly Product[]): Promise<SearchIndex> {
  const builder: IndexBuilder = {
    primaryEntries: [],
    termsByKey: new Map(),
    sharedFieldsByText: {
      registration: new Map(),
      ingredient: new Map(),
      manufacturer: new Map(),
      moaGroup: new Map(),
      attribute: new Map(),
    },
  };
  for (const [batchIndex, batch] of splitIntoBatches(products, BATCH_SIZE).entries()) {
    if (batchIndex > 0) await yieldToEventLoop();
    for (const product of batch) addProduct(builder, product);
  }
  return { primaryEntries: builder.primaryEntries, termsByKey: builder.termsByKey };
}

export const getSearchIndex = memoizeByReference(createSearchIndex);
