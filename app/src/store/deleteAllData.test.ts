import { buildEvaluation, buildRubric } from '@rankshape/dev/testing/factories';
import { buildActiveShare, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import { createTestServices } from '@rankshape/dev/testing/testServices';
import { STARTERS } from '@rankshape/core';
import { processDeletionQueue, toDeletingShare } from '../sharing/deletionQueue';
import { loadVoteCache } from '../sharing/loadVoteCache';
import { loadRecords } from '../storage/loadRecords';
import { serializeRecord } from '../storage/records';
import { commitChanges } from './commitChanges';
import { deleteAllData } from './deleteAllData';
import { createEvaluation, updateEvaluationText } from './evaluationActions';
import { loadRuntime } from './runtime';

const SHARE = buildActiveShare();
const FRESH_INSTALL_KEYS = ['preferences/default'];

/** Launches with one shared evaluation, whose vote cache is stored but not loaded. */
async function launchApp({ isOnline = true, storedValues = {} } = {}) {
  const services = createTestServices({
    rubrics: [buildRubric()],
    evaluations: [buildEvaluation()],
    shares: [SHARE],
    voteCaches: [buildVoteCache()],
  });
  for (const [key, value] of Object.entries(storedValues)) services.storage.values.set(key, value);
  services.voting.addShare(SHARE);
  services.connectivity.setOnline(isOnline);
  const runtime = await loadRuntime(services);
  await runtime.writeQueue.flushChanges();
  return { runtime, services, ...services };
}

test('empties the store before any write completes', async () => {
  const { runtime } = await launchApp();

  void deleteAllData(runtime);

  expect(runtime.store.getState()).toEqual(
    expect.objectContaining({ rubrics: {}, evaluations: {}, voteCaches: {} }),
  );
});

test('leaves the storage of a fresh install', async () => {
  const { runtime, storage } = await launchApp();

  expect(await deleteAllData(runtime)).toBe(true);
  await runtime.writeQueue.flushChanges();

  expect(await storage.getAllKeys()).toEqual(FRESH_INSTALL_KEYS);
});

test('deletes the shared copies when online', async () => {
  const { runtime, voting } = await launchApp();

  await deleteAllData(runtime);

  expect(voting.shares.size).toBe(0);
});

test('keeps no user text for a deletion that is queued offline', async () => {
  const { runtime, storage } = await launchApp({ isOnline: false });

  await deleteAllData(runtime);

  expect(await storage.getAllKeys()).toEqual(['shares/s1', ...FRESH_INSTALL_KEYS]);
  expect(storage.values.get('shares/s1')).toBe(serializeRecord(toDeletingShare(SHARE)));
});

test('a deletion that is queued offline completes after a restart', async () => {
  const { runtime, services } = await launchApp({ isOnline: false });
  await deleteAllData(runtime);

  const restartedRuntime = await loadRuntime(services);
  services.connectivity.setOnline(true);
  await processDeletionQueue(restartedRuntime);

  expect(services.voting.shares.size).toBe(0);
});

test('removes unreadable records and unknown keys', async () => {
  const { runtime, storage } = await launchApp({
    storedValues: {
      'evaluations/e2': '{',
      'rubrics/r2': '{"schemaVersion":2}',
      'shares/s2': '{',
      'folders/f1': '{}',
    },
  });

  await deleteAllData(runtime);
  await runtime.writeQueue.flushChanges();

  expect(await storage.getAllKeys()).toEqual(FRESH_INSTALL_KEYS);
  expect(runtime.store.getState().unreadableRecords).toEqual([]);
});

test('deletes the shared copy of an unreadable share record whose secret is intact', async () => {
  const { runtime, voting } = await launchApp({
    storedValues: { 'shares/s1': serializeRecord(SHARE).slice(0, 150) },
  });

  await deleteAllData(runtime);

  expect(voting.shares.size).toBe(0);
});

test('deletes the temporary files', async () => {
  const { runtime, files } = await launchApp();
  const deleteTemporaryFiles = jest.spyOn(files, 'deleteTemporaryFiles');

  await deleteAllData(runtime);

  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('reports temporary files that remain, and deletes the rest', async () => {
  const { runtime, files, voting } = await launchApp();
  jest.spyOn(files, 'deleteTemporaryFiles').mockRejectedValue(new Error('Simulated failure'));

  expect(await deleteAllData(runtime)).toBe(false);
  expect(voting.shares.size).toBe(0);
});

test('discards a pending write', async () => {
  const { runtime, storage } = await launchApp();
  updateEvaluationText(runtime, 'e1', { title: 'Edited', note: '' });

  await deleteAllData(runtime);
  await runtime.writeQueue.flushChanges();

  expect(await storage.getAllKeys()).toEqual(FRESH_INSTALL_KEYS);
});

test('discards a pending vote cache read', async () => {
  const { runtime } = await launchApp();

  await Promise.all([loadVoteCache(runtime, 'e1'), deleteAllData(runtime)]);

  expect(runtime.store.getState().voteCaches).toEqual({});
});

test('keeps an evaluation that is created during the deletion', async () => {
  const { runtime, storage } = await launchApp();

  const deletion = deleteAllData(runtime);
  const evaluationId = createEvaluation(runtime, { title: 'New', note: '' }, STARTERS[0]);
  await deletion;

  expect(Object.keys((await loadRecords(storage)).evaluations)).toEqual([evaluationId]);
});

test('stores a secret whose own write had failed', async () => {
  const { runtime, storage } = await launchApp({ isOnline: false });
  const unstoredShare = buildActiveShare({ id: 's2' });
  storage.remainingWriteCount = 0;
  commitChanges(runtime, [{ collection: 'shares', record: unstoredShare }]);
  await runtime.writeQueue.flushChanges();
  storage.remainingWriteCount = Infinity;

  await deleteAllData(runtime);

  expect((await loadRecords(storage)).shares.s2).toEqual(toDeletingShare(unstoredShare));
});

test('on a full disk, queues the deletions once the removals have freed space', async () => {
  const { runtime, storage } = await launchApp({ isOnline: false });
  jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
    if (storage.values.has('evaluations/e1')) throw new Error('Simulated full disk');
    storage.values.set(key, value);
  });
  updateEvaluationText(runtime, 'e1', { title: 'Edited', note: '' });
  await runtime.writeQueue.flushChanges();

  expect(await deleteAllData(runtime)).toBe(true);
  expect((await loadRecords(storage)).shares).toEqual({ s1: toDeletingShare(SHARE) });
});

test('when no write succeeds, removes everything but the share record', async () => {
  const { runtime, storage } = await launchApp({ isOnline: false });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Simulated full disk'));

  expect(await deleteAllData(runtime)).toBe(false);
  expect(await storage.getAllKeys()).toEqual(['shares/s1']);
});

test.each([1, 2, 3, 4])(
  'a crash after write %i leaves valid data and a queued deletion',
  async (writeCount) => {
    const { runtime, storage } = await launchApp({ isOnline: false });
    storage.remainingWriteCount = writeCount;

    await deleteAllData(runtime);

    expect(await loadRecords(storage)).toMatchObject({
      unreadableRecords: [],
      shares: { s1: toDeletingShare(SHARE) },
    });
  },
);
