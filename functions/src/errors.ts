import type { ServiceErrorReason } from '@rankshape/core';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod/mini';

const ERROR_CODES: Record<ServiceErrorReason, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  'invalid-secret': 'permission-denied',
  'share-not-found': 'not-found',
  'voting-closed': 'failed-precondition',
  'vote-limit-reached': 'resource-exhausted',
};

const grpcErrorSchema = z.object({ code: z.number() });

export function createServiceError(reason: ServiceErrorReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}

/** Returns the gRPC status code of a Firestore error, or undefined for any other error. */
export function getGrpcStatus(error: unknown): number | undefined {
  return grpcErrorSchema.safeParse(error).data?.code;
}

/** Omits the message of `error`: Firestore quotes document paths in it, and a path contains `shareId`. */
export function logUnexpectedError(error: unknown): void {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  logger.write({
    severity: 'ERROR',
    message: `Unexpected ${name}`,
    grpcStatus: getGrpcStatus(error),
    stackFrames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
  });
}
