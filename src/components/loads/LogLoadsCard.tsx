import type { ReactNode } from 'react';

import { useLoadProgress } from './useLoadProgress';
import {
  calculateMixedAreaAc,
  countAllLoads,
  countMixedLoads,
} from '../../services/loads/loadProgress';
import type { ProgressOwner } from '../../services/loads/saveLoadProgress';
import type { Log } from '../../services/logs/logSchema';
import { AREA, formatQuantity } from '../../utils/quantities';
import { formatCount, formatInteger, joinParts } from '../../utils/text';
import { useFormatOptions } from '../app/useFormatOptions';
import { useStackNavigation } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function LogLoadsCard({ log }: { log: Log }): ReactNode {
  const navigation = useStackNavigation();
  const options = useFormatOptions();
  const source: ProgressOwner =
    log.status === 'draft' && log.mixSheetId
      ? { kind: 'sheet', id: log.mixSheetId }
      : { kind: 'log', id: log.id };
  const progress = useLoadProgress(source).checklist?.progress;
  if (!progress) return null;

  const mixedLoadCount = countMixedLoads(progress);
  const subtitle = joinParts([
    `${formatInteger(mixedLoadCount)} of ${formatCount(countAllLoads(progress), 'load')} mixed`,
    mixedLoadCount > 0 && formatQuantity(calculateMixedAreaAc(progress), AREA, options),
    progress.completedStepCount > 0 && 'one under way',
  ]);
  return (
    <ListCard>
      <ListRow
        icon="format-list-checks"
        title="Load the tank"
        subtitle={subtitle}
        onPress={() => navigation.navigate('LoadChecklist', { source })}
      />
    </ListCard>
  );
}
