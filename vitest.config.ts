import { defineConfig } from 'vitest/config';

const project = (name: string, timeout: number): { test: object } => ({
  test: { name, include: [`${name}/**/*.test.ts`], testTimeout: timeout, hookTimeout: timeout },
});

export default defineConfig({
  test: {
    projects: [
      project('core', 20_000),
      project('server', 90_000),
      project('e2e', 180_000),
      project('faults', 1_200_000),
    ],
  },
});
