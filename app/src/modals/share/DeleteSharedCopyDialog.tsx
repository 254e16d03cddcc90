import type { ReactElement } from 'react';
import { deleteSharedCopy, storeFinalVotes } from '../../sharing/shareActions';
import { describeSyncTime } from '../../sharing/sharingDescriptions';
import type { ActiveShare } from '../../storage/shareRecord';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { ConfirmDialog } from '../ConfirmDialog';
import { Dialog } from '../Dialog';
import { useShowSnackbar } from '../SnackbarHost';
import { FailureBanner } from './FailureBanner';
import { useSharingAction } from './useSharingAction';

interface DeleteSharedCopyDialogProps {
  share: ActiveShare;
  cachedVoteCount: number;
  onDelete: () => void;
  onCancel: () => void;
}

export function DeleteSharedCopyDialog({
  share,
  cachedVoteCount,
  onDelete,
  onCancel,
}: DeleteSharedCopyDialogProps): ReactElement {
  const runtime = useRuntime();
  const showSnackbar = useShowSnackbar();

  function deleteCopy(options: { shouldKeepVotes: boolean }): void {
    onDelete();
    void deleteSharedCopy(runtime, share.evaluationId, options).then((isDeleted) =>
      showSnackbar({ message: getText(isDeleted ? 'deleteSharedCopy.deleted' : 'deleteSharedCopy.queued') }),
    );
  }

  const [keepVotes, isStoringVotes, outcome] = useSharingAction(async () => {
    const storeOutcome = await storeFinalVotes(runtime, share.evaluationId);
    if (storeOutcome === 'ok') deleteCopy({ shouldKeepVotes: true });
    return storeOutcome;
  });

  if (outcome === 'offline' || outcome === 'unreachable') {
    return (
      <ConfirmDialog
        icon="wifi-off"
        title={getText('deleteSharedCopy.cachedTitle')}
        message={getText('deleteSharedCopy.cachedMessage', {
          count: cachedVoteCount,
          syncTime: describeSyncTime(share.lastSyncedAt),
        })}
        confirmLabel={getText('deleteSharedCopy.deleteAnyway')}
        onConfirm={() => deleteCopy({ shouldKeepVotes: true })}
        onCancel={onCancel}
      >
        <FailureBanner outcome={outcome} />
      </ConfirmDialog>
    );
  }
  return (
    <Dialog
      icon="link-variant-off"
      tone="danger"
      title={getText('deleteSharedCopy.title')}
      message={getText('deleteSharedCopy.message')}
      onDismiss={() => {
        if (!isStoringVotes) onCancel();
      }}
      buttons={[
        { label: getText('deleteSharedCopy.keepVotes'), onPress: keepVotes, isLoading: isStoringVotes },
        {
          label: getText('deleteSharedCopy.discardVotes'),
          variant: 'dangerSecondary',
          onPress: () => deleteCopy({ shouldKeepVotes: false }),
          isDisabled: isStoringVotes,
        },
        {
          label: getText('common.cancel'),
          variant: 'secondary',
          onPress: onCancel,
          isDisabled: isStoringVotes,
        },
      ]}
    >
      <FailureBanner outcome={outcome} />
    </Dialog>
  );
}
