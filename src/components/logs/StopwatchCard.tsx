import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Log } from '../../services/logs/logSchema';
import { getStartTime } from '../../services/logs/logTimes';
import { getNextReminderTime } from '../../services/logs/reminders';
import { joinParts } from '../../utils/text';
import { createTimestamp, formatTime } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { Button } from '../ui/Button';
import { EmphasisCard } from '../ui/Card';
import { Column, Grid } from '../ui/layout';
import { Text } from '../ui/Text';
import { useCurrentTime } from '../ui/useCurrentTime';
import { DOUBLE_TAP_COOLDOWN_MS, useExclusiveAction } from '../ui/useExclusiveAction';
import { LogStatusBadge } from './LogStatusBadge';
import { StopwatchDigits } from './StopwatchDigits';
import { useLogLifecycle } from './useLogLifecycle';
import { useTimerToggle } from './useTimerToggle';

function StopwatchCaption({ log }: { log: Log }): ReactNode {
  const options = useFormatOptions();
  const nowMs = useCurrentTime();
  const areRemindersScheduled = useStore(useServices().reminderStatus) === 'scheduled';
  const times = joinParts([
    `Started ${formatTime(getStartTime(log), options)}`,
    areRemindersScheduled &&
      `Next reminder ${formatTime(createTimestamp(getNextReminderTime(log, nowMs)), options)}`,
  ]);
  return (
    <Text variant="secondary" color="onEmphasisMuted" align="center">
      {log.status === 'draft' ? 'Check the wind, then start when the boom goes on.' : times}
    </Text>
  );
}

export function StopwatchCard({ log }: { log: Log }): ReactNode {
  const { startSpraying, finishSpraying } = useLogLifecycle(log);
  const { label, icon, toggleTimer } = useTimerToggle(log);
  const { isRunning: isBusy, runAction } = useExclusiveAction(DOUBLE_TAP_COOLDOWN_MS);

  return (
    <EmphasisCard>
      <Column style={styles.display}>
        <LogStatusBadge status={log.status} />
        <StopwatchDigits log={log} variant="stopwatch" />
        <StopwatchCaption log={log} />
      </Column>
      {log.status === 'draft' ? (
        <Button
          variant="accent"
          icon="play"
          label="Start"
          isDisabled={isBusy}
          onPress={() => runAction(startSpraying)}
        />
      ) : (
        <Grid columnCount={2}>
          <Button
            variant="accent"
            icon={icon}
            label={label}
            isDisabled={isBusy}
            onPress={() => runAction(toggleTimer)}
          />
          <Button
            variant="emphasis"
            icon="flag-checkered"
            label="Finish"
            isDisabled={isBusy}
            onPress={() => runAction(finishSpraying)}
          />
        </Grid>
      )}
    </EmphasisCard>
  );
}

const styles = StyleSheet.create({ display: { alignItems: 'center' } });
