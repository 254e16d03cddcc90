import { MAX_VOTE_COUNT, type SharedPayload, type SubmitVoteRequest, type VoteValues } from '@rankshape/core';
import { getFirestore } from 'firebase-admin/firestore';
import { createBatchQueue } from './batchQueue';
import {
  findShareByLinkId,
  getSharesCollection,
  getVotesCollection,
  MAX_VOTES_PER_COMMIT,
  readVotingState,
} from './documents';
import { createServiceError } from './errors';
import { deriveVoteId } from './identifiers';
import { retryOnConflict } from './retryOnConflict';

const REJECTION_MESSAGES = {
  'voting-closed': 'linkId matches no open share',
  'vote-limit-reached': `The share of linkId has reached the limit of ${MAX_VOTE_COUNT} votes`,
};

type VoteOutcome = 'stored' | keyof typeof REJECTION_MESSAGES;

/** Never stale, because `linkId` is derived from `shareId`. */
const shareIdsByLinkId = new Map<string, string>();

function filterEntriesById<Value>(record: Record<string, Value>, items: { id: string }[]): [string, Value][] {
  return Object.entries(record).filter(([id]) => items.some((item) => item.id === id));
}

/** A ballot that was opened before `updateShare` may rate removed participants or categories. */
function dropUnknownIds(
  values: VoteValues,
  { participants, categories }: Omit<SharedPayload, 'title'>,
): VoteValues {
  return Object.fromEntries(
    filterEntriesById(values, participants).map(([participantId, ratings]) => [
      participantId,
      Object.fromEntries(filterEntriesById(ratings, categories)),
    ]),
  );
}

/** Writes the accepted votes and `voteCount` atomically. Throws if the share changed after it was read. */
async function commitVotes(shareId: string, requests: SubmitVoteRequest[]): Promise<VoteOutcome[]> {
  const votes = requests.map((request) => ({ ...request, id: deriveVoteId(shareId, request.voterToken) }));
  const voteIds = votes.map((vote) => vote.id);
  const share = await readVotingState(shareId, voteIds);
  if (!share?.open) return requests.map(() => 'voting-closed');

  const countedVoteIds = new Set(share.storedVoteIds);
  const revision = share.voteRevision + 1;
  const submittedAt = new Date().toISOString();
  const batch = getFirestore().batch();
  const outcomes: VoteOutcome[] = [];
  let { voteCount } = share;

  for (const { id, nickname, values } of votes) {
    if (!countedVoteIds.has(id)) {
      if (voteCount >= MAX_VOTE_COUNT) {
        outcomes.push('vote-limit-reached');
        continue;
      }
      countedVoteIds.add(id);
      voteCount++;
    }
    const vote = { nickname, submittedAt, revision, values: dropUnknownIds(values, share) };
    batch.set(getVotesCollection(shareId).doc(id), vote);
    outcomes.push('stored');
  }

  if (outcomes.includes('stored')) {
    const counters = { voteCount, voteRevision: revision };
    batch.update(getSharesCollection().doc(shareId), counters, { lastUpdateTime: share.updateTime });
    await batch.commit();
  }
  return outcomes;
}

async function processVotes(linkId: string, requests: SubmitVoteRequest[]): Promise<VoteOutcome[]> {
  const shareId = shareIdsByLinkId.get(linkId) ?? (await findShareByLinkId(linkId))?.id;
  if (!shareId) return requests.map(() => 'voting-closed');
  shareIdsByLinkId.set(linkId, shareId);
  return retryOnConflict(() => commitVotes(shareId, requests));
}

const enqueueRequest = createBatchQueue(MAX_VOTES_PER_COMMIT, processVotes);

/** Resolves after the vote is committed. */
export async function enqueueVote(request: SubmitVoteRequest): Promise<void> {
  const outcome = await enqueueRequest(request.linkId, request);
  if (outcome !== 'stored') throw createServiceError(outcome, REJECTION_MESSAGES[outcome]);
}
