import { GrpcStatus } from 'firebase-admin/firestore';
import { MAX_ATTEMPT_COUNT, retryOnConflict } from './retryOnConflict';

jest.mock('node:timers/promises', () => ({ setTimeout: () => Promise.resolve() }));

const conflictError = { code: GrpcStatus.FAILED_PRECONDITION };

test('returns the result of the attempt after a conflict', async () => {
  const operation = jest.fn().mockRejectedValueOnce(conflictError).mockResolvedValue('result');

  expect(await retryOnConflict(operation)).toBe('result');
});

test('does not retry an error that is not a conflict', async () => {
  const permissionError = { code: GrpcStatus.PERMISSION_DENIED };
  const operation = jest.fn().mockRejectedValueOnce(permissionError);

  await expect(retryOnConflict(operation)).rejects.toBe(permissionError);
});

test('throws the conflict after MAX_ATTEMPT_COUNT attempts', async () => {
  const operation = jest.fn().mockRejectedValue(conflictError);

  await expect(retryOnConflict(operation)).rejects.toBe(conflictError);
  expect(operation).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
});
