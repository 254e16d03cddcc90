import type {
  CreateShareRequest,
  CreateShareResponse,
  OwnerRequest,
  UpdateShareRequest,
} from '@rankshape/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getSharesCollection, type ShareDocument } from './documents';
import { createServiceError } from './errors';
import { deriveLinkId, deriveOwnerHash, deriveShareId } from './identifiers';
import { retryOnConflict } from './retryOnConflict';

/** Returns undefined when the share does not exist. Throws unless `shareSecret` is the owner's. */
export async function findOwnedShare({
  shareId,
  shareSecret,
}: OwnerRequest): Promise<DocumentReference<ShareDocument, ShareDocument> | undefined> {
  const snapshot = await getSharesCollection().doc(shareId).get();
  if (!snapshot.exists) return undefined;
  if (snapshot.get('ownerHash') !== deriveOwnerHash(shareSecret)) {
    throw createServiceError('invalid-secret', 'shareSecret does not match the owner of shareId');
  }
  return snapshot.ref;
}

function updateOwnedShare(request: OwnerRequest, fields: Partial<ShareDocument>): Promise<void> {
  return retryOnConflict(async () => {
    const shareReference = await findOwnedShare(request);
    if (!shareReference) throw createServiceError('share-not-found', 'shareId matches no share');
    await shareReference.update(fields);
  });
}

/** Idempotent: a repeat with the same `shareSecret` stores `sharedPayload` and keeps the votes and `open`. */
export async function upsertShare({
  shareSecret,
  sharedPayload,
}: CreateShareRequest): Promise<CreateShareResponse> {
  const shareId = deriveShareId(shareSecret);
  const linkId = deriveLinkId(shareId);
  await retryOnConflict(async () => {
    const shareReference = await findOwnedShare({ shareId, shareSecret });
    if (shareReference) return shareReference.update(sharedPayload);
    return getSharesCollection()
      .doc(shareId)
      .create({
        ...sharedPayload,
        linkId,
        ownerHash: deriveOwnerHash(shareSecret),
        open: true,
        voteCount: 0,
        voteRevision: 0,
        createdAt: new Date().toISOString(),
      });
  });
  return { shareId, linkId };
}

export function setSharedPayload(request: UpdateShareRequest): Promise<void> {
  return updateOwnedShare(request, request.sharedPayload);
}

export function setShareOpen(request: OwnerRequest, open: boolean): Promise<void> {
  return updateOwnedShare(request, { open });
}
