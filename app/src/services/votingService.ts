import type {
  CreateShareRequest,
  CreateShareResponse,
  DeleteAllRequest,
  OwnerRequest,
  ServiceErrorReason,
  SharedPayload,
  UpdateShareRequest,
  VoteValues,
} from '@rankshape/core';

/** `unreachable` covers a timeout, a network failure and any response that is not the service's own. */
export type VotingErrorReason = ServiceErrorReason | 'unreachable';

export class VotingError extends Error {
  readonly reason: VotingErrorReason;

  constructor(reason: VotingErrorReason, options?: ErrorOptions) {
    super(`Voting service request failed with reason "${reason}"`, options);
    this.name = 'VotingError';
    this.reason = reason;
  }
}

export interface RemoteShare {
  open: boolean;
  voteRevision: number;
  sharedPayload: SharedPayload;
}

export interface Vote {
  /** The Firestore document id, which a resubmission keeps. */
  id: string;
  nickname: string;
  /** ISO 8601 timestamp. */
  submittedAt: string;
  values: VoteValues;
}

/** Every method rejects with a `VotingError`, and each request times out after `REQUEST_TIMEOUT_MS`. */
export interface VotingService {
  createShare(request: CreateShareRequest): Promise<CreateShareResponse>;
  updateShare(request: UpdateShareRequest): Promise<void>;
  closeShare(request: OwnerRequest): Promise<void>;
  reopenShare(request: OwnerRequest): Promise<void>;
  /** Takes at most `MAX_SECRETS_PER_REQUEST` secrets. */
  deleteAll(request: DeleteAllRequest): Promise<void>;
  /** Reads one document. Rejects with `share-not-found` only when Firestore reports it as missing. */
  fetchShare(shareId: string): Promise<RemoteShare>;
  /** Reads every page of the votes whose revision is greater than `afterRevision`. */
  fetchVotes(shareId: string, afterRevision: number): Promise<Vote[]>;
  /** Returns the address of the voter page. Makes no request. */
  getVoterUrl(linkId: string): string;
}
