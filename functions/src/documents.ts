import type { SharedPayload, VoteValues } from '@rankshape/core';
import { getFirestore, type CollectionReference, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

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

export type ShareSnapshot = QueryDocumentSnapshot<ShareDocument, ShareDocument>;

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
