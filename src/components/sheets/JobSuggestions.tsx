import type { ReactNode } from 'react';

import type { SheetHistory } from '../../services/sheets/sheetHistory';
import { SHEET_RANGES, type SheetQuantityName } from '../../services/sheets/sheetRanges';
import type { Sheet } from '../../services/sheets/sheetSchema';
import type { FormatOptions } from '../../utils/FormatOptions';
import { AREA, formatQuantity, VOLUME, VOLUME_PER_AREA } from '../../utils/quantities';
import { createQuantityInput } from '../../utils/quantityInput';
import { useFormatOptions } from '../app/useFormatOptions';
import { Chip, ChipGroup, ChipScroller } from '../ui/Chip';
import { Column } from '../ui/layout';
import type { SheetForm } from './useSheetForm';

const MAX_FIELD_SUGGESTION_COUNT = 12;

/** "15 gal/ac, 600 gal tank" */
function formatSprayer({ sprayVolumeGpa, tankSizeGal }: Sheet, options: FormatOptions): string {
  const sprayVolume = formatQuantity(sprayVolumeGpa, VOLUME_PER_AREA, options);
  return `${sprayVolume}, ${formatQuantity(tankSizeGal, VOLUME, options)} tank`;
}

interface JobSuggestionsProps {
  form: SheetForm;
  history: SheetHistory;
}

/** Offers earlier fields while the field size is empty, and the last sprayer while its values are. */
export function JobSuggestions({
  form: { values, setValue },
  history,
}: JobSuggestionsProps): ReactNode {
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
    for (const name of names) {
      setValue(name, createQuantityInput(sheet[name], SHEET_RANGES[name], options));
    }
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
            label={`Last used: ${formatSprayer(lastSheet, options)}`}
            onPress={() => copyQuantities(lastSheet, ['sprayVolumeGpa', 'tankSizeGal'])}
          />
        </ChipGroup>
      )}
    </Column>
  );
}
