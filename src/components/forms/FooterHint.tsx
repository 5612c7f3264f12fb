import type { ReactNode } from 'react';
import { getFirstError, type FormErrors } from '../../utils/formErrors';

import { Text } from '../ui/Text';

export const INVALID_FORM_HINT = 'Fix the field marked in red to save.';

/** An invalid value takes priority over an empty required field. */
export function getFormHint(errors: FormErrors, requiredErrors: FormErrors): string | undefined {
  return getFirstError(errors) ? INVALID_FORM_HINT : getFirstError(requiredErrors);
}

/** Says why the footer's button is disabled, since the invalid field may be out of view. */
export function FooterHint({ text }: { text: string | undefined }): ReactNode {
  if (text === undefined) return null;
  return (
    <Text variant="secondary" color="textMuted" align="center">
      {text}
    </Text>
  );
}
