import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { lacksRegistrationNumber } from '../../services/logs/listMissingDetails';

import { createEmptyLineInput, type RecordLineInput } from '../../services/logs/recordForm';
import { alignLinesWithProducts } from '../../services/sheets/sheetFormValues';
import { listProducts } from '../../services/sheets/sheetSchema';
import { useFormatOptions } from '../app/useFormatOptions';
import { useFormProducts } from '../mix/useFormProducts';
import { RateField } from '../sheets/RateField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Column } from '../ui/layout';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import type { LogFormProps, RecordForm, RecordFormProps } from './useRecordForm';

interface LineFieldProps extends Pick<RecordForm, 'setValue' | 'errors'> {
  index: number;
  input: RecordLineInput;
}

function RegistrationField({
  index,
  input: { product, registrationNumber },
  errors,
  setValue,
}: LineFieldProps): ReactNode {
  const path = `lines.${index}.registrationNumber` as const;
  const otherNumbers = product.registrationNumbers.filter(
    (number) => number !== registrationNumber,
  );
  return (
    <Column>
      <TextField
        label={`Registration number of ${product.name}`}
        placeholder="From the container"
        autoCapitalize="characters"
        autoCorrect={false}
        value={registrationNumber}
        error={errors[path]}
        onChangeText={(text) => setValue(path, text)}
      />
      <ChipGroup>
        {otherNumbers.map((number) => (
          <Chip key={number} label={number} onPress={() => setValue(path, number)} />
        ))}
      </ChipGroup>
    </Column>
  );
}

const LineCard = memo(function LineCard(props: LineFieldProps): ReactNode {
  const { index, input, errors, setValue } = props;
  return (
    <Card>
      <RateField
        stepNumber={index + 1}
        input={input}
        error={errors[`lines.${index}.rateText`]}
        onChangeText={(text) => setValue(`lines.${index}.rateText`, text)}
        onChangeUnit={(rateUnit) => setValue(`lines.${index}.rateUnit`, rateUnit)}
      />
      <RegistrationField {...props} />
    </Card>
  );
}, isEqual);

export function RecordLineFields({
  form: { values, errors, setValue },
}: RecordFormProps): ReactNode {
  const options = useFormatOptions();
  const editProducts = useFormProducts((products) => {
    setValue(
      'lines',
      alignLinesWithProducts(values.lines, products, (product) =>
        createEmptyLineInput(product, options),
      ),
    );
  });
  return (
    <Section title="Products">
      {values.lines.map((input, index) => (
        <LineCard
          key={input.product.id}
          index={index}
          input={input}
          errors={errors}
          setValue={setValue}
        />
      ))}
      <Button
        variant="secondary"
        isCompact
        label={values.lines.length === 0 ? 'Add products' : 'Edit products'}
        onPress={() => editProducts(listProducts(values.lines))}
      />
    </Section>
  );
}

/** A field for each line of `log` that had no registration number when the form opened. */
export function MissingRegistrationFields({
  log,
  form: { values, errors, setValue },
}: LogFormProps): ReactNode {
  return log.lines.map((line, index) => {
    const input = values.lines[index];
    if (!input || !lacksRegistrationNumber(line)) return null;
    return (
      <RegistrationField
        key={line.product.id}
        index={index}
        input={input}
        errors={errors}
        setValue={setValue}
      />
    );
  });
}
