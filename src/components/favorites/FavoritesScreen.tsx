import { useMemo, type ReactNode } from 'react';

import { listFavoriteProducts } from '../../services/favorites/listFavoriteProducts';
import { useServices } from '../app/contexts';
import { CollectionFallback } from '../app/RecordFallback';
import { useCollection } from '../app/useRecords';
import { ProductList } from '../catalog/ProductList';
import { useAvailableProducts } from '../catalog/useCatalog';
import { ProductCounter } from '../mix/ProductCounter';
import { useStackNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TabScreen } from '../ui/Screen';

export function FavoritesScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { favorites } = useServices();
  const { records, loadStatus } = useCollection(favorites);
  const { allProducts } = useAvailableProducts();
  const products = useMemo(
    () => listFavoriteProducts(records, allProducts),
    [allProducts, records],
  );

  if (products.length > 0) {
    return (
      <TabScreen title="Favorites" actions={<ProductCounter listName="mix" />}>
        <ProductList listName="mix" sections={[{ title: 'Tap to add to your mix', products }]} />
      </TabScreen>
    );
  }
  return (
    <TabScreen title="Favorites">
      <CollectionFallback
        noun="favorites"
        loadStatus={loadStatus}
        onRetry={favorites.loadAllRecords}
      >
        <EmptyState
          icon="star-outline"
          title="No favorites yet"
          message="Star the products you use most, and add them to a mix from here with one tap."
        >
          <Button
            icon="magnify"
            label="Find products"
            onPress={() => navigation.navigate('ProductPicker', { listName: 'mix' })}
          />
        </EmptyState>
      </CollectionFallback>
    </TabScreen>
  );
}
