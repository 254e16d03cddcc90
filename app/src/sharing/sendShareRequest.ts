import type { VotingService } from '../services/votingService';
import type { ActiveShare } from '../storage/shareRecord';
import { commitChanges } from '../store/commitChanges';
import type { Runtime } from '../store/runtime';
import { sendRequest, type SharingOutcome } from './sendRequest';
import { findActiveShare } from './shareSelectors';

/** Does nothing unless the record is still active, so that a late response cannot undo a deletion. */
export function updateActiveShare(runtime: Runtime, recordId: string, fields: Partial<ActiveShare>): void {
  const share = runtime.store.getState().shares[recordId];
  if (share?.status === 'active')
    commitChanges(runtime, [{ collection: 'shares', record: { ...share, ...fields } }]);
}

/** Runs `request` for the active share of `evaluationId`, and marks the share if the service reports it gone. */
export async function sendShareRequest(
  runtime: Runtime,
  evaluationId: string,
  request: (voting: VotingService, share: ActiveShare) => Promise<void>,
): Promise<SharingOutcome> {
  const share = findActiveShare(runtime.store.getState(), evaluationId);
  if (!share) return 'ok';
  const outcome = await sendRequest(runtime, (voting) => request(voting, share));
  if (outcome === 'gone') updateActiveShare(runtime, share.id, { isGone: true });
  return outcome;
}
