import {
  VotingError,
  type RemoteShare,
  type Vote,
  type VotingErrorReason,
  type VotingService,
} from '@rankshape/app/src/services/votingService';
import type { ActiveShare } from '@rankshape/app/src/storage/shareRecord';
import type {
  CreateShareRequest,
  CreateShareResponse,
  DeleteAllRequest,
  OwnerRequest,
  UpdateShareRequest,
} from '@rankshape/core';

interface FakeShare extends RemoteShare {
  /** Keyed by vote id. */
  votes: Map<string, { vote: Vote; revision: number }>;
}

/** Like the service's identifiers, these depend on `shareSecret` alone. Unlike them, they are not hashes. */
export function deriveFakeIds(shareSecret: string): CreateShareResponse {
  return { shareId: [...shareSecret].reverse().join(''), linkId: `k3Jd8sQx2LmP${shareSecret.slice(0, 10)}` };
}

export class FakeVotingService implements VotingService {
  /** Keyed by `shareId`. */
  readonly shares = new Map<string, FakeShare>();
  /** The method name of each request, in order. */
  readonly requestNames: (keyof VotingService)[] = [];
  /** While set, every request rejects with this reason and changes nothing. */
  failureReason: VotingErrorReason | null = null;

  /** Stores the server's side of `share`. Each of `votes` takes one revision. */
  addShare(
    { shareId, open, sharedPayload }: Pick<ActiveShare, 'shareId' | 'open' | 'sharedPayload'>,
    votes: Vote[] = [],
  ): void {
    this.shares.set(shareId, { open, sharedPayload, voteRevision: 0, votes: new Map() });
    for (const vote of votes) this.addVote(shareId, vote);
  }

  /** Replaces an earlier vote with the same id. */
  addVote(shareId: string, vote: Vote): void {
    const share = this.getShare(shareId);
    share.voteRevision += 1;
    share.votes.set(vote.id, { vote, revision: share.voteRevision });
  }

  async createShare({ shareSecret, sharedPayload }: CreateShareRequest): Promise<CreateShareResponse> {
    this.receiveRequest('createShare');
    const { shareId, linkId } = deriveFakeIds(shareSecret);
    const existingShare = this.shares.get(shareId);
    if (existingShare) existingShare.sharedPayload = sharedPayload;
    else this.addShare({ shareId, open: true, sharedPayload });
    return { shareId, linkId };
  }

  async updateShare({ shareId, sharedPayload }: UpdateShareRequest): Promise<void> {
    this.receiveRequest('updateShare');
    this.getShare(shareId).sharedPayload = sharedPayload;
  }

  async closeShare({ shareId }: OwnerRequest): Promise<void> {
    this.receiveRequest('closeShare');
    this.getShare(shareId).open = false;
  }

  async reopenShare({ shareId }: OwnerRequest): Promise<void> {
    this.receiveRequest('reopenShare');
    this.getShare(shareId).open = true;
  }

  async deleteAll({ shareSecrets }: DeleteAllRequest): Promise<void> {
    this.receiveRequest('deleteAll');
    for (const shareSecret of shareSecrets) this.shares.delete(deriveFakeIds(shareSecret).shareId);
  }

  async fetchShare(shareId: string): Promise<RemoteShare> {
    this.receiveRequest('fetchShare');
    const { votes, ...remoteShare } = this.getShare(shareId);
    return remoteShare;
  }

  async fetchVotes(shareId: string, afterRevision: number): Promise<Vote[]> {
    this.receiveRequest('fetchVotes');
    // Firestore returns an empty result, not an error, for the votes of a deleted share.
    const entries = [...(this.shares.get(shareId)?.votes.values() ?? [])];
    return entries.filter(({ revision }) => revision > afterRevision).map(({ vote }) => vote);
  }

  getVoterUrl(linkId: string): string {
    return `https://rankshape.example/v/${linkId}`;
  }

  private receiveRequest(name: keyof VotingService): void {
    this.requestNames.push(name);
    if (this.failureReason) throw new VotingError(this.failureReason);
  }

  private getShare(shareId: string): FakeShare {
    const share = this.shares.get(shareId);
    if (!share) throw new VotingError('share-not-found');
    return share;
  }
}
