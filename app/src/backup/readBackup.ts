import { createTextSchema, MAX_BACKUP_BYTES, TEXT_LIMITS } from '@rankshape/core';
import * as z from 'zod/mini';
import type { PickedFile } from '../services/fileService';
import { SCHEMA_VERSION } from '../storage/records';
import { BackupError } from './backupError';
import { BACKUP_FORMAT, backupHeaderSchema, backupSchema, type Backup } from './backupFormat';

const optionalNameSchema = z.optional(createTextSchema(TEXT_LIMITS.evaluationTitle));
const namedRecordSchema = z.object({ name: optionalNameSchema, title: optionalNameSchema });

function parseJson(text: string): unknown {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') throw new BackupError('empty');
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new BackupError(json.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign', { cause });
  }
}

/** Returns the name or title of the record of `value` that `issuePath` points into, if it has a valid one. */
function findRecordName(value: unknown, issuePath: PropertyKey[]): string | undefined {
  const [collection, index] = issuePath;
  if (collection === undefined || typeof index !== 'number') return undefined;
  // A numeric path segment implies that `value[collection]` is an array.
  const record = (value as Record<PropertyKey, unknown[]>)[collection]?.[index];
  const names = namedRecordSchema.safeParse(record).data;
  return names?.title ?? names?.name;
}

function validateBackup(value: unknown): Backup {
  const header = backupHeaderSchema.safeParse(value);
  if (!header.success) throw new BackupError('foreign', { cause: header.error });
  if (Number(header.data.schemaVersion) > SCHEMA_VERSION) throw new BackupError('newer-version');

  const result = backupSchema.safeParse(value);
  if (result.success) return result.data;
  const issuePath = result.error.issues[0]?.path ?? [];
  const subject = findRecordName(value, issuePath) ?? issuePath.join('.');
  throw new BackupError('invalid', { subject, cause: result.error });
}

function checkReferences({ rubrics, evaluations, shares, voteCaches }: Backup): void {
  const rubricIds = new Set(rubrics.map((rubric) => rubric.id));
  const evaluationIds = new Set(evaluations.map((evaluation) => evaluation.id));
  for (const { rubricId, title } of evaluations) {
    if (!rubricIds.has(rubricId)) throw new BackupError('missing-rubric', { subject: title });
  }
  for (const share of shares) {
    if (share.status === 'active' && !evaluationIds.has(share.evaluationId))
      throw new BackupError('missing-shared-evaluation', { subject: share.sharedPayload.title });
  }
  if (voteCaches.some(({ id }) => !evaluationIds.has(id))) throw new BackupError('missing-voted-evaluation');
}

/** Rejects with a `BackupError` unless `file` is a complete and consistent backup. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('too-large');
  const text = await file.readText().catch((cause: unknown) => {
    throw new BackupError('unreadable', { cause });
  });
  const backup = validateBackup(parseJson(text));
  checkReferences(backup);
  return backup;
}
