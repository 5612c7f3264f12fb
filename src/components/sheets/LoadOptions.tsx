import isEqual from 'fast-deep-equal';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { isUnitCompatible } from '../../services/sheets/rates';
import type { SheetLineInput } from '../../services/sheets/sheetFormValues';
import { SHEET_RANGES } from '../../services/sheets/sheetRanges';
import { AMOUNT_UNITS } from '../../utils/amounts';
import { joinParts } from '../../utils/text';
import { QuantityField } from '../forms/QuantityField';
import { ListCard } from '../ui/Card';
import { useDialogs } from '../ui/DialogProvider';
import { Column } from '../ui/layout';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { NumberField } from '../ui/NumberField';
import type { SheetForm } from './useSheetForm';

interface ContainerSizeFieldProps extends Pick<SheetForm, 'setValue'> {
  index: number;
  input: SheetLineInput;
  error: string | undefined;
}

const ContainerSizeField = memo(function ContainerSizeField({
  index,
  input,
  error,
  setValue,
}: ContainerSizeFieldProps): ReactNode {
  const { selectOption } = useDialogs();

  async function selectUnit(): Promise<void> {
    const units = AMOUNT_UNITS.filter((unit) => isUnitCompatible(unit, input.product));
    const unit = await selectOption({
      title: 'Container unit',
      options: units.map((value) => ({ value, title: value })),
      selectedValue: input.containerUnit,
    });
    if (unit) setValue(`lines.${index}.containerUnit`, unit);
  }

  return (
    <NumberField
      label={`Container size of ${input.product.name}`}
      value={input.containerSizeText}
      unit={input.containerUnit}
      error={error}
      onChangeText={(text) => setValue(`lines.${index}.containerSizeText`, text)}
      onPressUnit={selectUnit}
    />
  );
}, isEqual);

interface LoadOptionsProps {
  form: SheetForm;
}

export function LoadOptions({ form: { values, errors, setValue } }: LoadOptionsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const containerErrors = values.lines.map(
    (_, index) => errors[`lines.${index}.containerSizeText`],
  );
  const hasError = [errors.residualVolumeGal, ...containerErrors].some(Boolean);
  // An error must be visible, and the section must not collapse as it is being fixed.
  if (hasError && !isExpanded) setIsExpanded(true);

  const optionsInUse = joinParts(
    [
      values.shouldEqualizeLoads && 'even loads',
      values.residualVolumeGal.text !== '' && 'leftover',
      values.lines.some((line) => line.containerSizeText !== '') && 'container sizes',
    ],
    ', ',
  );

  return (
    <ListCard>
      <ListRow
        icon="tune-variant"
        title="Load options"
        subtitle={
          optionsInUse ? `In use: ${optionsInUse}` : 'Even loads, leftover, container sizes'
        }
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <SwitchRow
          title="Even loads"
          subtitle="Equal loads in place of a small last one."
          isChecked={values.shouldEqualizeLoads}
          onPress={() => setValue('shouldEqualizeLoads', !values.shouldEqualizeLoads)}
        />
      )}
      {isExpanded && (
        <Column gap="md" style={styles.fields}>
          <QuantityField
            range={SHEET_RANGES.residualVolumeGal}
            input={values.residualVolumeGal}
            hint="Only this same mix, at the same rates and spray volume."
            error={errors.residualVolumeGal}
            onChange={(input) => setValue('residualVolumeGal', input)}
          />
          {values.lines.map((input, index) => (
            <ContainerSizeField
              key={input.product.id}
              index={index}
              input={input}
              error={containerErrors[index]}
              setValue={setValue}
            />
          ))}
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.lg } });
