import type { ReactNode } from 'react';

import type { Log } from '../../services/logs/logSchema';
import { Badge, type BadgeProps } from '../ui/Badge';

const STATUS_BADGES: Record<Log['status'], BadgeProps> = {
  draft: { label: 'Not started' },
  running: { label: 'Running', tone: 'live' },
  paused: { label: 'Paused' },
  finished: { label: 'Finished', tone: 'primary' },
};

export function LogStatusBadge({ status }: Pick<Log, 'status'>): ReactNode {
  return <Badge {...STATUS_BADGES[status]} />;
}
