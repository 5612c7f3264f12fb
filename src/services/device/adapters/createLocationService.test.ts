import * as Location from 'expo-location';

import { createLocationService, LOCATION_TIMEOUT_MS } from './createLocationService';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const getPosition = Location.getCurrentPositionAsync as jest.Mock;
const getPermission = Location.getForegroundPermissionsAsync as jest.Mock;
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const hasServicesEnabled = Location.hasServicesEnabledAsync as jest.Mock;
const enableServices = Location.enableNetworkProviderAsync as jest.Mock;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const POSITION = { coords: { latitude: 42.0311, longitude: -93.77462, accuracy: 5 } };
const FIX = { kind: 'located', lat: 42.0311, lon: -93.77462, accuracyM: 5, isApproximate: false };

const location = createLocationService();

function setPermission(permission: object) {
  getPermission.mockResolvedValue(permission);
  requestPermission.mockResolvedValue(permission);
}

function resolveAfterDelay(value: object, delayMs: number) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setPermission(GRANTED);
  hasServicesEnabled.mockResolvedValue(true);
  enableServices.mockRejectedValue(new Error('Unsatisfied device settings'));
  getPosition.mockResolvedValue(POSITION);
});

afterEach(() => jest.useRealTimers());

describe('requestLocationFix', () => {
  test('returns the coordinates and their accuracy', async () => {
    expect(await location.requestLocationFix()).toEqual(FIX);
  });

  test('requests high accuracy without the network location dialog', async () => {
    await location.requestLocationFix();

    expect(getPosition).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });

  test('keeps an unknown accuracy null', async () => {
    getPosition.mockResolvedValue({ coords: { ...POSITION.coords, accuracy: null } });

    expect(await location.requestLocationFix()).toEqual({ ...FIX, accuracyM: null });
  });

  test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
    'marks the fix approximate for the grant %j',
    async (details) => {
      setPermission({ ...GRANTED, ...details });

      expect(await location.requestLocationFix()).toEqual({ ...FIX, isApproximate: true });
    },
  );

  test('returns denied when the user refuses', async () => {
    setPermission(DENIED);

    expect(await location.requestLocationFix()).toEqual({ kind: 'denied' });
  });

  test('prompts even after canAskAgain was false', async () => {
    getPermission.mockResolvedValue(DENIED);

    expect(await location.requestLocationFix()).toEqual(FIX);
  });

  test.each([
    ['Android', GRANTED],
    ['iOS', DENIED],
  ])('returns services_off with the permission that %s then reports', async (_, permission) => {
    hasServicesEnabled.mockResolvedValue(false);
    setPermission(permission);

    expect(await location.requestLocationFix()).toEqual({ kind: 'services_off' });
  });

  test('returns a fix after the user turns location services on in the dialog', async () => {
    hasServicesEnabled.mockResolvedValue(false);
    enableServices.mockImplementation(async () => hasServicesEnabled.mockResolvedValue(true));

    expect(await location.requestLocationFix()).toEqual(FIX);
  });

  test('shows no dialog while location services are on', async () => {
    await location.requestLocationFix();

    expect(enableServices).not.toHaveBeenCalled();
  });

  test('times out when the position never resolves', async () => {
    getPosition.mockReturnValue(new Promise(() => {}));

    const result = location.requestLocationFix();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

    expect(await result).toEqual({ kind: 'timed_out' });
  });

  test('does not give a late position to the next request', async () => {
    const latePosition = { coords: { latitude: 1, longitude: 2, accuracy: 3 } };
    getPosition
      .mockReturnValueOnce(resolveAfterDelay(latePosition, LOCATION_TIMEOUT_MS + 1000))
      .mockReturnValueOnce(resolveAfterDelay(POSITION, LOCATION_TIMEOUT_MS + 2000));

    const firstResult = location.requestLocationFix();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
    const secondResult = location.requestLocationFix();
    await jest.advanceTimersByTimeAsync(2000);

    expect([await firstResult, await secondResult]).toEqual([{ kind: 'timed_out' }, FIX]);
  });

  test('excludes the permission prompt from the timeout', async () => {
    requestPermission.mockReturnValue(resolveAfterDelay(GRANTED, 2 * LOCATION_TIMEOUT_MS));

    const result = location.requestLocationFix();
    await jest.advanceTimersByTimeAsync(2 * LOCATION_TIMEOUT_MS);

    expect(await result).toEqual(FIX);
  });

  test('returns timed_out when the system has no fix', async () => {
    getPosition.mockRejectedValue(new Error('Current location is unavailable'));

    expect(await location.requestLocationFix()).toEqual({ kind: 'timed_out' });
  });
});

describe('getPermissionStatus', () => {
  test.each([
    ['granted', GRANTED],
    ['denied', DENIED],
    ['undetermined', { status: 'undetermined', granted: false, ios: { accuracy: 'reduced' } }],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
  ])('returns %s', async (expected, permission) => {
    setPermission(permission);

    expect(await location.getPermissionStatus()).toBe(expected);
  });

  test('returns services_off in preference to denied', async () => {
    hasServicesEnabled.mockResolvedValue(false);
    setPermission(DENIED);

    expect(await location.getPermissionStatus()).toBe('services_off');
  });
});
