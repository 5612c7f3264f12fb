import type { SheetDraft } from '../../services/sheets/sheetFormValues';
import { listProducts } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { useHazardConfirmation } from '../mix/useHazardConfirmation';
import { useStackNavigation } from '../navigation/routes';

/** Returns a function that opens the editor on a new sheet, once any `avoid` is confirmed. */
export function useOpenNewSheet(): (draft: SheetDraft) => Promise<void> {
  const navigation = useStackNavigation();
  const { device } = useServices();
  const confirmHazards = useHazardConfirmation();

  return async (draft) => {
    const products = listProducts(draft.lines);
    if (await confirmHazards({ products, confirmLabel: 'Create the sheet anyway' })) {
      navigation.navigate('SheetEditor', { sheetId: device.generateId(), draft });
    }
  };
}
