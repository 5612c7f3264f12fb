import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, type Control } from 'react-hook-form';
import { useStore } from 'zustand';

import { MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH } from '../../config/limits';
import type { ProductReference } from '../../services/catalog/resolveProducts';
import { enqueueFeedback } from '../../services/feedback/feedbackQueue';
import {
  feedbackFormSchema,
  type FeedbackFormValues,
  type FeedbackReport,
} from '../../services/feedback/feedbackSchema';
import { formatInteger } from '../../utils/text';
import { createTimestamp } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import { ControlledTextField } from '../forms/ControlledTextField';
import { useUnsavedChangesGuard } from '../forms/useUnsavedChangesGuard';
import { useStackNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { FormScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useExclusiveRunner } from '../ui/useExclusiveAction';
import { FEEDBACK_STATUSES } from './feedbackStatuses';

interface ProductChoicesProps {
  control: Control<FeedbackFormValues>;
  products: readonly ProductReference[];
}

function ProductChoices({ control, products }: ProductChoicesProps): ReactNode {
  return (
    <Controller
      control={control}
      name="products"
      render={({ field: { value, onChange }, fieldState }) => (
        <Field label="Products involved (choose at least one)" error={fieldState.error?.message}>
          <ChipGroup>
            {products.map(({ id, name }) => {
              const otherProducts = value.filter((product) => product.id !== id);
              const isSelected = otherProducts.length < value.length;
              return (
                <Chip
                  key={id}
                  label={name}
                  icon={isSelected ? 'check' : undefined}
                  isSelected={isSelected}
                  onPress={() => onChange(isSelected ? otherProducts : [...value, { id, name }])}
                />
              );
            })}
          </ChipGroup>
        </Field>
      )}
    />
  );
}

function Confirmation({ status }: Pick<FeedbackReport, 'status'>): ReactNode {
  const navigation = useStackNavigation();
  const { icon, message } = FEEDBACK_STATUSES[status];
  return (
    <EmptyState
      icon={icon}
      title={status === 'rejected' ? 'Report not accepted' : 'Sent for review'}
      message={message}
    >
      <Button label="Done" onPress={navigation.goBack} />
      <Button
        variant="text"
        label="See your feedback"
        onPress={() => navigation.replace('FeedbackReports')}
      />
    </EmptyState>
  );
}

export function FeedbackFormScreen(): ReactNode {
  const services = useServices();
  const runWrite = useWrite();
  const runAction = useExclusiveRunner();
  const mixProducts = useStore(services.mix.state);
  const [id] = useState(() => services.device.generateId());
  const report = useStore(services.feedbackReports.state, ({ records }) => records.get(id));

  const { control, formState, handleSubmit } = useForm<FeedbackFormValues>({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { products: mixProducts.length <= 2 ? mixProducts : [], text: '' },
    mode: 'onTouched',
  });
  useUnsavedChangesGuard(formState.isDirty && !report);

  const submitReport = handleSubmit((values) =>
    runWrite(() =>
      enqueueFeedback(services, { ...values, id, status: 'queued', createdAt: createTimestamp() }),
    ),
  );

  if (report) return <Confirmation status={report.status} />;
  return (
    <FormScreen
      footer={
        <Button
          icon="send"
          label="Send feedback"
          isDisabled={!formState.isValid}
          onPress={() => runAction(submitReport)}
        />
      }
    >
      <Text color="textMuted">
        Know of a problem that Tankside didn’t warn about? Once it’s reviewed, the precaution goes
        out to everyone.
      </Text>
      <ProductChoices control={control} products={mixProducts} />
      <ControlledTextField
        control={control}
        name="text"
        label="What happened?"
        placeholder="What you saw in the tank or on the crop, or what the label says"
        hint={`${MIN_FEEDBACK_LENGTH} to ${formatInteger(MAX_FEEDBACK_LENGTH)} characters. Your name and location aren’t sent.`}
        multiline
      />
    </FormScreen>
  );
}
