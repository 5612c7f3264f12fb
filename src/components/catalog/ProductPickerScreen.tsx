import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_PLURAL_LABELS } from '../../services/catalog/productLabels';
import { CATEGORIES } from '../../services/catalog/productSchema';
import type { ProductSearch } from '../../services/catalog/search/listProductSections';
import { useServices } from '../app/contexts';
import { useCollection } from '../app/useRecords';
import { ProductCounter } from '../mix/ProductCounter';
import { Header } from '../navigation/Header';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Chip, ChipScroller } from '../ui/Chip';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { WrapRow } from '../ui/layout';
import { SearchScreen, screenStyles } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { ProductList } from './ProductList';
import { useProductSearch } from './useProductSearch';

const CATEGORY_FILTERS = [...CATEGORIES, 'custom'] as const;
const CATEGORY_FILTER_LABELS = { ...CATEGORY_PLURAL_LABELS, custom: 'My products' };

export function ProductPickerScreen({
  navigation,
  route,
}: ScreenProps<'ProductPicker'>): ReactNode {
  const { listName } = route.params;
  const favorites = useCollection(useServices().favorites).records;
  const [typedQuery, setTypedQuery] = useState('');
  const [category, setCategory] = useState<ProductSearch['category']>(null);
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const query = useDeferredValue(typedQuery);
  const sections = useProductSearch({
    query,
    category,
    favorites: isFavoritesOnly ? favorites : null,
  });
  const counter = useMemo(() => <ProductCounter listName={listName} />, [listName]);

  const hasFilters = category !== null || isFavoritesOnly;
  const hasResults = sections?.some(({ products }) => products.length > 0);
  const openCustomProductForm = (): void =>
    navigation.navigate('CustomProduct', { listName, name: typedQuery.trim() });

  function clearFilters(): void {
    setCategory(null);
    setIsFavoritesOnly(false);
  }

  const footer = (
    <WrapRow>
      <Button variant="secondary" label="Add own" onPress={openCustomProductForm} flexGrow={1} />
      <Button
        label={listName === 'mix' ? 'Show mixing order' : 'Done'}
        onPress={navigation.goBack}
        flexGrow={4}
      />
    </WrapRow>
  );

  return (
    <SearchScreen footer={footer}>
      <Header action={counter} />
      <View style={screenStyles.listControls}>
        <SearchField
          label="Search products"
          placeholder="Name, ingredient or maker"
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
        <ChipScroller>
          <Chip
            label="Favorites"
            icon={isFavoritesOnly ? 'star' : 'star-outline'}
            isSelected={isFavoritesOnly}
            onPress={() => setIsFavoritesOnly(!isFavoritesOnly)}
          />
          {CATEGORY_FILTERS.map((value) => (
            <Chip
              key={value}
              label={CATEGORY_FILTER_LABELS[value]}
              isSelected={category === value}
              onPress={() => setCategory(category === value ? null : value)}
            />
          ))}
        </ChipScroller>
      </View>
      {!sections && <LoadingState message="Opening the catalog…" />}
      {sections && hasResults && (
        <ProductList
          sections={sections}
          listName={listName}
          scrollResetKey={[query, category, isFavoritesOnly].join()}
        />
      )}
      {sections && !hasResults && (
        <EmptyState
          icon="magnify"
          title="No products found"
          message={
            hasFilters
              ? 'Nothing matches with these filters on.'
              : 'Check the spelling, or add it from its label.'
          }
        >
          {hasFilters && (
            <Button variant="secondary" label="Clear filters" onPress={clearFilters} />
          )}
          <Button
            variant="secondary"
            icon="plus"
            label="Add your own product"
            onPress={openCustomProductForm}
          />
        </EmptyState>
      )}
    </SearchScreen>
  );
}
