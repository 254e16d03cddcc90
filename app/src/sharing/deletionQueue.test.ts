import { buildActiveShare } from '@rankshape/dev/testing/sharingFactories';
import {
  createSharedServices,
  createUnsharedServices,
  restartRuntime,
  runBeforeResponse,
} from '@rankshape/dev/testing/sharingServices';
import { loadRuntime } from '../store/runtime';
import {
  LATE_CREATION_PERIOD_MS,
  processDeletionQueue,
  queueShareDeletion,
  toDeletingShare,
} from './deletionQueue';

function buildDeletingShares(shareCount) {
  return Array.from({ length: shareCount }, (_, index) =>
    toDeletingShare(buildActiveShare({ id: `queued-${index}` })),
  );
}

function buildPendingShare(ageMs) {
  const { id, shareSecret, evaluationId } = buildActiveShare();
  return {
    id,
    shareSecret,
    evaluationId,
    status: 'pending',
    lastRequestAt: new Date(Date.now() - ageMs).toISOString(),
  };
}

async function readSharesAfterProcessing(services) {
  const runtime = await loadRuntime(services);
  await processDeletionQueue(runtime);
  return Object.values((await restartRuntime(runtime)).store.getState().shares);
}

test('a queued record holds no user text', () => {
  expect(Object.keys(toDeletingShare(buildActiveShare()))).toEqual([
    'id',
    'shareSecret',
    'status',
    'lastRequestAt',
  ]);
});

test('makes no request when nothing is queued', async () => {
  const services = createSharedServices();

  await processDeletionQueue(await loadRuntime(services));

  expect(services.voting.requestNames).toEqual([]);
});

test('removes a record once the service confirms its deletion', async () => {
  expect(await readSharesAfterProcessing(createUnsharedServices({ shares: buildDeletingShares(1) }))).toEqual(
    [],
  );
});

test('sends at most 100 secrets in a request', async () => {
  const services = createUnsharedServices({ shares: buildDeletingShares(201) });
  const deleteAll = jest.spyOn(services.voting, 'deleteAll');

  await processDeletionQueue(await loadRuntime(services));

  expect(deleteAll.mock.calls.map(([request]) => request.shareSecrets.length)).toEqual([100, 100, 1]);
});

test('keeps a record whose request fails', async () => {
  const services = createUnsharedServices({ shares: buildDeletingShares(1) });
  services.voting.failureReason = 'unreachable';

  expect(await readSharesAfterProcessing(services)).toEqual(buildDeletingShares(1));
});

test('keeps a record in a build without a voting service', async () => {
  const services = { ...createUnsharedServices({ shares: buildDeletingShares(1) }), voting: null };

  expect(await readSharesAfterProcessing(services)).toEqual(buildDeletingShares(1));
});

test('deletes a share that is queued during a run', async () => {
  const services = createSharedServices({
    records: { shares: [buildActiveShare(), ...buildDeletingShares(1)] },
  });
  const runtime = await loadRuntime(services);
  let deletion;
  runBeforeResponse(services.voting, 'deleteAll', () => {
    deletion = queueShareDeletion(runtime, buildActiveShare());
  });

  await processDeletionQueue(runtime);
  await deletion;

  expect(services.voting.shares.size).toBe(0);
});

test('keeps an unconfirmed share queued while its creation can still arrive', async () => {
  const services = createUnsharedServices({ shares: [buildPendingShare(0)] });

  expect(await readSharesAfterProcessing(services)).toMatchObject([{ status: 'deleting' }]);
});

test('removes an unconfirmed share that is deleted two minutes after its last request', async () => {
  const services = createUnsharedServices({ shares: [buildPendingShare(LATE_CREATION_PERIOD_MS)] });

  expect(await readSharesAfterProcessing(services)).toEqual([]);
});
