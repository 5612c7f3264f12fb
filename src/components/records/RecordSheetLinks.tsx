import type { ReactNode } from 'react';

import type { Log } from '../../services/logs/logSchema';
import { createRemainderDraft, duplicateLogPlan } from '../../services/logs/logSheetDrafts';
import { getSheetTitle } from '../../services/sheets/sheetSchema';
import { AREA, formatQuantity } from '../../utils/quantities';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useRecord } from '../app/useRecords';
import { useStackNavigation } from '../navigation/routes';
import { useOpenNewSheet } from '../sheets/useOpenNewSheet';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Offers a sheet for the rest of the field after a job that stopped early. */
export function RemainderLink({ log }: { log: Log }): ReactNode {
  const options = useFormatOptions();
  const openNewSheet = useOpenNewSheet();
  const draft = createRemainderDraft(log);
  if (!draft) return null;
  return (
    <ListCard>
      <ListRow
        icon="progress-check"
        title={`Plan the remaining ${formatQuantity(draft.fieldSizeAc, AREA, options)}`}
        subtitle="The same mix, on a new sheet"
        onPress={() => openNewSheet(draft)}
      />
    </ListCard>
  );
}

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
