import type { ReactNode } from 'react';

import { formatLoadPosition, hasStarted } from '../../services/loads/loadProgress';
import { Button, type ButtonProps } from '../ui/Button';
import { useLoadProgress } from './useLoadProgress';

interface LoadTankButtonProps extends Pick<ButtonProps, 'isDisabled' | 'onPress'> {
  sheetId: string;
}

export function LoadTankButton({ sheetId, ...props }: LoadTankButtonProps): ReactNode {
  const progress = useLoadProgress({ kind: 'sheet', id: sheetId }).checklist?.progress;
  if (progress && hasStarted(progress)) {
    return (
      <Button
        variant="accent"
        isCompact
        icon="format-list-checks"
        label={formatLoadPosition(progress, 'Continue load')}
        {...props}
      />
    );
  }
  return (
    <Button
      variant="emphasis"
      isCompact
      icon="format-list-checks"
      label="Load the tank"
      {...props}
    />
  );
}
