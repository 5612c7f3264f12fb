import { useState, type ReactNode } from 'react';

import { buildLogDocument, buildLogSummary } from '../../services/documents/logDocument';
import { getStartTime } from '../../services/logs/logTimes';
import { useFormatOptions } from '../app/useFormatOptions';
import type { ScreenProps } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';
import { createSocialFormat, listDocumentFormats, ShareOptions } from './ShareOptions';

export function ShareLogScreen({ route }: ScreenProps<'ShareLog'>): ReactNode {
  const { log } = route.params;
  const options = useFormatOptions();
  const [includesPosition, setIncludesPosition] = useState(false);

  const controls = log.locationFix && (
    <ListCard>
      <SwitchRow
        title="Include GPS position"
        subtitle="Anyone who sees the post can find the field."
        isChecked={includesPosition}
        onPress={() => setIncludesPosition(!includesPosition)}
      />
    </ListCard>
  );
  return (
    <ShareOptions
      formats={[
        ...listDocumentFormats(buildLogDocument(log, options), getStartTime(log)),
        { ...createSocialFormat(buildLogSummary(log, options, { includesPosition })), controls },
      ]}
    />
  );
}
