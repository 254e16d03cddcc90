import { readShare } from '@rankshape/dev/emulators/client';
import { FUNCTIONS_PORT } from '@rankshape/dev/emulators/settings';
import { forwardRequest, sendResponse, startTestServer } from '@rankshape/dev/emulators/testServer';
import { createEmulatorVotingService } from '@rankshape/dev/emulators/votingService';
import { buildActiveShare, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import {
  createSharedServices,
  createUnsharedServices,
  restartRuntime,
} from '@rankshape/dev/testing/sharingServices';
import { loadRuntime } from '../store/runtime';
import { createShare } from './createShare';
import { processDeletionQueue } from './deletionQueue';
import { loadVoteCache } from './loadVoteCache';
import { refreshShare } from './refreshShare';
import { closeVoting, updateSharedCopy } from './shareActions';
import { describeFailure } from './sharingDescriptions';

const UNREACHABLE_MESSAGE = 'Couldn’t reach the voting service, try again.';

let server;

/** Loads a runtime whose real voting client sends every request to `server`. */
function loadRuntimeOnServer(services) {
  const voting = createEmulatorVotingService({ firestorePort: server.port, functionsPort: server.port });
  return loadRuntime({ ...services, voting });
}

describe.each([
  ['hangs', () => undefined],
  ['returns an HTML 404', (_, response) => sendResponse(response, 404, 'text/html', '<h1>Not found</h1>')],
])('with a server that %s', (_, handleRequest) => {
  let runtime;
  let outcomes;

  beforeAll(async () => {
    server = await startTestServer(handleRequest);
    runtime = await loadRuntimeOnServer(createSharedServices());
    outcomes = await Promise.all([
      createShare(await loadRuntimeOnServer(createUnsharedServices()), 'e1'),
      refreshShare(runtime, 'e1'),
      closeVoting(runtime, 'e1'),
      updateSharedCopy(runtime, 'e1'),
    ]);
  });

  afterAll(() => server.close());

  test('every action reports that the service is unreachable', () => {
    expect(outcomes.map(describeFailure)).toEqual(Array(4).fill(UNREACHABLE_MESSAGE));
  });

  test('the share stays linked and unchanged', () => {
    expect(runtime.store.getState().shares.s1).toEqual(buildActiveShare());
  });

  test('the cached votes stay intact', async () => {
    expect(await loadVoteCache(await restartRuntime(runtime), 'e1')).toEqual(buildVoteCache());
  });
});

describe('after the response of a successful createShare is dropped', () => {
  let runtime;
  let outcome;
  let createdShareId;

  beforeEach(async () => {
    createdShareId = undefined;
    server = await startTestServer(async (request, response) => {
      const body = await forwardRequest(request, FUNCTIONS_PORT);
      if (createdShareId) return sendResponse(response, 200, 'application/json', body);
      createdShareId = JSON.parse(body).result.shareId;
      response.destroy();
    });
    runtime = await loadRuntimeOnServer(createUnsharedServices());
    outcome = await createShare(runtime, 'e1');
  });

  afterEach(() => server.close());

  test('the owner is asked to try again', () => {
    expect(describeFailure(outcome)).toBe(UNREACHABLE_MESSAGE);
  });

  test('a retry links the same share and creates no second one', async () => {
    await createShare(runtime, 'e1');

    expect(Object.values(runtime.store.getState().shares)).toMatchObject([
      { status: 'active', shareId: createdShareId },
    ]);
  });

  test('without a retry, the next launch deletes the copy', async () => {
    expect(await readShare(createdShareId)).toBeDefined();

    await processDeletionQueue(await restartRuntime(runtime));

    expect(await readShare(createdShareId)).toBeUndefined();
  });
});
