import type { ReactElement } from 'react';
import { deleteSharedCopy, storeFinalVotes } from '../../sharing/shareActions';
import { describeSyncTime } from '../../sharing/sharingDescriptions';
import type { ActiveShare } from '../../storage/shareRecord';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { useShowSnackbar } from '../SnackbarHost';
import { KeepVotesDialog } from './KeepVotesDialog';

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

  return (
    <KeepVotesDialog
      title={getText('deleteSharedCopy.title')}
      message={getText('deleteSharedCopy.message')}
      cachedVotesMessage={getText('deleteSharedCopy.cachedMessage', {
        count: cachedVoteCount,
        syncTime: describeSyncTime(share.lastSyncedAt),
      })}
      storeVotes={() => storeFinalVotes(runtime, share.evaluationId)}
      onConfirm={deleteCopy}
      onCancel={onCancel}
    />
  );
}
