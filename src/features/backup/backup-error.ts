type RefusalReason =
  | 'foreign'
  | 'truncated'
  | 'newerVersion'
  | 'unsafePath'
  | 'tooLarge'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'multipleBackups'
  | 'damaged';

/** The file cannot be restored. `reason` selects the message that the user sees. */
export class BackupRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupRefusedError';
  }
}
