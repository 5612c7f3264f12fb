import type { ReactNode } from 'react';

import { MAX_MIX_PRODUCT_COUNT } from '../../config/limits';
import type { ProductListName } from '../navigation/routes';
import { Badge } from '../ui/Badge';
import { useProductList } from './useProductList';

export function ProductCounter({ listName }: { listName: ProductListName }): ReactNode {
  const { length } = useProductList(listName).products;
  return (
    <Badge
      tone={length === 0 ? 'neutral' : 'primary'}
      label={`${length}/${MAX_MIX_PRODUCT_COUNT}`}
    />
  );
}
