import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { processDeletionQueue } from '../../sharing/deletionQueue';
import { useAppStore, useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { countShares } from './countShares';
import { useReportQueueState } from './useReportQueueState';

export function WaitingDeletionsBanner(): ReactElement | null {
  const runtime = useRuntime();
  const reportQueueState = useReportQueueState();
  const { queuedCount } = useAppStore(countShares);
  const [retryDeletions, isRetrying] = useAsyncAction(() =>
    processDeletionQueue(runtime).then(reportQueueState),
  );

  if (queuedCount === 0) return null;
  return (
    <Banner
      icon="cloud-clock-outline"
      message={getText('waitingDeletions.message', { count: queuedCount })}
      action={{ label: getText('common.retry'), onPress: retryDeletions, isLoading: isRetrying }}
    />
  );
}
