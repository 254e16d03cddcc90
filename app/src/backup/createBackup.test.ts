import { MAX_BACKUP_BYTES } from '@rankshape/core';
import { PROPERTY_OPTIONS } from '@rankshape/dev/testing/arbitraries';
import { buildBackup, buildPickedFile } from '@rankshape/dev/testing/backupFactories';
import { buildEvaluation, buildRubric, TIMESTAMP } from '@rankshape/dev/testing/factories';
import { loadOfflineRuntime } from '@rankshape/dev/testing/offlineRuntime';
import { libraryArbitrary } from '@rankshape/dev/testing/recordArbitraries';
import { buildActiveShare, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import { createTestServices } from '@rankshape/dev/testing/testServices';
import fc from 'fast-check';
import { discardVotes } from '../sharing/voteCacheActions';
import { commitChanges } from '../store/commitChanges';
import { updateEvaluationText } from '../store/evaluationActions';
import { loadRuntime } from '../store/runtime';
import { createBackup, toBackupFile } from './createBackup';
import { readAllRecords } from './readAllRecords';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

const RECORDS = { rubrics: [buildRubric()], evaluations: [buildEvaluation()] };
const { shareSecret } = buildActiveShare();

test('a backup restored on an empty phone reproduces every rubric, rating, note, share and cached vote', async () => {
  const property = fc.asyncProperty(libraryArbitrary, async (library) => {
    const { backup } = await createBackup(await loadOfflineRuntime(library));
    const emptyRuntime = await loadOfflineRuntime();

    await restoreBackup(emptyRuntime, await readBackup(buildPickedFile(toBackupFile(backup).content)));

    const storedRecords = await readAllRecords(await loadRuntime(emptyRuntime.services));
    for (const [collection, expectedRecords] of Object.entries(library))
      expect(Object.values(storedRecords[collection])).toEqual(expectedRecords);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('includes a change whose write failed', async () => {
  const runtime = await loadRuntime(createTestServices(RECORDS));
  runtime.services.storage.remainingWriteCount = 0;
  updateEvaluationText(runtime, 'e1', { title: 'Unsaved', note: '' });

  expect((await createBackup(runtime)).backup.evaluations).toMatchObject([{ title: 'Unsaved' }]);
});

test('keeps the secret of an unreadable evaluation as a detached share', async () => {
  const services = createTestServices({ ...RECORDS, shares: [buildActiveShare()] });
  services.storage.values.set('evaluations/e1', '{');

  const { backup } = await createBackup(await loadRuntime(services));

  expect(backup).toMatchObject({ evaluations: [], shares: [{ status: 'detached', shareSecret }] });
});

test('detaches a pending share, which another phone would delete at launch', async () => {
  const runtime = await loadRuntime(createTestServices(RECORDS));
  const record = { id: 's1', shareSecret, status: 'pending', evaluationId: 'e1', lastRequestAt: TIMESTAMP };
  commitChanges(runtime, [{ collection: 'shares', record }]);

  expect((await createBackup(runtime)).backup.shares).toEqual([
    { id: 's1', shareSecret, status: 'detached' },
  ]);
});

test('counts an unreadable vote cache as omitted', async () => {
  const runtime = await loadOfflineRuntime(RECORDS, { 'voteCaches/e1': '{' });

  expect((await createBackup(runtime)).omittedCount).toBe(1);
});

test('leaves out discarded votes whose removal from storage failed', async () => {
  const runtime = await loadOfflineRuntime({ ...RECORDS, voteCaches: [buildVoteCache()] });
  runtime.services.storage.remainingWriteCount = 0;
  discardVotes(runtime, 'e1');

  expect((await createBackup(runtime)).backup.voteCaches).toEqual([]);
});

test('names the file after the local date', () => {
  const createdAt = new Date(2027, 2, 5, 23, 59).toISOString();

  expect(toBackupFile(buildBackup({ createdAt })).name).toBe('rankshape-backup-2027-03-05.json');
});

test('refuses a file whose UTF-8 size exceeds the limit', () => {
  const note = '€'.repeat(Math.ceil(MAX_BACKUP_BYTES / 3));

  expect(() => toBackupFile(buildBackup({ evaluations: [buildEvaluation({ note })] }))).toThrow('too-large');
});
