import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { en } from 'zod/locales';
import type * as z from 'zod/mini';
import { createServiceError, logUnexpectedError } from './errors';

/** The largest valid request, a vote of 100 × 12 ratings, is about 56 KB. */
const MAX_REQUEST_BYTES = 256_000;

// Without a locale, zod/mini describes every type mismatch as "Invalid input".
const { localeError } = en();

function parseRequest<Request>(
  schema: z.ZodMiniType<Request>,
  { data, rawRequest }: CallableRequest<unknown>,
): Request {
  // zod validates every element of an array before its length.
  if (rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
    throw createServiceError('invalid-request', `data: must have at most ${MAX_REQUEST_BYTES} bytes`);
  }
  const result = schema.safeParse(data, { error: localeError });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createServiceError('invalid-request', `${issue?.path.join('.') || 'data'}: ${issue?.message}`);
}

/** Returns a callable function that passes `handleRequest` only requests that match `schema`. */
export function defineCallable<Request, Response>(
  schema: z.ZodMiniType<Request>,
  handleRequest: (request: Request) => Promise<Response>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall<unknown, Promise<Response>>(options, async (request) => {
    try {
      return await handleRequest(parseRequest(schema, request));
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // onCall would log any other error with its message.
      logUnexpectedError(error);
      throw new HttpsError('internal', 'The voting service failed to process the request');
    }
  });
}
