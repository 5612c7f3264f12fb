import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../config/theme';
import { Text } from './Text';
import { createThemedStyles } from './useTheme';

export const STEP_NUMBER_SIZE = 30;

interface StepNumberProps {
  value: number;
  isMuted?: boolean;
}

export function StepNumber({ value, isMuted }: StepNumberProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isMuted && styles.muted]}>
      <Text variant="bodyStrong" color={isMuted ? 'textMuted' : 'onSelection'}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    minWidth: STEP_NUMBER_SIZE,
    minHeight: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.selection,
  },
  muted: { backgroundColor: colors.surfaceMuted },
}));
