import { deleteSheet } from '../../services/sheets/sheetActions';
import { duplicateSheet } from '../../services/sheets/sheetFormValues';
import { getSheetTitle, type Sheet } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import { useStackNavigation } from '../navigation/routes';
import { useDialogs } from '../ui/DialogProvider';
import { useOpenNewSheet } from './useOpenNewSheet';

interface SheetMenu {
  openMenu(): Promise<void>;
  confirmDeletion(): Promise<void>;
}

export function useSheetMenu(sheet: Sheet): SheetMenu {
  const navigation = useStackNavigation();
  const services = useServices();
  const runWrite = useWrite();
  const openNewSheet = useOpenNewSheet();
  const { confirmAction, selectOption } = useDialogs();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${getSheetTitle(sheet)}?`,
      message: 'This can’t be undone. Logs made from it keep their products and rates.',
      confirmLabel: 'Delete sheet',
      isDangerous: true,
    });
    if (isConfirmed) await runWrite(() => deleteSheet(services, sheet.id));
  }

  async function openMenu(): Promise<void> {
    const action = await selectOption({
      title: getSheetTitle(sheet),
      options: [
        { value: 'load', icon: 'format-list-checks', title: 'Load the tank' },
        { value: 'duplicate', icon: 'content-copy', title: 'Use again' },
        { value: 'share', icon: 'export-variant', title: 'Share' },
        { value: 'delete', icon: 'trash-can-outline', title: 'Delete' },
      ],
    });
    if (action === 'load') {
      navigation.navigate('LoadChecklist', { source: { kind: 'sheet', id: sheet.id } });
    }
    if (action === 'duplicate') openNewSheet(duplicateSheet(sheet));
    if (action === 'share') navigation.navigate('ShareSheet', { sheetId: sheet.id });
    if (action === 'delete') await confirmDeletion();
  }

  return { openMenu, confirmDeletion };
}
