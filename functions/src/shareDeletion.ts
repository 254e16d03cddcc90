import type { DeleteAllRequest, OwnerRequest } from '@rankshape/core';
import { getFirestore } from 'firebase-admin/firestore';
import { getVotesCollection } from './documents';
import { deriveShareId } from './identifiers';
import { retryOnConflict } from './retryOnConflict';
import { findOwnedShare } from './shares';

/** Deletes a share and its votes. Idempotent: succeeds when the share does not exist. */
export function deleteOwnedShare(request: OwnerRequest): Promise<void> {
  return retryOnConflict(async () => {
    const shareReference = await findOwnedShare(request);
    if (!shareReference) return;

    // Closing first fails the precondition of every vote commit in flight, so the query sees every vote.
    const { writeTime } = await shareReference.update({ open: false });
    const votes = await getVotesCollection(request.shareId).select().get();

    const batch = getFirestore().batch();
    votes.forEach((vote) => batch.delete(vote.ref));
    // The precondition fails if reopenShare ran after the close, which could admit another vote.
    batch.delete(shareReference, { lastUpdateTime: writeTime });
    await batch.commit();
  });
}

export async function deleteOwnedShares({ shareSecrets }: DeleteAllRequest): Promise<void> {
  await Promise.all(
    [...new Set(shareSecrets)].map((shareSecret) =>
      deleteOwnedShare({ shareId: deriveShareId(shareSecret), shareSecret }),
    ),
  );
}
