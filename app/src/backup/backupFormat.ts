import { evaluationSchema, hasUniqueIds, rubricSchema, timestampSchema } from '@rankshape/core';
import * as z from 'zod/mini';
import { SCHEMA_VERSION } from '../storage/records';
import { shareRecordSchema, type ShareRecord } from '../storage/shareRecord';
import { voteCacheSchema } from '../storage/voteCache';

export const BACKUP_FORMAT = 'rankshape-backup';

function hasOneSharePerEvaluation(shares: ShareRecord[]): boolean {
  return hasUniqueIds(
    shares.flatMap((share) => (share.status === 'active' ? { id: share.evaluationId } : [])),
  );
}

const uniqueIdsCheck = z.refine<{ id: string }[]>(hasUniqueIds, 'must have unique ids');

/** The fields that a backup of every version has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.optional(z.unknown()),
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: timestampSchema,
  rubrics: z.array(rubricSchema).check(uniqueIdsCheck),
  evaluations: z.array(evaluationSchema).check(uniqueIdsCheck),
  shares: z
    .array(shareRecordSchema)
    .check(uniqueIdsCheck, z.refine(hasOneSharePerEvaluation, 'must have one active share per evaluation')),
  voteCaches: z.array(voteCacheSchema).check(uniqueIdsCheck),
});

export type Backup = z.infer<typeof backupSchema>;
