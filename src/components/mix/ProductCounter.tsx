import type { ReactNode } from 'react';

import { useProductList } from './useProductList';
import { MAX_MIX_PRODUCT_COUNT } from '../../config/limits';
import type { ProductListName } from '../navigation/routes';
import { Badge } from '../ui/Badge';

export function ProductCounter({ listName }: { listName: ProductListName }): ReactNode {
  const { length } = useProductList(listName).products;
  return (
    <Badge
      tone={length === 0 ? 'neutral' : 'primary'}
      label={`${length}/${MAX_MIX_PRODUCT_COUNT}`}
    />
  );
}
