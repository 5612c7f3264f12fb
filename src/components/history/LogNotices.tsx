import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { isBackupDue } from '../../services/backup/isBackupDue';
import type { LogSummary } from '../../services/logs/logSummaries';
import { useServices } from '../app/contexts';
import { useStackNavigation } from '../navigation/routes';
import { ReentryBanner } from '../records/ReentryBanner';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/layout';
import { useCurrentTime } from '../ui/useCurrentTime';

interface LogNoticesProps {
  summaries: readonly LogSummary[];
}

/** The running re-entry intervals and the backup reminder. No filter hides them. */
export const LogNotices = memo(function LogNotices({ summaries }: LogNoticesProps): ReactNode {
  const navigation = useStackNavigation();
  const nowMs = useCurrentTime();
  const lastBackupAt = useStore(useServices().settings.state, (settings) => settings.lastBackupAt);
  return (
    <Column gap="sm">
      {summaries
        .filter(({ reentryTimeMs }) => reentryTimeMs !== null && reentryTimeMs > nowMs)
        .map(({ log, reentryTimeMs }) => (
          <ReentryBanner
            key={log.id}
            fieldName={log.details.fieldName}
            reentryTimeMs={reentryTimeMs}
            nowMs={nowMs}
            onPress={() => navigation.navigate('Log', { logId: log.id })}
          />
        ))}
      {isBackupDue(summaries, lastBackupAt, nowMs) && (
        <Banner
          tone="neutral"
          icon="cloud-upload-outline"
          title="Time for a backup"
          message="Some records exist only on this phone."
          onPress={() => navigation.navigate('Backup')}
        />
      )}
    </Column>
  );
});
