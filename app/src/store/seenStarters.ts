import { STARTERS } from '@rankshape/core';
import { commitChanges } from './commitChanges';
import type { StoreState, Runtime } from './runtime';

const PREFERENCES_ID = 'default';

function saveSeenStarterKeys(runtime: Runtime, seenStarterKeys: string[]): void {
  commitChanges(runtime, [{ collection: 'preferences', record: { id: PREFERENCES_ID, seenStarterKeys } }]);
}

/** On a fresh install, records every starter as seen, so that only those of later updates are new. */
export function initializeSeenStarters(runtime: Runtime): void {
  const { preferences, unreadableRecords } = runtime.store.getState();
  const isUnreadable = unreadableRecords.some((record) => record.collection === 'preferences');
  if (preferences[PREFERENCES_ID] || isUnreadable) return;
  saveSeenStarterKeys(
    runtime,
    STARTERS.map((starter) => starter.starterKey),
  );
}

export function isStarterNew(state: StoreState, starterKey: string): boolean {
  const preferences = state.preferences[PREFERENCES_ID];
  return preferences !== undefined && !preferences.seenStarterKeys.includes(starterKey);
}

export function markStarterSeen(runtime: Runtime, starterKey: string): void {
  const seenStarterKeys = runtime.store.getState().preferences[PREFERENCES_ID]?.seenStarterKeys;
  if (!seenStarterKeys || seenStarterKeys.includes(starterKey)) return;
  saveSeenStarterKeys(runtime, [...seenStarterKeys, starterKey]);
}
