import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,scripts,test}/**/*.test.ts'],
    globalSetup: './test/support/global-setup.ts',
    env: { TZ: 'UTC' },
    // A test file opens up to two pools of 10 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
