import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { Dialog } from '../../modals/Dialog';
import { storeAllFinalVotes } from '../../sharing/deleteAllSharedCopies';
import { useAppStore, useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { countShares } from './countShares';

interface DeleteAllSharesDialogProps {
  onConfirm: (options: { shouldKeepVotes: boolean }) => void;
  onCancel: () => void;
}

export function DeleteAllSharesDialog({ onConfirm, onCancel }: DeleteAllSharesDialogProps): ReactElement {
  const runtime = useRuntime();
  const { onlineCount, unlinkedCount } = useAppStore(countShares);
  const [hasDownloadFailed, setHasDownloadFailed] = useState(false);

  const [keepVotes, isStoringVotes] = useAsyncAction(async () => {
    if (await storeAllFinalVotes(runtime)) onConfirm({ shouldKeepVotes: true });
    else setHasDownloadFailed(true);
  });

  if (hasDownloadFailed) {
    return (
      <ConfirmDialog
        icon="wifi-off"
        title={getText('deleteSharedCopy.cachedTitle')}
        message={getText('deleteAllShares.cachedMessage')}
        confirmLabel={getText('deleteSharedCopy.deleteAnyway')}
        onConfirm={() => onConfirm({ shouldKeepVotes: true })}
        onCancel={onCancel}
      />
    );
  }

  // Votes are kept with an evaluation, so an unlinked copy has none to keep.
  const keepButtons: ButtonProps[] =
    onlineCount > unlinkedCount
      ? [{ label: getText('deleteSharedCopy.keepVotes'), onPress: keepVotes, isLoading: isStoringVotes }]
      : [];
  return (
    <Dialog
      icon="link-variant-off"
      tone="danger"
      title={getText('deleteAllShares.title', { count: onlineCount })}
      message={getText('deleteAllShares.message', { count: onlineCount })}
      onDismiss={() => {
        if (!isStoringVotes) onCancel();
      }}
      buttons={[
        ...keepButtons,
        {
          label: getText('deleteSharedCopy.discardVotes'),
          variant: 'dangerSecondary',
          onPress: () => onConfirm({ shouldKeepVotes: false }),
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
      {unlinkedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {getText('deleteAllShares.unlinkedCount', { count: unlinkedCount })}
        </AppText>
      )}
    </Dialog>
  );
}
