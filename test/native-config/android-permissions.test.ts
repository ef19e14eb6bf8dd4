import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { generatedConfig, linkedPackages } from './generated';

const USED = [
  'INTERNET',
  'CAMERA',
  'VIBRATE',
  // The phone's own address, for the search and for connection help.
  'ACCESS_WIFI_STATE',
  // expo-image loads a failed picture again when the network returns.
  'ACCESS_NETWORK_STATE',
  // Up to Android 12 the picker asks for both, and counts as refused unless it gets both.
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const appManifest = generatedConfig().android.manifest;

function permissionsIn({ manifest }) {
  return [manifest['uses-permission'], manifest['uses-permission-sdk-23']]
    .flatMap((entries) => entries ?? [])
    .map(({ $ }) => ({
      name: $['android:name'],
      isBlocked: $['tools:node'] === 'remove',
      maxSdkVersion: $['android:maxSdkVersion'],
    }));
}

function libraryManifests() {
  const files = linkedPackages()
    .map(({ folder }) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file));
  return Promise.all(files.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

test('with the libraries’ manifests merged in, exactly the used permissions are left', async () => {
  const all = [appManifest, ...(await libraryManifests())].flatMap(permissionsIn);
  const blocked = all.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);

  const left = all.map(({ name }) => name).filter((name) => !blocked.includes(name));

  expect(new Set(left)).toEqual(new Set(USED));
});

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  '%s is not asked for after Android 12',
  (storage) => {
    const permission = permissionsIn(appManifest).find(({ name }) => name.endsWith(storage));

    expect(permission.maxSdkVersion).toBe('32');
  },
);
