import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { MISSING_VALUE_TEXT, type LabeledValue } from '../../utils/labeledValue';
import { ListCard } from './Card';
import { SplitRow } from './layout';
import { Text } from './Text';

export function ValueList({ items }: { items: readonly LabeledValue[] }): ReactNode {
  return (
    <ListCard>
      {items.map(({ label, value }, index) => (
        <SplitRow key={index} accessible gap="lg" style={styles.row}>
          <Text color="textMuted">{label}</Text>
          <Text variant="bodyStrong" color={value === null ? 'warning' : 'text'}>
            {value ?? MISSING_VALUE_TEXT}
          </Text>
        </SplitRow>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
