import * as z from 'zod/mini';
import { createTextSchema, hasUniqueIds, idSchema, ratingsSchema } from './fieldSchemas';
import { HEX_TOKEN_PATTERN } from './hexToken';
import { MAX_SHARED_PARTICIPANT_COUNT, TEXT_LIMITS } from './limits';
import { categoriesSchema } from './rubricSchemas';

const PARTICIPANT_COUNT_MESSAGE = `must have 1 to ${MAX_SHARED_PARTICIPANT_COUNT} items`;

/** 32 bytes in hexadecimal: the format of `shareSecret`, `shareId` and `voterToken`. */
export const hexTokenSchema = z
  .string()
  .check(z.regex(HEX_TOKEN_PATTERN, 'must have 64 lowercase hexadecimal digits'));

export const linkIdSchema = z.string().check(z.regex(/^[\w-]{22}$/, 'must have 22 base64url characters'));

/** Everything that sharing uploads. It has no field for a rating or a note. */
export const sharedPayloadSchema = z.object({
  title: createTextSchema(TEXT_LIMITS.evaluationTitle),
  categories: categoriesSchema,
  participants: z
    .array(z.object({ id: idSchema, name: createTextSchema(TEXT_LIMITS.participantName) }))
    .check(
      z.minLength(1, PARTICIPANT_COUNT_MESSAGE),
      z.maxLength(MAX_SHARED_PARTICIPANT_COUNT, PARTICIPANT_COUNT_MESSAGE),
      z.refine(hasUniqueIds, 'must have unique ids'),
    ),
});

export const voteValuesSchema = z.record(idSchema, ratingsSchema);

export type SharedPayload = z.infer<typeof sharedPayloadSchema>;
/** One voter's ratings, keyed by participant id. */
export type VoteValues = z.infer<typeof voteValuesSchema>;
