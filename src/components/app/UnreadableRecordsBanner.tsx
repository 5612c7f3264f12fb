import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '../../utils/text';
import { Banner } from '../ui/Banner';
import { useServices } from './contexts';

/** Reports the unreadable records whose key starts with `keyPrefix`. */
export function UnreadableRecordsBanner({ keyPrefix = '' }: { keyPrefix?: string }): ReactNode {
  const unreadableKeys = useStore(useServices().recordStorage.unreadableKeys);
  const reasons = [...unreadableKeys]
    // The catalog is not the user's data, and the next refresh replaces it.
    .filter(([key]) => key.startsWith(keyPrefix) && !key.startsWith('catalog'))
    .map(([, reason]) => reason);
  if (reasons.length === 0) return null;

  const advice = reasons.includes('newer_version')
    ? 'Update Tankside to open what a newer version saved.'
    : 'Restart the app, or restore a backup.';
  return (
    <Banner
      tone="warning"
      title={`${formatCount(reasons.length, 'saved item')} can’t be read`}
      message={`Nothing was erased. ${advice}`}
    />
  );
}
