import type { StoreApi } from 'zustand/vanilla';
import type { StoreState } from '../store/runtime';
import type { SharingOutcome } from './sendRequest';

/** In-memory bookkeeping that no screen renders. */
export interface SharingState {
  /** The evaluations whose vote cache must not be read from storage again, because the store is newer. */
  loadedEvaluationIds: Set<string>;
  /** Keyed by the id of the share record. */
  pendingRefreshes: Map<string, Promise<SharingOutcome>>;
  latestDeletionRun: Promise<void>;
}

export function createSharingState(store: StoreApi<StoreState>): SharingState {
  const loadedEvaluationIds = new Set<string>();
  // Storage lags behind the store, so a read could return a vote cache that has already been removed.
  store.subscribe((state, previousState) => {
    for (const collection of ['evaluations', 'voteCaches'] as const) {
      if (state[collection] === previousState[collection]) continue;
      for (const evaluationId of Object.keys(previousState[collection])) {
        if (!state[collection][evaluationId]) loadedEvaluationIds.add(evaluationId);
      }
    }
  });
  return { loadedEvaluationIds, pendingRefreshes: new Map(), latestDeletionRun: Promise.resolve() };
}
