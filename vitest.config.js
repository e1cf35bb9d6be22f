import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'server',
          include: ['{core,backend,samples}/**/*.test.js'],
          exclude: ['backend/tests/resilience/**'],
          setupFiles: ['backend/tests/support/seed.js'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'resilience',
          include: ['backend/tests/resilience/*.test.js'],
          testTimeout: 240_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.js'],
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
