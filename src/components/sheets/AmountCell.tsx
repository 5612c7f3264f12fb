import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MISSING_VALUE_TEXT, type LabeledValue } from '../../utils/labeledValue';
import { Text } from '../ui/Text';

export function AmountCell({
  label,
  value,
  detail,
}: LabeledValue & { detail?: string }): ReactNode {
  const text = value ?? MISSING_VALUE_TEXT;
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} accessibilityHint={detail}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="amount" color={value === null ? 'warning' : 'text'}>
        {text}
      </Text>
      {detail ? (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
