import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { runExpo } from './lib/expo.js';
import { OUTPUT_DIRECTORY } from './lib/paths.js';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'release');
const RELEASE_ENVIRONMENT = { EXPO_PUBLIC_API_URL: 'https://kudojar.example' };

const readExportedJson = fileName =>
  JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));

function exportBundles(environment) {
  // The Hermes compiler is not published for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(
    ['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY, ...bytecodeFlags],
    environment
  );
}

function getBundledSourcePaths(platform) {
  const bundlePath = readExportedJson('metadata.json').fileMetadata[platform].bundle;
  return readExportedJson(`${bundlePath}.map`).sources;
}

describe('native configuration', () => {
  let infoPlist, entitlements, manifest;

  before(() => {
    const output = runExpo(['config', '--type', 'introspect', '--json'], RELEASE_ENVIRONMENT);
    const { ios, android } = JSON.parse(output)._internal.modResults;
    infoPlist = ios.infoPlist;
    entitlements = ios.entitlements;
    manifest = android.manifest.manifest;
  });

  test('iOS asks only for the camera, the local network and the microphone', () => {
    const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys.sort(), [
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  test('iOS has no push entitlement', () => {
    assert.equal(entitlements['aps-environment'], undefined);
  });

  test('iOS allows no cleartext traffic', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('Android declares only the permissions that the app uses', () => {
    const permissionNames = manifest['uses-permission']
      .filter(permission => permission.$['tools:node'] !== 'remove')
      .map(permission => permission.$['android:name']);

    assert.deepEqual(permissionNames.sort(), [
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android allows no cleartext traffic', () => {
    assert.notEqual(manifest.application[0].$['android:usesCleartextTraffic'], 'true');
  });
});

describe('API address', () => {
  for (const apiUrl of ['', 'http://kudojar.example']) {
    test(`a release export fails when EXPO_PUBLIC_API_URL is "${apiUrl}"`, () => {
      const environment = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_DOTENV: '1' };

      assert.throws(() => exportBundles(environment), /EXPO_PUBLIC_API_URL must be/);
    });
  }
});

describe('bundles', () => {
  before(() => exportBundles(RELEASE_ENVIRONMENT));

  for (const platform of ['ios', 'android']) {
    test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
      const topLevelNames = getBundledSourcePaths(platform)
        .filter(
          sourcePath => sourcePath.includes('apps/mobile/') && !sourcePath.includes('node_modules/')
        )
        .map(sourcePath => sourcePath.match(/apps\/mobile\/([^/]+)/)[1]);

      assert.deepEqual(new Set(topLevelNames), new Set(['index.js', 'src', 'styles']));
    });
  }
});
