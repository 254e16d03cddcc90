import type { StoreState } from '../../store/runtime';

interface ShareCounts {
  /** The shared copies that may exist on the server and are not queued for deletion. */
  onlineCount: number;
  /** The part of `onlineCount` that belongs to no loaded evaluation. */
  unlinkedCount: number;
  queuedCount: number;
}

export function countShares({ shares, evaluations, deletedRecordIds }: StoreState): ShareCounts {
  const allShares = Object.values(shares);
  const onlineShares = allShares.filter(
    (share) => share.status !== 'deleting' && !(share.status === 'active' && share.isGone),
  );
  const linkedShares = onlineShares.filter(
    (share) => 'evaluationId' in share && evaluations[share.evaluationId],
  );
  return {
    onlineCount: onlineShares.length,
    unlinkedCount: onlineShares.length - linkedShares.length,
    queuedCount: allShares.filter(
      (share) => share.status === 'deleting' && !deletedRecordIds.includes(share.id),
    ).length,
  };
}
