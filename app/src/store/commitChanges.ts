import type { Collection, RecordChange, RecordMaps } from '../storage/records';
import type { Runtime } from './runtime';

/**
 * Applies `changes` to the store at once, and writes them to storage in order. The caller orders them so
 * that a crash after any write leaves valid data.
 */
export function commitChanges({ store, writeQueue }: Runtime, changes: RecordChange[]): void {
  const changedMaps: Partial<Record<Collection, Record<string, unknown>>> = {};
  for (const change of changes) {
    const records = changedMaps[change.collection] ?? { ...store.getState()[change.collection] };
    if ('record' in change) records[change.record.id] = change.record;
    else delete records[change.removedId];
    changedMaps[change.collection] = records;
  }
  // RecordChange pairs each collection with its record type.
  store.setState(changedMaps as Partial<RecordMaps>);
  writeQueue.enqueueChanges(changes);
}
