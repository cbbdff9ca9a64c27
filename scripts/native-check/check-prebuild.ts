import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './check-android-project';
import { checkIosProject } from './check-ios-project';
import { PROJECT_DIRECTORY, runExpoCommand } from './project';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets'];

/** Prebuild rewrites package.json and the native directories, so it runs in a temporary copy. */
export async function checkPrebuild(): Promise<void> {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), 'aplomb-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
        recursive: true,
      });
    }
    const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
    symlinkSync(modulesDirectory, path.join(copyDirectory, 'node_modules'), 'junction');
    runExpoCommand('expo/bin/cli', ['prebuild', '--no-install'], copyDirectory);

    checkIosProject(path.join(copyDirectory, 'ios'));
    await checkAndroidProject(path.join(copyDirectory, 'android'));
    console.log('prebuild: identifiers, icons, languages, permissions and privacy settings');
  } finally {
    rmSync(copyDirectory, { recursive: true });
  }
}
