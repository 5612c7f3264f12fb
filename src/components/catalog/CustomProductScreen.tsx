import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  buildCustomProduct,
  createCustomProductFormValues,
  customProductFormSchema,
  deleteCustomProduct,
  generateCustomProductId,
  isCustomProduct,
  saveCustomProduct,
  type CustomProductFormValues,
} from '../../services/catalog/customProducts';
import { listIngredients } from '../../services/catalog/ingredients';
import { refreshMix, replaceProduct } from '../../services/mix/mixProducts';
import { memoizeByReference } from '../../utils/collections';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import { FooterHint, INVALID_FORM_HINT } from '../forms/FooterHint';
import { useUnsavedChangesGuard } from '../forms/useUnsavedChangesGuard';
import { useProductList } from '../mix/useProductList';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/DialogProvider';
import { FormScreen } from '../ui/Screen';
import { useExclusiveRunner } from '../ui/useExclusiveAction';
import { CustomProductFields } from './CustomProductFields';
import { useCatalog } from './useCatalog';

const getIngredients = memoizeByReference(listIngredients);

export function CustomProductScreen({
  navigation,
  route,
}: ScreenProps<'CustomProduct'>): ReactNode {
  const { baseProduct, listName, name } = route.params;
  const services = useServices();
  const runWrite = useWrite();
  const { confirmAction } = useDialogs();
  const runAction = useExclusiveRunner();
  const { products: selectedProducts, updateProducts, toggleProduct } = useProductList(listName);
  const catalogIngredients = getIngredients(useCatalog().products);

  const isEditing = baseProduct !== undefined && isCustomProduct(baseProduct);
  const [id] = useState(() => (isEditing ? baseProduct.id : generateCustomProductId(services)));
  const form = useForm<CustomProductFormValues>({
    resolver: zodResolver(customProductFormSchema),
    defaultValues: createCustomProductFormValues(baseProduct, name),
    mode: 'onChange',
  });
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveProduct(values: CustomProductFormValues): Promise<void> {
    const product = buildCustomProduct(values, { id, baseProduct, catalogIngredients });
    if (!(await runWrite(() => saveCustomProduct(services, product)))) return;

    if (isEditing) {
      await updateProducts((products) => refreshMix(products, [product]));
    } else if (baseProduct && selectedProducts.some((selected) => selected.id === baseProduct.id)) {
      // A corrected copy replaces its original, so that one product is not dosed twice.
      await updateProducts((products) => replaceProduct(products, baseProduct.id, product));
    } else {
      await toggleProduct(product, false);
    }
    disableGuard();
    // A copy also closes the detail screen of its original.
    navigation.pop(baseProduct && !isEditing ? 2 : 1);
  }

  async function deleteProduct(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${baseProduct?.name}?`,
      message: 'Saved sheets and logs keep their copy of it.',
      confirmLabel: 'Delete',
      isDangerous: true,
    });
    if (!isConfirmed || !(await runWrite(() => deleteCustomProduct(services, id)))) return;
    disableGuard();
    // Also closes the deleted product's detail screen.
    navigation.pop(2);
  }

  const footer = (
    <>
      <FooterHint text={hasErrors ? INVALID_FORM_HINT : undefined} />
      <Button
        label={isEditing ? 'Save' : 'Save and add to mix'}
        isDisabled={hasErrors}
        onPress={() => runAction(form.handleSubmit(saveProduct))}
      />
    </>
  );

  return (
    <FormScreen footer={footer}>
      <CustomProductFields form={form} ingredients={catalogIngredients} />
      {isEditing && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label="Delete product"
          onPress={() => runAction(deleteProduct)}
        />
      )}
    </FormScreen>
  );
}
