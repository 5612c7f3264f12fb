import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, SPACING } from '../../config/theme';
import { KeyboardToolbar } from './KeyboardToolbar';
import { Row, SplitRow } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './useTheme';

/** Keeps the focused field, its error and its suggestions above the keyboard's toolbar. */
const KEYBOARD_OFFSET = 128;

interface ScreenProps {
  children: ReactNode;
  /** The screen's main actions, fixed above the home indicator. */
  footer?: ReactNode;
}

/** A stack screen whose content handles its own scrolling. */
export function FixedScreen({ children, footer }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottom }]}>
      <View style={styles.screen}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>{footer}</View>
      )}
    </View>
  );
}

/** A screen with a search field above a list. Its list and footer stay above the keyboard. */
export function SearchScreen(props: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.screen}>
      <FixedScreen {...props} />
    </KeyboardAvoidingView>
  );
}

export function Screen({
  children,
  footer,
  scrollRef,
}: ScreenProps & { scrollRef?: Ref<ScrollView> }): ReactNode {
  return (
    <FixedScreen footer={footer}>
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={screenStyles.content}>
        {children}
      </ScrollView>
    </FixedScreen>
  );
}

/** A screen with text inputs. Its toolbar adds Next and Done, which number pads lack. */
export function FormScreen({ children, footer }: ScreenProps): ReactNode {
  return (
    <>
      <FixedScreen footer={footer}>
        <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
          <View style={screenStyles.content}>{children}</View>
        </KeyboardAwareScrollView>
      </FixedScreen>
      <KeyboardToolbar />
    </>
  );
}

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  banner?: ReactNode;
  children: ReactNode;
}

/** A tab's root screen, with a large title. Its content handles its own scrolling. */
export function TabScreen({ title, actions, banner, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.tabHeader}>
        <SplitRow>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <Row style={styles.tabActions}>{actions}</Row>
        </SplitRow>
        {banner}
      </View>
      {children}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  listControls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabHeader: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  tabActions: { minHeight: MIN_TOUCH_TARGET },
}));
