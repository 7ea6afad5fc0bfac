import { SAMPLE_PASSWORD } from '@duovink/dev/sample-data';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../support/story';

const env = {
  ...process.env,
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://duovink.example',
};
const expo = (...args) =>
  promisify(execFile)(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    { cwd: 'mobile', env, maxBuffer: 2 ** 26 }
  );
const scriptsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(`${folder}/${name}`, 'utf8'))
    .join();

const TRACES_OF_DEVELOPMENT = [
  SAMPLE_PASSWORD,
  PASSWORD,
  'lindehof',
  'duovink.dev-device',
  'isRecordDown',
  'lost_reply',
  'Stand-in care record',
];

test(
  'the iOS, Android, web and server builds hold no test login or stand-in',
  { timeout: 900_000 },
  async () => {
    const folder = await mkdtemp(`${tmpdir()}/duovink-export-`);
    onTestFinished(() => rm(folder, { recursive: true }));
    // Without bytecode, so that the bundles can be read.
    await expo(
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--no-bytecode',
      '--output-dir',
      folder
    );

    for (const build of [
      `${folder}/_expo/static/js/ios`,
      `${folder}/_expo/static/js/android`,
      'mobile/dist',
      'backend/dist',
    ]) {
      const scripts = scriptsIn(build);
      expect(scripts.includes('Already taken'), build).toBe(true);
      expect(
        TRACES_OF_DEVELOPMENT.filter((trace) => scripts.includes(trace)),
        build
      ).toEqual([]);
    }
  }
);

test('a store build asks only for the permissions that the app uses', async () => {
  const { ios, android } = JSON.parse(
    (await expo('config', '--type', 'introspect', '--json')).stdout
  )._internal.modResults;
  const { manifest } = android.manifest;
  const asked = manifest['uses-permission']
    .filter(({ $ }) => !$['tools:node'])
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort()).toEqual([
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))
  ).toEqual(['NSCameraUsageDescription']);
});

// Its iOS module switches the audio session to a category that the mute switch silences.
test.for(['mobile', 'dev'])(
  'the iOS project in %s/ does not link react-native-volume-manager',
  async (projectDirectory) => {
    const { stdout } = await promisify(execFile)(
      'npx',
      ['expo-modules-autolinking', 'react-native-config', '--platform', 'ios', '--json'],
      { cwd: projectDirectory, env }
    );

    const linkedModules = Object.keys(JSON.parse(stdout).dependencies);
    expect(linkedModules).toContain('react-native-notify-kit');
    expect(linkedModules).not.toContain('react-native-volume-manager');
  }
);
