import { listBatchWeighings, type WeighingBatch } from '@/db/repositories/weighing-batches';
import type { SavedReport } from '@/domain/report';
import type { Weighing } from '@/domain/weighing';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';

import { BackupRefusedError } from './backup-error';

const { photos, logos, reports } = STORAGE_DIRECTORIES;

/** The app names files in these characters alone, which no desktop zip tool re-encodes. */
const PATH_SEGMENT = /^\w[\w.-]*$/;

function listPhotoPaths(weighing: Weighing): string[] {
  return weighing.photos.map(({ fileUri }) => fileUri);
}

export function listReportPaths({ report, weighing }: SavedReport): string[] {
  return [report.pdfUri, ...listPhotoPaths(weighing), ...listLogoPaths(report)];
}

export function listLogoPaths({ logoUri }: { logoUri: string | null }): string[] {
  return logoUri === null ? [] : [logoUri];
}

export function listBatchPaths(batch: WeighingBatch): string[] {
  return [
    ...batch.reports.flatMap(listReportPaths),
    ...batch.unfinishedWeighings.flatMap(listPhotoPaths),
  ];
}

/** The entry of a storage directory that holds `path`: a PDF's directory, or else the file. */
export function getTopLevelPath(path: string): string {
  return path.split('/', 2).join('/');
}

export function assertSafeLogoPath(owner: { logoUri: string | null }): void {
  for (const path of listLogoPaths(owner)) assertFileInDirectory(path, [logos]);
}

/** The app later writes and deletes at these paths, so each must be in its own directory. */
export function assertSafeBatchPaths(batch: WeighingBatch): void {
  for (const { report } of batch.reports) {
    assertFileInDirectory(report.pdfUri, [reports, report.id]);
    assertSafeLogoPath(report);
  }
  for (const path of listBatchWeighings(batch).flatMap(listPhotoPaths))
    assertFileInDirectory(path, [photos]);
}

function assertFileInDirectory(path: string, directorySegments: readonly string[]): void {
  const prefix = `${directorySegments.join('/')}/`;
  const segments = [...directorySegments, path.slice(prefix.length)];
  if (!path.startsWith(prefix) || !segments.every((segment) => PATH_SEGMENT.test(segment))) {
    throw new BackupRefusedError(
      'unsafePath',
      `Stored path "${path}" is not a file in "${prefix}"`,
    );
  }
}
