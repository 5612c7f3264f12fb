import { useEffect, useMemo, type ReactNode } from 'react';

import { getLogTitle } from '../../services/logs/describeLog';
import { discardEmptyDraft } from '../../services/logs/logLifecycle';
import type { Log } from '../../services/logs/logSchema';
import { useServices } from '../app/contexts';
import { RecordFallback } from '../app/RecordFallback';
import { useRecord } from '../app/useRecords';
import { LogLoadsCard } from '../loads/LogLoadsCard';
import { Header } from '../navigation/Header';
import { useStackNavigation, type ScreenProps } from '../navigation/routes';
import { RecordDetail } from '../records/RecordDetail';
import { FormScreen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { WeatherCard } from '../weather/WeatherCard';
import { DeleteLogButton } from './DeleteLogButton';
import { LiveLocation } from './LiveLocation';
import { NotesField } from './NotesField';
import { ReminderBanner } from './ReminderBanner';
import { StopwatchCard } from './StopwatchCard';

function UnfinishedLog({ log }: { log: Log }): ReactNode {
  const navigation = useStackNavigation();
  const sheetId = useRecord(useServices().sheets, log.mixSheetId).record?.id;
  const sheetButton = useMemo(
    () =>
      sheetId ? (
        <TextButton label="Sheet" onPress={() => navigation.navigate('SheetEditor', { sheetId })} />
      ) : null,
    [navigation, sheetId],
  );

  return (
    <FormScreen>
      <Header title={getLogTitle(log)} action={sheetButton} />
      <StopwatchCard log={log} />
      {log.status !== 'draft' && <ReminderBanner />}
      <LogLoadsCard log={log} />
      <WeatherCard log={log} />
      <LiveLocation logId={log.id} locationFix={log.locationFix} />
      <NotesField log={log} />
      <DeleteLogButton log={log} />
    </FormScreen>
  );
}

export function LogScreen({ navigation, route }: ScreenProps<'Log'>): ReactNode {
  const { logId } = route.params;
  const services = useServices();
  const { record: log, isLoading } = useRecord(services.logs, logId);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        // Lets the other listeners run first: the guard for unsaved notes may prevent the removal.
        await Promise.resolve();
        if (!event.defaultPrevented) await discardEmptyDraft(services, logId);
      }),
    [logId, navigation, services],
  );

  if (!log || log.deletedAt !== null) return <RecordFallback noun="log" isLoading={isLoading} />;
  return log.status === 'finished' ? (
    <RecordDetail key={logId} log={log} />
  ) : (
    <UnfinishedLog key={logId} log={log} />
  );
}
