// Exports the production entry point for iOS and Android, and fails if a bundle contains development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile');
const PLATFORMS = ['ios', 'android'] as const;
/** Hermes's compiler has no Linux Arm build. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
/** Source map paths start at the repository root. */
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|bench|apps\/server)\/|^\/(apps|packages)\/.*\.test\.|\/node_modules\/(react-dom|react-native-web|expo-dev-\w+|libheif-js)\//;
/** Finding these proves that the pattern above is matched against paths of the expected form. */
const REQUIRED_SOURCES = {
  ios: ['/apps/mobile/index.ts', '/apps/mobile/src/native/widget/ios-widget.tsx'],
  android: ['/apps/mobile/index.ts', '/apps/mobile/src/native/widget/android-widget.tsx'],
};

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function exportBundles(outputDirectory: string): void {
  const flags = ['--platform', 'all', '--source-maps', '--output-dir', outputDirectory];
  if (!HAS_HERMES_COMPILER) flags.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...flags], {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: 'https://api.pixmill.test' },
  });
}

/** Prints each bundle's size and returns the problems. */
function checkBundles(outputDirectory: string): string[] {
  const readOutput = (file: string): Buffer => readFileSync(path.join(outputDirectory, file));
  const { fileMetadata } = JSON.parse(readOutput('metadata.json').toString()) as ExportMetadata;

  return PLATFORMS.flatMap((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const code = readOutput(bundle);
    const { sources } = JSON.parse(readOutput(`${bundle}.map`).toString()) as { sources: string[] };
    const assetBytes = assets.reduce((sum, asset) => sum + readOutput(asset.path).length, 0);
    console.log(
      `${platform}: ${sources.length} modules, ${formatMegabytes(code.length)} of ${HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript'} ` +
        `(${formatMegabytes(gzipSync(code).length)} gzipped), ${formatMegabytes(assetBytes)} of assets`,
    );
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    const missingSources = REQUIRED_SOURCES[platform].filter((source) => !sources.includes(source));
    return [
      ...forbiddenSources.map((source) => `The ${platform} bundle contains ${source}`),
      ...missingSources.map((source) => `The ${platform} bundle lacks ${source}`),
    ];
  });
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pixmill-bundles-'));
try {
  exportBundles(outputDirectory);
  const problems = checkBundles(outputDirectory);
  for (const problem of problems) console.error(problem);
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
