import { execFileSync } from 'node:child_process';

function introspectConfig(environment = {}) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist, locales: config.locales };
}

const { manifest, infoPlist, locales } = introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'test-key' });

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

describe('the Android manifest', () => {
  it('requests exactly the permissions that the app uses', () => {
    const permissionNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('takes the Maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
    });
  });
});

describe('the iOS property list', () => {
  it('explains exactly the permissions that the app uses', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the local network string, and its build phase strips it from a release.
    expect(usageKeys.sort()).toEqual([...EXPECTED_USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  it.each(['pt-BR', 'en'])('has every usage string in %s', (language) => {
    expect(Object.keys(locales[language].ios).sort()).toEqual(EXPECTED_USAGE_KEYS);
  });

  it("runs in the background only for location and expo-task-manager's fetch", () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'location']);
  });
});
