import type { KeyValueStorage } from '../services/services';
import {
  getRecordIds,
  readRecord,
  type Collection,
  type RecordMaps,
  type RecordTypes,
  type UnreadableRecord,
} from './records';

export interface LoadedRecords extends RecordMaps {
  /** These stay untouched in storage. */
  unreadableRecords: UnreadableRecord[];
}

/** Reads every collection except the vote caches, which load on demand. */
export async function loadRecords(storage: KeyValueStorage): Promise<LoadedRecords> {
  const keys = await storage.getAllKeys();
  const unreadableRecords: UnreadableRecord[] = [];

  async function readCollection<C extends Collection>(
    collection: C,
  ): Promise<Record<string, RecordTypes[C]>> {
    const records: Record<string, RecordTypes[C]> = {};
    await Promise.all(
      getRecordIds(keys, collection).map(async (id) => {
        const result = await readRecord(storage, collection, id);
        if (result.status === 'valid') records[id] = result.record;
        else if (result.status !== 'missing')
          unreadableRecords.push({ collection, id, reason: result.status });
      }),
    );
    return records;
  }

  const [rubrics, evaluations, shares, preferences] = await Promise.all([
    readCollection('rubrics'),
    readCollection('evaluations'),
    readCollection('shares'),
    readCollection('preferences'),
  ]);

  // An evaluation cannot be scored without its rubric, so it is unreadable for the same reason.
  for (const { id, rubricId } of Object.values(evaluations)) {
    if (rubrics[rubricId]) continue;
    const reason = unreadableRecords.find((record) => record.id === rubricId)?.reason ?? 'corrupt';
    unreadableRecords.push({ collection: 'evaluations', id, reason });
    delete evaluations[id];
  }

  return { rubrics, evaluations, shares, preferences, voteCaches: {}, unreadableRecords };
}
