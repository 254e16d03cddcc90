interface QueueEntry<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that enqueues an item under a key, and settles when the item's batch is processed.
 * A key has one batch in flight. The items that arrive in the meantime form its next batch, so an item
 * waits for no timer. `processBatch` returns one result per item, in order.
 */
export function createBatchQueue<Item, Result>(
  maxBatchSize: number,
  processBatch: (key: string, items: Item[]) => Promise<Result[]>,
): (key: string, item: Item) => Promise<Result> {
  const queuesByKey = new Map<string, QueueEntry<Item, Result>[]>();

  async function drainQueue(key: string, queue: QueueEntry<Item, Result>[]): Promise<void> {
    queuesByKey.set(key, queue);
    while (queue.length > 0) {
      const entries = queue.splice(0, maxBatchSize);
      const items = entries.map((entry) => entry.item);
      try {
        const results = await processBatch(key, items);
        results.forEach((result, index) => entries[index]?.resolve(result));
      } catch (error) {
        entries.forEach((entry) => entry.reject(error));
      }
    }
    queuesByKey.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const entry = { item, resolve, reject };
      const queue = queuesByKey.get(key);
      if (queue) queue.push(entry);
      else void drainQueue(key, [entry]);
    });
}
