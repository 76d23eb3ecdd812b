import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { dependencies } from './package.json';

const serverDirectory = fileURLToPath(new URL('.', import.meta.url));

await rm(new URL('dist', import.meta.url), { recursive: true, force: true });
await build({
  absWorkingDir: serverDirectory,
  entryPoints: ['src/main.ts', 'src/worker-main.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source and must be bundled. Other packages load native binaries from their directories.
  external: Object.keys(dependencies).filter((name) => name !== '@pixmill/contract'),
  logLevel: 'warning',
});
