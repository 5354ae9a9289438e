import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const expo = (args, env = {}) =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: join(__dirname, '..'),
    encoding: 'utf8',
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
  });

const NATIVE_CHECKS = {
  ios({ infoPlist }) {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(infoPlist.UIBackgroundModes).toContain('processing');
    // Without a scene, a build with the iOS 27 SDK stops at launch.
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  },
  android({ manifest: { manifest } }) {
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  },
};

test('the native project has a scene, asks only for the permissions in use, and keeps its data out of OS backups', () => {
  const { _internal } = JSON.parse(expo(['config', '--type', 'introspect', '--json']).stdout);
  NATIVE_CHECKS[Platform.OS](_internal.modResults[Platform.OS]);
});

test.each(['', 'http://localhost:3000'])('a release build with the address "%s" is refused', (address) => {
  // Expo deletes whatever is at the output's path before it starts.
  const folder = mkdtempSync(join(tmpdir(), 'gold-shop-'));
  const output = join(folder, 'bundle.js');
  const args = ['export:embed', '--platform', Platform.OS, '--dev', 'false', '--bundle-output', output];
  const { status, stderr } = expo(args, { EXPO_PUBLIC_API_URL: address });
  rmSync(folder, { recursive: true });
  expect([status, stderr]).toEqual([1, expect.stringContaining('EXPO_PUBLIC_API_URL must be')]);
});
