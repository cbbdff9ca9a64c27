import { createSearchKey } from '@/domain/text';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';

const MAX_NAME_PART_LENGTH = 40;

/** Joins `parts` as in `F-GXYZ_2027-003.pdf`, in characters that every file system accepts. */
export function createPdfFileName(parts: readonly string[]): string {
  const asciiParts = parts.map((part) =>
    createSearchKey(part)
      .toUpperCase()
      .replace(/[^A-Z0-9]+/g, '-')
      .slice(0, MAX_NAME_PART_LENGTH)
      .replace(/^-|-$/g, ''),
  );
  return `${asciiParts.filter((part) => part !== '').join('_')}.pdf`;
}

export function getReportDirectory(reportId: string): string {
  return `${STORAGE_DIRECTORIES.reports}/${reportId}`;
}

/** Holds a report's copies, and a rebuilt PDF until it is complete. */
export function getTemporaryReportDirectory(reportId: string): string {
  return `${STORAGE_DIRECTORIES.temporary}/${reportId}`;
}
