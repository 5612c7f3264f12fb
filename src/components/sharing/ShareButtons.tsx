import type { ReactNode } from 'react';

import type { ShareDestination } from '../../services/documents/shareContent';
import { Button } from '../ui/Button';
import { WrapRow } from '../ui/layout';
import { useExclusiveAction } from '../ui/useExclusiveAction';

interface ShareButtonsProps {
  onShare(destination: ShareDestination): Promise<unknown>;
}

/** Both buttons stay disabled while a share is open, since Android rejects a second one. */
export function ShareButtons({ onShare }: ShareButtonsProps): ReactNode {
  const { isRunning, runAction } = useExclusiveAction();
  return (
    <WrapRow>
      <Button
        variant="secondary"
        icon="email-outline"
        label="E-mail"
        isDisabled={isRunning}
        flexGrow={1}
        onPress={() => runAction(() => onShare('email'))}
      />
      <Button
        icon="export-variant"
        label="Share…"
        isBusy={isRunning}
        flexGrow={2}
        onPress={() => runAction(() => onShare('system_sheet'))}
      />
    </WrapRow>
  );
}
