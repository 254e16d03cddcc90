import type { SharedPayload } from '@rankshape/core';
import isEqual from 'fast-deep-equal';
import type { Vote } from '../services/votingService';
import type { CachedVote, VoteCache } from '../storage/voteCache';
import { decodeVote, encodeVote, type VoteLayout } from './voteEncoding';

/**
 * Returns the revision after which votes must be downloaded. It is 0 when `sharedPayload` has an id that
 * `cache` lacks, because older votes may rate a participant that was removed and then restored.
 */
export function getCachedRevision(cache: VoteCache | undefined, sharedPayload: SharedPayload): number {
  if (!cache) return 0;
  const hasEveryId =
    sharedPayload.participants.every(({ id }) => cache.participantIds.includes(id)) &&
    sharedPayload.categories.every(({ id }) => cache.categoryIds.includes(id));
  return hasEveryId ? cache.voteRevision : 0;
}

function convertVotes(cache: VoteCache, layout: VoteLayout): CachedVote[] {
  const { participantIds, categoryIds, votes } = cache;
  if (isEqual({ participantIds, categoryIds }, layout)) return votes;
  return votes.map((vote) => encodeVote(layout, decodeVote(cache, vote)));
}

/** Returns the votes of `cache` and `newVotes` in `layout`. A new vote replaces a cached one with the same id. */
export function mergeVotes(cache: VoteCache | undefined, newVotes: Vote[], layout: VoteLayout): CachedVote[] {
  const votes = [
    ...(cache ? convertVotes(cache, layout) : []),
    ...newVotes.map((vote) => encodeVote(layout, vote)),
  ];
  return [...new Map(votes.map((vote) => [vote.id, vote])).values()];
}
