import { useEffect, useEffectEvent, useRef } from 'react';

import type { Product } from '../../services/catalog/productSchema';
import { useServices } from '../app/contexts';
import { useStackNavigation } from '../navigation/routes';

/**
 * Returns a function that opens a form's products for adding, removing and reordering. `onChange`
 * receives the result when the form is focused again.
 */
export function useFormProducts(
  onChange: (products: Product[]) => void,
): (products: Product[]) => void {
  const navigation = useStackNavigation();
  const { formProducts } = useServices();
  const isEditingRef = useRef(false);

  const handleFocus = useEffectEvent(() => {
    if (isEditingRef.current) onChange(formProducts.getState());
    isEditingRef.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return (products) => {
    formProducts.setState(products, true);
    isEditingRef.current = true;
    if (products.length === 0) navigation.navigate('ProductPicker', { listName: 'form' });
    else navigation.navigate('FormProducts');
  };
}
