import { VotingError, type VotingService } from '../services/votingService';
import type { Runtime } from '../store/runtime';

/** Each failure has a message under `sharing.failures` in the translations. */
export type SharingFailure =
  | 'unavailable'
  | 'offline'
  | 'unreachable'
  | 'gone'
  | 'rejected'
  | 'write-failed'
  | 'cache-unreadable'
  | 'no-participants'
  | 'too-many-participants';

/** An action whose share was deleted in the meantime has nothing left to do, and its outcome is "ok". */
export type SharingOutcome = 'ok' | SharingFailure;

export function isConnectionFailure(outcome: SharingOutcome): boolean {
  return outcome === 'offline' || outcome === 'unreachable';
}

function toFailure(error: unknown): SharingFailure {
  if (!(error instanceof VotingError) || error.reason === 'unreachable') return 'unreachable';
  return error.reason === 'share-not-found' ? 'gone' : 'rejected';
}

/** Runs `request` if the build has a voting service and the phone is online. Never rejects. */
export async function sendRequest(
  { services }: Runtime,
  request: (voting: VotingService) => Promise<SharingFailure | void>,
): Promise<SharingOutcome> {
  if (!services.voting) return 'unavailable';
  try {
    if (!(await services.connectivity.isOnline())) return 'offline';
    return (await request(services.voting)) ?? 'ok';
  } catch (error) {
    return toFailure(error);
  }
}
