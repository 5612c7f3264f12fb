import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  REQUIRED_QUANTITY_NAMES,
  SHEET_RANGES,
  type SheetQuantityName,
} from '../../services/sheets/sheetRanges';
import { AREA, formatQuantity } from '../../utils/quantities';
import type { QuantityInput } from '../../utils/quantityInput';
import { useFormatOptions } from '../app/useFormatOptions';
import { QuantityField } from '../forms/QuantityField';
import { Banner } from '../ui/Banner';
import { FieldError } from '../ui/Field';
import { Column, Grid, TextColumn, WrapRow } from '../ui/layout';
import { TextField } from '../ui/TextField';
import type { SheetForm } from './useSheetForm';

interface NameFieldProps extends Pick<SheetForm, 'setValue'> {
  name: 'name' | 'fieldName';
  label: string;
  value: string;
  error: string | undefined;
}

const NameField = memo(function NameField({ name, setValue, ...props }: NameFieldProps): ReactNode {
  return (
    <TextColumn>
      <TextField placeholder="Optional" onChangeText={(text) => setValue(name, text)} {...props} />
    </TextColumn>
  );
});

interface JobQuantityFieldProps extends Pick<SheetForm, 'setValue' | 'markTouched'> {
  name: SheetQuantityName;
  input: QuantityInput;
  hasError: boolean;
}

const JobQuantityField = memo(function JobQuantityField({
  name,
  setValue,
  markTouched,
  ...props
}: JobQuantityFieldProps): ReactNode {
  return (
    <QuantityField
      range={SHEET_RANGES[name]}
      onChange={(input) => setValue(name, input)}
      onBlur={() => markTouched(name)}
      {...props}
    />
  );
}, isEqual);

export function JobFields({ form }: { form: SheetForm }): ReactNode {
  const options = useFormatOptions();
  const { values, errors, job, setValue, markTouched, getError } = form;
  const oneAcreText = options.unitSystem === 'us' ? '1 acre' : formatQuantity(1, AREA, options);
  return (
    <Column gap="sm">
      <WrapRow style={styles.nameFields}>
        <NameField
          name="name"
          label="Sheet name"
          value={values.name}
          error={errors.name}
          setValue={setValue}
        />
        <NameField
          name="fieldName"
          label="Field name"
          value={values.fieldName}
          error={errors.fieldName}
          setValue={setValue}
        />
      </WrapRow>
      <Grid columnCount={3}>
        {REQUIRED_QUANTITY_NAMES.map((name) => (
          <JobQuantityField
            key={name}
            name={name}
            input={values[name]}
            hasError={getError(name) !== undefined}
            setValue={setValue}
            markTouched={markTouched}
          />
        ))}
      </Grid>
      {REQUIRED_QUANTITY_NAMES.map((name) => (
        <FieldError key={name} message={getError(name)} />
      ))}
      {job?.acresPerTank.lt(1) && (
        <Banner
          tone="warning"
          title={`A full tank covers less than ${oneAcreText}`}
          message="Check the spray volume and the tank size."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ nameFields: { alignItems: 'flex-start' } });
