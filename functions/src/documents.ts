import type { SharedPayload, VoteValues } from '@rankshape/core';
import {
  getFirestore,
  type CollectionReference,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';

export interface ShareDocument extends SharedPayload {
  linkId: string;
  ownerHash: string;
  open: boolean;
  voteCount: number;
  /** Incremented by every commit of votes. */
  voteRevision: number;
  /** ISO 8601 timestamp. */
  createdAt: string;
}

export interface VoteDocument {
  nickname: string;
  /** ISO 8601 timestamp. */
  submittedAt: string;
  values: VoteValues;
  /** The share's `voteRevision` after the commit that wrote this vote. */
  revision: number;
}

type Collection<Document extends object> = CollectionReference<Document, Document>;

type ShareSnapshot = QueryDocumentSnapshot<ShareDocument, ShareDocument>;

const VOTING_STATE_FIELDS = ['open', 'voteCount', 'voteRevision', 'participants', 'categories'] as const;

interface VotingState extends Pick<ShareDocument, (typeof VOTING_STATE_FIELDS)[number]> {
  updateTime: Timestamp;
  storedVoteIds: string[];
}

/** A commit can write or delete 10 MiB of documents, and 50 votes of 100 × 12 ratings are about 3 MB. */
export const MAX_VOTES_PER_COMMIT = 50;

export function getSharesCollection(): Collection<ShareDocument> {
  return getFirestore().collection('shares') as Collection<ShareDocument>;
}

export function getVotesCollection(shareId: string): Collection<VoteDocument> {
  return getSharesCollection().doc(shareId).collection('votes') as Collection<VoteDocument>;
}

export async function findShareByLinkId(linkId: string): Promise<ShareSnapshot | undefined> {
  const { docs } = await getSharesCollection().where('linkId', '==', linkId).limit(1).get();
  return docs[0];
}

/** Reads a share, and which of `voteIds` exist, in one request. Returns undefined for a missing share. */
export async function readVotingState(shareId: string, voteIds: string[]): Promise<VotingState | undefined> {
  const [share, ...votes] = await getFirestore().getAll(
    getSharesCollection().doc(shareId),
    ...voteIds.map((voteId) => getVotesCollection(shareId).doc(voteId)),
    // The mask omits every field of a vote.
    { fieldMask: [...VOTING_STATE_FIELDS] },
  );
  if (!share?.exists) return undefined;
  const storedVoteIds = votes.filter((vote) => vote.exists).map((vote) => vote.id);
  return { ...share.data(), updateTime: share.updateTime, storedVoteIds } as VotingState;
}
