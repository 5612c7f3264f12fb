import type { ReactNode } from 'react';

import type { Log } from '../../services/logs/logSchema';
import { calculateUnusedVolumeGal, createRemainderDraft } from '../../services/logs/logSheetDrafts';
import type { SheetDraft } from '../../services/sheets/sheetFormValues';
import { AREA, formatQuantity, VOLUME } from '../../utils/quantities';
import { useFormatOptions } from '../app/useFormatOptions';
import { useOpenNewSheet } from '../sheets/useOpenNewSheet';
import { ListCard } from '../ui/Card';
import { useDialogs } from '../ui/DialogProvider';
import { ListRow } from '../ui/ListRow';

/** Offers a sheet for the rest of the field after a job that stopped early. */
export function RemainderLink({ log }: { log: Log }): ReactNode {
  const options = useFormatOptions();
  const openNewSheet = useOpenNewSheet();
  const { selectOption } = useDialogs();
  const remainderDraft = createRemainderDraft(log);
  if (!remainderDraft) return null;

  async function planRemainder(draft: SheetDraft): Promise<void> {
    const unusedVolumeGal = calculateUnusedVolumeGal(log);
    if (unusedVolumeGal === null) return openNewSheet(draft);

    const residualVolumeGal = await selectOption({
      title: 'Is mix still in the tank?',
      message: 'You mixed more than you sprayed. You can adjust the amount under Load options.',
      options: [
        {
          value: unusedVolumeGal,
          title: `Yes, ${formatQuantity(unusedVolumeGal, VOLUME, options)}`,
        },
        { value: '0', title: 'No, the tank is empty' },
      ],
    });
    if (residualVolumeGal !== undefined) await openNewSheet({ ...draft, residualVolumeGal });
  }

  return (
    <ListCard>
      <ListRow
        icon="progress-check"
        title={`Plan the remaining ${formatQuantity(remainderDraft.fieldSizeAc, AREA, options)}`}
        subtitle="The same mix, on a new sheet"
        onPress={() => planRemainder(remainderDraft)}
      />
    </ListCard>
  );
}
