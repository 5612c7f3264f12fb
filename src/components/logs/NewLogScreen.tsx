import type { ReactElement, ReactNode } from 'react';

import { createDraftLog, createPastLog } from '../../services/logs/createLog';
import { getSheetHistory } from '../../services/sheets/sheetHistory';
import { getSheetTitle, type Sheet } from '../../services/sheets/sheetSchema';
import { AREA, formatQuantity } from '../../utils/quantities';
import { joinParts } from '../../utils/text';
import { formatDate } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { CollectionFallback } from '../app/RecordFallback';
import { useFormatOptions } from '../app/useFormatOptions';
import { useCollection } from '../app/useRecords';
import type { ScreenProps } from '../navigation/routes';
import { SheetSearchList } from '../sheets/SheetSearchList';
import { Button } from '../ui/Button';
import { ListCardItem, type ListPosition } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchScreen } from '../ui/Screen';
import { useExclusiveRunner } from '../ui/useExclusiveAction';
import { useDraftLogCreation } from './useDraftLogCreation';

export function NewLogScreen({ navigation, route }: ScreenProps<'NewLog'>): ReactNode {
  const services = useServices();
  const options = useFormatOptions();
  const saveDraftLog = useDraftLogCreation();
  const runAction = useExclusiveRunner();
  const { records, loadStatus } = useCollection(services.sheets);
  const { sheets } = getSheetHistory(records);

  async function openLog(sheet: Sheet | null): Promise<void> {
    if (route.params.isPastJob) {
      const draft = createDraftLog(services.device.generateId(), options.timeZone, sheet);
      navigation.replace('RecordForm', {
        log: createPastLog(draft, services.profile.state.getState()),
        mode: 'past',
      });
      return;
    }
    const logId = await saveDraftLog(sheet);
    if (logId !== null) navigation.replace('Log', { logId });
  }

  function renderSheet(sheet: Sheet, position: ListPosition): ReactElement {
    const subtitle = joinParts([
      sheet.fieldName,
      formatQuantity(sheet.fieldSizeAc, AREA, options),
      formatDate(sheet.updatedAt),
    ]);
    return (
      <ListCardItem {...position}>
        <ListRow
          title={getSheetTitle(sheet)}
          subtitle={subtitle}
          onPress={() => runAction(() => openLog(sheet))}
        />
      </ListCardItem>
    );
  }

  return (
    <SearchScreen
      footer={
        <Button
          variant={sheets.length > 0 ? 'secondary' : 'primary'}
          label="Continue without a sheet"
          onPress={() => runAction(() => openLog(null))}
        />
      }
    >
      {sheets.length > 0 ? (
        <SheetSearchList sheets={sheets} renderSheet={renderSheet} />
      ) : (
        <CollectionFallback
          noun="sheets"
          loadStatus={loadStatus}
          onRetry={services.sheets.loadAllRecords}
        >
          <EmptyState
            icon="clipboard-text-outline"
            title="No mix sheets to choose from"
            message="A log works without one. You can add the products and rates to its record afterwards."
          />
        </CollectionFallback>
      )}
    </SearchScreen>
  );
}
