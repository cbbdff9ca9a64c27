// Writes the fixtures of the current format, once; see docs/data-formats.md. Requires Info-ZIP.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FORMAT_VERSION, MANIFEST_ENTRY } from '@/features/backup/backup-format';

import { createInstallation } from '../testing/installation';
import { exportBackup } from '../testing/transfer-backup';
import { populateInstallation } from './populate-installation';

const OUTPUT_DIRECTORY = join(__dirname, `format-${FORMAT_VERSION}`);
const ENCLOSING_DIRECTORY = 'Sauvegarde été İ';

/** Unzips the backup and zips it again, with the additions that a desktop makes. */
function writeDesktopCopies(backupPath: string): void {
  const cwd = mkdtempSync(join(tmpdir(), 'aplomb-fixture-'));
  execFileSync('unzip', ['-q', backupPath, '-d', ENCLOSING_DIRECTORY], { cwd });
  mkdirSync(join(cwd, '__MACOSX', ENCLOSING_DIRECTORY), { recursive: true });
  writeFileSync(join(cwd, '__MACOSX', ENCLOSING_DIRECTORY, `._${MANIFEST_ENTRY}`), 'metadata');
  writeFileSync(join(cwd, ENCLOSING_DIRECTORY, '.DS_Store'), 'metadata');
  const flagsByName = { 'desktop-descriptors.zip': '-fd', 'desktop-zip64.zip': '-fz' };
  for (const [name, flag] of Object.entries(flagsByName)) {
    execFileSync('zip', ['-qr', flag, join(OUTPUT_DIRECTORY, name), '.'], { cwd });
  }
  rmSync(cwd, { recursive: true });
}

async function createFixtures(): Promise<void> {
  // Throws when the directory exists: a released format's fixtures are never written again.
  mkdirSync(OUTPUT_DIRECTORY);
  const installation = await createInstallation();
  populateInstallation(installation);
  const { sqliteClient } = installation.services;
  sqliteClient.execSync('vacuum');
  writeFileSync(join(OUTPUT_DIRECTORY, 'database.sqlite'), sqliteClient.serializeSync());
  const backupPath = join(OUTPUT_DIRECTORY, 'backup.zip');
  writeFileSync(backupPath, await exportBackup(installation));
  writeDesktopCopies(backupPath);
}

void createFixtures();
