import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Product } from '../../services/catalog/productSchema';
import { createTimestamp } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import { IconButton } from '../ui/IconButton';

/** The enclosing screen loads the favorites. */
export function FavoriteButton({ product: { id, name } }: { product: Product }): ReactNode {
  const { favorites } = useServices();
  const runWrite = useWrite();
  const isFavorite = useStore(favorites.state, ({ records }) => records.has(id));

  function toggleFavorite(): void {
    void runWrite(() =>
      isFavorite
        ? favorites.removeRecord(id)
        : favorites.saveRecord({ id, name, addedAt: createTimestamp() }),
    );
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavorite}
      accessibilityLabel={`Favorite: ${name}`}
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'favorite' : 'textMuted'}
      onPress={toggleFavorite}
    />
  );
}
