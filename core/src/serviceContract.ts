import * as z from 'zod/mini';
import { createTextSchema } from './fieldSchemas';
import {
  MAX_CATEGORY_COUNT,
  MAX_SECRETS_PER_REQUEST,
  MAX_SHARED_PARTICIPANT_COUNT,
  TEXT_LIMITS,
} from './limits';
import {
  hexTokenSchema,
  linkIdSchema,
  sharedPayloadSchema,
  voteValuesSchema,
  type SharedPayload,
  type VoteValues,
} from './shareSchemas';

/** The values of `details.reason` in an error from the voting service. */
export const SERVICE_ERROR_REASONS = [
  'invalid-request',
  'invalid-secret',
  'share-not-found',
  'voting-closed',
  'vote-limit-reached',
] as const;

export type ServiceErrorReason = (typeof SERVICE_ERROR_REASONS)[number];

/**
 * The JSON that `renderVoterPage` inlines in the element `#page-data`. `closed` covers closed, deleted,
 * unknown and malformed links. `noLink` is the site root. `error` means that the Firestore read failed.
 */
export type VoterPageData =
  | { status: 'open'; linkId: string; sharedPayload: SharedPayload; isFull: boolean }
  | { status: 'noLink' }
  | { status: 'closed' }
  | { status: 'error' };

function isWithinBallotSize(values: VoteValues): boolean {
  const ratingsList = Object.values(values);
  return (
    ratingsList.length <= MAX_SHARED_PARTICIPANT_COUNT &&
    ratingsList.every((ratings) => Object.keys(ratings).length <= MAX_CATEGORY_COUNT)
  );
}

export const createShareRequestSchema = z.object({
  shareSecret: hexTokenSchema,
  sharedPayload: sharedPayloadSchema,
});

export const createShareResponseSchema = z.object({ shareId: hexTokenSchema, linkId: linkIdSchema });

/** The request of `closeShare`, `reopenShare` and `deleteShare`. */
export const ownerRequestSchema = z.object({ shareId: hexTokenSchema, shareSecret: hexTokenSchema });

export const updateShareRequestSchema = z.extend(ownerRequestSchema, { sharedPayload: sharedPayloadSchema });

export const deleteAllRequestSchema = z.object({
  shareSecrets: z
    .array(hexTokenSchema)
    .check(z.maxLength(MAX_SECRETS_PER_REQUEST, `must have at most ${MAX_SECRETS_PER_REQUEST} items`)),
});

export const submitVoteRequestSchema = z.object({
  linkId: linkIdSchema,
  voterToken: hexTokenSchema,
  nickname: createTextSchema(TEXT_LIMITS.nickname),
  values: voteValuesSchema.check(
    z.refine(
      isWithinBallotSize,
      `must have at most ${MAX_SHARED_PARTICIPANT_COUNT} participants with at most ${MAX_CATEGORY_COUNT} ratings each`,
    ),
  ),
});

export type CreateShareRequest = z.infer<typeof createShareRequestSchema>;
export type CreateShareResponse = z.infer<typeof createShareResponseSchema>;
export type OwnerRequest = z.infer<typeof ownerRequestSchema>;
export type UpdateShareRequest = z.infer<typeof updateShareRequestSchema>;
export type DeleteAllRequest = z.infer<typeof deleteAllRequestSchema>;
export type SubmitVoteRequest = z.infer<typeof submitVoteRequestSchema>;
