import { createHash } from 'node:crypto';

const LINK_ID_BYTE_COUNT = 16;

function computeSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

export function deriveOwnerHash(shareSecret: string): string {
  return computeSha256(shareSecret).toString('hex');
}

export function deriveShareId(shareSecret: string): string {
  return computeSha256(`share:${shareSecret}`).toString('hex');
}

export function deriveLinkId(shareId: string): string {
  return computeSha256(`link:${shareId}`).subarray(0, LINK_ID_BYTE_COUNT).toString('base64url');
}

/** The owner can read vote ids, so an id must neither reveal `voterToken` nor match across shares. */
export function deriveVoteId(shareId: string, voterToken: string): string {
  return computeSha256(`vote:${shareId}:${voterToken}`).toString('hex');
}
