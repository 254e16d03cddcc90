import { getNameKey } from '@rankshape/core';
import type { Vote } from '../../services/votingService';
import { decodeVote } from '../../sharing/voteEncoding';
import type { VoteCache } from '../../storage/voteCache';

export interface VoterItem extends Vote {
  isExcluded: boolean;
  /** Whether another vote has the same nickname, ignoring case. */
  isRepeated: boolean;
}

/** Returns the cached votes, newest first. */
export function buildVoterItems(cache: VoteCache): VoterItem[] {
  const nameKeys = cache.votes.map((vote) => getNameKey(vote.nickname));
  const repeatedKeys = new Set(nameKeys.filter((nameKey, index) => nameKeys.indexOf(nameKey) !== index));
  return cache.votes
    .map((vote) => ({
      ...decodeVote(cache, vote),
      isExcluded: cache.excludedVoteIds.includes(vote.id),
      isRepeated: repeatedKeys.has(getNameKey(vote.nickname)),
    }))
    .sort((first, second) => Date.parse(second.submittedAt) - Date.parse(first.submittedAt));
}
