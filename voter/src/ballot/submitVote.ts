import { REQUEST_TIMEOUT_MS, type ServiceErrorReason } from '@rankshape/core';
import type { Vote } from './draft';

/** A failure after which the same request can be sent again. */
export type SubmitError = 'offline' | 'unreachable' | 'server-error';
export type SubmitResult = 'accepted' | 'closed' | 'full' | SubmitError;

/** The response body of the Firebase callable protocol. */
interface CallableResponse {
  result?: unknown;
  error?: { details?: { reason?: ServiceErrorReason } };
}

function getSubmitResult(body: CallableResponse): SubmitResult {
  if (body.result !== undefined) return 'accepted';
  switch (body.error?.details?.reason) {
    case 'voting-closed':
      return 'closed';
    case 'vote-limit-reached':
      return 'full';
    default:
      return 'server-error';
  }
}

export async function submitVote(
  request: Vote & { linkId: string; voterToken: string },
): Promise<SubmitResult> {
  try {
    const response = await fetch('/api/submitVote', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: request }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return getSubmitResult(await response.json());
  } catch {
    // A network error, the timeout, or a body that is not JSON, such as a captive portal's login page.
    return navigator.onLine ? 'unreachable' : 'offline';
  }
}
