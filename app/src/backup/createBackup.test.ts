import { MAX_BACKUP_BYTES } from '@rankshape/core';
import { PROPERTY_OPTIONS } from '@rankshape/dev/testing/arbitraries';
import { buildBackup, buildPickedFile } from '@rankshape/dev/testing/backupFactories';
import { buildEvaluation, buildRubric, TIMESTAMP } from '@rankshape/dev/testing/factories';
import { libraryArbitrary } from '@rankshape/dev/testing/recordArbitraries';
import { buildActiveShare } from '@rankshape/dev/testing/sharingFactories';
import { createTestServices } from '@rankshape/dev/testing/testServices';
import fc from 'fast-check';
import { commitChanges } from '../store/commitChanges';
import { updateEvaluationText } from '../store/evaluationActions';
import { loadRuntime } from '../store/runtime';
import { createBackup, toBackupFile } from './createBackup';
import { loadAllVoteCaches } from './loadAllVoteCaches';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

const RECORDS = { rubrics: [buildRubric()], evaluations: [buildEvaluation()] };
const { shareSecret } = buildActiveShare();

test('a backup restored on an empty phone reproduces every rubric, rating, note, share and cached vote', async () => {
  const property = fc.asyncProperty(libraryArbitrary, async (library) => {
    const { content } = toBackupFile(await createBackup(await loadRuntime(createTestServices(library))));
    const services = createTestServices();
    // Offline, so that queued deletions stay queued.
    services.connectivity.setOnline(false);

    await restoreBackup(await loadRuntime(services), await readBackup(buildPickedFile(content)));

    const restartedRuntime = await loadRuntime(services);
    await loadAllVoteCaches(restartedRuntime);
    for (const [collection, expectedRecords] of Object.entries(library))
      expect(Object.values(restartedRuntime.store.getState()[collection])).toEqual(expectedRecords);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('includes a change whose write failed', async () => {
  const runtime = await loadRuntime(createTestServices(RECORDS));
  runtime.services.storage.remainingWriteCount = 0;
  updateEvaluationText(runtime, 'e1', { title: 'Unsaved', note: '' });

  expect((await createBackup(runtime)).evaluations).toMatchObject([{ title: 'Unsaved' }]);
});

test('keeps the secret of an unreadable evaluation as a detached share', async () => {
  const services = createTestServices({ ...RECORDS, shares: [buildActiveShare()] });
  services.storage.values.set('evaluations/e1', '{');

  const backup = await createBackup(await loadRuntime(services));

  expect(backup).toMatchObject({ evaluations: [], shares: [{ status: 'detached', shareSecret }] });
});

test('detaches a pending share, which another phone would delete at launch', async () => {
  const runtime = await loadRuntime(createTestServices(RECORDS));
  const record = { id: 's1', shareSecret, status: 'pending', evaluationId: 'e1', lastRequestAt: TIMESTAMP };
  commitChanges(runtime, [{ collection: 'shares', record }]);

  expect((await createBackup(runtime)).shares).toEqual([{ id: 's1', shareSecret, status: 'detached' }]);
});

test('reports an unreadable vote cache that it leaves out', async () => {
  const services = createTestServices(RECORDS);
  services.storage.values.set('voteCaches/e1', '{');
  const runtime = await loadRuntime(services);

  await createBackup(runtime);

  expect(runtime.store.getState().unreadableRecords).toMatchObject([{ collection: 'voteCaches', id: 'e1' }]);
});

test('names the file after the local date', () => {
  const createdAt = new Date(2027, 2, 5, 23, 59).toISOString();

  expect(toBackupFile(buildBackup({ createdAt })).name).toBe('rankshape-backup-2027-03-05.json');
});

test('refuses a file whose UTF-8 size exceeds the limit', () => {
  const note = '€'.repeat(Math.ceil(MAX_BACKUP_BYTES / 3));

  expect(() => toBackupFile(buildBackup({ evaluations: [buildEvaluation({ note })] }))).toThrow('too-large');
});
