import { defineConfig } from 'vitest/config';

const project = (name: string, timeout: number, ...alsoIncluded: string[]): { test: object } => ({
  test: {
    name,
    include: [`${name}/**/*.test.ts`, ...alsoIncluded],
    testTimeout: timeout,
    hookTimeout: timeout,
  },
});

export default defineConfig({
  test: {
    projects: [
      // The app's unit tests need no React Native, so they skip Jest's slow start.
      project('core', 20_000, 'mobile/src/**/*.unit.test.ts'),
      project('server', 90_000),
      project('e2e', 180_000),
      project('faults', 1_200_000),
    ],
  },
});
