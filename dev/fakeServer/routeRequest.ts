import { z } from 'zod';

import type { components } from '../../src/services/api/schema.generated';
import type { Catalog } from '../../src/services/catalog/catalogSchema';
import { parseJson } from '../../src/utils/parseJson';

type Schemas = components['schemas'];

export interface FakeServerData {
  catalog: Catalog;
  /** Null makes the weather route answer 502. */
  weather: Schemas['Weather'] | null;
  lastWeatherQuery: string | null;
  reportsById: Map<string, Schemas['FeedbackReport']>;
}

export interface Reply {
  status: number;
  body?: object;
}

export const FIXED_WEATHER: Schemas['Weather'] = {
  windSpeedMph: 6,
  windDirDeg: 225,
  gustMph: 9,
  tempF: 74,
  humidityPct: 58,
  conditionCode: 2,
  conditionText: 'Partly cloudy',
  source: 'sample',
  validAt: '2026-06-10T15:00:00Z',
  attribution: 'Sample weather, not a real forecast.',
};

const reportSchema = z.object({
  id: z.uuid(),
  productIds: z.array(z.string()).min(1),
  productNames: z.array(z.string()).nullish(),
  text: z.string(),
  createdAt: z.iso.datetime({ offset: true }),
});

export function createFakeServerData(catalog: Catalog): FakeServerData {
  return { catalog, weather: FIXED_WEATHER, lastWeatherQuery: null, reportsById: new Map() };
}

function storeReport(bodyText: string, { reportsById }: FakeServerData): Reply {
  const { data: report, error } = reportSchema.safeParse(parseJson(bodyText));
  if (error) return { status: 422, body: { detail: z.prettifyError(error) } };
  if (!reportsById.has(report.id)) reportsById.set(report.id, report);
  return { status: 200, body: { id: report.id } };
}

export function routeRequest(
  method: string | undefined,
  url: URL,
  bodyText: string,
  data: FakeServerData,
): Reply {
  const route = `${method} ${url.pathname}`;
  switch (route) {
    case 'GET /catalog':
      return Number(url.searchParams.get('since')) >= data.catalog.catalogVersion
        ? { status: 204 }
        : { status: 200, body: data.catalog };
    case 'POST /feedback':
      return storeReport(bodyText, data);
    case 'GET /weather':
      data.lastWeatherQuery = url.search;
      return data.weather
        ? { status: 200, body: data.weather }
        : { status: 502, body: { detail: 'Every weather provider failed' } };
    default:
      return { status: 404, body: { detail: `No route matches "${route}"` } };
  }
}
