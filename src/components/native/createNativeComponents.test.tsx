import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { createNativeComponents } from './createNativeComponents';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

type PlatformName = 'ios' | 'android';

function createComponents(platform: PlatformName, hasGoogleMapsKey = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  Constants.expoConfig!.extra = { hasGoogleMapsKey };
  return createNativeComponents();
}

describe('LocationMap', () => {
  function renderMap(platform: PlatformName, hasKey: boolean, accuracyM: number | null = 5) {
    const LocationMap = createComponents(platform, { [platform]: hasKey }).LocationMap!;
    render(<LocationMap lat={42.0311} lon={-93.77462} accuracyM={accuracyM} />);
    return screen.UNSAFE_getByType(MapView);
  }

  test('is null on Android without an Android key', () => {
    expect(createComponents('android', { android: false, ios: true }).LocationMap).toBeNull();
  });

  test.each([
    ['android', true, 'google'],
    ['ios', true, 'google'],
    ['ios', false, undefined],
  ] as const)('on %s with hasKey %s uses provider %s', (platform, hasKey, expected) => {
    expect(renderMap(platform, hasKey).props.provider).toBe(expected);
  });

  test('shows only the marker when the accuracy is unknown', () => {
    const map = renderMap('ios', false, null);

    expect(map.findByType(Marker).props.coordinate).toEqual({
      latitude: 42.0311,
      longitude: -93.77462,
    });
    expect(map.findAllByType(Circle)).toEqual([]);
  });

  test('zooms out to fit the accuracy circle', () => {
    const map = renderMap('ios', false, 2000);

    expect(map.findByType(Circle).props.radius).toBe(2000);
    expect(map.props.initialRegion.latitudeDelta).toBeCloseTo(0.054, 3);
  });
});

describe.each([
  ['date', new Date('2026-02-03T08:17:45')],
  ['time', new Date('2026-05-31T16:40:00')],
] as const)('DateTimePicker in %s mode changes only that part', (mode, expected) => {
  const pickedValue = new Date('2026-02-03T16:40:12');

  function renderPicker(platform: PlatformName) {
    const { DateTimePicker } = createComponents(platform);
    const onChange = jest.fn();
    render(
      <DateTimePicker
        mode={mode}
        value={new Date('2026-05-31T08:17:45')}
        displayText="May 31"
        accessibilityLabel="Start"
        onChange={onChange}
      />,
    );
    return onChange;
  }

  test('on iOS', () => {
    const onChange = renderPicker('ios');

    fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, pickedValue);

    expect(onChange.mock.calls).toEqual([[expected]]);
  });

  test('on Android', async () => {
    const onChange = renderPicker('android');

    fireEvent.press(await screen.findByText('May 31'));
    const [dialogProps] = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall;
    dialogProps.onValueChange({}, pickedValue);

    expect(onChange.mock.calls).toEqual([[expected]]);
  });
});
