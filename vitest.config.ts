import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { defineConfig } from 'vitest/config';

// PGlite is WebAssembly, and optimising it costs more time than a test run wins back.
const execArgv = ['--liftoff-only'];

const project = (name: string, timeout: number, options: object = {}): { test: object } => ({
  test: {
    name,
    include: [`${name}/**/*.test.ts`],
    testTimeout: timeout,
    hookTimeout: timeout,
    // A worker loads the server and its database once, for all the files that it runs.
    isolate: false,
    execArgv,
    expect: { poll: { timeout: 30_000 } },
    ...options,
  },
});

/** A mock reaches only modules that are loaded after it, so these files need a worker of their own. */
const mockingModules = readdirSync(join(import.meta.dirname, 'server/src'), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((file) => file.endsWith('.test.ts'))
  .map((file) => `server/src/${file.replaceAll(sep, '/')}`)
  .filter((file) => readFileSync(join(import.meta.dirname, file), 'utf8').includes('vi.mock('));

export default defineConfig({
  test: {
    projects: [
      // The app's unit tests need no React Native, so they skip Jest's slow start.
      project('core', 60_000, { include: ['core/**/*.test.ts', 'mobile/src/**/*.unit.test.ts'] }),
      project('server', 180_000, { exclude: ['**/node_modules/**', ...mockingModules] }),
      project('server-mocked', 180_000, { include: mockingModules, isolate: true }),
      project('e2e', 360_000),
      project('faults', 2_400_000),
    ],
  },
});
