import type { ExpoConfig } from 'expo/config';

import settings from './config/appName.json';
import englishTexts from './locales/native/en.json';

const APPLICATION_ID = 'de.stadtspur.app';
const LIGHT_BACKGROUND = '#FAF7F1';
const DARK_BACKGROUND = '#0B0D11';

/** The host whose links open the app. Both platforms verify it over HTTPS, on the default port. */
function readLinkHost(): string | null {
  const address = process.env.APP_LINK_URL || process.env.EXPO_PUBLIC_API_URL;
  const url = address ? new URL(address) : null;
  return url?.protocol === 'https:' && url.port === '' ? url.hostname : null;
}

const linkHost = readLinkHost();
// The server's apple-app-site-association lists the same paths. A prefix of /w would claim /worksheets.
const LINK_PATHS = [{ pathPrefix: '/p/' }, { pathPrefix: '/t/' }, { path: '/w' }];

const config: ExpoConfig = {
  name: settings.appName,
  slug: 'stadtspur',
  scheme: 'stadtspur',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { de: './locales/native/de.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATHS.map((path) => ({ scheme: 'https', host: linkHost, ...path })),
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
    // Libraries and the project template declare these; the system pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  experiments: { typedRoutes: true },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-video',
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        // MapKit requires Android 8.
        android: { minSdkVersion: 26 },
        // A build with Xcode 27 crashes at launch without a scene manifest.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store requires a text for every linked API, although the app never calls this one.
        motionUsagePermission: englishTexts.ios.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        // Linked and never called, like the motion API.
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    './plugins/withYandexMapKitLite',
  ],
};

export default config;
