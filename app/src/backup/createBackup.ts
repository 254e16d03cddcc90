import { MAX_BACKUP_BYTES } from '@rankshape/core';
import type { TextFile } from '../services/fileService';
import { SCHEMA_VERSION } from '../storage/records';
import type { Runtime } from '../store/runtime';
import { getCurrentTimestamp } from '../store/timestamps';
import { BackupError } from './backupError';
import { BACKUP_FORMAT, type Backup } from './backupFormat';
import { readAllRecords } from './readAllRecords';
import { toDetachedShare } from '../sharing/toDetachedShare';

export interface CreatedBackup {
  backup: Backup;
  /** The number of unreadable records, which `backup` lacks. */
  omittedCount: number;
}

/** Copies from the store, so the backup includes changes whose write failed. */
export async function createBackup(runtime: Runtime): Promise<CreatedBackup> {
  const { rubrics, evaluations, shares, voteCaches, unreadableRecords } = await readAllRecords(runtime);
  const backup: Backup = {
    // `format` is first, so that a truncated file is still recognized.
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt: getCurrentTimestamp(),
    rubrics: Object.values(rubrics),
    evaluations: Object.values(evaluations),
    shares: Object.values(shares).map((share) =>
      share.status === 'active' && evaluations[share.evaluationId] ? share : toDetachedShare(share),
    ),
    voteCaches: Object.keys(evaluations).flatMap((id) => voteCaches[id] ?? []),
  };
  return { backup, omittedCount: unreadableRecords.length };
}

/** Returns the date of `timestamp` in the local time zone, as YYYY-MM-DD. */
function formatLocalDate(timestamp: string): string {
  const date = new Date(timestamp);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Throws a `BackupError` when the file would be too large to restore. */
export function toBackupFile(backup: Backup): TextFile {
  const content = JSON.stringify(backup);
  if (new TextEncoder().encode(content).length > MAX_BACKUP_BYTES) throw new BackupError('too-large');
  return {
    name: `${BACKUP_FORMAT}-${formatLocalDate(backup.createdAt)}.json`,
    mimeType: 'application/json',
    content,
  };
}
