import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A large value with its caption, for use on the emphasis surface. */
export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="figure" color="onEmphasis">
        {value}
      </Text>
      <Text variant="secondary" color="onEmphasisMuted">
        {label}
      </Text>
    </View>
  );
}
