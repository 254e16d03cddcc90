import {
  createShareResponseSchema,
  type OwnerRequest,
  type ServiceErrorReason,
  type SharedPayload,
  type SubmitVoteRequest,
  type VoterPageData,
} from '@rankshape/core';
import { randomBytes } from 'node:crypto';
import type { ShareDocument, VoteDocument } from '../../functions/src/documents';
import { buildSharedPayload } from './ballotFactories';
import { listDocuments, readDocument } from './firestoreRest';
import { EMULATOR_HOST, FUNCTIONS_PORT, PROJECT_ID, VOTER_ORIGIN } from './settings';

const FUNCTIONS_URL = `http://${EMULATOR_HOST}:${FUNCTIONS_PORT}/${PROJECT_ID}/us-central1`;

export interface TestShare extends OwnerRequest {
  linkId: string;
  voterUrl: string;
}

interface CallableResponse {
  result?: unknown;
  error?: { message: string; details?: { reason: ServiceErrorReason } };
}

export class CallableError extends Error {
  /** Undefined for an internal error. */
  readonly reason: ServiceErrorReason | undefined;

  constructor(message: string, reason: ServiceErrorReason | undefined) {
    super(message);
    this.name = 'CallableError';
    this.reason = reason;
  }
}

/** Returns a random `shareSecret` or `voterToken`. */
export function generateToken(): string {
  return randomBytes(32).toString('hex');
}

/** Resolves with the result of a callable function, or rejects with a `CallableError`. */
export async function callFunction(functionName: string, data: unknown): Promise<unknown> {
  const response = await fetch(`${FUNCTIONS_URL}/${functionName}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  const { result, error } = (await response.json()) as CallableResponse;
  if (error) throw new CallableError(error.message, error.details?.reason);
  return result;
}

export function getVoterUrl(linkId: string): string {
  return `${VOTER_ORIGIN}/v/${linkId}`;
}

/** Parses the data that `renderVoterPage` inlined in `html`. */
export function extractPageData(html: string): VoterPageData {
  const json = /<script type="application\/json" id="page-data">([^<]*)<\/script>/.exec(html)?.[1];
  if (!json) throw new Error('html has no element with the id "page-data"');
  return JSON.parse(json) as VoterPageData;
}

/** Creates a share with a random secret. The result is also a valid request for the owner's functions. */
export async function createShare(sharedPayload: SharedPayload = buildSharedPayload()): Promise<TestShare> {
  const shareSecret = generateToken();
  const result = await callFunction('createShare', { shareSecret, sharedPayload });
  const { shareId, linkId } = createShareResponseSchema.parse(result);
  return { shareId, shareSecret, linkId, voterUrl: getVoterUrl(linkId) };
}

/** By default the vote has a new `voterToken`, the nickname "Voter" and no ratings. */
export async function submitVote(linkId: string, overrides: Partial<SubmitVoteRequest> = {}): Promise<void> {
  await callFunction('submitVote', {
    linkId,
    voterToken: generateToken(),
    nickname: 'Voter',
    values: {},
    ...overrides,
  });
}

/** Submits `voteCount` votes concurrently, each with a new `voterToken`. */
export async function submitVotes(
  linkId: string,
  voteCount: number,
  overrides: Partial<SubmitVoteRequest> = {},
): Promise<void> {
  await Promise.all(Array.from({ length: voteCount }, () => submitVote(linkId, overrides)));
}

/** Resolves with "ok", the `reason` of a service error, or the message of any other error. */
export function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error: CallableError) => error.reason ?? error.message,
  );
}

/** Reads a share as an administrator. Returns undefined when it does not exist. */
export function readShare(shareId: string): Promise<ShareDocument | undefined> {
  return readDocument(`shares/${shareId}`);
}

/** Reads every stored vote of a share as an administrator, ordered by document id. */
export function readVotes(shareId: string): Promise<(VoteDocument & { id: string })[]> {
  return listDocuments(`shares/${shareId}`, 'votes');
}
