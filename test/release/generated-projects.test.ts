import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, it } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const CONFIGURATION_PATHS = ['package.json', 'app.config.js', 'assets', 'plugins', 'src/i18n/locales'];

let projectDirectory: string;

function readProjectFile(file: string): Promise<string> {
  return readFile(path.join(projectDirectory, file), 'utf8');
}

// Introspection skips the plugins that write source files. Generating the projects runs them, and needs no SDK.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'pixmill-prebuild-'));
  for (const entry of CONFIGURATION_PATHS) {
    await cp(path.join(ROOT_DIRECTORY, 'apps/mobile', entry), path.join(projectDirectory, entry), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

it('lets the iOS share extension take images and videos, and open the app through one scheme', async () => {
  const infoPlist = (await readProjectFile('ios/expo-sharing-extension/Info.plist')).replace(/>\s+</g, '><');

  expect(infoPlist).toContain('<key>MainTargetUrlScheme</key><string>pixmill</string>');
  expect(infoPlist.match(/NSExtensionActivationSupports\w+/g)).toEqual([
    'NSExtensionActivationSupportsImageWithMaxCount',
    'NSExtensionActivationSupportsMovieWithMaxCount',
  ]);
});

it('names both iOS extensions after the app in both build configurations', async () => {
  const project = await readProjectFile('ios/Pixmill.xcodeproj/project.pbxproj');
  const shareInfoPlist = await readProjectFile('ios/expo-sharing-extension/Info.plist');

  expect(project.match(/(?<=INFOPLIST_KEY_CFBundleDisplayName = ).*(?=;)/g)).toEqual(Array(4).fill('"Pixmill"'));
  expect(shareInfoPlist).toMatch(/CFBundleDisplayName<\/key>\s*<string>Pixmill</);
});

it('drops a repeated Android launch intent before the activity reads it', async () => {
  const activity = await readProjectFile('android/app/src/main/java/app/pixmill/mobile/MainActivity.kt');

  expect(activity).toMatch(/FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[^]*ACTION_MAIN[^]*super\.onCreate/);
});
