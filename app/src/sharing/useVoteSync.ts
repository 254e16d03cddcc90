import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../store/hooks';
import { refreshShare } from './refreshShare';
import type { SharingOutcome } from './sendRequest';
import { useActiveShare } from './useActiveShare';

export const REFRESH_INTERVAL_MS = 3000;

export interface VoteSync {
  /** The outcome of the latest refresh. Null until one completes after polling starts. */
  lastOutcome: SharingOutcome | null;
  refreshVotes: () => Promise<SharingOutcome>;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Polls the share of `evaluationId` while `isVisible`, the screen has focus and the app is in the foreground. */
export function useVoteSync(evaluationId: string, isVisible: boolean): VoteSync {
  const runtime = useRuntime();
  const share = useActiveShare(evaluationId);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const [lastOutcome, setLastOutcome] = useState<SharingOutcome | null>(null);
  const isPolling = isVisible && isFocused && isInForeground && share !== undefined && !share.isGone;

  async function refreshVotes(): Promise<SharingOutcome> {
    const outcome = await refreshShare(runtime, evaluationId);
    setLastOutcome(outcome);
    return outcome;
  }

  useEffect(() => {
    if (!isPolling) return;
    let isStopped = false;
    function pollShare(): void {
      void refreshShare(runtime, evaluationId).then((outcome) => {
        if (!isStopped) setLastOutcome(outcome);
      });
    }
    pollShare();
    const intervalId = setInterval(pollShare, REFRESH_INTERVAL_MS);
    return () => {
      isStopped = true;
      clearInterval(intervalId);
      setLastOutcome(null);
    };
  }, [runtime, evaluationId, isPolling]);

  return { lastOutcome, refreshVotes };
}
