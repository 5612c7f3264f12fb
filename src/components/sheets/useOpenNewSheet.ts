import type { SheetDraft } from '../../services/sheets/sheetFormValues';
import { useServices } from '../app/contexts';
import { useStackNavigation } from '../navigation/routes';

export function useOpenNewSheet(): (draft: SheetDraft) => void {
  const navigation = useStackNavigation();
  const { device } = useServices();
  return (draft) => navigation.navigate('SheetEditor', { sheetId: device.generateId(), draft });
}
