import { evaluationSchema, idSchema, rubricSchema, type Evaluation, type Rubric } from '@rankshape/core';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '../services/services';
import { shareRecordSchema, type ShareRecord } from './shareRecord';
import { voteCacheSchema, type VoteCache } from './voteCache';

export const SCHEMA_VERSION = 1;

const preferencesSchema = z.object({ id: idSchema, seenStarterKeys: z.array(z.string()) });
const versionSchema = z.object({ schemaVersion: z.int() });

export interface RecordTypes {
  rubrics: Rubric;
  evaluations: Evaluation;
  shares: ShareRecord;
  voteCaches: VoteCache;
  preferences: z.infer<typeof preferencesSchema>;
}

export type Collection = keyof RecordTypes;

/** Each collection's records, keyed by id. */
export type RecordMaps = { [C in Collection]: Record<string, RecordTypes[C]> };

/** Stores `record` under its id, or removes the record with `removedId`. */
export type RecordChange =
  | { [C in Collection]: { collection: C; record: RecordTypes[C] } }[Collection]
  | { collection: Collection; removedId: string };

export interface UnreadableRecord {
  collection: Collection;
  id: string;
  reason: 'corrupt' | 'newer-version';
}

export type ReadResult<C extends Collection> =
  | { status: 'valid'; record: RecordTypes[C] }
  | { status: 'missing' }
  | { status: UnreadableRecord['reason'] };

const RECORD_SCHEMAS: { [C in Collection]: z.ZodMiniType<RecordTypes[C]> } = {
  rubrics: rubricSchema,
  evaluations: evaluationSchema,
  shares: shareRecordSchema,
  voteCaches: voteCacheSchema,
  preferences: preferencesSchema,
};

export function getRecordKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}

export function getChangeKey(change: RecordChange): string {
  return getRecordKey(change.collection, 'record' in change ? change.record.id : change.removedId);
}

/** Returns the ids of the records of `collection` among the storage `keys`. */
export function getRecordIds(keys: readonly string[], collection: Collection): string[] {
  const prefix = getRecordKey(collection, '');
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function serializeRecord(record: RecordTypes[Collection]): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...record });
}

/** Never rejects, so one unreadable record cannot prevent the others from loading. */
export async function readRecord<C extends Collection>(
  storage: KeyValueStorage,
  collection: C,
  id: string,
): Promise<ReadResult<C>> {
  try {
    const json = await storage.getItem(getRecordKey(collection, id));
    if (json === null) return { status: 'missing' };
    const value: unknown = JSON.parse(json);
    if (versionSchema.parse(value).schemaVersion > SCHEMA_VERSION) return { status: 'newer-version' };
    return { status: 'valid', record: RECORD_SCHEMAS[collection].parse(value) };
  } catch {
    return { status: 'corrupt' };
  }
}

export function writeChange(storage: KeyValueStorage, change: RecordChange): Promise<void> {
  const key = getChangeKey(change);
  return 'record' in change ? storage.setItem(key, serializeRecord(change.record)) : storage.removeItem(key);
}
