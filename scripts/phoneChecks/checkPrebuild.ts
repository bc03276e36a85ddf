import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { APP_NAME } from '@/config/appName';

import { PROJECT_DIRECTORY, resolvePackagePath, runAutolinking, runExpo } from './commands';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'config/appName.json',
  'assets',
  'locales/native',
  'plugins',
];

const LINK_HOST = 'links.example.org';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this key for finding Metro, and strips it from release builds.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const readText = (directory: string, path: string) => readFileSync(join(directory, path), 'utf8');

async function checkAndroidProject(directory: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(directory, 'app/src/main/AndroidManifest.xml'),
  );
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  const verifiedLinks = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest })
    ['intent-filter']?.filter(({ $ }) => $?.['android:autoVerify'] === 'true')
    .flatMap(({ data = [] }) => data.map(({ $ }) => ({ ...$ })));
  const linkOrigin = { 'android:scheme': 'https', 'android:host': LINK_HOST };

  assert.deepEqual(verifiedLinks, [
    { ...linkOrigin, 'android:pathPrefix': '/p/' },
    { ...linkOrigin, 'android:pathPrefix': '/t/' },
    { ...linkOrigin, 'android:path': '/w' },
  ]);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(JSON.stringify(manifest), /"android:scheme":"stadtspur"/);
  assert.match(JSON.stringify(manifest), /"android:foregroundServiceType":"mediaPlayback"/);
  assert.match(readText(directory, 'build.gradle'), /useYandexMapsLite = true/);
  assert.match(readText(directory, 'gradle.properties'), /android\.minSdkVersion=26/);
  // react-native-yamap-plus selects its Fabric sources by this property.
  assert.match(readText(directory, 'gradle.properties'), /newArchEnabled=true/);
}

function checkIosProject(directory: string) {
  const infoPlist = readText(directory, `${APP_NAME}/Info.plist`);
  const usageKeys = infoPlist.match(/NS\w+UsageDescription/g) ?? [];
  const backgroundModes = /UIBackgroundModes<\/key>(.*?)<\/array>/s.exec(infoPlist)?.[1] ?? '';

  assert.deepEqual(
    usageKeys.filter((key) => key !== DEVELOPMENT_USAGE_KEY).sort(),
    EXPECTED_IOS_USAGE_KEYS,
  );
  for (const mode of ['audio', 'location', 'processing']) {
    assert.match(backgroundModes, new RegExp(`<string>${mode}</string>`));
  }
  for (const language of ['de', 'en']) {
    const texts = readText(directory, `${APP_NAME}/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of EXPECTED_IOS_USAGE_KEYS) assert.match(texts, new RegExp(key));
  }
  assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
  assert.match(infoPlist, /<string>stadtspur<\/string>/);
  assert.match(
    readText(directory, `${APP_NAME}/${APP_NAME}.entitlements`),
    new RegExp(`<string>applinks:${LINK_HOST}</string>`),
  );
  assert.match(readText(directory, 'Podfile'), /USE_YANDEX_MAPS_LITE/);
}

function listPatchedExpoModules(): string[] {
  return readdirSync(join(PROJECT_DIRECTORY, 'patches')).flatMap(
    (fileName) => /^expo-[\w-]+/.exec(fileName)?.[0] ?? [],
  );
}

function checkModuleLinking() {
  for (const platform of ['android', 'apple']) {
    const resolution = runAutolinking('resolve', platform);
    assert.ok(
      JSON.stringify(resolution).includes('CallStateModule'),
      `call-state is not linked on ${platform}`,
    );
    for (const packageName of listPatchedExpoModules()) {
      assert.ok(
        resolution.configuration?.buildFromSource?.includes(packageName),
        `${packageName} is not in buildFromSource on ${platform}, so its patch has no effect`,
      );
    }
  }
}

export async function checkPrebuild(outputDirectory: string): Promise<string> {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, path), join(outputDirectory, path), { recursive: true });
  }
  symlinkSync(resolvePackagePath(''), join(outputDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], outputDirectory, { APP_LINK_URL: `https://${LINK_HOST}` });

  await checkAndroidProject(join(outputDirectory, 'android'));
  checkIosProject(join(outputDirectory, 'ios'));
  checkModuleLinking();
  return 'permissions, app links, background modes, scene manifest and native modules as expected';
}
