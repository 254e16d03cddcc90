import type { KeyValueStorage } from '../services/services';
import { getChangeKey, writeChange, type RecordChange } from './records';

/** Writes changes one at a time, in order. A failed change stays first, and later changes wait behind it. */
export interface WriteQueue {
  enqueueChanges(changes: RecordChange[]): void;
  /** Writes or retries every pending change. Resolves to whether all of them are stored. */
  flushChanges(): Promise<boolean>;
  /**
   * Replaces every pending change with `operation`, and flushes. `operation` starts after the write in flight
   * has settled. It is retried like a change, so it must be idempotent.
   */
  replaceChanges(operation: () => Promise<void>): Promise<boolean>;
}

interface PendingWrite {
  /** Null for an operation on several keys. */
  key: string | null;
  operation: () => Promise<void>;
}

export function createWriteQueue(storage: KeyValueStorage, onFlush: (isStored: boolean) => void): WriteQueue {
  let pendingWrites: PendingWrite[] = [];
  let latestFlush = Promise.resolve(true);

  async function runPendingWrites(): Promise<void> {
    while (pendingWrites[0]) {
      const [write, nextWrite] = pendingWrites;
      const isSuperseded = nextWrite?.key === write.key;
      if (!isSuperseded) await write.operation();
      // replaceChanges may have discarded `write` while it was in flight.
      if (pendingWrites[0] === write) pendingWrites.shift();
    }
  }

  function flushChanges(): Promise<boolean> {
    latestFlush = latestFlush.then(async () => {
      const isStored = await runPendingWrites().then(
        () => true,
        () => false,
      );
      onFlush(isStored);
      return isStored;
    });
    return latestFlush;
  }

  function enqueueChanges(changes: RecordChange[]): void {
    for (const change of changes)
      pendingWrites.push({ key: getChangeKey(change), operation: () => writeChange(storage, change) });
    void flushChanges();
  }

  function replaceChanges(operation: () => Promise<void>): Promise<boolean> {
    pendingWrites = [{ key: null, operation }];
    return flushChanges();
  }

  return { enqueueChanges, flushChanges, replaceChanges };
}
