import { loadCustomProducts } from '../../services/catalog/loadCustomProducts';
import { getCatalog } from '../../services/catalog/refreshCatalog';
import { refreshMix } from '../../services/mix/mixProducts';
import {
  alignLinesWithProducts,
  createDraftLine,
  type SheetDraft,
} from '../../services/sheets/sheetFormValues';
import { listProducts } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useHazardConfirmation } from '../mix/useHazardConfirmation';
import { useStackNavigation } from '../navigation/routes';

/**
 * Returns a function that opens the editor on a new sheet, with the current version of each product,
 * once any `avoid` is confirmed.
 */
export function useOpenNewSheet(): (draft: SheetDraft) => Promise<void> {
  const navigation = useStackNavigation();
  const services = useServices();
  const options = useFormatOptions();
  const confirmHazards = useHazardConfirmation();

  return async (draft) => {
    const copies = listProducts(draft.lines);
    const customProducts = await loadCustomProducts(services, copies);
    const products = refreshMix(copies, customProducts.concat(getCatalog(services).products));
    if (!(await confirmHazards({ products, confirmLabel: 'Create the sheet anyway' }))) return;

    const lines = alignLinesWithProducts(draft.lines, products, (product) =>
      createDraftLine(product, options),
    );
    navigation.navigate('SheetEditor', {
      sheetId: services.device.generateId(),
      draft: { ...draft, lines },
    });
  };
}
