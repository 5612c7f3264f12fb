import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { describeLoadStep } from '../../services/loads/describeLoadStep';
import type { LoadStep } from '../../services/loads/listLoadSteps';
import { useFormatOptions } from '../app/useFormatOptions';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, TextColumn, WrapRow } from '../ui/layout';
import { STEP_NUMBER_SIZE, StepNumber } from '../ui/StepNumber';
import { Text } from '../ui/Text';

interface StepMarkerProps {
  /** Undefined for a water step. */
  stepNumber: number | undefined;
  isCompleted: boolean;
}

function StepMarker({ stepNumber, isCompleted }: StepMarkerProps): ReactNode {
  if (isCompleted) return <Icon name="check-circle" color="primary" />;
  return stepNumber ? <StepNumber value={stepNumber} isMuted /> : <Icon name="water" />;
}

interface StepRowProps extends StepMarkerProps {
  title: string;
  amountText: string;
}

const StepRow = memo(function StepRow({
  title,
  amountText,
  stepNumber,
  isCompleted,
}: StepRowProps): ReactNode {
  const color = isCompleted ? 'textMuted' : 'text';
  return (
    <Row
      accessible
      role="group"
      aria-label={`${isCompleted ? 'Added' : 'To add'}: ${title}, ${amountText}`}
      gap="md"
      style={styles.row}
    >
      <View style={styles.marker}>
        <StepMarker stepNumber={stepNumber} isCompleted={isCompleted} />
      </View>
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
});

interface StepListProps {
  steps: readonly LoadStep[];
  isCompleted: boolean;
}

export function StepList({ steps, isCompleted }: StepListProps): ReactNode {
  const options = useFormatOptions();
  if (steps.length === 0) return null;
  return (
    <ListCard>
      {steps.map((step) => {
        const { title, amountText } = describeLoadStep(step, options);
        const stepNumber = step.kind === 'product' ? step.stepNumber : undefined;
        return (
          <StepRow
            key={stepNumber ?? step.kind}
            title={title}
            amountText={amountText}
            stepNumber={stepNumber}
            isCompleted={isCompleted}
          />
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  marker: { minWidth: STEP_NUMBER_SIZE, alignItems: 'center' },
});
