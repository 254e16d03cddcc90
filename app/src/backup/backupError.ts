export type BackupErrorReason =
  | 'too-large'
  | 'unreadable'
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'newer-version'
  | 'invalid'
  | 'invalid-record'
  | 'missing-rubric'
  | 'missing-shared-evaluation'
  | 'missing-voted-evaluation';

export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** The name or title of the rejected record. Empty when `reason` concerns the whole file. */
  readonly recordName: string;

  constructor(reason: BackupErrorReason, options: ErrorOptions & { recordName?: string } = {}) {
    super(`Backup file was rejected with reason "${reason}"`, options);
    this.name = 'BackupError';
    this.reason = reason;
    this.recordName = options.recordName ?? '';
  }
}
