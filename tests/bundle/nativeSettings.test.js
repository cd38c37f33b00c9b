import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { REPOSITORY_DIRECTORY, runExpo } from './runExpo.js';

const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest['uses-permission'].map(({ $: attributes }) => ({
  name: attributes['android:name'],
  isBlocked: attributes['tools:node'] === 'remove',
}));

/** Returns the permissions that Gradle merges in from the manifest of `packageName`. */
function readLibraryPermissions(packageName) {
  const path = join(
    REPOSITORY_DIRECTORY,
    'node_modules',
    packageName,
    'android/src/main/AndroidManifest.xml',
  );
  if (!existsSync(path)) return [];
  const matches = readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g);
  return [...matches].map((match) => match[1]);
}

test('Android requests only the permissions that the app uses', () => {
  const names = permissions
    .filter(({ isBlocked }) => !isBlocked)
    .map(({ name }) => name.replace('android.permission.', ''));

  assert.deepEqual(names.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ]);
});

test("each permission in a dependency's manifest is either requested or blocked", () => {
  const { dependencies } = JSON.parse(
    readFileSync(join(REPOSITORY_DIRECTORY, 'mobile/package.json')),
  );
  const libraryNames = Object.keys(dependencies).flatMap(readLibraryPermissions);
  const listedNames = new Set(permissions.map(({ name }) => name));

  assert.ok(libraryNames.includes('android.permission.CAMERA'));
  assert.deepEqual(
    libraryNames.filter((name) => !listedNames.has(name)),
    [],
  );
});

test('Android backup is off', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('Android allows no cleartext traffic', () => {
  assert.notEqual(manifest.application[0].$['android:usesCleartextTraffic'], 'true');
});

test('AsyncStorage may hold 512 MB on Android', () => {
  const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

  assert.equal(property.value, '512');
});

test('iOS describes only the permissions that the app uses', () => {
  // expo-dev-launcher adds this key, with a build phase that removes it from release builds.
  const { NSLocalNetworkUsageDescription, ...releasePlist } = ios.infoPlist;
  const keys = Object.keys(releasePlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(keys.sort(), IOS_PERMISSION_KEYS);
});

for (const key of IOS_PERMISSION_KEYS) {
  test(`${key} has the app's own English text`, () => {
    assert.match(ios.infoPlist[key], /^Pheri /);
  });

  test(`${key} has a Hindi text`, () => {
    assert.match(config.locales.hi.ios[key], /\p{Script=Devanagari}/u);
  });
}

test('iOS requires TLS', () => {
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS allows the background sync task', () => {
  assert.ok(ios.infoPlist.UIBackgroundModes.includes('processing'));
});

test('iOS needs no entitlement', () => {
  assert.deepEqual(ios.entitlements, {});
});

test("the app follows the system's dark mode", () => {
  assert.equal(config.userInterfaceStyle, 'automatic');
});
