export class StorageFullError extends Error {
  constructor(operation: string, options?: ErrorOptions) {
    super(`Storage is full: ${operation} failed`, options);
    this.name = 'StorageFullError';
  }
}

/** The weighing was discarded, reopened or changed after Save and before the report was stored. */
export class WeighingChangedError extends Error {
  constructor(weighingId: string) {
    super(`Weighing ${weighingId} changed while its report was being saved`);
    this.name = 'WeighingChangedError';
  }
}
