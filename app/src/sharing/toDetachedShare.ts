import type { ShareRecord } from '../storage/shareRecord';

/** Drops the reference to an evaluation and keeps the secret, so that Settings can delete the shared copy. */
export function toDetachedShare(share: ShareRecord): ShareRecord {
  if (share.status === 'deleting') return share;
  return { id: share.id, shareSecret: share.shareSecret, status: 'detached' };
}
