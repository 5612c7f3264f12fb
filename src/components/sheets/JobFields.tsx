import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SheetHistory } from '../../services/sheets/sheetHistory';
import {
  REQUIRED_QUANTITY_NAMES,
  SHEET_RANGES,
  type SheetQuantityName,
} from '../../services/sheets/sheetRanges';
import type { Sheet } from '../../services/sheets/sheetSchema';
import { AREA, formatQuantity, VOLUME, VOLUME_PER_AREA } from '../../utils/quantities';
import { createQuantityInput } from '../../utils/quantityInput';
import { useFormatOptions } from '../app/useFormatOptions';
import { QuantityField } from '../forms/QuantityField';
import { Banner } from '../ui/Banner';
import { Chip, ChipGroup, ChipScroller } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { Column, Grid, TextColumn, WrapRow } from '../ui/layout';
import { TextField } from '../ui/TextField';
import type { SheetForm } from './useSheetForm';

const MAX_FIELD_SUGGESTION_COUNT = 12;

interface JobFieldsProps {
  form: SheetForm;
  history: SheetHistory;
}

/** Offers earlier fields while the field size is empty, and the last sprayer while its values are. */
function JobSuggestions({ form: { values, setValue }, history }: JobFieldsProps): ReactNode {
  const options = useFormatOptions();
  const typedFieldName = values.fieldName.trim().toLowerCase();
  const fieldSheets =
    values.fieldSizeAc.text === ''
      ? history.fieldSheets.filter(({ fieldName }) =>
          fieldName.toLowerCase().includes(typedFieldName),
        )
      : [];
  const isSprayerEmpty = values.sprayVolumeGpa.text === '' && values.tankSizeGal.text === '';
  const lastSheet = isSprayerEmpty ? history.sheets[0] : undefined;
  if (fieldSheets.length === 0 && !lastSheet) return null;

  function copyQuantities(sheet: Sheet, names: SheetQuantityName[]): void {
    for (const name of names)
      setValue(name, createQuantityInput(sheet[name], SHEET_RANGES[name], options));
  }

  function copyField(sheet: Sheet): void {
    setValue('fieldName', sheet.fieldName);
    copyQuantities(sheet, ['fieldSizeAc']);
  }

  return (
    <Column>
      <ChipScroller>
        {fieldSheets.slice(0, MAX_FIELD_SUGGESTION_COUNT).map((sheet) => (
          <Chip
            key={sheet.id}
            icon="map-marker-outline"
            label={`${sheet.fieldName} · ${formatQuantity(sheet.fieldSizeAc, AREA, options)}`}
            onPress={() => copyField(sheet)}
          />
        ))}
      </ChipScroller>
      {lastSheet && (
        <ChipGroup>
          <Chip
            icon="history"
            label={`Last used: ${formatQuantity(lastSheet.sprayVolumeGpa, VOLUME_PER_AREA, options)}, ${formatQuantity(lastSheet.tankSizeGal, VOLUME, options)} tank`}
            onPress={() => copyQuantities(lastSheet, ['sprayVolumeGpa', 'tankSizeGal'])}
          />
        </ChipGroup>
      )}
    </Column>
  );
}

export function JobFields({ form, history }: JobFieldsProps): ReactNode {
  const options = useFormatOptions();
  const { values, job, setValue, getError } = form;
  const oneAcreText = options.unitSystem === 'us' ? '1 acre' : formatQuantity(1, AREA, options);
  return (
    <Column gap="sm">
      <WrapRow style={styles.nameFields}>
        <TextColumn>
          <TextField
            label="Sheet name"
            placeholder="Optional"
            value={values.name}
            error={getError('name')}
            onChangeText={(text) => setValue('name', text)}
          />
        </TextColumn>
        <TextColumn>
          <TextField
            label="Field name"
            placeholder="Optional"
            autoCapitalize="words"
            value={values.fieldName}
            error={getError('fieldName')}
            onChangeText={(text) => setValue('fieldName', text)}
          />
        </TextColumn>
      </WrapRow>
      <Grid columnCount={3}>
        {REQUIRED_QUANTITY_NAMES.map((name) => (
          <QuantityField
            key={name}
            range={SHEET_RANGES[name]}
            input={values[name]}
            hasError={getError(name) !== undefined}
            onChange={(input) => setValue(name, input)}
            onBlur={() => form.markTouched(name)}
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
      <JobSuggestions form={form} history={history} />
    </Column>
  );
}

const styles = StyleSheet.create({ nameFields: { alignItems: 'flex-start' } });
