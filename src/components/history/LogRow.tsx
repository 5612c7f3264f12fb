import { format } from 'date-fns/format';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { getLogTitle, getMixName } from '../../services/logs/describeLog';
import type { LogSummary } from '../../services/logs/logSummaries';
import { calculateDurationSec, getStartTime } from '../../services/logs/logTimes';
import { formatDuration } from '../../utils/formatDuration';
import { AREA, formatQuantity } from '../../utils/quantities';
import { formatCount, joinParts } from '../../utils/text';
import { parseWallClock } from '../../utils/timestamps';
import { useFormatOptions } from '../app/useFormatOptions';
import { LogStatusBadge } from '../logs/LogStatusBadge';
import { useStackNavigation } from '../navigation/routes';
import { ListCardItem, type ListPosition } from '../ui/Card';
import { Column, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const LogRow = memo(function LogRow({
  summary: { log, missingDetailCount },
  ...position
}: ListPosition & { summary: LogSummary }): ReactNode {
  const navigation = useStackNavigation();
  const options = useFormatOptions();
  const startDate = parseWallClock(getStartTime(log));
  const isFinished = log.status === 'finished';
  const areaAc = isFinished ? log.details.areaTreatedAc : log.sheetCopy?.fieldSizeAc;
  const subtitle = joinParts([
    log.details.fieldName && getMixName(log),
    areaAc && formatQuantity(areaAc, AREA, options),
    isFinished && formatDuration(calculateDurationSec(log.segments)),
  ]);

  return (
    <ListCardItem {...position}>
      <Touchable onPress={() => navigation.navigate('Log', { logId: log.id })} style={styles.row}>
        <Column style={styles.date}>
          <Text variant="heading">{startDate.getDate()}</Text>
          <Text variant="secondary" color="textMuted">
            {format(startDate, 'EEE')}
          </Text>
        </Column>
        <Column isFlexible>
          <SplitRow>
            <Text variant="title">{getLogTitle(log)}</Text>
            <LogStatusBadge status={log.status} />
          </SplitRow>
          {subtitle !== '' && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
          {missingDetailCount > 0 && (
            <Text variant="label" color="warning">
              {formatCount(missingDetailCount, 'record detail')} missing
            </Text>
          )}
        </Column>
      </Touchable>
    </ListCardItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  date: { minWidth: 36, alignItems: 'center' },
});
