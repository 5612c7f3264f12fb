import type { ReactNode } from 'react';

import { isCustomProduct } from '../../services/catalog/customProducts';
import type { Product } from '../../services/catalog/productSchema';
import { joinParts } from '../../utils/text';
import { Text } from '../ui/Text';

/** The line under a product's name that says what needs attention, if anything does. */
export function ProductFlags({ product }: { product: Product }): ReactNode {
  const warnings = joinParts([
    product.isRestrictedUse && 'Restricted use',
    product.formulationSource === 'uncertain' && 'Check the label',
  ]);
  const text = joinParts([isCustomProduct(product) && 'Your own product', warnings]);
  if (text === '') return null;
  return (
    <Text variant="label" color={warnings ? 'warning' : 'primary'}>
      {text}
    </Text>
  );
}
