import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// Runs every *.test.ts except the end-to-end suite. Component tests are *.test.tsx and run in Jest.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{apps,packages,dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/e2e/**'],
    // The default leaves one of 2 cores idle, and more than 4 workers can exceed PostgreSQL's 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
