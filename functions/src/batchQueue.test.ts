import { createBatchQueue } from './batchQueue';

function createDoublingQueue() {
  const processBatch = jest.fn(async (_, items) => items.map((item) => item * 2));
  return { processBatch, enqueueItem: createBatchQueue(3, processBatch) };
}

test('resolves each item with its own result', async () => {
  const { enqueueItem } = createDoublingQueue();

  expect(await Promise.all([1, 2, 3].map((item) => enqueueItem('a', item)))).toEqual([2, 4, 6]);
});

test('batches the items that arrive during a batch, up to maxBatchSize', async () => {
  const { processBatch, enqueueItem } = createDoublingQueue();

  await Promise.all([1, 2, 3, 4, 5].map((item) => enqueueItem('a', item)));

  expect(processBatch.mock.calls.map(([, items]) => items)).toEqual([[1], [2, 3, 4], [5]]);
});

test('does not block one key on the batch of another', async () => {
  const { processBatch, enqueueItem } = createDoublingQueue();
  processBatch.mockReturnValueOnce(new Promise(() => {}));
  enqueueItem('a', 1);

  expect(await enqueueItem('b', 2)).toBe(4);
});

test('rejects only the items of a failed batch', async () => {
  const { processBatch, enqueueItem } = createDoublingQueue();
  processBatch.mockRejectedValueOnce(new Error('Unavailable'));

  const results = await Promise.allSettled([enqueueItem('a', 1), enqueueItem('a', 2)]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('processes an item that arrives after the queue has drained', async () => {
  const { enqueueItem } = createDoublingQueue();
  await enqueueItem('a', 1);

  expect(await enqueueItem('a', 2)).toBe(4);
});
