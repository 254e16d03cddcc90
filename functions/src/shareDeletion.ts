import type { DeleteAllRequest, OwnerRequest } from '@rankshape/core';
import { getFirestore } from 'firebase-admin/firestore';
import { getVotesCollection, MAX_VOTES_PER_COMMIT } from './documents';
import { deriveShareId } from './identifiers';
import { retryOnConflict } from './retryOnConflict';
import { findOwnedShare } from './shares';

async function deleteVotes(shareId: string): Promise<void> {
  const { docs } = await getVotesCollection(shareId).select().get();
  for (let startIndex = 0; startIndex < docs.length; startIndex += MAX_VOTES_PER_COMMIT) {
    const batch = getFirestore().batch();
    for (const vote of docs.slice(startIndex, startIndex + MAX_VOTES_PER_COMMIT)) batch.delete(vote.ref);
    await batch.commit();
  }
}

/** Deletes a share and its votes. Idempotent: succeeds when the share does not exist. */
export function deleteOwnedShare(request: OwnerRequest): Promise<void> {
  return retryOnConflict(async () => {
    const shareReference = await findOwnedShare(request);
    if (!shareReference) return;

    // Closing first fails the precondition of every vote commit in flight, so no vote is orphaned.
    const { writeTime } = await shareReference.update({ open: false });
    await deleteVotes(request.shareId);
    // The share goes last, so an interrupted deletion can be repeated. The precondition fails if
    // reopenShare ran after the close, which could admit another vote.
    await shareReference.delete({ lastUpdateTime: writeTime });
  });
}

export async function deleteOwnedShares({ shareSecrets }: DeleteAllRequest): Promise<void> {
  await Promise.all(
    [...new Set(shareSecrets)].map((shareSecret) =>
      deleteOwnedShare({ shareId: deriveShareId(shareSecret), shareSecret }),
    ),
  );
}
