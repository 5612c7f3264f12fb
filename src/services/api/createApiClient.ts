import {
  create as createAxios,
  HttpStatusCode,
  isAxiosError,
  type AxiosRequestConfig,
} from 'axios';
import { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import { parseCatalog } from '../catalog/parseCatalog';
import { forecastSchema } from '../weather/weatherSchema';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

/** `rejected` is permanent; `unavailable` covers every failure that a retry may resolve. */
type ApiFailure = { kind: 'rejected' } | { kind: 'unavailable' };
export type ApiResult<T> = { kind: 'success'; data: T } | ApiFailure;

export interface ApiClient {
  /** `data` is null if the server has no version above `sinceVersion`. */
  fetchCatalog(sinceVersion: number): Promise<ApiResult<Schemas['Catalog'] | null>>;
  sendFeedback(report: Schemas['FeedbackReport']): Promise<ApiResult<Schemas['FeedbackReceipt']>>;
  fetchWeather(position: { lat: number; lon: number }): Promise<ApiResult<Schemas['Weather']>>;
}

const RETRYABLE_CLIENT_STATUSES = [HttpStatusCode.RequestTimeout, HttpStatusCode.TooManyRequests];
/** About 1 km: enough for a forecast, and the exact position stays on the phone. */
const COORDINATE_DECIMAL_PLACES = 2;

function classifyError(error: unknown): ApiFailure {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  const isRejected = status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
  return { kind: isRejected ? 'rejected' : 'unavailable' };
}

export function createApiClient(baseURL: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  const httpClient = createAxios({ baseURL, timeout: timeoutMs });

  /** `parseBody` throws on an invalid body, such as a captive portal's HTML. */
  async function sendRequest<T>(
    config: AxiosRequestConfig,
    parseBody: (body: unknown, status: number) => T | Promise<T>,
  ): Promise<ApiResult<T>> {
    try {
      // On iOS `timeout` is an idle timer; the signal bounds the whole request.
      const response = await httpClient.request({
        ...config,
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { kind: 'success', data: await parseBody(response.data, response.status) };
    } catch (error) {
      return classifyError(error);
    }
  }

  return {
    fetchCatalog: (since) =>
      sendRequest({ url: '/catalog', params: { since } }, async (body, status) =>
        status === HttpStatusCode.NoContent ? null : parseCatalog(body),
      ),

    sendFeedback: (report) =>
      sendRequest({ method: 'POST', url: '/feedback', data: report }, (body) =>
        z.object({ id: z.literal(report.id) }).parse(body),
      ),

    fetchWeather({ lat, lon }) {
      const params = {
        lat: lat.toFixed(COORDINATE_DECIMAL_PLACES),
        lon: lon.toFixed(COORDINATE_DECIMAL_PLACES),
      };
      return sendRequest({ url: '/weather', params }, (body) => forecastSchema.parse(body));
    },
  };
}
