import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createProjectCopy, removeDirectory, runCommand } from './expoProject';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

async function runPrebuild(environment = {}) {
  const directory = createProjectCopy();
  const readText = (filePath: string) => readFileSync(path.join(directory, filePath), 'utf8');
  try {
    await runCommand(directory, ['expo', 'prebuild', '--no-install'], environment);
    const configJson = await runCommand(directory, ['expo', 'config', '--json'], environment);
    return {
      extra: JSON.parse(configJson).extra,
      manifest: await readAndroidManifestAsync(
        path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
      ),
      gradleProperties: readText('android/gradle.properties'),
      nightColors: readText('android/app/src/main/res/values-night/colors.xml'),
      infoPlist: readText('ios/Tankside/Info.plist'),
      entitlements: readText('ios/Tankside/Tankside.entitlements'),
      podfile: readText('ios/Podfile'),
    };
  } finally {
    removeDirectory(directory);
  }
}

describe('without Maps keys', () => {
  let output: Awaited<ReturnType<typeof runPrebuild>>;

  beforeAll(async () => {
    output = await runPrebuild();
  });

  function getPermissionNames(mergeRule: 'remove' | undefined) {
    return output.manifest.manifest['uses-permission']
      ?.filter((permission) => permission.$['tools:node'] === mergeRule)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
  }

  test('Android declares only the permissions that the app uses', () => {
    expect(getPermissionNames(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('Android removes the storage and overlay permissions that libraries declare', () => {
    expect(getPermissionNames('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android raises the storage cap', () => {
    expect(output.gradleProperties.match(/^AsyncStorage_db_size_in_MB=.*$/gm)).toEqual([
      'AsyncStorage_db_size_in_MB=256',
    ]);
  });

  test('Android allows backups', () => {
    expect(getMainApplicationOrThrow(output.manifest).$['android:allowBackup']).toBe('true');
  });

  test('Android dialogs have an accent color for dark mode', () => {
    expect(output.nightColors).toContain('<color name="colorAccent">#7FD79B</color>');
  });

  test('iOS has no usage description for background location', () => {
    expect(output.infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
      // Added by expo-dev-client, whose build phase deletes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never requested, but App Store Connect requires it; see app.config.ts.
      'NSMotionUsageDescription',
    ]);
  });

  test('iOS explains why the app uses the location', () => {
    expect(output.infoPlist).toMatch(
      /NSLocationWhenInUseUsageDescription<\/key>\s*<string>Tankside saves the field’s location/,
    );
  });

  test('iOS includes the records in backups', () => {
    expect(output.infoPlist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  test('iOS has no push entitlement or background mode', () => {
    expect(output.entitlements).not.toContain('aps-environment');
    expect(output.infoPlist).not.toContain('UIBackgroundModes');
  });

  test('neither platform is configured for Google Maps', () => {
    expect(output.extra.hasGoogleMapsKey).toEqual({ android: false, ios: false });
    expect(getMainApplicationMetaDataValue(output.manifest, MAPS_KEY_NAME)).toBeNull();
    expect(output.podfile).not.toContain('react-native-maps/Google');
  });
});

test('Maps keys from the environment configure both platforms', async () => {
  const output = await runPrebuild({
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  });

  expect(output.extra.hasGoogleMapsKey).toEqual({ android: true, ios: true });
  expect(getMainApplicationMetaDataValue(output.manifest, MAPS_KEY_NAME)).toBe('android-key');
  expect(output.infoPlist).toMatch(/GMSApiKey<\/key>\s*<string>ios-key</);
  expect(output.podfile).toContain('react-native-maps/Google');
});
