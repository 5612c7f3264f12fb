import { AREA, VOLUME, VOLUME_PER_AREA } from '../../utils/quantities';
import type { QuantityRange } from '../../utils/quantityInput';

export const SHEET_RANGES = {
  fieldSizeAc: { label: 'Field size', quantity: AREA, min: 0.1, max: 100_000 },
  sprayVolumeGpa: { label: 'Spray volume', quantity: VOLUME_PER_AREA, min: 0.5, max: 200 },
  tankSizeGal: { label: 'Tank size', quantity: VOLUME, min: 1, max: 10_000 },
  residualVolumeGal: { label: 'Leftover in the tank', quantity: VOLUME, min: 0, max: 10_000 },
} satisfies Record<string, QuantityRange>;

export type SheetQuantityName = keyof typeof SHEET_RANGES;

export const REQUIRED_QUANTITY_NAMES = ['fieldSizeAc', 'sprayVolumeGpa', 'tankSizeGal'] as const;
