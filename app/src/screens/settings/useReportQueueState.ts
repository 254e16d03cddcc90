import { useShowSnackbar } from '../../modals/SnackbarHost';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { countShares } from './countShares';

/** Returns a function that tells the user whether a run of the deletion queue has emptied it. */
export function useReportQueueState(): () => void {
  const { store } = useRuntime();
  const showSnackbar = useShowSnackbar();
  return () => {
    const isQueueEmpty = countShares(store.getState()).queuedCount === 0;
    showSnackbar({
      message: getText(isQueueEmpty ? 'deleteAllShares.done' : 'waitingDeletions.stillWaiting'),
    });
  };
}
