import type { KeyValueStorage } from '@rankshape/app/src/services/services';
import {
  getRecordKey,
  serializeRecord,
  type Collection,
  type RecordTypes,
} from '@rankshape/app/src/storage/records';

export type InitialRecords = { [C in Collection]?: RecordTypes[C][] };

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly readKeys: string[] = [];
  /** The key of each successful write or removal, in order. */
  readonly writtenKeys: string[] = [];
  /** Writes and removals fail once this reaches 0, which simulates a full disk or a crash. */
  remainingWriteCount = Infinity;

  constructor(initialRecords: InitialRecords = {}) {
    for (const [collection, records] of Object.entries(initialRecords)) {
      for (const record of records)
        this.values.set(getRecordKey(collection as Collection, record.id), serializeRecord(record));
    }
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    this.readKeys.push(key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.recordWrite(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.recordWrite(key);
    this.values.delete(key);
  }

  private recordWrite(key: string): void {
    if (this.remainingWriteCount === 0) throw new Error(`Simulated write failure for key ${key}`);
    this.remainingWriteCount -= 1;
    this.writtenKeys.push(key);
  }
}
