import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PREHARVEST_INTERVAL_DAYS,
  MAX_REENTRY_INTERVAL_HOURS,
} from '../../config/limits';
import { AREA, createFixedQuantity } from '../../utils/quantities';
import type { QuantityRange } from '../../utils/quantityInput';
import { SHEET_RANGES } from '../sheets/sheetRanges';

export const TEXT_DETAILS = {
  fieldName: { label: 'Field or site', maxLength: MAX_NAME_LENGTH },
  crop: { label: 'Crop', maxLength: MAX_NAME_LENGTH },
  targetPest: { label: 'Target pest', maxLength: MAX_NAME_LENGTH },
  customerName: { label: 'Customer or farm', maxLength: MAX_NAME_LENGTH },
  customerAddress: { label: 'Address', maxLength: MAX_ADDRESS_LENGTH },
  applicatorName: { label: 'Applicator', maxLength: MAX_NAME_LENGTH },
  licenseNumber: { label: 'License number', maxLength: MAX_NAME_LENGTH },
  equipment: { label: 'Equipment', maxLength: MAX_NAME_LENGTH },
  nozzle: { label: 'Nozzle', maxLength: MAX_NAME_LENGTH },
};

export const QUANTITY_DETAILS = {
  areaTreatedAc: {
    label: 'Area treated',
    quantity: AREA,
    min: 0.001,
    max: SHEET_RANGES.fieldSizeAc.max,
  },
  sprayVolumeGpa: SHEET_RANGES.sprayVolumeGpa,
  reentryIntervalHours: {
    label: 'Re-entry interval',
    quantity: createFixedQuantity('hours', 'hour'),
    min: 0,
    max: MAX_REENTRY_INTERVAL_HOURS,
  },
  preharvestIntervalDays: {
    label: 'Pre-harvest interval',
    quantity: createFixedQuantity('days', 'day'),
    min: 0,
    max: MAX_PREHARVEST_INTERVAL_DAYS,
  },
} satisfies Record<string, QuantityRange>;

export type TextDetailName = keyof typeof TEXT_DETAILS;
export type QuantityDetailName = keyof typeof QUANTITY_DETAILS;

export const TEXT_DETAIL_NAMES = Object.keys(TEXT_DETAILS) as TextDetailName[];
export const QUANTITY_DETAIL_NAMES = Object.keys(QUANTITY_DETAILS) as QuantityDetailName[];
