import { buildBackup } from '@rankshape/dev/testing/backupFactories';
import { buildEvaluation, buildRubric } from '@rankshape/dev/testing/factories';
import { loadOfflineRuntime } from '@rankshape/dev/testing/offlineRuntime';
import { buildActiveShare, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import { toDeletingShare } from '../sharing/deletionQueue';
import { readAllRecords } from './readAllRecords';
import { restoreBackup } from './restoreBackup';

const SHARE = buildActiveShare();
const DETACHED_SHARE = { id: SHARE.id, shareSecret: SHARE.shareSecret, status: 'detached' };
const OTHER_SHARE = buildActiveShare({ id: 's2' });
const UNSHARED_RECORDS = { rubrics: [buildRubric()], evaluations: [buildEvaluation()] };
const EDITED_RECORDS = { rubrics: [buildRubric()], evaluations: [buildEvaluation({ note: 'Edited' })] };
const BACKUP = buildBackup({ shares: [SHARE], voteCaches: [buildVoteCache()] });

async function getRestoredState(localRecords, { backup = BACKUP, rawValues } = {}) {
  const runtime = await loadOfflineRuntime(localRecords, rawValues);
  await restoreBackup(runtime, backup);
  return readAllRecords(runtime);
}

test('the link stays with the local evaluation when the one in the backup is added as a copy', async () => {
  const { shares } = await getRestoredState({ ...EDITED_RECORDS, shares: [SHARE] });

  expect(shares).toEqual({ s1: SHARE });
});

test('a copy gets the cached votes of the backup', async () => {
  const { evaluations, voteCaches } = await getRestoredState({ ...EDITED_RECORDS, shares: [SHARE] });

  const [, copyId] = Object.keys(evaluations);
  expect(voteCaches).toEqual({ [copyId]: buildVoteCache({ id: copyId }) });
});

test('keeps the local sync state and votes', async () => {
  const localShare = { ...SHARE, open: false, lastSyncedAt: '2028-01-01T00:00:00.000Z' };
  const localCache = buildVoteCache({ voteRevision: 9 });

  const state = await getRestoredState({
    ...UNSHARED_RECORDS,
    shares: [localShare],
    voteCaches: [localCache],
  });

  expect(Object.keys(state.evaluations)).toEqual(['e1']);
  expect(state.shares).toEqual({ s1: localShare });
  expect(state.voteCaches).toEqual({ e1: localCache });
});

test('a share that is queued for deletion on the phone stays queued', async () => {
  const { shares } = await getRestoredState({ shares: [toDeletingShare(SHARE)] });

  expect(shares).toEqual({ s1: toDeletingShare(SHARE) });
});

test('sends a deletion that was queued in the backup', async () => {
  const runtime = await loadOfflineRuntime();
  runtime.services.voting.addShare(SHARE);
  runtime.services.connectivity.setOnline(true);

  await restoreBackup(runtime, buildBackup({ shares: [toDeletingShare(SHARE)] }));
  await runtime.sharing.latestDeletionRun;

  expect(runtime.services.voting.shares.size).toBe(0);
});

test('a deletion in the backup does not remove a share that is active on the phone', async () => {
  const backup = buildBackup({ shares: [toDeletingShare(SHARE)] });

  const { shares } = await getRestoredState({ ...UNSHARED_RECORDS, shares: [SHARE] }, { backup });

  expect(shares).toEqual({ s1: SHARE });
});

test('adds no votes to an evaluation that has another link', async () => {
  const { voteCaches } = await getRestoredState({ ...UNSHARED_RECORDS, shares: [OTHER_SHARE] });

  expect(voteCaches).toEqual({});
});

describe('keeps the secret as a detached share', () => {
  test('when its evaluation is added as a copy', async () => {
    const { shares } = await getRestoredState(EDITED_RECORDS);

    expect(shares).toEqual({ s1: DETACHED_SHARE });
  });

  test('when its evaluation has another link', async () => {
    const { shares } = await getRestoredState({ ...UNSHARED_RECORDS, shares: [OTHER_SHARE] });

    expect(shares).toEqual({ s1: DETACHED_SHARE, s2: OTHER_SHARE });
  });

  test('when its evaluation has votes kept from another link', async () => {
    const voteCaches = [buildVoteCache({}, { share: OTHER_SHARE })];

    const { shares } = await getRestoredState({ ...UNSHARED_RECORDS, voteCaches });

    expect(shares).toEqual({ s1: DETACHED_SHARE });
  });

  test('when the local record with its id is unreadable', async () => {
    const { shares } = await getRestoredState(UNSHARED_RECORDS, { rawValues: { 'shares/s1': '{' } });

    expect(Object.values(shares)).toEqual([{ ...DETACHED_SHARE, id: expect.not.stringMatching(/^s1$/) }]);
  });
});
