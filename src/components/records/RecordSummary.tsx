import type { ReactNode } from 'react';

import { describeQuantityDetail, getLogTitle } from '../../services/logs/describeLog';
import { listMissingDetails } from '../../services/logs/listMissingDetails';
import type { Log } from '../../services/logs/logSchema';
import { calculateDurationSec, getReentryTimeMs, getStartTime } from '../../services/logs/logTimes';
import { formatDuration } from '../../utils/formatDuration';
import { formatCount, joinParts } from '../../utils/text';
import { formatDate } from '../../utils/timestamps';
import { useFormatOptions } from '../app/useFormatOptions';
import { useStackNavigation } from '../navigation/routes';
import { Banner } from '../ui/Banner';
import { EmphasisCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column, Grid } from '../ui/layout';
import { Text } from '../ui/Text';
import { useCurrentTime } from '../ui/useCurrentTime';
import { ReentryBanner } from './ReentryBanner';

export function RecordSummary({ log }: { log: Log }): ReactNode {
  const navigation = useStackNavigation();
  const nowMs = useCurrentTime();
  const area = describeQuantityDetail(log.details, 'areaTreatedAc', useFormatOptions());
  const missingDetails = listMissingDetails(log);
  return (
    <>
      <EmphasisCard>
        <Column>
          <Text role="heading" variant="heading" color="onEmphasis">
            {getLogTitle(log)}
          </Text>
          <Text color="onEmphasisMuted">
            {joinParts([formatDate(getStartTime(log)), log.sheetCopy?.name])}
          </Text>
        </Column>
        <Grid columnCount={2}>
          <Figure
            label="Spraying time"
            value={formatDuration(calculateDurationSec(log.segments))}
          />
          {area.value !== null && <Figure label={area.label} value={area.value} />}
        </Grid>
      </EmphasisCard>
      <ReentryBanner
        fieldName={log.details.fieldName}
        reentryTimeMs={getReentryTimeMs(log)}
        nowMs={nowMs}
      />
      {missingDetails.length > 0 && (
        <Banner
          tone="warning"
          icon="clipboard-alert-outline"
          title={`${formatCount(missingDetails.length, 'record detail')} missing`}
          message={missingDetails.join(' · ')}
          onPress={() => navigation.navigate('RecordForm', { log, mode: 'edit' })}
        />
      )}
    </>
  );
}
