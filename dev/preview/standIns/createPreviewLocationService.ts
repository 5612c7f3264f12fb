import type { LocationResult, LocationService } from '../../../src/services/device/LocationService';
import type { PreviewScenario } from './previewScenario';

const SAMPLE_FIX = {
  kind: 'located',
  lat: 42.0311,
  lon: -93.77462,
  accuracyM: 5,
  isApproximate: false,
} satisfies LocationResult;

export function createPreviewLocationService(
  outcome: PreviewScenario['location'],
): LocationService {
  return {
    async getPermissionStatus() {
      const isRestricted =
        outcome === 'denied' || outcome === 'services_off' || outcome === 'approximate';
      return isRestricted ? outcome : 'granted';
    },
    async requestLocationFix() {
      switch (outcome) {
        case undefined:
          return SAMPLE_FIX;
        case 'low_accuracy':
          return { ...SAMPLE_FIX, accuracyM: 240 };
        case 'approximate':
          return { ...SAMPLE_FIX, accuracyM: 2000, isApproximate: true };
        case 'pending':
          return new Promise<never>(() => {});
        default:
          return { kind: outcome };
      }
    },
  };
}
