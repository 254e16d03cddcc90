import {
  hexTokenSchema,
  idSchema,
  linkIdSchema,
  sharedPayloadSchema,
  timestampSchema,
} from '@rankshape/core';
import * as z from 'zod/mini';

/** `id` is local. The server's `shareId` is unknown until `createShare` responds. */
const identityFields = { id: idSchema, shareSecret: hexTokenSchema };

export const shareRecordSchema = z.discriminatedUnion('status', [
  z.object({
    ...identityFields,
    status: z.literal('pending'),
    evaluationId: idSchema,
    lastRequestAt: timestampSchema,
  }),
  z.object({
    ...identityFields,
    status: z.literal('active'),
    evaluationId: idSchema,
    shareId: hexTokenSchema,
    linkId: linkIdSchema,
    open: z.boolean(),
    /** Whether the service reported that the shared copy no longer exists. */
    isGone: z.boolean(),
    /** The server's snapshot, as last uploaded or read. */
    sharedPayload: sharedPayloadSchema,
    lastSyncedAt: timestampSchema,
  }),
  z.object({ ...identityFields, status: z.literal('detached') }),
  z.object({
    ...identityFields,
    status: z.literal('deleting'),
    /** The time of the last `createShare` request if none was confirmed, and otherwise null. */
    lastRequestAt: z.nullable(timestampSchema),
  }),
]);

export type ShareRecord = z.infer<typeof shareRecordSchema>;
export type ActiveShare = Extract<ShareRecord, { status: 'active' }>;
export type PendingShare = Extract<ShareRecord, { status: 'pending' }>;
export type DeletingShare = Extract<ShareRecord, { status: 'deleting' }>;
