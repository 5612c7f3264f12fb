import type { ReactNode } from 'react';

import {
  calculateMixedAreaAc,
  countAllLoads,
  countMixedLoads,
} from '../../services/loads/loadProgress';
import { getProgressSource } from '../../services/loads/saveLoadProgress';
import type { Log } from '../../services/logs/logSchema';
import { AREA, formatQuantity } from '../../utils/quantities';
import { formatCount, formatInteger, joinParts } from '../../utils/text';
import { useFormatOptions } from '../app/useFormatOptions';
import { useStackNavigation } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useLoadProgress } from './useLoadProgress';

export function LogLoadsCard({ log }: { log: Log }): ReactNode {
  const navigation = useStackNavigation();
  const options = useFormatOptions();
  const source = getProgressSource(log);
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
