import { memo, useCallback, useMemo, type ReactNode } from 'react';

import type { Product } from '../../services/catalog/productSchema';
import type { ProductSection } from '../../services/catalog/search/listProductSections';
import { useProductList } from '../mix/useProductList';
import { useStackNavigation, type ProductListName } from '../navigation/routes';
import { SectionHeader } from '../ui/Section';
import { getSectionPosition, VirtualList } from '../ui/VirtualList';
import { ProductRow } from './ProductRow';

/** A section's title or a product. */
type ListItem = string | Product;

function isTitle(item: ListItem): item is string {
  return typeof item === 'string';
}

interface ProductListProps {
  sections: readonly ProductSection[];
  /** The list that a tap adds to or removes from. */
  listName: ProductListName;
  scrollResetKey?: string;
}

export const ProductList = memo(function ProductList({
  sections,
  listName,
  scrollResetKey,
}: ProductListProps): ReactNode {
  const navigation = useStackNavigation();
  const { products: selectedProducts, toggleProduct } = useProductList(listName);
  const items = useMemo(
    () =>
      sections.flatMap(({ title, products }): readonly ListItem[] =>
        title && products.length > 0 ? [title, ...products] : products,
      ),
    [sections],
  );
  const openDetails = useCallback(
    (product: Product) => navigation.navigate('ProductDetail', { product, listName }),
    [listName, navigation],
  );

  return (
    <VirtualList
      data={items}
      scrollResetKey={scrollResetKey}
      keyExtractor={(item) => (isTitle(item) ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item, index }) =>
        isTitle(item) ? (
          <SectionHeader title={item} />
        ) : (
          <ProductRow
            product={item}
            isSelected={selectedProducts.some(({ id }) => id === item.id)}
            onToggle={toggleProduct}
            onOpenDetails={openDetails}
            {...getSectionPosition(items, index, isTitle)}
          />
        )
      }
    />
  );
});
