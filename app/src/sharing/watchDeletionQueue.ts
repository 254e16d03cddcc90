import { AppState } from 'react-native';
import type { Runtime } from '../store/runtime';
import { processDeletionQueue } from './deletionQueue';

/** Processes the queue now, on reconnect and on return to the foreground. Returns the function that stops this. */
export function watchDeletionQueue(runtime: Runtime): () => void {
  const removeConnectivityListener = runtime.services.connectivity.addListener((isOnline) => {
    if (isOnline) void processDeletionQueue(runtime);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void processDeletionQueue(runtime);
  });
  void processDeletionQueue(runtime);
  return () => {
    removeConnectivityListener();
    appStateSubscription.remove();
  };
}
