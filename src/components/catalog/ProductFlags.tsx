import type { ReactNode } from 'react';

import { isCustomProduct } from '../../services/catalog/customProducts';
import type { Product } from '../../services/catalog/productSchema';
import { joinParts } from '../../utils/text';
import { Text } from '../ui/Text';

function formatWarnings({ isRestrictedUse, formulationSource }: Product): string {
  return joinParts([
    isRestrictedUse && 'Restricted use',
    formulationSource === 'uncertain' && 'Check the label',
  ]);
}

export function formatProductFlags(product: Product): string {
  return joinParts([isCustomProduct(product) && 'Your own product', formatWarnings(product)]);
}

/** Renders `formatProductFlags(product)`, or nothing if that is empty. */
export function ProductFlags({ product }: { product: Product }): ReactNode {
  const text = formatProductFlags(product);
  if (text === '') return null;
  return (
    <Text variant="label" color={formatWarnings(product) ? 'warning' : 'primary'}>
      {text}
    </Text>
  );
}
