import {
  createShareRequestSchema,
  deleteAllRequestSchema,
  ownerRequestSchema,
  submitVoteRequestSchema,
  updateShareRequestSchema,
} from '@rankshape/core';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineCallable } from './callable';
import { deleteOwnedShare, deleteOwnedShares } from './shareDeletion';
import { setShareOpen, setSharedPayload, upsertShare } from './shares';
import { sendVoterPage } from './voterPage';
import { enqueueVote } from './votes';

initializeApp();
setGlobalOptions({ region: 'us-central1', maxInstances: 10 });

// The app relies on timeoutSeconds to know when an unconfirmed request can no longer create a share.
export const createShare = defineCallable(createShareRequestSchema, upsertShare, { timeoutSeconds: 30 });
export const updateShare = defineCallable(updateShareRequestSchema, setSharedPayload);
export const closeShare = defineCallable(ownerRequestSchema, (request) => setShareOpen(request, false));
export const reopenShare = defineCallable(ownerRequestSchema, (request) => setShareOpen(request, true));
export const deleteShare = defineCallable(ownerRequestSchema, deleteOwnedShare);
export const deleteAll = defineCallable(deleteAllRequestSchema, deleteOwnedShares);

// Votes are batched per instance, so a few instances with high concurrency conflict least.
export const submitVote = defineCallable(submitVoteRequestSchema, enqueueVote, {
  concurrency: 250,
  maxInstances: 4,
  memory: '512MiB',
});

export const renderVoterPage = onRequest(sendVoterPage);
