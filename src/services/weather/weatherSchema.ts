import { z } from 'zod';

import { SPEED, TEMPERATURE, createFixedQuantity } from '../../utils/quantities';
import type { QuantityRange } from '../../utils/quantityInput';
import { createTextSchema, nameSchema } from '../../utils/textSchemas';
import { timestampSchema } from '../../utils/timestamps';

export const MANUAL_SOURCE = 'manual';
const MAX_ATTRIBUTION_LENGTH = 500;

export const WEATHER_RANGES = {
  windSpeedMph: { label: 'Wind speed', quantity: SPEED, min: 0, max: 200 },
  gustMph: { label: 'Gusts', quantity: SPEED, min: 0, max: 250 },
  tempF: { label: 'Temperature', quantity: TEMPERATURE, min: -76, max: 140 },
  humidityPct: { label: 'Humidity', quantity: createFixedQuantity('%'), min: 0, max: 100 },
} satisfies Record<string, QuantityRange>;

function createRangeSchema({ min, max }: QuantityRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const forecastSchema = z.object({
  windSpeedMph: createRangeSchema(WEATHER_RANGES.windSpeedMph),
  /** The direction that the wind comes from. Null if the air is calm or the direction varies. */
  windDirDeg: z.int().min(0).max(359).nullable(),
  gustMph: createRangeSchema(WEATHER_RANGES.gustMph).nullable(),
  tempF: createRangeSchema(WEATHER_RANGES.tempF),
  humidityPct: createRangeSchema(WEATHER_RANGES.humidityPct).nullable(),
  /** A WMO weather code. */
  conditionCode: z.int(),
  conditionText: nameSchema,
  source: nameSchema,
  validAt: timestampSchema,
  attribution: createTextSchema(MAX_ATTRIBUTION_LENGTH),
});

/** A manual entry has no condition code, valid time or attribution. */
export const weatherSnapshotSchema = forecastSchema
  .partial({ conditionCode: true, validAt: true, attribution: true })
  .extend({ id: z.uuid(), takenAt: timestampSchema });

export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
export type WeatherValues = Omit<WeatherSnapshot, 'id'>;
