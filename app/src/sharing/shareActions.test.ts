import { buildEvaluation, buildParticipants, buildRubric } from '@rankshape/dev/testing/factories';
import { buildActiveShare, buildVote } from '@rankshape/dev/testing/sharingFactories';
import {
  createSharedServices,
  createUnsharedServices,
  restartRuntime,
  runBeforeResponse,
} from '@rankshape/dev/testing/sharingServices';
import { deleteAllData } from '../store/deleteAllData';
import { updateEvaluation } from '../store/evaluationActions';
import { loadRuntime } from '../store/runtime';
import { createShare } from './createShare';
import { loadVoteCache } from './loadVoteCache';
import { refreshShare } from './refreshShare';
import { closeVoting, deleteEvaluationWithShare, storeFinalVotes, updateSharedCopy } from './shareActions';
import { isShareOutdated } from './sharedPayload';

const share = buildActiveShare();

let services;
let runtime;

beforeEach(async () => {
  services = createSharedServices();
  runtime = await loadRuntime(services);
});

test.each([
  ['a rating', false, { participants: buildParticipants({ Alpha: [3], Beta: [] }) }, {}],
  ['the note', false, { note: 'Booked for Friday' }, {}],
  ['the rubric name', false, {}, { name: 'Diners' }],
  ['the title', true, { title: 'Dinner spots' }, {}],
  ['a participant name', true, { participants: buildParticipants({ Alpha: [], Gamma: [] }) }, {}],
  [
    'a weight',
    true,
    {},
    { categories: buildRubric().categories.map((category) => ({ ...category, weight: 1 })) },
  ],
])('after a change to %s, isShareOutdated is %s', (_, expectedResult, evaluationFields, rubricFields) => {
  const evaluation = buildEvaluation({
    participants: buildParticipants({ Alpha: [], Beta: [] }),
    ...evaluationFields,
  });

  expect(isShareOutdated(share, { evaluation, rubric: buildRubric(rubricFields) })).toBe(expectedResult);
});

test('an update without participants is not sent', async () => {
  updateEvaluation(runtime, 'e1', () => ({ participants: [] }));

  expect(await updateSharedCopy(runtime, 'e1')).toBe('no-participants');
  expect(services.voting.requestNames).toEqual([]);
});

test('an update keeps voting closed', async () => {
  await closeVoting(runtime, 'e1');
  updateEvaluation(runtime, 'e1', () => ({ title: 'Dinner spots' }));

  await updateSharedCopy(runtime, 'e1');

  expect(runtime.store.getState().shares.s1).toMatchObject({
    open: false,
    sharedPayload: { title: 'Dinner spots' },
  });
});

test.each([
  ['updateShare', updateSharedCopy],
  ['closeShare', closeVoting],
])('a response to %s after Delete all data restores no share', async (methodName, runAction) => {
  runBeforeResponse(services.voting, methodName, () => deleteAllData(runtime));

  await runAction(runtime, 'e1');

  expect((await restartRuntime(runtime)).store.getState().shares).toEqual({});
});

test('closing downloads a vote that a refresh in flight has missed', async () => {
  let closing;
  runBeforeResponse(services.voting, 'fetchShare', () => {
    services.voting.addVote(share.shareId, buildVote('Latecomer', []));
    closing = closeVoting(runtime, 'e1');
    return new Promise((resolve) => setImmediate(resolve));
  });

  await refreshShare(runtime, 'e1');
  await closing;

  expect((await loadVoteCache(runtime, 'e1')).votes).toHaveLength(3);
});

test('storeFinalVotes fails when the votes cannot be written', async () => {
  services.storage.remainingWriteCount = 0;

  expect(await storeFinalVotes(runtime, 'e1')).toBe('write-failed');
});

test('a crash after the first write of an evaluation deletion leaves its share queued', async () => {
  await runtime.writeQueue.flushChanges();
  services.storage.remainingWriteCount = 1;

  deleteEvaluationWithShare(runtime, 'e1', { shouldKeepSharedCopy: false });

  expect((await restartRuntime(runtime)).store.getState().shares.s1.status).toBe('deleting');
});

test('deleting an evaluation queues its unconfirmed share', async () => {
  services = createUnsharedServices();
  services.voting.failureReason = 'unreachable';
  runtime = await loadRuntime(services);
  await createShare(runtime, 'e1');

  deleteEvaluationWithShare(runtime, 'e1', { shouldKeepSharedCopy: false });

  expect(Object.values(runtime.store.getState().shares)).toMatchObject([{ status: 'deleting' }]);
});
