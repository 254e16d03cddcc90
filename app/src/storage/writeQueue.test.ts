import { MemoryStorage } from '@rankshape/dev/fakes/memoryStorage';
import { buildEvaluation, buildRubric } from '@rankshape/dev/testing/factories';
import { createWriteQueue } from './writeQueue';

const RUBRIC_CHANGE = { collection: 'rubrics', record: buildRubric() };
const EVALUATION_CHANGE = { collection: 'evaluations', record: buildEvaluation() };

function createQueue() {
  const storage = new MemoryStorage();
  const onFlush = jest.fn();
  return { storage, onFlush, queue: createWriteQueue(storage, onFlush) };
}

test('writes changes in order', async () => {
  const { storage, queue } = createQueue();

  queue.enqueueChanges([RUBRIC_CHANGE, EVALUATION_CHANGE]);
  queue.enqueueChanges([RUBRIC_CHANGE]);
  await queue.flushChanges();

  expect(storage.writtenKeys).toEqual(['rubrics/r1', 'evaluations/e1', 'rubrics/r1']);
});

test('writes only the last of adjacent changes to one key', async () => {
  const { storage, queue } = createQueue();

  queue.enqueueChanges([RUBRIC_CHANGE, { collection: 'rubrics', record: buildRubric({ name: 'Renamed' }) }]);
  await queue.flushChanges();

  expect(storage.writtenKeys).toEqual(['rubrics/r1']);
  expect(storage.values.get('rubrics/r1')).toContain('Renamed');
});

test('holds later changes behind a failed one', async () => {
  const { storage, onFlush, queue } = createQueue();
  jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('Simulated failure'));

  queue.enqueueChanges([{ collection: 'evaluations', removedId: 'e1' }, RUBRIC_CHANGE]);

  expect(await queue.flushChanges()).toBe(false);
  expect(onFlush).toHaveBeenLastCalledWith(false);
  expect(storage.writtenKeys).toEqual([]);
});

describe('replaceChanges', () => {
  test('discards a failed change and those behind it', async () => {
    const { storage, onFlush, queue } = createQueue();
    storage.remainingWriteCount = 0;
    queue.enqueueChanges([RUBRIC_CHANGE, EVALUATION_CHANGE]);
    await queue.flushChanges();

    expect(await queue.replaceChanges(async () => undefined)).toBe(true);
    expect(onFlush).toHaveBeenLastCalledWith(true);
  });

  test('runs the operation after the write in flight', async () => {
    const { storage, queue } = createQueue();
    const events = [];
    jest.spyOn(storage, 'setItem').mockImplementation(async (key) => {
      void queue.replaceChanges(async () => void events.push('operation'));
      await new Promise(setImmediate);
      events.push(key);
    });

    queue.enqueueChanges([RUBRIC_CHANGE, EVALUATION_CHANGE]);
    await queue.flushChanges();

    expect(events).toEqual(['rubrics/r1', 'operation']);
  });

  test('writes a later change after the operation', async () => {
    const { storage, queue } = createQueue();

    void queue.replaceChanges(async () => storage.values.clear());
    queue.enqueueChanges([RUBRIC_CHANGE]);
    await queue.flushChanges();

    expect(await storage.getAllKeys()).toEqual(['rubrics/r1']);
  });

  test('retries a failed operation on the next flush', async () => {
    const { queue } = createQueue();
    const operation = jest.fn().mockRejectedValueOnce(new Error('Simulated failure'));

    expect(await queue.replaceChanges(operation)).toBe(false);
    expect(await queue.flushChanges()).toBe(true);
    expect(operation).toHaveBeenCalledTimes(2);
  });
});
