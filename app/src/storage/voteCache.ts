import { hexTokenSchema, idSchema, timestampSchema } from '@rankshape/core';
import * as z from 'zod/mini';

export const voteCacheSchema = z.object({
  /** The id of the evaluation. */
  id: idSchema,
  shareId: hexTokenSchema,
  /** The cache holds every vote up to this revision of the share. */
  voteRevision: z.int(),
  /** When the votes were last downloaded. */
  syncedAt: timestampSchema,
  participantIds: z.array(idSchema),
  categoryIds: z.array(idSchema),
  votes: z.array(
    z.object({
      id: z.string(),
      nickname: z.string(),
      submittedAt: timestampSchema,
      /** One character per participant and category, participant-major: "a" to "u" for 0 to 10, "-" for skipped. */
      encodedValues: z.string().check(z.regex(/^[a-u-]*$/)),
    }),
  ),
  /** The votes that the owner left out of the results. Never uploaded. */
  excludedVoteIds: z.array(z.string()),
});

export type VoteCache = z.infer<typeof voteCacheSchema>;
export type CachedVote = VoteCache['votes'][number];
