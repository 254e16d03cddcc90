import {
  createShareResponseSchema,
  REQUEST_TIMEOUT_MS,
  SERVICE_ERROR_REASONS,
  sharedPayloadSchema,
  timestampSchema,
  voteValuesSchema,
} from '@rankshape/core';
import { getApps, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  documentId,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  setLogLevel,
  startAfter,
  type Firestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable, type Functions } from 'firebase/functions';
import * as z from 'zod/mini';
import { VotingError, type RemoteShare, type Vote, type VotingService } from './votingService';

export interface FirebaseConfig {
  projectId: string;
  apiKey: string;
  /** The origin of Firebase Hosting, such as `https://example.web.app`. */
  voterOrigin: string;
  emulator?: { host: string; firestorePort: number; functionsPort: number };
}

interface FirebaseClients {
  firestore: Firestore;
  functions: Functions;
}

/** A position in the votes, which are ordered by revision and then by document id. */
type VoteCursor = [revision: number] | [revision: number, voteId: string];

/** A vote of 100 × 12 ratings is about 150 KB of Firestore's JSON before compression. */
export const VOTE_PAGE_SIZE = 20;

const serviceErrorSchema = z.object({ details: z.object({ reason: z.enum(SERVICE_ERROR_REASONS) }) });
const emptyResponseSchema = z.pipe(
  z.null(),
  z.transform(() => undefined),
);
const shareDocumentSchema = z.extend(sharedPayloadSchema, { open: z.boolean(), voteRevision: z.int() });
const votePageSchema = z.array(
  z.object({
    id: z.string(),
    revision: z.int(),
    nickname: z.string(),
    submittedAt: timestampSchema,
    values: voteValuesSchema,
  }),
);

function createClients({ projectId, apiKey, emulator }: FirebaseConfig): FirebaseClients {
  // Firestore logs each failed request with its document path, which contains shareId.
  setLogLevel('silent');
  // Firebase caches clients by app name, so each service needs its own.
  const name = `voting-service-${getApps().length}`;
  const app = initializeApp({ projectId, apiKey }, { name, automaticDataCollectionEnabled: false });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  if (emulator) {
    connectFirestoreEmulator(firestore, emulator.host, emulator.firestorePort);
    connectFunctionsEmulator(functions, emulator.host, emulator.functionsPort);
  }
  return { firestore, functions };
}

/** Only `details.reason` identifies the service's own error. A proxy can return any HTTP status. */
function toVotingError(error: unknown): VotingError {
  if (error instanceof VotingError) return error;
  const reason = serviceErrorSchema.safeParse(error).data?.details.reason;
  return new VotingError(reason ?? 'unreachable', { cause: error });
}

async function readShare(firestore: Firestore, shareId: string): Promise<RemoteShare> {
  const snapshot = await getDoc(doc(firestore, 'shares', shareId));
  if (!snapshot.exists()) throw new VotingError('share-not-found');
  const { open, voteRevision, ...sharedPayload } = shareDocumentSchema.parse(snapshot.data());
  return { open, voteRevision, sharedPayload };
}

async function readVotePage(
  firestore: Firestore,
  shareId: string,
  cursor: VoteCursor,
): Promise<z.infer<typeof votePageSchema>> {
  const { docs } = await getDocs(
    query(
      collection(firestore, 'shares', shareId, 'votes'),
      orderBy('revision'),
      orderBy(documentId()),
      startAfter(...cursor),
      limit(VOTE_PAGE_SIZE),
    ),
  );
  return votePageSchema.parse(docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() })));
}

/** Initializes Firebase on the first request, so an app that shares nothing never starts it. */
export function createFirebaseVotingService(config: FirebaseConfig): VotingService {
  let clients: FirebaseClients | undefined;

  async function sendWithTimeout<Result>(
    request: (clients: FirebaseClients) => Promise<Result>,
  ): Promise<Result> {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    // firestore/lite has neither a timeout option nor an abort signal.
    const timeout = new Promise<never>((_, reject) => {
      timeoutId = setTimeout(
        () => reject(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`)),
        REQUEST_TIMEOUT_MS,
      );
    });
    try {
      clients ??= createClients(config);
      return await Promise.race([request(clients), timeout]);
    } catch (error) {
      throw toVotingError(error);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  function callFunction<Response>(
    functionName: string,
    request: object,
    responseSchema: z.ZodMiniType<Response>,
  ): Promise<Response> {
    return sendWithTimeout(async ({ functions }) => {
      const { data } = await httpsCallable(functions, functionName)(request);
      return responseSchema.parse(data);
    });
  }

  async function fetchVotes(shareId: string, afterRevision: number): Promise<Vote[]> {
    // A vote that is replaced between two pages appears in both. The later one wins.
    const votesById = new Map<string, Vote>();
    let cursor: VoteCursor = [afterRevision];
    for (;;) {
      const page = await sendWithTimeout(({ firestore }) => readVotePage(firestore, shareId, cursor));
      for (const { revision, ...vote } of page) {
        votesById.set(vote.id, vote);
        cursor = [revision, vote.id];
      }
      if (page.length < VOTE_PAGE_SIZE) return [...votesById.values()];
    }
  }

  return {
    createShare: (request) => callFunction('createShare', request, createShareResponseSchema),
    updateShare: (request) => callFunction('updateShare', request, emptyResponseSchema),
    closeShare: (request) => callFunction('closeShare', request, emptyResponseSchema),
    reopenShare: (request) => callFunction('reopenShare', request, emptyResponseSchema),
    deleteAll: (request) => callFunction('deleteAll', request, emptyResponseSchema),
    fetchShare: (shareId) => sendWithTimeout(({ firestore }) => readShare(firestore, shareId)),
    fetchVotes,
    getVoterUrl: (linkId) => new URL(`/v/${linkId}`, config.voterOrigin).href,
  };
}
