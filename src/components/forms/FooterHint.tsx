import type { ReactNode } from 'react';

import { Text } from '../ui/Text';

export const INVALID_FORM_HINT = 'Fix the field marked in red to save.';

/** Says why the footer's button is disabled, since the field at fault may be out of view. */
export function FooterHint({ text }: { text: string | undefined }): ReactNode {
  if (text === undefined) return null;
  return (
    <Text variant="secondary" color="textMuted" align="center">
      {text}
    </Text>
  );
}
