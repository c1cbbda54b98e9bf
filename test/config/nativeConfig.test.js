import { execFileSync } from 'node:child_process';

let nativeConfig;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('the Android manifest requests only network access', () => {
  const permissions = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(permissions).toEqual(['android.permission.INTERNET']);
});

test('iOS requests only photos, and the local network for the development client', () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(keys.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('the calendar is included in the backup of both platforms', () => {
  expect(nativeConfig.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(nativeConfig.android.manifest.manifest.application[0].$['android:allowBackup']).toBe(
    'true',
  );
});

test('the AsyncStorage limit on Android is raised', () => {
  expect(nativeConfig.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});
