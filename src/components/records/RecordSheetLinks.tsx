import type { ReactNode } from 'react';

import type { Log } from '../../services/logs/logSchema';
import { duplicateLogPlan } from '../../services/logs/logSheetDrafts';
import { getSheetTitle } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { useRecord } from '../app/useRecords';
import { useStackNavigation } from '../navigation/routes';
import { useOpenNewSheet } from '../sheets/useOpenNewSheet';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function RecordSheetLinks({ log }: { log: Log }): ReactNode {
  const navigation = useStackNavigation();
  const openNewSheet = useOpenNewSheet();
  const sheet = useRecord(useServices().sheets, log.mixSheetId).record;
  if (!sheet && log.lines.length === 0) return null;
  return (
    <ListCard>
      {sheet && (
        <ListRow
          icon="clipboard-text-outline"
          title="Open the mix sheet"
          subtitle={getSheetTitle(sheet)}
          onPress={() => navigation.navigate('SheetEditor', { sheetId: sheet.id })}
        />
      )}
      {log.lines.length > 0 && (
        <ListRow
          icon="content-copy"
          title="Use again"
          subtitle="A new sheet with these products and rates"
          onPress={() => openNewSheet(duplicateLogPlan(log))}
        />
      )}
    </ListCard>
  );
}
