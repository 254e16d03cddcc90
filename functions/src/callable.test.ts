import * as logger from 'firebase-functions/logger';
import * as z from 'zod/mini';
import { defineCallable } from './callable';
import { createServiceError } from './errors';

jest.mock('firebase-functions/logger');

const SHARE_ID = 'a'.repeat(64);
const firestoreError = Object.assign(new Error(`Cannot write\n    at shares/${SHARE_ID}`), { code: 14 });

function runFailingCallable(error) {
  const callable = defineCallable(z.null(), () => Promise.reject(error));
  return callable
    .run({ data: null, rawRequest: { rawBody: Buffer.from('') } })
    .catch((thrownError) => thrownError);
}

beforeEach(() => jest.clearAllMocks());

test('returns a service error with its reason', async () => {
  const error = await runFailingCallable(createServiceError('voting-closed', 'Closed'));

  expect(error.toJSON()).toEqual({
    status: 'FAILED_PRECONDITION',
    message: 'Closed',
    details: { reason: 'voting-closed' },
  });
});

test('hides the message of an unexpected error from the caller', async () => {
  const error = await runFailingCallable(firestoreError);

  expect(error.toJSON()).toEqual({ status: 'INTERNAL', message: expect.not.stringContaining(SHARE_ID) });
});

test('logs the status and the stack frames of an unexpected error', async () => {
  await runFailingCallable(firestoreError);

  expect(logger.write).toHaveBeenCalledWith(
    expect.objectContaining({
      grpcStatus: 14,
      stackFrames: expect.arrayContaining([expect.stringContaining(__filename)]),
    }),
  );
});

test('keeps the message of an unexpected error out of the log', async () => {
  await runFailingCallable(firestoreError);

  expect(JSON.stringify(logger.write.mock.calls[0][0])).not.toContain(SHARE_ID);
});
