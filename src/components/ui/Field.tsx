import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle" color="danger" size={16} />
      <Text role="alert" variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
