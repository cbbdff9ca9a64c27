import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/domain/language';

import { APPLICATION_ID } from './project';

const REQUESTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'INTERNET',
  'VIBRATE',
];
// The template and the libraries' own manifests would otherwise merge these into the app.
const REMOVED_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];
const IMAGE_PATHS = [
  'drawable-xxxhdpi/splashscreen_logo.png',
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
];

const { Manifest } = AndroidConfig;

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const mainDirectory = path.join(androidDirectory, 'app/src/main');
  const readText = (relativePath: string): string =>
    readFileSync(path.join(androidDirectory, relativePath), 'utf8');

  assert.ok(
    readText('app/build.gradle').includes(`applicationId '${APPLICATION_ID}'`),
    `applicationId is not ${APPLICATION_ID}`,
  );
  assert.match(readText('gradle.properties'), /pickFirsts=.*libc\+\+_shared\.so/);
  for (const imagePath of IMAGE_PATHS) {
    const fullPath = path.join(mainDirectory, 'res', imagePath);
    assert.ok(existsSync(fullPath), `${imagePath} was not generated`);
  }
  for (const language of LANGUAGES) {
    assert.match(readText('app/src/main/res/xml/locales_config.xml'), new RegExp(`"${language}"`));
  }

  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const listPermissions = (mergeRule: 'remove' | undefined): string[] =>
    (manifest.manifest['uses-permission'] ?? [])
      .filter((permission) => permission.$['tools:node'] === mergeRule)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(listPermissions(undefined), REQUESTED_PERMISSIONS);
  assert.deepEqual(listPermissions('remove'), REMOVED_PERMISSIONS);

  const allowBackup = Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'];
  assert.equal(allowBackup, 'false', 'android:allowBackup is not "false"');
  const getUpdatesValue = (name: string): string | null =>
    Manifest.getMainApplicationMetaDataValue(manifest, `expo.modules.updates.${name}`);
  assert.equal(getUpdatesValue('ENABLED'), 'false');
  assert.equal(getUpdatesValue('EXPO_UPDATE_URL'), null);
}
