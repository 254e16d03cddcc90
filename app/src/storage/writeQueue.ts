import type { KeyValueStorage } from '../services/services';
import { getChangeKey, writeChange, type RecordChange } from './records';

/** Writes changes one at a time, in order. A failed change stays first, and later changes wait behind it. */
export interface WriteQueue {
  enqueueChanges(changes: RecordChange[]): void;
  /** Writes or retries every pending change. Resolves to whether all of them are stored. */
  flushChanges(): Promise<boolean>;
}

export function createWriteQueue(storage: KeyValueStorage, onFlush: (isStored: boolean) => void): WriteQueue {
  const pendingChanges: RecordChange[] = [];
  let latestFlush = Promise.resolve(true);

  async function writePendingChanges(): Promise<void> {
    while (pendingChanges[0]) {
      const [change, nextChange] = pendingChanges;
      const isSuperseded = nextChange !== undefined && getChangeKey(nextChange) === getChangeKey(change);
      if (!isSuperseded) await writeChange(storage, change);
      pendingChanges.shift();
    }
  }

  function flushChanges(): Promise<boolean> {
    latestFlush = latestFlush.then(async () => {
      const isStored = await writePendingChanges().then(
        () => true,
        () => false,
      );
      onFlush(isStored);
      return isStored;
    });
    return latestFlush;
  }

  function enqueueChanges(changes: RecordChange[]): void {
    pendingChanges.push(...changes);
    void flushChanges();
  }

  return { enqueueChanges, flushChanges };
}
