import { getTextError, type TextLimit } from '@rankshape/core';
import isEqual from 'fast-deep-equal';
import { getText } from '../translations/getText';

/** A rubric or an evaluation, reduced to the fields that decide whether two of them differ. */
export interface ComparableRecord {
  id: string;
  name: string;
  content: unknown;
}

export type MatchOutcome = 'added' | 'copied' | 'present';

/** The id and name that a record of the backup has on the phone after the restore. */
export interface RecordMatch {
  outcome: MatchOutcome;
  id: string;
  name: string;
}

interface MatcherOptions {
  localRecords: ComparableRecord[];
  unreadableIds: Set<string>;
  backupIds: Set<string>;
  nameLimit: TextLimit;
  createId: () => string;
}

/** A name that has no room for the suffix stays as it is. */
function getCopyName(name: string, nameLimit: TextLimit): string {
  const copyName = getText('restore.copyName', { name });
  return getTextError(copyName, nameLimit) === null ? copyName : name;
}

function groupByName(records: ComparableRecord[]): Map<string, Set<ComparableRecord>> {
  const groups = new Map<string, Set<ComparableRecord>>();
  for (const record of records)
    groups.set(record.name, (groups.get(record.name) ?? new Set<ComparableRecord>()).add(record));
  return groups;
}

/** Returns a function to call once for each record of one collection of a backup. */
export function createRecordMatcher({
  localRecords,
  unreadableIds,
  backupIds,
  nameLimit,
  createId,
}: MatcherOptions): (backupRecord: ComparableRecord) => RecordMatch {
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  // A copy from an earlier restore has an id of its own, so it is recognized by its name and content.
  const unmatchedRecordsByName = groupByName(localRecords.filter(({ id }) => !backupIds.has(id)));

  /** A copy matches one record only, so identical records of a backup stay separate. */
  function takeEarlierCopy(copyName: string, content: unknown): ComparableRecord | undefined {
    const candidates = unmatchedRecordsByName.get(copyName) ?? new Set();
    const copy = [...candidates].find((candidate) => isEqual(candidate.content, content));
    if (copy) candidates.delete(copy);
    return copy;
  }

  return function matchRecord(backupRecord) {
    const { id, name, content } = backupRecord;
    const localRecord = localRecordsById.get(id);
    if (isEqual(localRecord, backupRecord)) return { outcome: 'present', id, name };

    const copyName = getCopyName(name, nameLimit);
    const earlierCopy = takeEarlierCopy(copyName, content);
    if (earlierCopy) return { outcome: 'present', id: earlierCopy.id, name: copyName };

    const isIdTaken = localRecord !== undefined || unreadableIds.has(id);
    return isIdTaken ? { outcome: 'copied', id: createId(), name: copyName } : { outcome: 'added', id, name };
  };
}
