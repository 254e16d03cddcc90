import { getRating, TEXT_LIMITS, type Category, type Evaluation, type Rubric } from '@rankshape/core';
import type { LoadedRecords } from '../storage/loadRecords';
import type { Collection } from '../storage/records';
import type { Backup } from './backupFormat';
import { createRecordMatcher, type ComparableRecord, type MatchOutcome } from './matchRecords';

export interface MergeInput {
  local: LoadedRecords;
  backup: Backup;
  createId: () => string;
}

export interface MergedRecord<RecordType> {
  backupId: string;
  outcome: MatchOutcome;
  /** The backup's record, with the ids and the name that it has on the phone. */
  record: RecordType;
}

export function getUnreadableIds({ unreadableRecords }: LoadedRecords, collection: Collection): Set<string> {
  return new Set(unreadableRecords.filter((record) => record.collection === collection).map(({ id }) => id));
}

function toComparableRubric({ id, name, starterKey, categories }: Rubric): ComparableRecord {
  return { id, name, content: { starterKey, categories } };
}

/** Includes `categories`, which determine the scores. A null rating equals a missing one. */
function toComparableEvaluation(evaluation: Evaluation, categories: Category[] = []): ComparableRecord {
  const participants = evaluation.participants.map((participant) => ({
    ...participant,
    ratings: categories.map((category) => getRating(participant.ratings, category.id)),
  }));
  return {
    id: evaluation.id,
    name: evaluation.title,
    content: { note: evaluation.note, categories, participants },
  };
}

export function mergeRubrics({ local, backup, createId }: MergeInput): MergedRecord<Rubric>[] {
  const matchRecord = createRecordMatcher({
    localRecords: Object.values(local.rubrics).map(toComparableRubric),
    unreadableIds: getUnreadableIds(local, 'rubrics'),
    backupIds: new Set(backup.rubrics.map(({ id }) => id)),
    nameLimit: TEXT_LIMITS.rubricName,
    createId,
  });
  return backup.rubrics.map((rubric) => {
    const { outcome, id, name } = matchRecord(toComparableRubric(rubric));
    return { backupId: rubric.id, outcome, record: { ...rubric, id, name } };
  });
}

export function mergeEvaluations(
  { local, backup, createId }: MergeInput,
  mergedRubrics: MergedRecord<Rubric>[],
): MergedRecord<Evaluation>[] {
  const rubricsByBackupId = new Map(mergedRubrics.map(({ backupId, record }) => [backupId, record]));
  const matchRecord = createRecordMatcher({
    localRecords: Object.values(local.evaluations).map((evaluation) =>
      toComparableEvaluation(evaluation, local.rubrics[evaluation.rubricId]?.categories),
    ),
    unreadableIds: getUnreadableIds(local, 'evaluations'),
    backupIds: new Set(backup.evaluations.map(({ id }) => id)),
    nameLimit: TEXT_LIMITS.evaluationTitle,
    createId,
  });
  return backup.evaluations.map((evaluation) => {
    const rubric = rubricsByBackupId.get(evaluation.rubricId);
    if (!rubric)
      throw new RangeError(`rubricId must identify a rubric of the backup, received ${evaluation.rubricId}`);
    const { outcome, id, name } = matchRecord(toComparableEvaluation(evaluation, rubric.categories));
    return {
      backupId: evaluation.id,
      outcome,
      record: { ...evaluation, id, title: name, rubricId: rubric.id },
    };
  });
}
