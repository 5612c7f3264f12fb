import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { Column, SplitRow } from './layout';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <SplitRow style={action ? styles.headerWithAction : styles.header}>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </SplitRow>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column>
      <SectionHeader {...header} />
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
  // The action's touch target already supplies the vertical space.
  headerWithAction: { marginTop: -SPACING.sm },
});
