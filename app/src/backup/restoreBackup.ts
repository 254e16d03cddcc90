import { processDeletionQueue } from '../sharing/deletionQueue';
import type { RecordChange } from '../storage/records';
import { commitChanges } from '../store/commitChanges';
import type { Runtime } from '../store/runtime';
import type { Backup } from './backupFormat';
import type { MatchOutcome } from './matchRecords';
import { mergeEvaluations, mergeRubrics, type MergedRecord } from './mergeRecords';
import { getAddedShares, getAddedVoteCaches } from './mergeSharing';
import { readAllRecords } from './readAllRecords';

export interface RestorePlan {
  /** In write order: a record follows the one that it refers to. No change uses a key that exists. */
  changes: RecordChange[];
  rubricOutcomes: MatchOutcome[];
  evaluationOutcomes: MatchOutcome[];
}

function getAbsentRecords<RecordType>(mergedRecords: MergedRecord<RecordType>[]): RecordType[] {
  return mergedRecords.filter(({ outcome }) => outcome !== 'present').map(({ record }) => record);
}

/** Computes what restoring `backup` would add. Writes nothing. */
export async function planRestore(runtime: Runtime, backup: Backup): Promise<RestorePlan> {
  const local = await readAllRecords(
    runtime,
    backup.voteCaches.map(({ id }) => id),
  );
  const input = { local, backup, createId: runtime.services.random.createId };
  const rubrics = mergeRubrics(input);
  const evaluations = mergeEvaluations(input, rubrics);
  const evaluationIds = new Map(evaluations.map(({ backupId, record }) => [backupId, record.id]));

  const changes: RecordChange[] = [];
  for (const record of getAbsentRecords(rubrics)) changes.push({ collection: 'rubrics', record });
  for (const record of getAbsentRecords(evaluations)) changes.push({ collection: 'evaluations', record });
  for (const record of getAddedShares(input, evaluationIds)) changes.push({ collection: 'shares', record });
  for (const record of getAddedVoteCaches(input, evaluationIds))
    changes.push({ collection: 'voteCaches', record });
  return {
    changes,
    rubricOutcomes: rubrics.map(({ outcome }) => outcome),
    evaluationOutcomes: evaluations.map(({ outcome }) => outcome),
  };
}

/** Adds what the phone lacks of `backup`. Resolves to whether all of it is stored. */
export async function restoreBackup(runtime: Runtime, backup: Backup): Promise<boolean> {
  const { changes } = await planRestore(runtime, backup);
  commitChanges(runtime, changes);
  const isStored = await runtime.writeQueue.flushChanges();
  void processDeletionQueue(runtime);
  return isStored;
}
