import * as z from 'zod/mini';
import { createTextSchema, hasUniqueIds, idSchema, ratingsSchema, timestampSchema } from './fieldSchemas';
import { MAX_PARTICIPANT_COUNT, TEXT_LIMITS } from './limits';

const participantSchema = z.object({
  id: idSchema,
  name: createTextSchema(TEXT_LIMITS.participantName),
  note: createTextSchema(TEXT_LIMITS.participantNote),
  ratings: ratingsSchema,
});

export const evaluationSchema = z.object({
  id: idSchema,
  title: createTextSchema(TEXT_LIMITS.evaluationTitle),
  note: createTextSchema(TEXT_LIMITS.evaluationNote),
  rubricId: idSchema,
  participants: z
    .array(participantSchema)
    .check(
      z.maxLength(MAX_PARTICIPANT_COUNT, `must have at most ${MAX_PARTICIPANT_COUNT} items`),
      z.refine(hasUniqueIds, 'must have unique ids'),
    ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Participant = z.infer<typeof participantSchema>;
export type Evaluation = z.infer<typeof evaluationSchema>;
