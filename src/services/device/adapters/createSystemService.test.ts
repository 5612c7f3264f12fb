import { AppState, Linking, Platform } from 'react-native';

import { createSystemService } from './createSystemService';

function setPlatform(os: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test('subscribeToForeground reports only the active state', () => {
  const listener = jest.fn();
  createSystemService().subscribeToForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', '32.0'],
  ['android', 30],
] as const)('%s %s has no exact alarm settings', (os, version) => {
  setPlatform(os, version);

  expect(createSystemService().openExactAlarmSettings).toBeNull();
});

test('Android 12 opens the exact alarm settings', async () => {
  setPlatform('android', 31);

  await createSystemService().openExactAlarmSettings?.();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('opens the app settings when no activity handles the exact alarm intent', async () => {
  setPlatform('android', 31);
  jest.mocked(Linking.sendIntent).mockRejectedValueOnce(new Error('Could not launch Intent'));

  await createSystemService().openExactAlarmSettings?.();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('openUrl resolves when no app handles the URL', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(createSystemService().openUrl('https://example.com')).resolves.toBeUndefined();
});
