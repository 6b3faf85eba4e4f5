import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

type NativeSettings = {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist };
};

/** Runs the app config and its plugins as a prebuild does, but writes nothing. */
function introspect(address: string) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: address },
    encoding: 'utf8',
  });
}

const { android, ios }: NativeSettings = JSON.parse(introspect('').stdout)._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application?.[0]?.$;

test("the app's data is in no backup or transfer", () => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('neither platform allows cleartext traffic', () => {
  expect(application).toMatchObject({ 'android:usesCleartextTraffic': 'false' });
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('the app asks only for what it uses', () => {
  const permissions = (isRemoved: boolean) =>
    manifest['uses-permission']
      ?.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions(false)?.sort()).toEqual(['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT']);
  expect(permissions(true)).toEqual(expect.arrayContaining(['ACCESS_WIFI_STATE', 'READ_MEDIA_IMAGES']));
  // Without it, expo-screen-capture throws as it loads on Android 14.
  expect(permissions(true)).not.toContain('DETECT_SCREEN_CAPTURE');
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSFaceIDUsageDescription',
  ]);
});

test('right to left is allowed, and left for the app to set', () => {
  expect(application).toMatchObject({ 'android:supportsRtl': 'true' });
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'ar']);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('RTL'))).toEqual([]);
});

test('a build accepts an HTTPS address', () => {
  expect(introspect('https://erp.example.com/api').status).toBe(0);
});

test('a build with any other address stops and says why', () => {
  const { status, stderr } = introspect('http://erp.example.com/api');

  expect(status).not.toBe(0);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an HTTPS address');
});
