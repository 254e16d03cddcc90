import { MAX_VOTE_COUNT, type SharedPayload, type SubmitVoteRequest, type VoteValues } from '@rankshape/core';
import { getFirestore } from 'firebase-admin/firestore';
import { createBatchQueue } from './batchQueue';
import { findShareByLinkId, getVotesCollection } from './documents';
import { createServiceError } from './errors';
import { deriveVoteId } from './identifiers';
import { retryOnConflict } from './retryOnConflict';

/** 50 votes of 100 × 12 ratings are about 3 MB. Firestore accepts 10 MiB per request. */
const MAX_VOTES_PER_COMMIT = 50;

const REJECTION_MESSAGES = {
  'voting-closed': 'linkId matches no open share',
  'vote-limit-reached': `The share of linkId has reached the limit of ${MAX_VOTE_COUNT} votes`,
};

type VoteOutcome = 'stored' | keyof typeof REJECTION_MESSAGES;

function filterEntriesById<Value>(record: Record<string, Value>, items: { id: string }[]): [string, Value][] {
  return Object.entries(record).filter(([id]) => items.some((item) => item.id === id));
}

/** A ballot that was opened before `updateShare` may rate removed participants or categories. */
function dropUnknownIds(values: VoteValues, { participants, categories }: SharedPayload): VoteValues {
  return Object.fromEntries(
    filterEntriesById(values, participants).map(([participantId, ratings]) => [
      participantId,
      Object.fromEntries(filterEntriesById(ratings, categories)),
    ]),
  );
}

async function findStoredVoteIds(shareId: string, voteIds: string[]): Promise<Set<string>> {
  const references = voteIds.map((voteId) => getVotesCollection(shareId).doc(voteId));
  const snapshots = await getFirestore().getAll(...references, { fieldMask: [] });
  return new Set(snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.id));
}

/** Writes the accepted votes and `voteCount` atomically. Throws if the share changed after it was read. */
async function commitVotes(linkId: string, requests: SubmitVoteRequest[]): Promise<VoteOutcome[]> {
  const shareSnapshot = await findShareByLinkId(linkId);
  const share = shareSnapshot?.data();
  if (!shareSnapshot || !share?.open) return requests.map(() => 'voting-closed');

  const shareId = shareSnapshot.id;
  const votes = requests.map((request) => ({ ...request, id: deriveVoteId(shareId, request.voterToken) }));
  const countedVoteIds = await findStoredVoteIds(
    shareId,
    votes.map((vote) => vote.id),
  );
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
    const precondition = { lastUpdateTime: shareSnapshot.updateTime };
    await batch.update(shareSnapshot.ref, { voteCount, voteRevision: revision }, precondition).commit();
  }
  return outcomes;
}

const enqueueRequest = createBatchQueue(MAX_VOTES_PER_COMMIT, (linkId, requests: SubmitVoteRequest[]) =>
  retryOnConflict(() => commitVotes(linkId, requests)),
);

/** Resolves after the vote is committed. */
export async function enqueueVote(request: SubmitVoteRequest): Promise<void> {
  const outcome = await enqueueRequest(request.linkId, request);
  if (outcome !== 'stored') throw createServiceError(outcome, REJECTION_MESSAGES[outcome]);
}
