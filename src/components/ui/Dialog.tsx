import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../config/theme';
import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './useTheme';

export interface DialogProps {
  title: string;
  message?: string;
  /** Null hides the dismiss button. */
  dismissLabel?: string | null;
  onDismiss(): void;
  children?: ReactNode;
}

/** A modal panel at the bottom of the screen, within reach of a thumb. */
export function Dialog({
  title,
  message,
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    // No animation: iOS cannot present another modal or a share sheet while one is animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="none"
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: top }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { paddingBottom: bottom + SPACING.sm }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Column gap="sm">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="textMuted">{message}</Text>}
            </Column>
            {children}
          </ScrollView>
          {dismissLabel !== null && (
            <Button variant="text" label={dismissLabel} onPress={onDismiss} />
          )}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: SPACING.xxl, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
}));
