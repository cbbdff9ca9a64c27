/** The layout of the document directory. */
export const STORAGE_DIRECTORIES = {
  /** `photos/<photo id>.jpg` */
  photos: 'photos',
  /** `logos/<id>.png` */
  logos: 'logos',
  /** `reports/<report id>/<shared file name>.pdf` */
  reports: 'reports',
  /** Copies, exports and restores in progress. Emptied at start-up. */
  temporary: 'temporary',
} as const;
