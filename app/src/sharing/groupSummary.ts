import { computeGroupResults, type Category, type GroupResult, type Participant } from '@rankshape/core';
import type { CachedVote, VoteCache } from '../storage/voteCache';
import { decodeVote } from './voteEncoding';

export interface GroupSummary {
  results: GroupResult[];
  /** The number of votes in `results`, which excludes those that the owner left out. */
  voteCount: number;
}

export function getCountedVotes({ votes, excludedVoteIds }: VoteCache): CachedVote[] {
  return votes.filter((vote) => !excludedVoteIds.includes(vote.id));
}

export function computeGroupSummary(
  categories: Category[],
  participants: Participant[],
  cache: VoteCache,
): GroupSummary {
  const votes = getCountedVotes(cache).map((vote) => decodeVote(cache, vote));
  return { results: computeGroupResults(categories, participants, votes), voteCount: votes.length };
}
