import { GrpcStatus } from 'firebase-admin/firestore';
import { setTimeout } from 'node:timers/promises';
import { getGrpcStatus } from './errors';

export const MAX_ATTEMPT_COUNT = 100;
/** Several commits long. With a shorter delay, instances spend their time on attempts that conflict again. */
const MAX_RETRY_DELAY_MS = 250;

/** The statuses of a write whose document was changed, created or deleted after it was read. */
const CONFLICT_STATUSES = new Set<number | undefined>([
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
]);

/** Repeats `operation`, which reads and then writes under a precondition, until its write has no conflict. */
export async function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await operation();
    } catch (error) {
      if (!CONFLICT_STATUSES.has(getGrpcStatus(error)) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await setTimeout(Math.random() * MAX_RETRY_DELAY_MS);
    }
  }
}
