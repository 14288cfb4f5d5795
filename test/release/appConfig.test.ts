import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** Applies every config plugin, as a native build would, without needing a native SDK. */
function resolveAppConfig(mapsKey = 'maps-key') {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ANDROID_GOOGLE_MAPS_API_KEY: mapsKey, EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(json);
}

const config = resolveAppConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('both platforms have the same bundle id', () => {
  expect(config.android.package).toBe(config.ios.bundleIdentifier);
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
    'POST_NOTIFICATIONS',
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

  test('an empty maps key fails the prebuild', () => {
    expect(() => resolveAppConfig('')).toThrow('ANDROID_GOOGLE_MAPS_API_KEY is not set');
  });

  test('the tracking notification has its own icon', () => {
    expect(JSON.stringify(manifest.application[0]['meta-data'])).toContain(
      'foreground_service_icon',
    );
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
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('%s is the app’s own text', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Keyroute /);
  });

  test('the microphone is not requested', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test.each(['location', 'processing'])('%s is a background mode', (mode) => {
    expect(ios.infoPlist.UIBackgroundModes).toContain(mode);
  });

  test.each(['waze', 'comgooglemaps'])('the app queries %s', (scheme) => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain(scheme);
  });
});
