import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';

import { createTimestamp, formatDate, formatTime } from '../../utils/timestamps';
import { useFormatOptions } from '../app/useFormatOptions';
import { Banner } from '../ui/Banner';

interface ReentryBannerProps {
  fieldName: string;
  reentryTimeMs: number | null;
  nowMs: number;
  onPress?(): void;
}

/** Renders nothing once the re-entry interval has ended. The time is in the phone's own zone. */
export function ReentryBanner({
  fieldName,
  reentryTimeMs,
  nowMs,
  onPress,
}: ReentryBannerProps): ReactNode {
  const options = useFormatOptions();
  if (reentryTimeMs === null || reentryTimeMs <= nowMs) return null;

  const timestamp = createTimestamp(new Date(reentryTimeMs));
  const day = isSameDay(reentryTimeMs, nowMs) ? 'today' : formatDate(timestamp);
  return (
    <Banner
      tone="danger"
      icon="hand-back-right"
      title={`Keep out of ${fieldName || 'the treated field'}`}
      message={`Re-entry ${day} at ${formatTime(timestamp, options)}`}
      onPress={onPress}
    />
  );
}
