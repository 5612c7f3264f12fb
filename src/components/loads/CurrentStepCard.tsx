import type { ReactNode } from 'react';

import { describeLoadStep } from '../../services/loads/describeLoadStep';
import type { LoadStep } from '../../services/loads/listLoadSteps';
import { useFormatOptions } from '../app/useFormatOptions';
import { FormulationBadge } from '../catalog/FormulationBadge';
import { EmphasisCard } from '../ui/Card';
import { Column, Row, SplitRow } from '../ui/layout';
import { TankGauge } from '../ui/TankGauge';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface CurrentStepCardProps {
  step: LoadStep;
  tankSizeGal: string;
}

export function CurrentStepCard({ step, tankSizeGal }: CurrentStepCardProps): ReactNode {
  const options = useFormatOptions();
  const { title, amountText, containerText, detailText, instruction } = describeLoadStep(
    step,
    options,
  );
  const label = `Add now: ${title}, ${amountText}`;
  useAnnouncement(label);
  return (
    <EmphasisCard>
      <Column gap="xs" accessible role="group" aria-label={label} accessibilityHint={containerText}>
        <SplitRow>
          <Text variant="overline" color="onEmphasisMuted">
            {step.kind === 'spray_residual' ? 'Now' : 'Add now'}
          </Text>
          {step.kind === 'product' && <FormulationBadge product={step.line.product} />}
        </SplitRow>
        <Text variant="heading" color="onEmphasis">
          {title}
        </Text>
        <Text variant="display" color="accent">
          {amountText}
        </Text>
        {containerText !== undefined && (
          <Text variant="title" color="onEmphasis">
            {containerText}
          </Text>
        )}
      </Column>
      <Row gap="md">
        <Column isFlexible>
          {detailText !== undefined && <Text color="onEmphasisMuted">{detailText}</Text>}
          <Text color="onEmphasisMuted">{instruction}</Text>
        </Column>
        <TankGauge fillRatio={step.levelGal.div(tankSizeGal).toNumber()} width={60} />
      </Row>
    </EmphasisCard>
  );
}
