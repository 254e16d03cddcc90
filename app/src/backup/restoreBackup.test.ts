import { buildBackup } from '@rankshape/dev/testing/backupFactories';
import {
  buildCategories,
  buildEvaluation,
  buildParticipant,
  buildRubric,
} from '@rankshape/dev/testing/factories';
import { loadOfflineRuntime } from '@rankshape/dev/testing/offlineRuntime';
import { buildActiveShare, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import { getRecordIds } from '../storage/records';
import { deleteEvaluation } from '../store/evaluationActions';
import { loadRuntime } from '../store/runtime';
import { createBackup } from './createBackup';
import { planRestore, restoreBackup } from './restoreBackup';

const EDITED_RUBRIC = buildRubric({ categories: buildCategories([5, 5, 5]) });
const EDITED_EVALUATION = buildEvaluation({ note: 'Edited' });
const EDITED_RECORDS = { rubrics: [EDITED_RUBRIC], evaluations: [EDITED_EVALUATION] };

/** Conflicts with `EDITED_RECORDS` in `r1` and `e1`, and adds `e2`. Both evaluations are shared. */
const SHARED_BACKUP = buildBackup({
  evaluations: [buildEvaluation(), buildEvaluation({ id: 'e2', title: 'Dinner' })],
  shares: [buildActiveShare(), buildActiveShare({ id: 's2', evaluationId: 'e2' })],
  voteCaches: [
    buildVoteCache(),
    buildVoteCache({}, { share: buildActiveShare({ id: 's2', evaluationId: 'e2' }) }),
  ],
});

async function restoreRecords(localRecords, backup = buildBackup()) {
  const runtime = await loadOfflineRuntime(localRecords);
  await restoreBackup(runtime, backup);
  const { rubrics, evaluations } = runtime.store.getState();
  return { runtime, rubrics: Object.values(rubrics), evaluations: Object.values(evaluations) };
}

test('adds to the records that are already there', async () => {
  const rubric = buildRubric({ id: 'r2', name: 'Wines' });
  const evaluation = buildEvaluation({ id: 'e2', rubricId: 'r2' });

  const { rubrics, evaluations } = await restoreRecords({ rubrics: [rubric], evaluations: [evaluation] });

  expect(rubrics).toEqual([rubric, buildRubric()]);
  expect(evaluations).toEqual([evaluation, buildEvaluation()]);
});

test('adds nothing for records that differ only in timestamps', async () => {
  const updatedAt = '2028-01-01T00:00:00.000Z';
  const runtime = await loadOfflineRuntime({
    rubrics: [buildRubric({ updatedAt })],
    evaluations: [buildEvaluation({ updatedAt })],
  });

  expect((await planRestore(runtime, buildBackup())).changes).toEqual([]);
});

test('treats a null rating and a missing one as equal', async () => {
  const buildRated = (ratings) => buildEvaluation({ participants: [buildParticipant({ ratings })] });
  const runtime = await loadOfflineRuntime({
    rubrics: [buildRubric()],
    evaluations: [buildRated({ c1: null })],
  });

  expect((await planRestore(runtime, buildBackup({ evaluations: [buildRated({})] }))).changes).toEqual([]);
});

test.each([
  ['title', { title: 'Edited' }],
  ['note', { note: 'Edited' }],
  ['participants', { participants: [buildParticipant()] }],
])('adds an evaluation that differs in its %s as a copy', async (_, fields) => {
  const evaluation = buildEvaluation(fields);

  const { evaluations } = await restoreRecords({ rubrics: [buildRubric()], evaluations: [evaluation] });

  expect(evaluations).toEqual([
    evaluation,
    buildEvaluation({ id: expect.any(String), title: 'Lunch spots (restored)' }),
  ]);
});

test('adds a rubric that differs as a copy', async () => {
  const { rubrics } = await restoreRecords({ rubrics: [EDITED_RUBRIC] });

  expect(rubrics).toEqual([EDITED_RUBRIC, buildRubric({ id: expect.any(String), name: 'Cafés (restored)' })]);
});

test('a restored evaluation uses the rubric of the backup', async () => {
  const { rubrics, evaluations } = await restoreRecords({ rubrics: [EDITED_RUBRIC] });

  expect(evaluations).toEqual([buildEvaluation({ rubricId: rubrics[1].id })]);
});

test('copies an evaluation whose scores differ only through its rubric', async () => {
  const { rubrics, evaluations } = await restoreRecords({
    rubrics: [EDITED_RUBRIC],
    evaluations: [buildEvaluation()],
  });

  expect(evaluations.map(({ rubricId }) => rubricId)).toEqual(['r1', rubrics[1].id]);
});

test('does not copy an evaluation whose rubric was only renamed', async () => {
  const { evaluations } = await restoreRecords({
    rubrics: [buildRubric({ name: 'Renamed' })],
    evaluations: [buildEvaluation()],
  });

  expect(evaluations).toEqual([buildEvaluation()]);
});

test('a copy keeps a title that has no room for the suffix', async () => {
  const title = 'T'.repeat(80);

  const { evaluations } = await restoreRecords(
    EDITED_RECORDS,
    buildBackup({ evaluations: [buildEvaluation({ title })] }),
  );

  expect(evaluations[1].title).toBe(title);
});

test('identical evaluations of a backup get one copy each', async () => {
  const earlierCopy = buildEvaluation({ id: 'copy', title: 'Lunch spots (restored)' });
  const evaluations = [EDITED_EVALUATION, { ...EDITED_EVALUATION, id: 'e2' }, earlierCopy];
  const runtime = await loadOfflineRuntime({ rubrics: [buildRubric()], evaluations });

  const plan = await planRestore(
    runtime,
    buildBackup({ evaluations: [buildEvaluation(), buildEvaluation({ id: 'e2' })] }),
  );

  expect(plan.evaluationOutcomes).toEqual(['present', 'copied']);
});

describe('restoring the same file again adds nothing', () => {
  test.each([
    ['on a phone that was empty', {}],
    ['after a conflict made copies', EDITED_RECORDS],
  ])('%s', async (_, localRecords) => {
    const { runtime } = await restoreRecords(localRecords, SHARED_BACKUP);

    const { changes } = await planRestore(await loadRuntime(runtime.services), SHARED_BACKUP);

    expect(changes).toEqual([]);
  });

  test('after the conflicting original is deleted', async () => {
    const { runtime } = await restoreRecords(EDITED_RECORDS, SHARED_BACKUP);
    deleteEvaluation(runtime, 'e1');

    expect((await planRestore(runtime, SHARED_BACKUP)).changes).toEqual([]);
  });
});

describe.each(['rubrics/r1', 'evaluations/e1', 'shares/s1', 'voteCaches/e1'])(
  'with an unreadable %s',
  (key) => {
    const unreadableValue = '{"schemaVersion":2}';

    test('leaves that record untouched', async () => {
      const runtime = await loadOfflineRuntime({}, { [key]: unreadableValue });

      await restoreBackup(runtime, SHARED_BACKUP);

      expect(await runtime.services.storage.getItem(key)).toBe(unreadableValue);
    });

    test('a second restore adds nothing', async () => {
      const runtime = await loadOfflineRuntime({}, { [key]: unreadableValue });
      await restoreBackup(runtime, SHARED_BACKUP);

      expect((await planRestore(runtime, SHARED_BACKUP)).changes).toEqual([]);
    });
  },
);

describe.each([0, 1, 2, 3, 4, 5, 6])('after a crash that follows write %i of 7', (writeCount) => {
  async function restartAfterCrash() {
    const runtime = await loadOfflineRuntime(EDITED_RECORDS);
    runtime.services.storage.remainingWriteCount = writeCount;
    expect(await restoreBackup(runtime, SHARED_BACKUP)).toBe(false);
    runtime.services.storage.remainingWriteCount = Infinity;
    return loadRuntime(runtime.services);
  }

  test('no record is unreadable or refers to a missing evaluation', async () => {
    const { store, services } = await restartAfterCrash();

    const { evaluations, shares, unreadableRecords } = store.getState();
    const sharedIds = Object.values(shares).flatMap((share) => share.evaluationId ?? []);
    const cacheIds = getRecordIds(await services.storage.getAllKeys(), 'voteCaches');
    expect(unreadableRecords).toEqual([]);
    expect(Object.keys(evaluations)).toEqual(expect.arrayContaining([...sharedIds, ...cacheIds]));
  });

  test('repeating the restore completes it', async () => {
    const runtime = await restartAfterCrash();

    await restoreBackup(runtime, SHARED_BACKUP);

    expect((await createBackup(runtime)).backup).toMatchObject({
      rubrics: [{ name: 'Cafés' }, { name: 'Cafés (restored)' }],
      evaluations: [{ title: 'Lunch spots' }, { title: 'Lunch spots (restored)' }, { title: 'Dinner' }],
      shares: [{ status: 'detached' }, { status: 'active' }],
      voteCaches: SHARED_BACKUP.voteCaches.map(({ shareId, votes }) => ({ shareId, votes })),
    });
  });
});
