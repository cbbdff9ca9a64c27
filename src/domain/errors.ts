export class StorageFullError extends Error {
  constructor(operation: string, options?: ErrorOptions) {
    super(`Storage is full: ${operation} failed`, options);
    this.name = 'StorageFullError';
  }
}
