import { REQUEST_TIMEOUT_MS } from '@rankshape/core';
import { getApps } from 'firebase/app';
import { buildSharedPayload } from '@rankshape/dev/emulators/ballotFactories';
import { sendResponse, startTestServer } from '@rankshape/dev/emulators/testServer';
import { createEmulatorVotingService } from '@rankshape/dev/emulators/votingService';

const shareId = 'a'.repeat(64);
const shareSecret = 'b'.repeat(64);
const UNREACHABLE_ERROR = { name: 'VotingError', reason: 'unreachable' };

let handleRequest;
let server;
let service;

beforeEach(async () => {
  handleRequest = jest.fn();
  server = await startTestServer(handleRequest);
  service = createEmulatorVotingService({ firestorePort: server.port, functionsPort: server.port });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.close();
});

test('returns the voter URL of a linkId', () => {
  expect(service.getVoterUrl('link-1')).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/v\/link-1$/);
});

test('does not initialize Firebase before the first request', () => {
  const appCount = getApps().length;

  createEmulatorVotingService().getVoterUrl('link-1');

  expect(getApps()).toHaveLength(appCount);
});

test('does not log a failed read, whose path contains the shareId', async () => {
  const warn = jest.spyOn(console, 'warn');
  handleRequest.mockImplementation((request) => request.socket.destroy());

  await expect(service.fetchShare(shareId)).rejects.toThrow();

  expect(warn).not.toHaveBeenCalled();
});

describe.each([
  ['createShare', () => service.createShare({ shareSecret, sharedPayload: buildSharedPayload() })],
  ['closeShare', () => service.closeShare({ shareId, shareSecret })],
  ['deleteAll', () => service.deleteAll({ shareSecrets: [shareSecret] })],
  ['fetchShare', () => service.fetchShare(shareId)],
  ['fetchVotes', () => service.fetchVotes(shareId, 0)],
])('%s reports the service as unreachable', (_, sendRequest) => {
  test.each([
    ['an HTML 404', 404, 'text/html', '<h1>Not Found</h1>'],
    ['a JSON 404', 404, 'application/json', '{"error":{"code":404,"status":"NOT_FOUND"}}'],
    ['a login page with status 200', 200, 'text/html', '<form>Sign in to this network</form>'],
    ['unrelated JSON with status 200', 200, 'application/json', '{"result":"login required"}'],
    ['an internal error', 500, 'application/json', '{"error":{"status":"INTERNAL"}}'],
  ])('on %s', async (_, status, contentType, body) => {
    handleRequest.mockImplementation((_, response) => sendResponse(response, status, contentType, body));

    await expect(sendRequest()).rejects.toMatchObject(UNREACHABLE_ERROR);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  test('when the connection drops', async () => {
    handleRequest.mockImplementation((request) => request.socket.destroy());

    await expect(sendRequest()).rejects.toMatchObject(UNREACHABLE_ERROR);
  });

  test('when the server does not respond within the timeout', async () => {
    jest.useFakeTimers();
    handleRequest.mockImplementation(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

    await expect(sendRequest()).rejects.toMatchObject(UNREACHABLE_ERROR);
  });
});
