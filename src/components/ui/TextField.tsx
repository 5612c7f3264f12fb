import type { ReactNode } from 'react';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox aria-label={label} hasError={error !== undefined} {...props} />
    </Field>
  );
}
