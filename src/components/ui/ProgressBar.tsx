import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from './useTheme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  ratio: number;
  segmentCount?: number;
}

export function ProgressBar({ label, ratio, segmentCount = 1 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const segmentRatios = Array.from({ length: segmentCount }, (_, index) =>
    Math.min(1, Math.max(0, ratio * segmentCount - index)),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      style={styles.bar}
    >
      {segmentRatios.map((segmentRatio, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { width: `${segmentRatio * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  track: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 6, backgroundColor: colors.primary },
}));
