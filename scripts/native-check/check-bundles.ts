import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, PROJECT_DIRECTORY, runExpoCommand } from './project';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/native');
const SIZE_GOAL_BYTES = 5_300_000;
// Source maps name each module by its path from the project root.
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|scripts)\/|^\/src\/.*\.test\.|\/node_modules\/(sql\.js|pdfjs-dist|idb-keyval|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

export function checkBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArguments = ['--source-maps', '--output-dir', EXPORT_DIRECTORY];
  runExpoCommand('expo/bin/cli', ['export', ...platformArguments, ...outputArguments]);
  const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

  for (const platform of PLATFORMS) {
    const { bundle } = fileMetadata[platform];
    const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
    assert.ok(bundle.endsWith('.hbc'), `${bundle} is not Hermes bytecode`);
    assert.ok(
      sources.includes('/src/platform/device-services.ts'),
      `The ${platform} bundle lacks /src/platform/device-services.ts`,
    );
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert.ok(
      developmentSources.length === 0,
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );

    const { size } = statSync(path.join(EXPORT_DIRECTORY, bundle));
    const verdict = size <= SIZE_GOAL_BYTES ? 'met' : 'missed';
    console.log(
      `${platform} bundle: ${formatMegabytes(size)} (goal ${formatMegabytes(SIZE_GOAL_BYTES)}: ${verdict}), no development code`,
    );
  }
}
