import { FIXED_WEATHER } from '../../dev/fakeServer/routeRequest';
import type { ApiClient, ApiResult } from '../../src/services/api/createApiClient';
import type { components } from '../../src/services/api/schema.generated';

type Schemas = components['schemas'];

export const TEST_FORECAST: Schemas['Weather'] = {
  ...FIXED_WEATHER,
  source: 'nws',
  attribution: 'Weather: US National Weather Service.',
};

/** Answers each request with the result in its public field, and records what it was sent. */
export class FakeApiClient implements ApiClient {
  catalogResult: ApiResult<Schemas['Catalog'] | null> = { kind: 'success', data: null };
  weatherResult: ApiResult<Schemas['Weather']> = { kind: 'success', data: TEST_FORECAST };
  feedbackOutcome: 'success' | 'rejected' | 'unavailable' = 'success';
  /** The reports that were accepted. */
  readonly sentReports: Schemas['FeedbackReport'][] = [];
  readonly weatherRequests: { lat: number; lon: number }[] = [];

  async fetchCatalog(_sinceVersion: number) {
    return this.catalogResult;
  }

  async sendFeedback(report: Schemas['FeedbackReport']) {
    if (this.feedbackOutcome !== 'success') return { kind: this.feedbackOutcome };
    this.sentReports.push(report);
    return { kind: 'success' as const, data: { id: report.id } };
  }

  async fetchWeather({ lat, lon }: { lat: number; lon: number }) {
    this.weatherRequests.push({ lat, lon });
    return this.weatherResult;
  }
}
