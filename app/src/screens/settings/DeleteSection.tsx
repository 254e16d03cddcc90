import { useState, type ReactElement } from 'react';
import { CardGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionRow } from '../../list-items/ActionRow';
import { useShowSnackbar } from '../../modals/SnackbarHost';
import { deleteAllSharedCopies } from '../../sharing/deleteAllSharedCopies';
import { deleteAllData } from '../../store/deleteAllData';
import { useAppStore, useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { countShares } from './countShares';
import { DeleteAllDataDialog } from './DeleteAllDataDialog';
import { DeleteAllSharesDialog } from './DeleteAllSharesDialog';
import { useReportQueueState } from './useReportQueueState';
import { WaitingDeletionsBanner } from './WaitingDeletionsBanner';

export function DeleteSection(): ReactElement {
  const runtime = useRuntime();
  const showSnackbar = useShowSnackbar();
  const reportQueueState = useReportQueueState();
  const { onlineCount } = useAppStore(countShares);
  const [openDialog, setOpenDialog] = useState<'shares' | 'data' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function openSharesDialog(): void {
    if (onlineCount > 0) setOpenDialog('shares');
    else showSnackbar({ message: getText('deleteAllShares.nothingToDelete') });
  }

  const [deleteShares, isDeletingShares] = useAsyncAction(async (options: { shouldKeepVotes: boolean }) => {
    closeDialog();
    await deleteAllSharedCopies(runtime, options);
    reportQueueState();
  });

  const [deleteData, isDeletingData] = useAsyncAction(async () => {
    closeDialog();
    const isComplete = await deleteAllData(runtime);
    showSnackbar({ message: getText(isComplete ? 'deleteAllData.done' : 'deleteAllData.incomplete') });
  });

  return (
    <Section title={getText('settings.deleteSection')}>
      {/* During its first attempt, a queued deletion is not waiting for anything. */}
      {!isDeletingShares && !isDeletingData && <WaitingDeletionsBanner />}
      <CardGroup>
        <ActionRow
          icon="link-variant-off"
          tone="danger"
          title={getText('deleteAllShares.action')}
          subtitle={getText('deleteAllShares.onlineCount', { count: onlineCount })}
          isLoading={isDeletingShares}
          onPress={openSharesDialog}
        />
        <ActionRow
          icon="trash-can-outline"
          tone="danger"
          title={getText('deleteAllData.action')}
          subtitle={getText('deleteAllData.subtitle')}
          isLoading={isDeletingData}
          onPress={() => setOpenDialog('data')}
        />
      </CardGroup>
      {openDialog === 'shares' && <DeleteAllSharesDialog onConfirm={deleteShares} onCancel={closeDialog} />}
      {openDialog === 'data' && <DeleteAllDataDialog onConfirm={deleteData} onCancel={closeDialog} />}
    </Section>
  );
}
