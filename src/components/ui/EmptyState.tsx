import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { SprayerIllustration } from './SprayerIllustration';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './useTheme';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Shown instead of the sprayer illustration. */
  icon?: IconName;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty state inside content that already scrolls. */
export function InlineEmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.content}>
      <View style={styles.graphic}>
        {icon ? (
          <View style={styles.iconCircle}>
            <Icon name={icon} color="primary" size={44} />
          </View>
        ) : (
          <SprayerIllustration />
        )}
      </View>
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
      <InlineEmptyState {...props} />
    </ScrollView>
  );
}

export function LoadingState({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column gap="md" aria-live="polite" style={[styles.centered, styles.content]}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { padding: SPACING.xl },
  graphic: { alignItems: 'center' },
  iconCircle: {
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
