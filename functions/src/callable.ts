import { HttpsError, onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import type * as z from 'zod/mini';
import en from 'zod/v4/locales/en.js';
import { createServiceError, logUnexpectedError } from './errors';

const { localeError } = en();

function parseRequest<Request>(schema: z.ZodMiniType<Request>, data: unknown): Request {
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
  return onCall<unknown, Promise<Response>>(options, async ({ data }) => {
    try {
      return await handleRequest(parseRequest(schema, data));
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // onCall would log any other error with its message.
      logUnexpectedError(error);
      throw new HttpsError('internal', 'The voting service failed to process the request');
    }
  });
}
