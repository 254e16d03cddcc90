import { BACKUP_FORMAT, type Backup } from '@rankshape/app/src/backup/backupFormat';
import type { PickedFile } from '@rankshape/app/src/services/fileService';
import { SCHEMA_VERSION } from '@rankshape/app/src/storage/records';
import { buildEvaluation, buildRubric, TIMESTAMP } from './factories';

/** The default holds `buildRubric()` and `buildEvaluation()`, unshared. */
export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt: TIMESTAMP,
    rubrics: [buildRubric()],
    evaluations: [buildEvaluation()],
    shares: [],
    voteCaches: [],
    ...overrides,
  };
}

export function buildPickedFile(text: string): PickedFile {
  return {
    sizeBytes: new TextEncoder().encode(text).length,
    readText: async () => text,
  };
}
