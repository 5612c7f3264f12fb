import type { ReactNode } from 'react';

import { LABEL_REMINDER } from '../../services/mix/mixLabels';
import { Text } from '../ui/Text';

export function LabelReminder(): ReactNode {
  return (
    <Text variant="secondary" color="textMuted">
      {LABEL_REMINDER}
    </Text>
  );
}
