import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/domain/language';
import { SERVICE_TYPE } from '@/platform/scale-link/scale-browser';

import { expo as appConfig } from '../../app.json';
import { version } from '../../package.json';
import { APPLICATION_ID } from './project';

const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];
const IMAGE_PATHS = [
  'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'SplashScreenLogo.imageset/image@3x.png',
];

export function checkIosProject(iosDirectory: string): void {
  const readText = (relativePath: string): string =>
    readFileSync(path.join(iosDirectory, relativePath), 'utf8');

  assert.ok(
    readText('Aplomb.xcodeproj/project.pbxproj').includes(
      `PRODUCT_BUNDLE_IDENTIFIER = "${APPLICATION_ID}"`,
    ),
    `PRODUCT_BUNDLE_IDENTIFIER is not ${APPLICATION_ID}`,
  );
  // Without an icon, prebuild writes a white square under the same file name.
  assert.ok(appConfig.icon, 'expo.icon is not set in app.json');
  for (const imagePath of IMAGE_PATHS) {
    const fullPath = path.join(iosDirectory, 'Aplomb/Images.xcassets', imagePath);
    assert.ok(existsSync(fullPath), `${imagePath} was not generated`);
  }

  const info = plist.parse(readText('Aplomb/Info.plist'));
  assert.equal(info.CFBundleDisplayName, 'Aplomb');
  assert.equal(info.CFBundleShortVersionString, version);
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
  assert.ok(
    info.NSBonjourServices.includes(`_${SERVICE_TYPE}._tcp`),
    `NSBonjourServices lacks _${SERVICE_TYPE}._tcp`,
  );
  // An exact list also rules out the microphone.
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), USAGE_DESCRIPTION_KEYS);

  for (const key of USAGE_DESCRIPTION_KEYS) {
    const translations = LANGUAGES.map((language) => {
      const strings = readText(`Aplomb/Supporting/${language}.lproj/InfoPlist.strings`);
      const translation = new RegExp(`${key} = "(.+)";`).exec(strings)?.[1];
      assert.ok(translation, `${key} is missing in language ${language}`);
      return translation;
    });
    assert.equal(new Set(translations).size, LANGUAGES.length, `${key} is not translated`);
    assert.ok(translations.includes(info[key]), `${key} in Info.plist matches no translation`);
  }

  const updates = plist.parse(readText('Aplomb/Supporting/Expo.plist'));
  assert.equal(updates.EXUpdatesEnabled, false);
  assert.equal(updates.EXUpdatesURL, undefined);
}
