import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { describeLoadStep } from '../../services/loads/describeLoadStep';
import type { LoadStep } from '../../services/loads/listLoadSteps';
import { useFormatOptions } from '../app/useFormatOptions';
import { FormulationBadge } from '../catalog/FormulationBadge';
import { EmphasisCard, ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row, SplitRow, TextColumn, WrapRow } from '../ui/layout';
import { STEP_NUMBER_SIZE, StepNumber } from '../ui/StepNumber';
import { TankGauge } from '../ui/TankGauge';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface StepListProps {
  steps: readonly LoadStep[];
  isCompleted: boolean;
}

export function StepList({ steps, isCompleted }: StepListProps): ReactNode {
  const options = useFormatOptions();
  if (steps.length === 0) return null;

  function renderMarker(step: LoadStep): ReactNode {
    if (isCompleted) return <Icon name="check-circle" color="primary" />;
    return step.kind === 'product' ? (
      <StepNumber value={step.stepNumber} isMuted />
    ) : (
      <Icon name="water" />
    );
  }

  const color = isCompleted ? 'textMuted' : 'text';
  return (
    <ListCard>
      {steps.map((step) => {
        const { title, amountText } = describeLoadStep(step, options);
        return (
          <Row
            key={step.kind === 'product' ? step.stepNumber : step.kind}
            accessible
            role="group"
            aria-label={`${isCompleted ? 'Added' : 'To add'}: ${title}, ${amountText}`}
            gap="md"
            style={styles.row}
          >
            <View style={styles.marker}>{renderMarker(step)}</View>
            <WrapRow isFlexible>
              <TextColumn>
                <Text variant={isCompleted ? 'body' : 'bodyStrong'} color={color}>
                  {title}
                </Text>
              </TextColumn>
              <Text variant="amount" color={color}>
                {amountText}
              </Text>
            </WrapRow>
          </Row>
        );
      })}
    </ListCard>
  );
}

export function CurrentStepCard({
  step,
  tankSizeGal,
}: {
  step: LoadStep;
  tankSizeGal: string;
}): ReactNode {
  const { title, amountText, containerText, detailText, instruction } = describeLoadStep(
    step,
    useFormatOptions(),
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

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  marker: { minWidth: STEP_NUMBER_SIZE, alignItems: 'center' },
});
