import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.tankside.app';
const PRIMARY_COLOR = '#17603A';
const BACKGROUND_COLORS = { light: '#F4F5EF', dark: '#0C1410' };

/** Expo CLI sets NODE_ENV when it bundles for release. The profile fails an EAS build earlier. */
function isReleaseBuild(): boolean {
  const easProfile = process.env.EAS_BUILD_PROFILE ?? 'development';
  return process.env.NODE_ENV === 'production' || easProfile !== 'development';
}

function assertReleaseApiUrl(apiUrl = ''): void {
  if (/^https:\/\/\S+$/.test(apiUrl) && URL.canParse(apiUrl)) return;
  throw new Error(
    `A release build requires EXPO_PUBLIC_API_URL to be the server's https URL; received "${apiUrl}". See docs/store-release.md.`,
  );
}

export default function createAppConfig(): ExpoConfig {
  if (isReleaseBuild()) assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return {
    name: 'Tankside',
    slug: 'tankside',
    scheme: 'tankside',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icons/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // AsyncStorage is excluded by default, so a restored iPhone would have no records.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        backgroundImage: './assets/icons/adaptive-background.png',
        monochromeImage: './assets/icons/adaptive-monochrome.png',
      },
      // Without exact alarms, Android 12+ may deliver a reminder up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['./plugins/withAndroidAccentColor', { light: PRIMARY_COLOR, dark: '#7FD79B' }],
      ['./plugins/withAsyncStorageSize', { sizeMb: 256 }],
      './plugins/withoutPushEntitlement',
      ['expo-notifications', { icon: './assets/icons/notification.png', color: PRIMARY_COLOR }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Tankside saves the field’s location on your spray log and uses it to look up the weather there.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // Never requested. expo-location links CoreMotion, and App Store Connect rejects such a
          // binary without this key (ITMS-90683).
          motionUsagePermission:
            'Tankside does not read or record your motion and fitness activity.',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash-light.png',
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: {
            image: './assets/icons/splash-dark.png',
            backgroundColor: BACKGROUND_COLORS.dark,
          },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
  };
}
