import type { ActiveShare, ShareRecord } from '../storage/shareRecord';
import type { VoteCache } from '../storage/voteCache';
import { getUnreadableIds, type MergeInput } from './mergeRecords';
import { toDetachedShare } from '../sharing/toDetachedShare';

/** Maps the id of each evaluation in the backup to its id on the phone. */
type EvaluationIdMap = Map<string, string>;

function indexByEvaluationId(shares: ShareRecord[]): Map<string, ShareRecord> {
  return new Map(shares.flatMap((share) => ('evaluationId' in share ? [[share.evaluationId, share]] : [])));
}

/** Returns a record for each secret of the backup that the phone lacks. A known secret keeps its local status. */
export function getAddedShares(
  { local, backup, createId }: MergeInput,
  evaluationIds: EvaluationIdMap,
): ShareRecord[] {
  const localShares = Object.values(local.shares);
  const localSecrets = new Set(localShares.map((share) => share.shareSecret));
  const localSharesByEvaluationId = indexByEvaluationId(localShares);
  const takenIds = new Set([...Object.keys(local.shares), ...getUnreadableIds(local, 'shares')]);

  function canLinkShare({ evaluationId, shareId }: ActiveShare): boolean {
    const isCopy = evaluationIds.get(evaluationId) !== evaluationId;
    const localCache = local.voteCaches[evaluationId];
    // A refresh would replace the votes that were kept from another link.
    const hasOtherVotes = localCache !== undefined && localCache.shareId !== shareId;
    return !isCopy && !hasOtherVotes && !localSharesByEvaluationId.has(evaluationId);
  }

  return backup.shares
    .filter((share) => !localSecrets.has(share.shareSecret))
    .map((share) => {
      if (takenIds.has(share.id)) return { ...toDetachedShare(share), id: createId() };
      return share.status === 'active' && canLinkShare(share) ? share : toDetachedShare(share);
    });
}

/** Returns the backup's vote caches whose evaluation has neither a cache nor another link on the phone. */
export function getAddedVoteCaches(
  { local, backup }: MergeInput,
  evaluationIds: EvaluationIdMap,
): VoteCache[] {
  const localSharesByEvaluationId = indexByEvaluationId(Object.values(local.shares));
  const takenIds = new Set([...Object.keys(local.voteCaches), ...getUnreadableIds(local, 'voteCaches')]);

  function hasOtherLink({ id, shareId }: VoteCache): boolean {
    const share = localSharesByEvaluationId.get(id);
    return share !== undefined && (share.status !== 'active' || share.shareId !== shareId);
  }

  return backup.voteCaches
    .map((cache) => ({ ...cache, id: evaluationIds.get(cache.id) ?? cache.id }))
    .filter((cache) => !takenIds.has(cache.id) && !hasOtherLink(cache));
}
