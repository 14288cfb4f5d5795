import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** Applies every config plugin, as a native build would, without needing a native SDK. */
function resolveAppConfig() {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, ANDROID_GOOGLE_MAPS_API_KEY: 'maps-key', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(json);
}

const config = resolveAppConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('both platforms have the bundle id', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.keyroute.mobile',
    'app.keyroute.mobile',
  ]);
});

test('every icon file exists', () => {
  const iconPaths: string[] = [config.icon, ...Object.values(config.android.adaptiveIcon)];

  expect(iconPaths.filter((iconPath) => !existsSync(iconPath))).toEqual([]);
});

describe('Android', () => {
  test.each([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
  ])('the manifest requests %s', (permission) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${permission}` },
    });
  });

  test('the manifest removes the microphone permission', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' },
    });
  });

  test.each(['waze', 'google.navigation', 'tel', 'https'])('the manifest queries %s', (scheme) => {
    expect(manifest.queries[0].intent).toContainEqual(
      expect.objectContaining({ data: [{ $: { 'android:scheme': scheme } }] }),
    );
  });

  test('the maps key comes from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  test('AsyncStorage may grow to 100 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '100',
    });
  });
});

describe('iOS', () => {
  test.each([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('%s is the app’s own text', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Keyroute /);
  });

  test('the microphone is not requested', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('location is a background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  });

  test.each(['waze', 'comgooglemaps'])('the app queries %s', (scheme) => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain(scheme);
  });
});
