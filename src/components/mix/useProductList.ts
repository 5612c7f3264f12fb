import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { MAX_MIX_PRODUCT_COUNT } from '../../config/limits';
import type { Product } from '../../services/catalog/productSchema';
import { addRecentProduct } from '../../services/catalog/recentProducts';
import { addProduct, findDuplicate, removeProduct } from '../../services/mix/mixProducts';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import type { ProductListName } from '../navigation/routes';
import { useDialogs } from '../ui/DialogProvider';

interface ProductListState {
  /** In mixing order. */
  products: Product[];
  updateProducts(update: (products: Product[]) => Product[]): Promise<void>;
  toggleProduct(product: Product, isSelected: boolean): Promise<void>;
}

export function useProductList(listName: ProductListName): ProductListState {
  const { mix, formProducts, recentProducts } = useServices();
  const { showMessage } = useDialogs();
  const runWrite = useWrite();
  const state = listName === 'mix' ? mix.state : formProducts;

  const updateProducts = useCallback<ProductListState['updateProducts']>(
    async (update) => {
      if (listName === 'mix') await runWrite(() => mix.updateValue(update));
      else formProducts.setState(update, true);
    },
    [formProducts, listName, mix, runWrite],
  );

  const toggleProduct = useCallback<ProductListState['toggleProduct']>(
    async (product, isSelected) => {
      void selectionAsync();
      if (isSelected) return updateProducts((products) => removeProduct(products, product.id));
      const duplicate = findDuplicate(state.getState(), product);
      if (duplicate && duplicate.id !== product.id) {
        return showMessage({
          title: `${product.name} is already in the mix`,
          message: 'Remove the other version of it first.',
        });
      }
      if (state.getState().length >= MAX_MIX_PRODUCT_COUNT) {
        return showMessage({
          title: 'This mix is full',
          message: `A mix holds at most ${MAX_MIX_PRODUCT_COUNT} products. Remove one to add ${product.name}.`,
        });
      }
      await updateProducts((products) => addProduct(products, product));
      await recentProducts.updateValue((references) => addRecentProduct(references, product));
    },
    [recentProducts, showMessage, state, updateProducts],
  );

  return { products: useStore(state), updateProducts, toggleProduct };
}
