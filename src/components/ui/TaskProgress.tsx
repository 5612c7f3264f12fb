import type { ReactNode } from 'react';

import { Column, SplitRow } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Renders nothing while `ratio` is null. */
export function TaskProgress({ label, ratio }: { label: string; ratio: number | null }): ReactNode {
  if (ratio === null) return null;
  return (
    <Column gap="xs">
      <SplitRow>
        <Text variant="label">{label}</Text>
        <Text variant="label" color="textMuted">
          {Math.round(ratio * 100)}%
        </Text>
      </SplitRow>
      <ProgressBar label={label} ratio={ratio} />
    </Column>
  );
}
