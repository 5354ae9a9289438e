import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

/** Bundles the app for `platform` (web, ios or android). Needs no Apple or Google SDK. */
export function exportApp(platform, outputDir) {
  const cwd = join(ROOT, 'mobile');
  const expo = createRequire(join(cwd, 'package.json')).resolve('expo/bin/cli');
  const native = platform === 'web' ? [] : ['--no-bytecode'];
  run(process.execPath, [expo, 'export', '--platform', platform, '--output-dir', outputDir, ...native], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
}
