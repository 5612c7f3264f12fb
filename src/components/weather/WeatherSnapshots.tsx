import { memo, useState, type ReactNode } from 'react';

import { appendCorrections } from '../../services/logs/corrections';
import type { Log } from '../../services/logs/logSchema';
import { removeWeatherSnapshot } from '../../services/logs/logWeather';
import { updateLog } from '../../services/logs/updateLog';
import {
  formatConditions,
  formatDriftCaution,
  formatWeatherSource,
  formatWind,
} from '../../services/weather/describeWeather';
import type { WeatherSnapshot } from '../../services/weather/weatherSchema';
import { formatCount } from '../../utils/text';
import { formatTime } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { Banner } from '../ui/Banner';
import { useDialogs } from '../ui/DialogProvider';
import { IconButton } from '../ui/IconButton';
import { Column, Row, TextColumn, WrapRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { WindDial } from './WindDial';

interface SnapshotViewProps {
  logId: string;
  snapshot: WeatherSnapshot;
}

const SnapshotView = memo(function SnapshotView({ logId, snapshot }: SnapshotViewProps): ReactNode {
  const services = useServices();
  const options = useFormatOptions();
  const runWrite = useWrite();
  const { confirmAction } = useDialogs();
  const time = formatTime(snapshot.takenAt, options);
  const caution = formatDriftCaution(snapshot, options);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove the weather from ${time}?`,
      message: 'On a finished record, the removal is listed as a correction.',
      confirmLabel: 'Remove',
      isDangerous: true,
    });
    if (isConfirmed) {
      await runWrite(() =>
        updateLog(services, logId, (log) =>
          appendCorrections(log, removeWeatherSnapshot(log, snapshot.id), options),
        ),
      );
    }
  }

  return (
    <Column gap="sm">
      <WrapRow gap="md">
        <WindDial weather={snapshot} />
        <TextColumn minWidth={150}>
          <Text variant="figure">{formatWind(snapshot, options)}</Text>
          <Text variant="secondary" color="textMuted">
            {formatConditions(snapshot, options)}
          </Text>
        </TextColumn>
      </WrapRow>
      {caution !== null && <Banner tone="warning" icon="weather-windy" title={caution} />}
      <Row>
        <Column isFlexible>
          <Text variant="secondary" color="textMuted">
            {time} · {formatWeatherSource(snapshot, options)}
          </Text>
        </Column>
        <IconButton
          icon="trash-can-outline"
          size={20}
          accessibilityLabel={`Remove the weather from ${time}`}
          onPress={confirmRemoval}
        />
      </Row>
    </Column>
  );
});

/** Newest first. While a log is unfinished, earlier snapshots are collapsed. */
export function WeatherSnapshots({ log }: { log: Log }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(log.status === 'finished');
  const snapshots = [...log.weatherSnapshots].reverse();
  const visibleSnapshots = isExpanded ? snapshots : snapshots.slice(0, 1);
  const hiddenCount = snapshots.length - visibleSnapshots.length;
  if (snapshots.length === 0) return null;
  return (
    <Column gap={isExpanded ? 'lg' : undefined}>
      {visibleSnapshots.map((snapshot) => (
        <SnapshotView key={snapshot.id} logId={log.id} snapshot={snapshot} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          icon="history"
          label={`Show ${formatCount(hiddenCount, 'earlier reading')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
