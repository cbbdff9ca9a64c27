export const BYTES_PER_MEGABYTE = 1e6;
export const BYTES_PER_GIGABYTE = 1e9;

export interface PartLimits {
  maxBytes: number;
  maxEntryCount: number;
}

/** Both keep a part within a plain zip file, whose entry count is a 16-bit field. */
export const PART_LIMITS: PartLimits = { maxBytes: 2 * BYTES_PER_GIGABYTE, maxEntryCount: 65_535 };

/** Applies to the file that is restored, and to the sum of its entries once expanded. */
export const MAX_ARCHIVE_BYTES = 4 * BYTES_PER_GIGABYTE;

/** Applies to each expanded entry, and to the archive's list of entries. */
export const MAX_ENTRY_BYTES = 64 * BYTES_PER_MEGABYTE;

export const FILE_CHUNK_BYTES = 256 * 1024;

export const RECORDS_PER_BATCH = 50;
