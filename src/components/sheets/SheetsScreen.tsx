import type { ReactNode } from 'react';

import { parseSheetFile } from '../../services/backup/sheetFile';
import { importPickedFile } from '../../services/backup/transferFile';
import { getSheetHistory } from '../../services/sheets/sheetHistory';
import { SHEET_FORMAT } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { CollectionFallback } from '../app/RecordFallback';
import { UnreadableRecordsBanner } from '../app/UnreadableRecordsBanner';
import { useFormatOptions } from '../app/useFormatOptions';
import { useCollection } from '../app/useRecords';
import { useStackNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/DialogProvider';
import { EmptyState } from '../ui/EmptyState';
import { TabScreen } from '../ui/Screen';
import { useExclusiveRunner } from '../ui/useExclusiveAction';
import { SheetRow } from './SheetRow';
import { SheetSearchList } from './SheetSearchList';

export function SheetsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const services = useServices();
  const options = useFormatOptions();
  const { showMessage } = useDialogs();
  const runAction = useExclusiveRunner();
  const { records, loadStatus } = useCollection(services.sheets);
  const { sheets } = getSheetHistory(records);

  /** A sheet starts from the mix, so that its order and precautions are seen first. */
  function startSheet(): void {
    navigation.navigate('Tabs', { screen: 'Mix' });
    if (services.mix.state.getState().length === 0) {
      navigation.navigate('ProductPicker', { listName: 'mix' });
    }
  }

  async function importSheet(): Promise<void> {
    const result = await importPickedFile(services.device.files, (text) =>
      parseSheetFile(text, options),
    );
    if (result?.kind === 'valid') navigation.navigate('SheetImport', { plan: result.value });
    if (result?.kind === 'invalid') {
      await showMessage({ title: 'Can’t import this file', message: result.message });
    }
  }

  const actions = (
    <>
      <Button variant="text" isCompact label="Import" onPress={() => runAction(importSheet)} />
      {sheets.length > 0 && (
        <Button
          variant="secondary"
          isCompact
          icon="plus"
          label="New"
          accessibilityLabel="New sheet"
          onPress={startSheet}
        />
      )}
    </>
  );

  return (
    <TabScreen
      title="Sheets"
      actions={actions}
      banner={<UnreadableRecordsBanner keyPrefix={SHEET_FORMAT.name} />}
    >
      {sheets.length > 0 ? (
        <SheetSearchList
          sheets={sheets}
          renderSheet={(sheet, position) => <SheetRow sheet={sheet} {...position} />}
        />
      ) : (
        <CollectionFallback
          noun="sheets"
          loadStatus={loadStatus}
          onRetry={services.sheets.loadAllRecords}
        >
          <EmptyState
            title="No mix sheets yet"
            message="Pick your products, enter the field and tank, and get the amount for every load."
          >
            <Button icon="plus" label="Create a mix sheet" onPress={startSheet} />
          </EmptyState>
        </CollectionFallback>
      )}
    </TabScreen>
  );
}
