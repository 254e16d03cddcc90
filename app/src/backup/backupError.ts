export type BackupErrorReason =
  | 'too-large'
  | 'unreadable'
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'newer-version'
  | 'invalid'
  | 'missing-rubric'
  | 'missing-shared-evaluation'
  | 'missing-voted-evaluation';

export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** The name of the rejected record, or else the path of the field. Empty when `reason` concerns the whole file. */
  readonly subject: string;

  constructor(reason: BackupErrorReason, options: ErrorOptions & { subject?: string } = {}) {
    super(`Backup file was rejected with reason "${reason}"`, options);
    this.name = 'BackupError';
    this.reason = reason;
    this.subject = options.subject ?? '';
  }
}
