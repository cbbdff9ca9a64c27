import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PLATFORMS, PROJECT_DIRECTORY, runExpoCommand } from './project';

type Platform = (typeof PLATFORMS)[number];

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return directoryNames.some((directoryName) =>
    existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName, directoryName)),
  );
}

function runAutolinking<Output>(command: string, platform: Platform): Output {
  const commandArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoCommand('expo/bin/autolinking', commandArguments));
}

/** Expo modules and React Native libraries are linked by separate mechanisms. */
function listLinkedPackages(platform: Platform): string[] {
  const expoConfig = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  const reactNativeConfig = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  return [
    ...expoConfig.modules.map(({ packageName }) => packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ];
}

export function checkAutolinking(): void {
  for (const platform of PLATFORMS) {
    const linkedPackages = listLinkedPackages(platform);
    const nativePackages = Object.keys(dependencies).filter((name) =>
      hasNativeCode(name, platform),
    );
    const unlinkedPackages = nativePackages.filter((name) => !linkedPackages.includes(name));
    assert.ok(
      unlinkedPackages.length === 0,
      `Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`,
    );
    console.log(`${platform} autolinking: all ${nativePackages.length} native libraries`);
  }
}
